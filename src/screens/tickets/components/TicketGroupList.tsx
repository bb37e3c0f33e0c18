import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {PullToRefresh} from '../../../components/PullToRefresh';
import type {Ticket} from '../../../domain/models';
import type {TicketGroup} from '../../../domain/ticketGroups';
import {getListContentStyle} from '../../../theme/layout';
import {TicketGroupHeader} from './TicketGroupHeader';
import {TicketRow} from './TicketRow';

/** Headers and tickets are separate items, so one large group is virtualised too. */
interface ListItem {
  key: string;
  group: TicketGroup;
  ticket?: Ticket;
}

function createListItems(groups: TicketGroup[]): ListItem[] {
  return groups.flatMap(group => [
    {key: group.event.id, group},
    ...group.tickets.map(ticket => ({key: ticket.id, group, ticket})),
  ]);
}

interface TicketGroupListProps {
  groups: TicketGroup[];
  now: number;
  header: ReactElement;
  empty: ReactElement;
  footer?: ReactElement;
  paddingBottom: number;
  onRefresh: () => Promise<unknown>;
}

export function TicketGroupList({
  groups,
  now,
  header,
  empty,
  footer,
  paddingBottom,
  onRefresh,
}: TicketGroupListProps) {
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(() => createListItems(groups), [groups]);
  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({item: {group, ticket}}) =>
        ticket ? (
          <TicketRow ticket={ticket} isLast={ticket === group.tickets.at(-1)} />
        ) : (
          <TicketGroupHeader group={group} now={now} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      windowSize={7}
      contentContainerStyle={getListContentStyle(paddingBottom)}
    />
  );
}
