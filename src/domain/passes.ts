import type {Ticket} from './models';
import type {TicketGroup} from './ticketGroups';

/** One game's tickets, or one season ticket's passes, opened at ticketId. */
export type PassSelection =
  | {mode: 'game'; eventId: string; ticketId?: string}
  | {mode: 'season'; seasonTicketId: string; ticketId: string};

/** A ticket with the group that gives its event and school. */
export interface Pass {
  ticket: Ticket;
  group: TicketGroup;
}

/** What a tap on ticket opens. */
export function getPassSelection(ticket: Ticket): PassSelection {
  const {id: ticketId, eventId, seasonTicketId} = ticket;
  return seasonTicketId
    ? {mode: 'season', seasonTicketId, ticketId}
    : {mode: 'game', eventId, ticketId};
}

export function selectPasses(
  groups: TicketGroup[],
  selection: PassSelection,
): Pass[] {
  return groups.flatMap(group =>
    group.tickets
      .filter(ticket =>
        selection.mode === 'game'
          ? ticket.eventId === selection.eventId
          : ticket.seasonTicketId === selection.seasonTicketId,
      )
      .map(ticket => ({ticket, group})),
  );
}

/** Orders passes as in ticketIds, with any that it does not list at the end. */
export function applyPassOrder(passes: Pass[], ticketIds: string[]): Pass[] {
  const indexById = new Map(ticketIds.map((id, index) => [id, index]));
  const getIndex = ({ticket}: Pass) =>
    indexById.get(ticket.id) ?? ticketIds.length;
  return [...passes].sort((a, b) => getIndex(a) - getIndex(b));
}
