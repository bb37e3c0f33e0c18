import cardValidator from 'card-validator';
import {ApiError} from '../apiError.js';
import {runInTransaction, type Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {createKeyedHash} from '../secrets.js';
import {claimPaymentId} from './idempotency.js';
import {insertCharge} from './queries.js';
import type {Card} from './schemas.js';
import {settleCharge, type Payable} from './settlement.js';

export interface PaymentRequest {
  /** The client-generated id. */
  id: string;
  /** The caller. */
  userId: string;
  /** The rest of the request, without the card. A repetition must match it. */
  details: object;
  card?: Card;
}

/**
 * Validates the request, stores it as pending and holds what it pays for. With
 * nothing to charge, it completes the request itself and returns 0.
 */
type Reserve = (transaction: Transaction) => Promise<{chargeCents: number}>;

/** The only parts of a card that are stored, even as a hash. */
function describeCard({number}: Card) {
  return {
    cardBrand: cardValidator.number(number).card?.niceType ?? 'Card',
    cardLastFour: number.slice(-4),
  };
}

/**
 * Reserves and commits, charges outside any transaction, then settles. A
 * repeated request does none of these. The caller reads the outcome, which can
 * still be pending, from its own row.
 */
export async function processPayment(
  dependencies: Dependencies,
  payable: Payable,
  {id, userId, details, card}: PaymentRequest,
  reserve: Reserve,
): Promise<void> {
  const {pool, clock, settings, cardProcessor} = dependencies;
  const {kind} = payable;
  const requestHash = createKeyedHash(
    settings.SERVER_SECRET,
    'payment-request',
    JSON.stringify([userId, details, card && describeCard(card)]),
  );

  const charge = await runInTransaction(pool, async transaction => {
    if (!(await claimPaymentId(transaction, kind, id, requestHash))) {
      return null;
    }
    const {chargeCents} = await reserve(transaction);
    if (chargeCents === 0) {
      return null;
    }
    if (!card) {
      throw new ApiError(
        400,
        'invalid_request',
        `body.card is required to pay ${chargeCents} cents`,
      );
    }
    if (!cardProcessor) {
      throw new ApiError(
        503,
        'card_payments_unavailable',
        'CARD_PROCESSOR_URL is not set',
      );
    }
    return insertCharge(
      transaction,
      {kind, requestId: id, amountCents: chargeCents, ...describeCard(card)},
      clock.now(),
    );
  });

  if (charge && card && cardProcessor) {
    const answer = cardProcessor.chargeCard({...charge, card});
    await settleCharge(dependencies, payable, charge, answer);
  }
}
