import type {Queryable} from '../database/pool.js';
import {EVENT_COLUMNS, type EventRecord} from '../events/queries.js';
import {TICKET_TYPE_COLUMNS, type TicketType} from '../ticketTypes/queries.js';

export interface SchoolEvent extends EventRecord {
  /** The season's name. */
  season: string | null;
}

export interface SchoolTicketType extends TicketType {
  /** Null for a season type. */
  eventStartsAt: Date | null;
  /** The opponent or, for a season type, the season's name. */
  scopeName: string;
}

export async function listSchoolEvents(
  database: Queryable,
  schoolId: string,
): Promise<SchoolEvent[]> {
  const {rows} = await database.query<SchoolEvent>(
    `SELECT ${EVENT_COLUMNS}, seasons.id AS "seasonId", seasons.name AS season
     FROM events LEFT JOIN seasons ON seasons.id = events.season_id
     WHERE events.school_id = $1
     ORDER BY events.starts_at, events.id`,
    [schoolId],
  );
  return rows;
}

export async function listSchoolTicketTypes(
  database: Queryable,
  schoolId: string,
): Promise<SchoolTicketType[]> {
  const {rows} = await database.query<SchoolTicketType>(
    `SELECT ${TICKET_TYPE_COLUMNS},
            (SELECT starts_at FROM events WHERE id = event_id) AS "eventStartsAt",
            coalesce(
              (SELECT opponent FROM events WHERE id = event_id),
              (SELECT name FROM seasons WHERE id = ticket_types.season_id)
            ) AS "scopeName"
     FROM ticket_types WHERE school_id = $1
     ORDER BY "eventStartsAt" NULLS FIRST, sort_index`,
    [schoolId],
  );
  return rows;
}

export interface IssuedSeat {
  seat: string;
  /** Null for a season ticket. */
  eventId: string | null;
  seasonId: string | null;
  email: string | null;
  orderNumber: string;
}

/** The valid tickets and passes of `eventIds`, and what else is sold in `seasonIds`. */
export async function listIssuedSeats(
  database: Queryable,
  eventIds: string[],
  seasonIds: string[],
): Promise<IssuedSeat[]> {
  const {rows} = await database.query<IssuedSeat>(
    `SELECT issued.seat, issued.event_id AS "eventId", issued.season_id AS "seasonId",
            users.email, orders.number AS "orderNumber"
     FROM (
       SELECT seat, event_id, events.season_id, owner_user_id, order_id
       FROM tickets JOIN events ON events.id = tickets.event_id
       WHERE tickets.status = 'valid'
         AND (events.id = ANY($1)
              OR (events.season_id = ANY($2) AND season_ticket_id IS NULL))
       UNION ALL
       SELECT seat, NULL, season_id, owner_user_id, order_id
       FROM season_tickets WHERE status = 'valid' AND season_id = ANY($2)
     ) AS issued
     JOIN orders ON orders.id = issued.order_id
     LEFT JOIN users ON users.id = issued.owner_user_id
     WHERE issued.seat IS NOT NULL`,
    [eventIds, seasonIds],
  );
  return rows;
}
