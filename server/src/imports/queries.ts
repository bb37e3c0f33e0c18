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
