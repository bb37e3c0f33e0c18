import {createNotFoundError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import type {TicketOwnership} from '../tickets/queries.js';

export async function markWalletAdded(
  database: Queryable,
  {userId, ticketId}: TicketOwnership,
): Promise<void> {
  const {rowCount} = await database.query(
    'UPDATE tickets SET wallet_added = true WHERE id = $1 AND owner_user_id = $2',
    [ticketId, userId],
  );
  if (!rowCount) {
    throw createNotFoundError('Ticket', ticketId);
  }
}
