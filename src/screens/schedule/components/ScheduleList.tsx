import {useScrollToTop} from '@react-navigation/native';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../../components/Button';
import {PullToRefresh} from '../../../components/PullToRefresh';
import type {School, SchoolEvent} from '../../../domain/models';
import {
  createScheduleEntries,
  findNextEventIndex,
  type ScheduleEntry,
} from '../../../domain/schedule';
import {useTabBarPadding} from '../../../hooks/app/useBottomPadding';
import {useNow} from '../../../hooks/app/useNow';
import {useTicketGroups} from '../../../hooks/tickets/useTicketGroups';
import {getListContentStyle} from '../../../theme/layout';
import {ScheduleRow} from './ScheduleRow';

/** The results shown above the next game when the list opens. */
const RECENT_EVENT_COUNT = 2;
const EARLIER_PAGE_SIZE = 20;

interface ScheduleListProps {
  /** Sorted by start time. */
  events: SchoolEvent[];
  school: School;
  banner: ReactNode;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/**
 * Starts near the next game by holding earlier games back. Rows grow with the
 * text size, so a virtualised list cannot scroll to one that it has not drawn.
 */
export function ScheduleList({
  events,
  school,
  banner,
  empty,
  onRefresh,
}: ScheduleListProps) {
  const {t} = useTranslation();
  const now = useNow();
  const paddingBottom = useTabBarPadding();
  const {groups} = useTicketGroups();
  const listRef = useRef<FlatList<ScheduleEntry>>(null);
  useScrollToTop(listRef);

  const [earlierCount, setEarlierCount] = useState(RECENT_EVENT_COUNT);
  const nextIndex = findNextEventIndex(events, now);
  const isSeasonOver = nextIndex === events.length;
  const startIndex = Math.max(
    0,
    nextIndex - earlierCount - (isSeasonOver ? EARLIER_PAGE_SIZE : 0),
  );
  const entries = useMemo(
    () => createScheduleEntries(events.slice(startIndex), school.timezone),
    [events, startIndex, school.timezone],
  );
  const ticketsByEventId = useMemo(
    () => new Map(groups.map(group => [group.event.id, group.tickets])),
    [groups],
  );

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.event.id}
      renderItem={({item}) => (
        <ScheduleRow
          entry={item}
          school={school}
          tickets={ticketsByEventId.get(item.event.id)}
          isNext={item.event === events[nextIndex]}
          now={now}
        />
      )}
      ListHeaderComponent={
        <>
          {banner}
          {startIndex > 0 && (
            <Button
              variant="text"
              className="-mb-3"
              size="small"
              icon="clock"
              label={t('schedule.showEarlier')}
              onPress={() => setEarlierCount(earlierCount + EARLIER_PAGE_SIZE)}
            />
          )}
        </>
      }
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      windowSize={7}
      contentContainerStyle={getListContentStyle(paddingBottom)}
    />
  );
}
