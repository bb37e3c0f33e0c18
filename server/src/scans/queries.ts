import {getRequiredValue} from '../collections.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import type {TicketStatus} from '../tickets/schemas.js';
import type {ScanResult} from './schemas.js';

export interface LockedTicket {
  id: string;
  schoolId: string;
  eventId: string;
  status: TicketStatus;
  usedAt: Date | null;
  usedScanId: string | null;
}

export interface NewScan {
  id: string;
  eventId: string;
  ticketId: string | null;
  gate: string;
  scannedAt: Date;
  result: ScanResult;
}

export type StoredScan = Omit<NewScan, 'scannedAt'> & {flagged: boolean};

/** Locks in id order, so that concurrent batches cannot deadlock. */
export async function lockTickets(
  transaction: Transaction,
  ticketIds: string[],
): Promise<Map<string, LockedTicket>> {
  const {rows} = await transaction.query<LockedTicket>(
    `SELECT id, school_id AS "schoolId", event_id AS "eventId", status,
            used_at AS "usedAt", used_scan_id AS "usedScanId"
     FROM tickets WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [ticketIds],
  );
  return new Map(rows.map(ticket => [ticket.id, ticket]));
}

/** Locks in the order of `lockTickets`. */
export async function lockOwnedTickets(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.query(
    'SELECT FROM tickets WHERE owner_user_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [userId],
  );
}

/**
 * Returns the scans that were inserted: the first of each id that was not stored.
 * If the account of `staffUserId` was just deleted, they are stored without a user.
 */
export async function insertNewScans(
  transaction: Transaction,
  staffUserId: string,
  scans: NewScan[],
): Promise<NewScan[]> {
  const scanById = new Map(scans.toReversed().map(scan => [scan.id, scan]));
  // The order keeps two uploads of the same scans from deadlocking.
  const {rows} = await transaction.query<{id: string}>(
    `INSERT INTO scans (id, event_id, ticket_id, gate, scanned_at, result, staff_user_id)
     SELECT scan.*, (SELECT id FROM users WHERE id = $2 FOR KEY SHARE)
     FROM json_to_recordset($1) AS scan(
       id text, "eventId" text, "ticketId" text, gate text, "scannedAt" timestamptz, result text)
     ORDER BY scan.id
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [JSON.stringify([...scanById.values()]), staffUserId],
  );
  return rows.map(({id}) => getRequiredValue(scanById, id));
}

export async function findScans(
  database: Queryable,
  scanIds: string[],
): Promise<Map<string, StoredScan>> {
  const {rows} = await database.query<StoredScan>(
    `SELECT id, event_id AS "eventId", ticket_id AS "ticketId", gate, result, flagged
     FROM scans WHERE id = ANY($1)`,
    [scanIds],
  );
  return new Map(rows.map(scan => [scan.id, scan]));
}

/** Makes each scan the admission that its ticket keeps. */
export async function markTicketsUsed(
  transaction: Transaction,
  scans: NewScan[],
): Promise<void> {
  // The ANY condition keeps the planner from scanning the whole table for the join.
  await transaction.query(
    `UPDATE tickets
     SET status = 'used', used_at = scan."scannedAt", used_gate = scan.gate,
         used_scan_id = scan.id
     FROM json_to_recordset($1) AS scan(
       id text, "ticketId" text, gate text, "scannedAt" timestamptz)
     WHERE tickets.id = ANY($2) AND tickets.id = scan."ticketId"`,
    [JSON.stringify(scans), scans.map(scan => scan.ticketId)],
  );
}

export async function flagScans(
  transaction: Transaction,
  scanIds: string[],
): Promise<void> {
  await transaction.query(
    'UPDATE scans SET flagged = true WHERE id = ANY($1)',
    [scanIds],
  );
}

/** Maps each event id to its school's id, and leaves out unknown events. */
export async function findEventSchoolIds(
  database: Queryable,
  eventIds: string[],
): Promise<Map<string, string>> {
  const {rows} = await database.query<{id: string; schoolId: string}>(
    'SELECT id, school_id AS "schoolId" FROM events WHERE id = ANY($1)',
    [eventIds],
  );
  return new Map(rows.map(event => [event.id, event.schoolId]));
}
