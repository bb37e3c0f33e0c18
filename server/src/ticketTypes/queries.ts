import {createNotFoundError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import type {EventRecord} from '../events/queries.js';
import type {TicketKind} from '../tickets/schemas.js';

/** A `season` type has a `seasonId`; the other kinds have an `eventId`. */
export interface TicketType {
  id: string;
  schoolId: string;
  eventId: string | null;
  seasonId: string | null;
  kind: TicketKind;
  name: string;
  priceCents: number;
  capacity: number;
  sold: number;
  gate: string | null;
}

export const TICKET_TYPE_COLUMNS = `
  id, school_id AS "schoolId", event_id AS "eventId", season_id AS "seasonId",
  kind, name, price_cents AS "priceCents", capacity, sold, gate`;

/** Returns the types by id, or throws 404 for the first that does not exist. */
export async function getTicketTypes(
  database: Queryable,
  ticketTypeIds: string[],
  {lock = false} = {},
): Promise<Map<string, TicketType>> {
  const uniqueIds = [...new Set(ticketTypeIds)];
  // Locking in id order keeps two carts with the same types from deadlocking.
  const {rows} = await database.query<TicketType>(
    `SELECT ${TICKET_TYPE_COLUMNS} FROM ticket_types WHERE id = ANY($1)
     ${lock ? 'ORDER BY id FOR NO KEY UPDATE' : ''}`,
    [uniqueIds],
  );
  const typeById = new Map(rows.map(type => [type.id, type]));
  const missingId = uniqueIds.find(id => !typeById.has(id));
  if (missingId !== undefined) {
    throw createNotFoundError('Ticket type', missingId);
  }
  return typeById;
}

/** Lists the event's own types, then its season's, each in creation order. */
export async function listEventTicketTypes(
  database: Queryable,
  event: EventRecord,
): Promise<TicketType[]> {
  const {rows} = await database.query<TicketType>({
    name: 'list-event-ticket-types',
    text: `SELECT ${TICKET_TYPE_COLUMNS} FROM ticket_types
           WHERE event_id = $1 OR season_id = $2
           ORDER BY kind = 'season', sort_index`,
    values: [event.id, event.seasonId],
  });
  return rows;
}
