import {useTranslation} from 'react-i18next';
import {selectUpcomingGroups} from '../../domain/ticketGroups';
import type {MainScreenProps} from '../../navigation/types';
import {TicketGroupsPage} from './components/TicketGroupsPage';

/** The upcoming tickets at a school other than the chosen one. */
export function SchoolTicketsScreen({route}: MainScreenProps<'SchoolTickets'>) {
  const {t} = useTranslation();
  const {school} = route.params;
  return (
    <TicketGroupsPage
      school={school}
      title={school.name}
      emptyTitle={t('tickets.empty.noUpcoming')}
      selectGroups={(groups, now) =>
        selectUpcomingGroups(groups, school.id, now)
      }
    />
  );
}
