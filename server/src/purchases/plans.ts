import {z} from 'zod';
import {splitIntoBatches} from '../database/bulk.js';
import type {Transaction} from '../database/transaction.js';
import {createId} from '../ids.js';
import {
  centsSchema,
  createDisplayTextSchema,
  parseInput,
} from '../validation.js';

export const planTermsSchema = z
  .object({
    name: createDisplayTextSchema(100),
    totalCents: centsSchema.min(1),
    installmentCents: centsSchema.min(100),
    firstDueDate: z.iso.date(),
    /** Paid before the plan was recorded here. */
    paidCents: centsSchema.default(0),
  })
  .refine(terms => terms.paidCents <= terms.totalCents, {
    path: ['paidCents'],
    message: 'Must not exceed totalCents',
  });

export type PlanTerms = z.input<typeof planTermsSchema>;

export interface NewPlan extends PlanTerms {
  schoolId: string;
  userId: string;
  orderId: string;
}

/**
 * Returns the plans with their ids. An amount that is already paid becomes one
 * succeeded installment, so `paid_cents` always equals the installments' sum.
 */
export async function createPlans(
  transaction: Transaction,
  newPlans: NewPlan[],
  now: Date,
): Promise<(NewPlan & {id: string})[]> {
  const plans = newPlans.map(plan => ({
    ...plan,
    ...parseInput('plan', planTermsSchema, plan),
    id: createId(),
  }));
  for (const batch of splitIntoBatches(plans)) {
    await transaction.query(
      `INSERT INTO payment_plans (id, school_id, user_id, order_id, name,
                                  total_cents, paid_cents, installment_cents,
                                  first_due_date, created_at)
       SELECT *, $2::timestamptz FROM json_to_recordset($1) AS records (
         id text, "schoolId" text, "userId" text, "orderId" text, name text,
         "totalCents" integer, "paidCents" integer, "installmentCents" integer,
         "firstDueDate" date)`,
      [JSON.stringify(batch), now],
    );
    const payments = batch
      .filter(plan => plan.paidCents > 0)
      .map(({id, paidCents}) => ({id: createId(), planId: id, paidCents}));
    await transaction.query(
      `INSERT INTO installments (id, plan_id, amount_cents, status, paid_at, created_at)
       SELECT *, 'succeeded', $2::timestamptz, $2::timestamptz
       FROM json_to_recordset($1) AS records (
         id text, "planId" text, "paidCents" integer)`,
      [JSON.stringify(payments), now],
    );
  }
  return plans;
}
