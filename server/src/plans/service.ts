import {ApiError} from '../apiError.js';
import {HOUR_MS} from '../clock.js';
import type {Dependencies} from '../dependencies.js';
import {createIdempotencyConflictError} from '../payments/errors.js';
import {processPayment} from '../payments/service.js';
import type {Payable} from '../payments/settlement.js';
import {
  getInstallmentResult,
  insertPendingInstallment,
  lockPlan,
  markInstallmentFailed,
  markInstallmentSucceeded,
} from './queries.js';
import {sendReceiptJob} from './receiptEmail.js';
import type {InstallmentRequest, InstallmentResult, Plan} from './schemas.js';

const MINIMUM_PAYMENT_CENTS = 100;
/** Keeps a plan from being used to test stolen cards. */
const MAXIMUM_FAILURES_PER_HOUR = 10;

export const installmentPayable: Payable = {
  kind: 'installment',
  async complete(transaction, {clock, jobs}, installmentId, {providerRef}) {
    await markInstallmentSucceeded(
      transaction,
      installmentId,
      providerRef,
      clock.now(),
    );
    await jobs.enqueue(sendReceiptJob, {installmentId}, {transaction});
  },
  release: (transaction, _dependencies, installmentId) =>
    markInstallmentFailed(transaction, installmentId),
};

/** Pending amounts count against the balance. One under $1.00 is paid exactly. */
function assertAmountPayable(plan: Plan, amountCents: number): void {
  const {totalCents, paidCents, pendingCents} = plan;
  const balanceCents = totalCents - paidCents - pendingCents;
  const isSmallBalance =
    balanceCents > 0 && balanceCents < MINIMUM_PAYMENT_CENTS;
  const minimumCents = isSmallBalance ? balanceCents : MINIMUM_PAYMENT_CENTS;
  if (amountCents < minimumCents || amountCents > balanceCents) {
    throw new ApiError(
      422,
      'invalid_amount',
      amountCents > balanceCents
        ? `amountCents ${amountCents} exceeds balanceCents ${balanceCents}`
        : `amountCents ${amountCents} is below minimumCents ${minimumCents}`,
      {balanceCents},
    );
  }
}

function assertPlanAcceptsPayments(plan: Plan, now: Date): void {
  if (plan.status === 'cancelled') {
    throw new ApiError(409, 'plan_cancelled', `Plan ${plan.id} is cancelled`);
  }
  const failureCount = plan.installments.filter(
    ({status, createdAt}) =>
      status === 'failed' && now.getTime() - Date.parse(createdAt) < HOUR_MS,
  ).length;
  if (failureCount >= MAXIMUM_FAILURES_PER_HOUR) {
    throw new ApiError(
      429,
      'too_many_declines',
      `Plan ${plan.id} has ${failureCount} failed installments in the last hour`,
    );
  }
}

/** The installment in the result has succeeded, failed or is still pending. */
export async function payInstallment(
  dependencies: Dependencies,
  userId: string,
  planId: string,
  {id, amountCents, card}: InstallmentRequest,
): Promise<InstallmentResult> {
  const {pool, clock} = dependencies;
  await processPayment(
    dependencies,
    installmentPayable,
    {id, userId, details: {planId, amountCents}, card},
    async transaction => {
      const now = clock.now();
      const plan = await lockPlan(transaction, userId, planId, now);
      assertPlanAcceptsPayments(plan, now);
      assertAmountPayable(plan, amountCents);
      const installment = {id, planId, amountCents};
      if (!(await insertPendingInstallment(transaction, installment, now))) {
        throw createIdempotencyConflictError(id);
      }
      return {chargeCents: amountCents};
    },
  );
  return getInstallmentResult(pool, userId, id, clock.now());
}
