import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SchoolHeader} from '../../components/SchoolHeader';
import {Screen} from '../../components/Screen';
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
import {WalletPlaceholder} from './components/WalletPlaceholder';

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
  const {groups, snapshot, isOffline, sync} = useTicketGroups();
  const upcomingGroups = useMemo(
    () => selectUpcomingGroups(groups, school.id, now),
    [groups, school.id, now],
  );
  const isReadyOffline = snapshot?.isStored && groups.length > 0;
  const hasSchoolTickets = groups.some(group => group.school.id === school.id);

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
        empty={
          <WalletPlaceholder
            empty={<NoUpcomingTickets hasPastTickets={hasSchoolTickets} />}
          />
        }
        footer={<MoreTickets groups={groups} now={now} />}
        paddingBottom={paddingBottom}
        onRefresh={() => Promise.all([sync(), schedule.sync()])}
      />
    </Screen>
  );
}
