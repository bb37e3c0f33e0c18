import type {Transaction} from '../database/transaction.js';
import type {RowProblem} from './importError.js';
import {listIssuedSeats, listSchoolEvents} from './queries.js';
import type {TicketRow} from './ticketRows.js';

/** A fan's seat at one game or, with a null `eventId`, for a season. */
interface SeatClaim {
  seat: string;
  eventId: string | null;
  seasonId: string | null;
  email: string | null;
  /** Where the message points: a line of the file, or an order. */
  source: string;
  isIssued: boolean;
}

/** Ignores case and punctuation, but keeps "1-12" and "11-2" apart. */
function createSeatKey(seat: string): string {
  return (seat.toLowerCase().match(/\p{L}+|\p{N}+/gu) ?? []).join(' ');
}

function isConflict(earlier: SeatClaim, claim: SeatClaim): boolean {
  if (earlier.email === claim.email) {
    return false;
  }
  if (claim.eventId === null) {
    return earlier.seasonId === claim.seasonId;
  }
  // An issued season ticket holds a game through its pass, which can be void.
  return earlier.eventId === null
    ? !earlier.isIssued && earlier.seasonId === claim.seasonId
    : earlier.eventId === claim.eventId;
}

/** Keeps the first claim on each seat, per game and per season. */
class SeatChart {
  private readonly claimsBySeatKey = new Map<string, SeatClaim[]>();

  /** Returns an earlier claim that conflicts with `claim`. */
  addClaim(claim: SeatClaim): SeatClaim | undefined {
    const seatKey = createSeatKey(claim.seat);
    const claims = this.claimsBySeatKey.get(seatKey) ?? [];
    const isScopeClaimed = claims.some(
      ({eventId, seasonId}) =>
        eventId === claim.eventId && seasonId === claim.seasonId,
    );
    if (!isScopeClaimed) {
      this.claimsBySeatKey.set(seatKey, [...claims, claim]);
    }
    return claims.find(earlier => isConflict(earlier, claim));
  }
}

/** Reports each new row whose seat another fan has, in the file or already issued. */
export async function listSeatProblems(
  transaction: Transaction,
  schoolId: string,
  newRows: TicketRow[],
): Promise<RowProblem[]> {
  const rows = newRows.filter(
    row => row.hasNumberedSeat && row.type.kind !== 'tailgate',
  );
  const types = [...new Set(rows.map(row => row.type))];
  const issuedSeats = await listIssuedSeats(
    transaction,
    types.flatMap(type => type.eventId ?? []),
    types.flatMap(type => type.seasonId ?? []),
  );
  const chart = new SeatChart();
  for (const {orderNumber, ...issuedSeat} of issuedSeats) {
    chart.addClaim({
      ...issuedSeat,
      source: `in order ${orderNumber}`,
      isIssued: true,
    });
  }

  const events = await listSchoolEvents(transaction, schoolId);
  const seasonIdByEventId = new Map(
    events.map(event => [event.id, event.seasonId]),
  );
  return rows.flatMap(({line, seat = '', email, type: {eventId, seasonId}}) => {
    const conflict = chart.addClaim({
      seat,
      eventId,
      seasonId: eventId ? (seasonIdByEventId.get(eventId) ?? null) : seasonId,
      email,
      source: `on line ${line}`,
      isIssued: false,
    });
    return conflict
      ? {
          line,
          column: 'seat',
          message: `"${seat}" is also given to ${conflict.email ?? 'a deleted account'} ${conflict.source}. Change one of them, or put an area that fans share in the section column.`,
        }
      : [];
  });
}
