import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {EventsPlaceholder} from '../../components/EventsPlaceholder';
import {EventStatusChip} from '../../components/EventStatusChip';
import {EventSummary} from '../../components/EventSummary';
import {Icon} from '../../components/Icon';
import {PullToRefresh} from '../../components/PullToRefresh';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {Skeleton, SkeletonRows} from '../../components/Skeleton';
import {TopBar} from '../../components/TopBar';
import {Touchable} from '../../components/Touchable';
import {listEventsOnSale} from '../../domain/eventsOnSale';
import type {SchoolEvent} from '../../domain/models';
import {useBottomPadding} from '../../hooks/app/useBottomPadding';
import {useNow} from '../../hooks/app/useNow';
import {useSaleDraft} from '../../hooks/boxOffice/useSaleDraft';
import {useEvents} from '../../hooks/schedule/useEvents';
import {useSession} from '../../hooks/session/useSession';
import type {BoxOfficeScreenProps} from '../../navigation/BoxOfficeNavigator';
import {getListContentStyle} from '../../theme/layout';
import {OfflineNotice} from './components/OfflineNotice';

function EmptyEventList() {
  const {t} = useTranslation();
  return (
    <EventsPlaceholder
      emptyText={{
        title: t('boxOffice.events.emptyTitle'),
        message: t('boxOffice.events.emptyMessage'),
      }}
      errorText={{
        title: t('boxOffice.events.errorTitle'),
        message: t('common.errors.noResponse'),
      }}
      skeleton={
        <>
          <SectionLabel label={t('boxOffice.events.heading')} />
          <Skeleton>
            <SkeletonRows rowCount={4} />
          </Skeleton>
        </>
      }
    />
  );
}

export function EventPickerScreen({
  navigation,
}: BoxOfficeScreenProps<'EventPicker'>) {
  const {t} = useTranslation();
  const {school} = useSession();
  const {data: events = [], sync} = useEvents();
  const selectEvent = useSaleDraft(draft => draft.selectEvent);
  const now = useNow();
  const paddingBottom = useBottomPadding();
  const eventsOnSale = listEventsOnSale(events, now);

  function openCart(event: SchoolEvent) {
    selectEvent(event.id);
    navigation.navigate('Cart', {event});
  }

  return (
    <Screen glow={school}>
      <TopBar title={t('boxOffice.title')} subtitle={school.name} />
      <FlatList
        data={eventsOnSale}
        keyExtractor={event => event.id}
        refreshControl={<PullToRefresh onRefresh={sync} />}
        contentContainerStyle={getListContentStyle(paddingBottom)}
        ListHeaderComponent={
          eventsOnSale.length > 0 ? (
            <>
              <OfflineNotice />
              <SectionLabel label={t('boxOffice.events.heading')} />
            </>
          ) : null
        }
        ListEmptyComponent={<EmptyEventList />}
        renderItem={({item: event, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === eventsOnSale.length - 1}>
            <Touchable
              onPress={() => openCart(event)}
              className="flex-row items-center gap-2 py-3">
              <View className="flex-1">
                <EventSummary
                  event={event}
                  timezone={school.timezone}
                  trailing={<EventStatusChip event={event} now={now} />}
                />
              </View>
              <Icon name="arrowRight" size={16} color="muted" />
            </Touchable>
          </CardSegment>
        )}
      />
    </Screen>
  );
}
