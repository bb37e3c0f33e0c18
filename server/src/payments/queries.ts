import {customAlphabet} from 'nanoid';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import {
  PROCESSOR_TIMEOUT_MS,
  type ChargeIdentity,
  type FinalChargeOutcome,
} from './cardProcessor.js';
import type {PaymentKind} from './idempotency.js';

/** The fields of `chargeDetailsShape`, selected from `charges`. */
export const CHARGE_COLUMNS = `
  left(charges.payment_id, 9) AS reference, charges.card_brand AS "cardBrand",
  charges.card_last_four AS "cardLastFour",
  charges.decline_message AS "declineMessage"`;

export interface Charge extends ChargeIdentity {
  requestId: string;
}

interface NewCharge {
  kind: PaymentKind;
  requestId: string;
  amountCents: number;
  cardBrand: string;
  cardLastFour: string;
}

/** Omits characters that are easy to confuse when a reference is read aloud. */
const createCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTVWXYZ');

/** The first two groups are the reference on the receipt. */
function createPaymentId(): string {
  return `${createCode(4)}-${createCode(4)}-${createCode(20)}`;
}

/** The settlement job leaves the charge alone while its request can still answer. */
export async function insertCharge(
  transaction: Transaction,
  {kind, requestId, amountCents, cardBrand, cardLastFour}: NewCharge,
  now: Date,
): Promise<Charge> {
  const paymentId = createPaymentId();
  await transaction.query(
    `INSERT INTO charges (kind, request_id, payment_id, amount_cents, card_brand,
                          card_last_four, created_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      kind,
      requestId,
      paymentId,
      amountCents,
      cardBrand,
      cardLastFour,
      now,
      new Date(now.getTime() + PROCESSOR_TIMEOUT_MS),
    ],
  );
  return {requestId, paymentId, amountCents};
}

/** Returns false if the charge was already settled. */
export async function recordChargeOutcome(
  transaction: Transaction,
  paymentId: string,
  outcome: FinalChargeOutcome,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    `UPDATE charges SET status = $2, decline_message = $3
     WHERE payment_id = $1 AND status = 'pending'`,
    [
      paymentId,
      outcome.status,
      outcome.status === 'failed' ? outcome.declineMessage : null,
    ],
  );
  return rowCount === 1;
}

/**
 * Returns pending charges that are due for a check, and postpones each one's
 * next check by a quarter of its age, up to 10 minutes.
 */
export async function claimDueCharges(
  database: Queryable,
  kind: PaymentKind,
  now: Date,
  limit: number,
): Promise<Charge[]> {
  const {rows} = await database.query<Charge>(
    `WITH due AS MATERIALIZED (
       SELECT payment_id FROM charges
       WHERE kind = $1 AND status = 'pending' AND next_check_at <= $2
       ORDER BY next_check_at LIMIT $3
       FOR UPDATE SKIP LOCKED)
     UPDATE charges
     SET next_check_at = $2 + least(($2 - created_at) / 4, interval '10 minutes')
     FROM due WHERE charges.payment_id = due.payment_id
     RETURNING request_id AS "requestId", charges.payment_id AS "paymentId",
               amount_cents AS "amountCents"`,
    [kind, now, limit],
  );
  return rows;
}
