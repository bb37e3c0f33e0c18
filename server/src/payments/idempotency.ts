import {ApiError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import {createIdempotencyConflictError} from './errors.js';

export type PaymentKind = 'installment' | 'order';

/**
 * Stores `requestHash` under `id` unless the id is taken, and returns the hash
 * that the id then has. It waits for a concurrent transaction on the same id.
 */
async function registerId(
  database: Queryable,
  kind: PaymentKind,
  id: string,
  requestHash: string | null,
): Promise<{isNew: boolean; storedHash: string | null}> {
  const {rowCount} = await database.query({
    name: 'insert-payment-request',
    text: `INSERT INTO payment_requests (kind, id, request_hash)
           VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
    values: [kind, id, requestHash],
  });
  if (rowCount === 1) {
    return {isNew: true, storedHash: requestHash};
  }
  const {rows} = await database.query<{request_hash: string | null}>(
    'SELECT request_hash FROM payment_requests WHERE kind = $1 AND id = $2',
    [kind, id],
  );
  return {isNew: false, storedHash: rows[0]?.request_hash ?? null};
}

/** Returns false if the same request already claimed `id`. */
export async function claimPaymentId(
  transaction: Transaction,
  kind: PaymentKind,
  id: string,
  requestHash: string,
): Promise<boolean> {
  const {isNew, storedHash} = await registerId(
    transaction,
    kind,
    id,
    requestHash,
  );
  if (storedHash === null) {
    throw new ApiError(
      409,
      'payment_closed',
      `id ${id} was closed before this request arrived`,
    );
  }
  if (storedHash !== requestHash) {
    throw createIdempotencyConflictError(id);
  }
  return isNew;
}

/**
 * Throws 404 `payment_not_received` unless a request has claimed `id`. That
 * answer is final: the id is closed, so a request still in transit is refused.
 */
export async function closePaymentIfUnknown(
  database: Queryable,
  kind: PaymentKind,
  id: string,
): Promise<void> {
  const {storedHash} = await registerId(database, kind, id, null);
  if (storedHash === null) {
    throw new ApiError(
      404,
      'payment_not_received',
      `No request with id ${id} was accepted, and the id is now closed`,
    );
  }
}
