import {createNotFoundError} from '../apiError.js';
import {splitIntoBatches} from '../database/bulk.js';
import type {Queryable} from '../database/pool.js';
import type {Event} from './schemas.js';

/** The API's `Event`, selected from `events`. */
export const EVENT_COLUMNS = `
  events.id, events.school_id AS "schoolId", events.sport, events.opponent,
  events.home, events.venue, format_instant(events.starts_at) AS "startsAt",
  events.status, events.score_us AS "scoreUs",
  events.score_them AS "scoreThem", events.gates`;

const SELECT_EVENT_RECORDS = `
  SELECT ${EVENT_COLUMNS}, events.season_id AS "seasonId" FROM events`;

export interface EventRecord extends Event {
  seasonId: string | null;
}

export async function getEvent(
  database: Queryable,
  eventId: string,
): Promise<EventRecord> {
  const {rows} = await database.query<EventRecord>({
    name: 'get-event',
    text: `${SELECT_EVENT_RECORDS} WHERE id = $1`,
    values: [eventId],
  });
  const [event] = rows;
  if (!event) {
    throw createNotFoundError('Event', eventId);
  }
  return event;
}

export async function listEvents(
  database: Queryable,
  schoolId: string,
): Promise<Event[]> {
  const {rows} = await database.query<Event>({
    name: 'list-events',
    text: `SELECT ${EVENT_COLUMNS} FROM events
           WHERE school_id = $1 ORDER BY starts_at, id`,
    values: [schoolId],
  });
  return rows;
}

export async function listSeasonEvents(
  database: Queryable,
  seasonIds: string[],
): Promise<EventRecord[]> {
  const {rows} = await database.query<EventRecord>(
    `${SELECT_EVENT_RECORDS} WHERE season_id = ANY($1) ORDER BY starts_at, id`,
    [seasonIds],
  );
  return rows;
}

export async function insertEvents(
  database: Queryable,
  events: EventRecord[],
): Promise<void> {
  for (const batch of splitIntoBatches(events)) {
    await database.query(
      `INSERT INTO events (id, school_id, season_id, sport, opponent, home, venue,
                           starts_at, status, score_us, score_them, gates)
       SELECT * FROM json_to_recordset($1) AS records (
         id text, "schoolId" text, "seasonId" text, sport text, opponent text,
         home boolean, venue text, "startsAt" timestamptz, status text,
         "scoreUs" integer, "scoreThem" integer, gates text[])`,
      [JSON.stringify(batch)],
    );
  }
}

export async function saveEvent(
  database: Queryable,
  event: EventRecord,
): Promise<void> {
  await database.query(
    `UPDATE events
     SET opponent = $2, venue = $3, starts_at = $4, status = $5, score_us = $6,
         score_them = $7, gates = $8, season_id = $9
     WHERE id = $1`,
    [
      event.id,
      event.opponent,
      event.venue,
      event.startsAt,
      event.status,
      event.scoreUs,
      event.scoreThem,
      event.gates,
      event.seasonId,
    ],
  );
}
