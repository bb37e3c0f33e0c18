import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SchoolHeader} from '../../components/SchoolHeader';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {TicketIllustration} from '../../components/TicketIllustration';
import {selectUpcomingGroups} from '../../domain/ticketGroups';
import {useTabBarPadding} from '../../hooks/app/useBottomPadding';
import {useNow} from '../../hooks/app/useNow';
import {useEvents} from '../../hooks/schedule/useEvents';
import {useSession} from '../../hooks/session/useSession';
import {useTicketGroups} from '../../hooks/tickets/useTicketGroups';
import {CountdownCard} from './components/CountdownCard';
import {MoreTickets} from './components/MoreTickets';
import {TicketGroupList} from './components/TicketGroupList';

function NoUpcomingTickets({hasPastTickets}: {hasPastTickets: boolean}) {
  const {t} = useTranslation();
  const {user} = useSession();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<TicketIllustration />}
      title={t(
        hasPastTickets ? 'tickets.empty.noUpcoming' : 'tickets.empty.title',
      )}
      message={t('tickets.empty.message', {email: user.email})}
      action={{
        label: t('tickets.empty.action'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Schedule'}),
      }}
    />
  );
}

export function TicketsScreen() {
  const {t} = useTranslation();
  const {school} = useSession();
  const now = useNow();
  const paddingBottom = useTabBarPadding();
  const schedule = useEvents();
  const {groups, snapshot, isOffline, isSyncing, sync} = useTicketGroups();
  const upcomingGroups = useMemo(
    () => selectUpcomingGroups(groups, school.id, now),
    [groups, school.id, now],
  );
  const isReadyOffline = snapshot?.isStored && groups.length > 0;

  function renderEmptyContent() {
    if (snapshot) {
      return (
        <NoUpcomingTickets
          hasPastTickets={groups.some(group => group.school.id === school.id)}
        />
      );
    }
    if (isOffline) {
      return (
        <ErrorState
          title={t('tickets.notLoaded.title')}
          message={t('tickets.notLoaded.message')}
          isRetrying={isSyncing}
          onRetry={sync}
        />
      );
    }
    return (
      <Skeleton>
        <SkeletonBlock className="h-40 rounded-hero" />
        <SkeletonRows rowCount={3} />
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );
  }

  const header = (
    <>
      <SchoolHeader
        school={school}
        title={t('common.tabs.Tickets')}
        trailing={
          isReadyOffline &&
          !isOffline && (
            <Chip
              tone="success"
              icon="tickCircle"
              label={t('tickets.readyOffline')}
            />
          )
        }
      />
      {snapshot && isOffline && (
        <OfflineBanner
          title={t(
            groups.length > 0 ? 'tickets.offline' : 'tickets.offlineEmpty',
          )}
          syncedAt={snapshot.syncedAt}
          timezone={school.timezone}
        />
      )}
      {snapshot?.isStored === false && (
        <Banner
          tone="danger"
          icon="warning"
          title={t('tickets.notStored.title')}
          message={t('tickets.notStored.message')}
          action={{label: t('common.retry'), onPress: sync}}
          className="mb-3.5"
        />
      )}
      {snapshot && (
        <CountdownCard
          school={school}
          schedule={schedule.data ?? []}
          groups={upcomingGroups}
          now={now}
        />
      )}
    </>
  );

  return (
    <Screen glow={school}>
      <TicketGroupList
        groups={upcomingGroups}
        now={now}
        header={header}
        empty={renderEmptyContent()}
        footer={<MoreTickets groups={groups} now={now} />}
        paddingBottom={paddingBottom}
        onRefresh={() => Promise.all([sync(), schedule.sync()])}
      />
    </Screen>
  );
}
