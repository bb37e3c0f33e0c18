import type {Queryable} from '../src/database/pool.js';

/** Marks a ticket as used without recording a scan. */
export async function markTicketUsed(
  database: Queryable,
  ticketId: string,
  usedAt: Date,
  gate: string,
): Promise<void> {
  await database.query(
    `UPDATE tickets SET status = 'used', used_at = $2, used_gate = $3 WHERE id = $1`,
    [ticketId, usedAt, gate],
  );
}
