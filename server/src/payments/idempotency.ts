import {ApiError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {createIdempotencyConflictError} from './errors.js';

export type PaymentKind = 'installment' | 'order';

async function findRequest(
  database: Queryable,
  kind: PaymentKind,
  id: string,
): Promise<{storedHash: string | null} | undefined> {
  const {rows} = await database.query<{storedHash: string | null}>(
    `SELECT request_hash AS "storedHash" FROM payment_requests
     WHERE kind = $1 AND id = $2`,
    [kind, id],
  );
  return rows[0];
}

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
  const request = await findRequest(database, kind, id);
  return {isNew: false, storedHash: request?.storedHash ?? null};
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
 * Closing stores a row, so it counts against a rate limit of `userId`.
 */
export async function closePaymentIfUnknown(
  {pool, rateLimits}: Dependencies,
  userId: string,
  kind: PaymentKind,
  id: string,
): Promise<void> {
  let request = await findRequest(pool, kind, id);
  if (!request) {
    await rateLimits.closedIdsPerUser.consume(userId);
    request = await registerId(pool, kind, id, null);
  }
  if (request.storedHash === null) {
    throw new ApiError(
      404,
      'payment_not_received',
      `No request with id ${id} was accepted, and the id is now closed`,
    );
  }
}
