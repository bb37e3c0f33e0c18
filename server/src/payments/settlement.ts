import {runInTransaction, type Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {defineJob, type JobDefinition} from '../jobs/job.js';
import type {ChargeOutcome} from './cardProcessor.js';
import type {PaymentKind} from './idempotency.js';
import {claimDueCharges, recordChargeOutcome, type Charge} from './queries.js';

const SETTLEMENT_INTERVAL_SECONDS = 5;
const SETTLEMENT_BATCH_SIZE = 100;

/**
 * Something that a card pays for. For each charge exactly one of the two
 * methods commits, in the transaction that records the charge's outcome.
 */
export interface Payable {
  kind: PaymentKind;
  complete(
    transaction: Transaction,
    dependencies: Dependencies,
    id: string,
    payment: {providerRef: string},
  ): Promise<void>;
  /** Undoes the reservation. */
  release(
    transaction: Transaction,
    dependencies: Dependencies,
    id: string,
  ): Promise<void>;
}

/**
 * Waits for the processor's answer, holding no database connection, and records
 * it. When the request and the job both get an answer, the first one counts.
 */
export async function settleCharge(
  dependencies: Dependencies,
  payable: Payable,
  {paymentId, requestId}: Charge,
  processorAnswer: Promise<ChargeOutcome>,
): Promise<void> {
  const outcome = await processorAnswer.catch((error: unknown) => {
    dependencies.logger.warn({err: error, paymentId}, 'Card processor failed');
    return {status: 'pending'} as const;
  });
  if (outcome.status === 'pending') {
    return;
  }
  await runInTransaction(dependencies.pool, async transaction => {
    if (!(await recordChargeOutcome(transaction, paymentId, outcome))) {
      return;
    }
    if (outcome.status === 'succeeded') {
      await payable.complete(transaction, dependencies, requestId, outcome);
    } else {
      await payable.release(transaction, dependencies, requestId);
    }
  });
}

/** The recurring job that settles the charges whose request could not. */
export function createSettlementJob(payable: Payable): JobDefinition {
  return defineJob({
    name: `settle-pending-${payable.kind}s`,
    intervalSeconds: SETTLEMENT_INTERVAL_SECONDS,
    async handler(_data, dependencies) {
      const {pool, clock, logger, cardProcessor} = dependencies;
      if (!cardProcessor) {
        return;
      }
      const charges = await claimDueCharges(
        pool,
        payable.kind,
        clock.now(),
        SETTLEMENT_BATCH_SIZE,
      );
      await Promise.all(
        charges.map(charge =>
          settleCharge(
            dependencies,
            payable,
            charge,
            cardProcessor.resolveCharge(charge),
          ).catch((error: unknown) =>
            logger.error(
              {err: error, paymentId: charge.paymentId},
              'Settlement failed',
            ),
          ),
        ),
      );
    },
  });
}
