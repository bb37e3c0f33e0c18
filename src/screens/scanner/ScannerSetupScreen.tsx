import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EventsPlaceholder} from '../../components/EventsPlaceholder';
import {OfflineBanner} from '../../components/OfflineBanner';
import {PullToRefresh} from '../../components/PullToRefresh';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonRows} from '../../components/Skeleton';
import {TopBar} from '../../components/TopBar';
import {findNextEvent} from '../../domain/events';
import {listGates, listScannableEvents} from '../../domain/scans';
import {useBottomPadding} from '../../hooks/app/useBottomPadding';
import {useNow} from '../../hooks/app/useNow';
import {useDownloadedEventIds} from '../../hooks/scanner/useDownloadedEventIds';
import {useEvents} from '../../hooks/schedule/useEvents';
import {useSession} from '../../hooks/session/useSession';
import type {ScannerScreenProps} from '../../navigation/ScannerNavigator';
import {EventOption} from './components/EventOption';
import {UnsyncedBanner} from './components/UnsyncedBanner';

function SetupPlaceholder() {
  const {t} = useTranslation();
  const {school} = useSession();
  return (
    <EventsPlaceholder
      emptyText={{
        title: t('scanner.setup.empty.title'),
        message: t('scanner.setup.empty.message', {school: school.name}),
      }}
      errorText={t('scanner.setup.notLoaded', {returnObjects: true})}
      skeleton={
        <Skeleton>
          <SkeletonRows rowCount={2} />
          <SkeletonRows rowCount={1} />
          <SkeletonRows rowCount={1} />
        </Skeleton>
      }
    />
  );
}

export function ScannerSetupScreen({
  navigation,
}: ScannerScreenProps<'ScannerSetup'>) {
  const {t} = useTranslation();
  const {school} = useSession();
  const now = useNow();
  const paddingBottom = useBottomPadding();
  const {data, snapshot, isOffline, sync} = useEvents();
  const events = listScannableEvents(data ?? [], now);
  const downloadedIds = useDownloadedEventIds(events.map(({id}) => id));

  const [chosenEventId, setChosenEventId] = useState<string>();
  const [chosenGate, setChosenGate] = useState<string>();
  const event =
    events.find(({id}) => id === chosenEventId) ??
    findNextEvent(events, now) ??
    events[0];
  const gates = event ? listGates(event) : [];
  const gate =
    gates.length === 1 ? gates[0] : gates.find(name => name === chosenGate);

  const header = (
    <View className="pt-2">
      {(event || (!snapshot && !isOffline)) && (
        <View className="gap-1 pb-4">
          <AppText role="heading" variant="title">
            {t('scanner.setup.heading')}
          </AppText>
          <AppText color="muted">{t('scanner.setup.intro')}</AppText>
        </View>
      )}
      {snapshot && isOffline && (
        <OfflineBanner
          title={t('scanner.setup.offline')}
          syncedAt={snapshot.syncedAt}
          timezone={school.timezone}
        />
      )}
      <UnsyncedBanner />
    </View>
  );

  return (
    <Screen glow={school}>
      <TopBar title={t('scanner.title')} subtitle={school.name} />
      <FlatList
        data={events}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <EventOption
            event={item}
            timezone={school.timezone}
            now={now}
            isDownloaded={downloadedIds?.includes(item.id)}
            isOffline={isOffline}
            isSelected={item === event}
            selectedGate={gate}
            onSelect={() => setChosenEventId(item.id)}
            onSelectGate={setChosenGate}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<SetupPlaceholder />}
        refreshControl={<PullToRefresh onRefresh={sync} />}
        contentContainerClassName="grow px-gutter"
      />
      <View className="px-gutter pt-2" style={{paddingBottom}}>
        {event && (
          <Button
            label={t(gate ? 'scanner.setup.start' : 'scanner.setup.chooseGate')}
            icon="scan"
            isDisabled={!gate}
            onPress={() => gate && navigation.navigate('Gate', {event, gate})}
          />
        )}
      </View>
    </Screen>
  );
}
