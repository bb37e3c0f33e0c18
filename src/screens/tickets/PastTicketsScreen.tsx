import {useTranslation} from 'react-i18next';
import {selectPastGroups} from '../../domain/ticketGroups';
import {useSession} from '../../hooks/session/useSession';
import {TicketGroupsPage} from './components/TicketGroupsPage';

export function PastTicketsScreen() {
  const {t} = useTranslation();
  return (
    <TicketGroupsPage
      school={useSession().school}
      title={t('tickets.pastGames')}
      emptyTitle={t('tickets.empty.noPast')}
      selectGroups={selectPastGroups}
    />
  );
}
