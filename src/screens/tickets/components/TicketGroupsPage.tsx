import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {TicketIllustration} from '../../../components/TicketIllustration';
import {TopBar} from '../../../components/TopBar';
import type {School} from '../../../domain/models';
import type {TicketGroup} from '../../../domain/ticketGroups';
import {useBottomPadding} from '../../../hooks/app/useBottomPadding';
import {useNow} from '../../../hooks/app/useNow';
import {useTicketGroups} from '../../../hooks/tickets/useTicketGroups';
import {TicketGroupList} from './TicketGroupList';

interface TicketGroupsPageProps {
  school: School;
  title: string;
  emptyTitle: string;
  selectGroups: (groups: TicketGroup[], now: number) => TicketGroup[];
}

/** A pushed screen that lists a subset of the wallet. */
export function TicketGroupsPage({
  school,
  title,
  emptyTitle,
  selectGroups,
}: TicketGroupsPageProps) {
  const {t} = useTranslation();
  const now = useNow();
  const paddingBottom = useBottomPadding();
  const {groups, snapshot, isOffline, sync} = useTicketGroups();
  return (
    <Screen glow={school}>
      <TopBar title={title} />
      <TicketGroupList
        groups={selectGroups(groups, now)}
        now={now}
        header={
          <View className="pt-2">
            {snapshot && isOffline && (
              <OfflineBanner
                title={t('tickets.offline')}
                syncedAt={snapshot.syncedAt}
                timezone={school.timezone}
              />
            )}
          </View>
        }
        empty={
          <EmptyState
            illustration={<TicketIllustration />}
            title={emptyTitle}
            message={t('tickets.empty.goBack')}
          />
        }
        paddingBottom={paddingBottom}
        onRefresh={sync}
      />
    </Screen>
  );
}
