import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EventsPlaceholder} from '../../components/EventsPlaceholder';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SchoolHeader} from '../../components/SchoolHeader';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {listSports, selectSportEvents} from '../../domain/schedule';
import {useEvents} from '../../hooks/schedule/useEvents';
import {useSession} from '../../hooks/session/useSession';
import {ScheduleList} from './components/ScheduleList';
import {SportFilter} from './components/SportFilter';

function SchedulePlaceholder() {
  const {t} = useTranslation();
  const {school} = useSession();
  return (
    <EventsPlaceholder
      emptyText={{
        title: t('schedule.empty.title'),
        message: t('schedule.empty.message', {school: school.name}),
      }}
      errorText={t('schedule.notLoaded', {returnObjects: true})}
      skeleton={
        <Skeleton>
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-11 w-14 rounded-full" />
            <SkeletonBlock className="h-11 w-24 rounded-full" />
            <SkeletonBlock className="h-11 w-24 rounded-full" />
          </View>
          <SkeletonRows rowCount={6} />
        </Skeleton>
      }
    />
  );
}

export function ScheduleScreen() {
  const {t} = useTranslation();
  const {school} = useSession();
  const {data, snapshot, isOffline, sync} = useEvents();
  const [chosenSport, setChosenSport] = useState<string | null>(null);

  const sports = useMemo(() => listSports(data ?? []), [data]);
  // The chosen sport can disappear with a sync or a change of school.
  const sport = sports.find(name => name === chosenSport) ?? null;
  const events = useMemo(
    () => selectSportEvents(data ?? [], sport),
    [data, sport],
  );

  return (
    <Screen glow={school}>
      <View className="px-gutter">
        <SchoolHeader school={school} title={t('common.tabs.Schedule')} />
      </View>
      {sports.length > 1 && (
        <SportFilter
          sports={sports}
          selectedSport={sport}
          onSelect={setChosenSport}
        />
      )}
      <ScheduleList
        // Each school and sport opens at its own next game.
        key={`${school.id}/${sport}`}
        events={events}
        school={school}
        banner={
          snapshot &&
          isOffline && (
            <OfflineBanner
              title={t('schedule.offline')}
              syncedAt={snapshot.syncedAt}
              timezone={school.timezone}
            />
          )
        }
        empty={<SchedulePlaceholder />}
        onRefresh={sync}
      />
    </Screen>
  );
}
