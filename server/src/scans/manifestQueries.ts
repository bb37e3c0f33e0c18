import pg from 'pg';
import {getFirstItem} from '../collections.js';
import type {Queryable} from '../database/pool.js';
import {
  createInvalidCursorError,
  type ManifestCursor,
} from './manifestCursor.js';
import type {ManifestTicket, ManifestTicketType} from './schemas.js';

const INVALID_TEXT_STATE = '22P02';

/** The API's `ManifestTicket`, from `tickets`. Null fields are left out to save bytes. */
const TICKET_JSON = `json_strip_nulls(json_build_object(
  'id', id, 'number', number, 'status', status,
  'typeKey', (SELECT sort_index FROM ticket_types WHERE ticket_types.id = type_id),
  'seat', seat, 'lot', lot,
  'usedAt', format_instant(used_at), 'usedGate', used_gate))`;

export interface ChangedTickets {
  /** A JSON array of `ManifestTicket`. */
  ticketsJson: string;
  rowCount: number;
  /** The sort key of the last row; null when there is none. */
  lastKey: {lastChangeXid: string; lastTicketId: string} | null;
}

/**
 * Returns the current snapshot. Throws `invalid_cursor` if a snapshot of
 * `cursor` is malformed or ahead of it, as after a restore to another cluster.
 */
export async function getSnapshotAfter(
  database: Queryable,
  {syncedSnapshot, pass}: ManifestCursor,
): Promise<string> {
  const {rows} = await database
    .query<{snapshot: string}>({
      name: 'get-snapshot-after',
      text: `SELECT snapshot::text FROM pg_current_snapshot() AS snapshot
             WHERE pg_snapshot_xmax(snapshot) = greatest(
               pg_snapshot_xmax(snapshot), pg_snapshot_xmax($1), pg_snapshot_xmax($2))`,
      values: [syncedSnapshot, pass?.snapshot],
    })
    .catch((error: unknown) => {
      const isMalformed =
        error instanceof pg.DatabaseError && error.code === INVALID_TEXT_STATE;
      throw isMalformed ? createInvalidCursorError() : error;
    });
  const [row] = rows;
  if (!row) {
    throw createInvalidCursorError();
  }
  return row.snapshot;
}

/**
 * Returns the event's tickets that changed after `cursor`, in index order. A
 * delta skips a `change_xid` in the future, which only a restored row can have.
 */
export async function getChangedTickets(
  database: Queryable,
  eventId: string,
  {syncedSnapshot, pass}: ManifestCursor,
  limit: number | undefined,
): Promise<ChangedTickets> {
  const {rows} = await database.query<ChangedTickets>(
    `WITH page AS (
       SELECT change_xid, id, ${TICKET_JSON} AS ticket FROM tickets
       WHERE event_id = $1
         AND (change_xid, id) > (coalesce($3, pg_snapshot_xmin($2), '0'), $4)
         AND ($2 IS NULL OR (
           NOT pg_visible_in_snapshot(change_xid, $2)
           AND change_xid < pg_snapshot_xmax(pg_current_snapshot())))
       ORDER BY change_xid, id
       -- As a subquery, the limit makes the planner read in index order even
       -- when the statistics predate the event; otherwise each page sorts it.
       LIMIT (SELECT $5::integer)
     )
     SELECT concat('[', string_agg(ticket::text, ','), ']') AS "ticketsJson",
            count(*) AS "rowCount",
            (SELECT json_build_object('lastChangeXid', change_xid::text, 'lastTicketId', id)
             FROM page ORDER BY change_xid DESC, id DESC LIMIT 1) AS "lastKey"
     FROM page`,
    [
      eventId,
      syncedSnapshot,
      pass?.lastChangeXid,
      pass?.lastTicketId ?? '',
      limit,
    ],
  );
  return getFirstItem(rows);
}

export async function getManifestTicket(
  database: Queryable,
  ticketId: string,
): Promise<ManifestTicket> {
  const {rows} = await database.query<{ticket: ManifestTicket}>({
    name: 'get-manifest-ticket',
    text: `SELECT ${TICKET_JSON} AS ticket FROM tickets WHERE id = $1`,
    values: [ticketId],
  });
  return getFirstItem(rows).ticket;
}

export async function countEventTickets(
  database: Queryable,
  eventId: string,
): Promise<number> {
  const {rows} = await database.query<{count: number}>(
    'SELECT count(*) FROM tickets WHERE event_id = $1',
    [eventId],
  );
  return getFirstItem(rows).count;
}

/** Lists the event's own types and those of its season. */
export async function listManifestTicketTypes(
  database: Queryable,
  eventId: string,
): Promise<ManifestTicketType[]> {
  const {rows} = await database.query<ManifestTicketType>({
    name: 'list-manifest-ticket-types',
    text: `SELECT sort_index AS key, kind, name FROM ticket_types
           WHERE event_id = $1 OR season_id = (SELECT season_id FROM events WHERE id = $1)
           ORDER BY sort_index`,
    values: [eventId],
  });
  return rows;
}
