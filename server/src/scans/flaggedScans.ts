import type {Queryable} from '../database/pool.js';

export type FlagReason =
  'already_used' | 'voided' | 'refunded' | 'wrong_event' | 'unknown_ticket';

/** An admission that needs review. Instants are ISO 8601 strings. */
export interface FlaggedScan {
  id: string;
  eventId: string;
  gate: string;
  scannedAt: string;
  /** Null once the staff account is deleted. */
  staffEmail: string | null;
  reason: FlagReason;
  /** Null when `reason` is `unknown_ticket`. */
  ticketNumber: string | null;
  /** The admission that was kept; null unless `reason` is `already_used`. */
  keptScannedAt: string | null;
  keptGate: string | null;
}

/** Lists a school's flagged scans, or one of its events', earliest first. */
export async function listFlaggedScans(
  database: Queryable,
  {schoolId, eventId}: {schoolId: string; eventId?: string},
): Promise<FlaggedScan[]> {
  const {rows} = await database.query<FlaggedScan>(
    `SELECT scans.id, scans.event_id AS "eventId", scans.gate,
            format_instant(scans.scanned_at) AS "scannedAt",
            users.email AS "staffEmail",
            CASE
              WHEN tickets.id IS NULL THEN 'unknown_ticket'
              WHEN tickets.event_id <> scans.event_id THEN 'wrong_event'
              WHEN tickets.status = 'used' THEN 'already_used'
              ELSE tickets.status
            END AS reason,
            tickets.number AS "ticketNumber",
            CASE WHEN tickets.event_id = scans.event_id
              THEN format_instant(tickets.used_at) END AS "keptScannedAt",
            CASE WHEN tickets.event_id = scans.event_id
              THEN tickets.used_gate END AS "keptGate"
     FROM scans
     JOIN events ON events.id = scans.event_id
     LEFT JOIN tickets ON tickets.id = scans.ticket_id
     LEFT JOIN users ON users.id = scans.staff_user_id
     WHERE scans.flagged AND events.school_id = $1
       AND ($2::text IS NULL OR events.id = $2)
     ORDER BY scans.scanned_at, scans.id`,
    [schoolId, eventId],
  );
  return rows;
}
