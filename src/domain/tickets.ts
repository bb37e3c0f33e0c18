import type {Ticket, TicketKind} from './models';

const STATUS_RANKS: Record<Ticket['status'], number> = {
  valid: 0,
  used: 1,
  voided: 2,
  refunded: 2,
};
const KIND_RANKS: Record<TicketKind, number> = {
  season: 0,
  single: 1,
  tailgate: 2,
};

/** Pads each number, so that Seat 9 sorts before Seat 10. */
function getSeatSortKey({seat, lot, number}: Ticket): string {
  return `${seat ?? lot ?? ''} ${number}`.replace(/\d+/g, digits =>
    digits.padStart(10, '0'),
  );
}

/** Unused tickets first, then by kind with tailgate passes last, then by seat. */
export function sortGameTickets(tickets: Ticket[]): Ticket[] {
  return tickets
    .map(ticket => ({ticket, seatKey: getSeatSortKey(ticket)}))
    .sort(
      (a, b) =>
        STATUS_RANKS[a.ticket.status] - STATUS_RANKS[b.ticket.status] ||
        KIND_RANKS[a.ticket.kind] - KIND_RANKS[b.ticket.kind] ||
        (a.seatKey < b.seatKey ? -1 : 1),
    )
    .map(({ticket}) => ticket);
}

function isVoid(ticket: Ticket): boolean {
  return ticket.status === 'voided' || ticket.status === 'refunded';
}

export function isTransferredAway(ticket: Ticket): boolean {
  return ticket.status === 'voided' && ticket.voidReason === 'transferred';
}

/** The number of tickets that the fan still holds, used or not. */
export function countHeldTickets(tickets: Ticket[]): number {
  return tickets.filter(ticket => !isVoid(ticket)).length;
}
