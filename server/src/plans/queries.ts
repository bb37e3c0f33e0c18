import {createNotFoundError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import {CHARGE_COLUMNS} from '../payments/queries.js';
import {SCHOOL_COLUMNS} from '../schools/queries.js';
import {
  MAXIMUM_SCHEDULE_LENGTH,
  type InstallmentResult,
  type Plan,
} from './schemas.js';

const INSTALLMENTS_JSON = `
  SELECT coalesce(json_agg(history ORDER BY "createdAt" DESC, id), '[]')
  FROM (SELECT installments.id, plan_id AS "planId", installments.status,
               installments.amount_cents AS "amountCents",
               format_instant(installments.created_at) AS "createdAt",
               format_instant(paid_at) AS "paidAt",
               provider_ref AS "providerRef", ${CHARGE_COLUMNS}
        FROM installments
        LEFT JOIN charges
          ON charges.kind = 'installment' AND charges.request_id = installments.id
        WHERE plan_id = plans.id) AS history`;

const SCHEDULE_JSON = `
  SELECT coalesce(json_agg(json_build_object(
           'dueDate', due_date, 'amountCents', amount_cents) ORDER BY due_date), '[]')
  FROM list_plan_due_dates(plans, ${MAXIMUM_SCHEDULE_LENGTH})`;

/** One statement, so that a plan's sums agree with its installments. $1 is now. */
const SELECT_PLANS = `
  SELECT plans.id, order_id AS "orderId", plans.name,
         (SELECT to_json(school) FROM (SELECT ${SCHOOL_COLUMNS}) AS school) AS school,
         get_plan_status(plans, schools.timezone, $1) AS status,
         total_cents AS "totalCents", paid_cents AS "paidCents",
         (SELECT coalesce(sum(amount_cents), 0) FROM installments
          WHERE plan_id = plans.id AND status = 'pending') AS "pendingCents",
         get_plan_next_due_date(plans) AS "nextDueDate",
         get_plan_next_due_cents(plans) AS "nextDueCents",
         (${SCHEDULE_JSON}) AS schedule,
         (${INSTALLMENTS_JSON}) AS installments
  FROM payment_plans AS plans
  JOIN schools ON schools.id = plans.school_id`;

/** The user's plans at every school; the one that is due first comes first. */
export async function listPlans(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Plan[]> {
  const {rows} = await database.query<Plan>({
    name: 'list-plans',
    text: `${SELECT_PLANS} WHERE user_id = $2
           ORDER BY "nextDueDate" NULLS LAST, plans.created_at DESC, plans.id`,
    values: [now, userId],
  });
  return rows;
}

/** Locks the user's plan until the transaction ends, then reads it. */
export async function lockPlan(
  transaction: Transaction,
  userId: string,
  planId: string,
  now: Date,
): Promise<Plan> {
  // The read is a second statement, so that it sees what the previous holder
  // of the lock committed.
  await transaction.query(
    'SELECT FROM payment_plans WHERE id = $1 AND user_id = $2 FOR NO KEY UPDATE',
    [planId, userId],
  );
  const {rows} = await transaction.query<Plan>({
    name: 'get-plan',
    text: `${SELECT_PLANS} WHERE plans.id = $2 AND user_id = $3`,
    values: [now, planId, userId],
  });
  const [plan] = rows;
  if (!plan) {
    throw createNotFoundError('Plan', planId);
  }
  return plan;
}

export async function getInstallmentResult(
  database: Queryable,
  userId: string,
  installmentId: string,
  now: Date,
): Promise<InstallmentResult> {
  const {rows} = await database.query<Plan>({
    name: 'get-installment-plan',
    text: `${SELECT_PLANS} WHERE user_id = $2
           AND plans.id = (SELECT plan_id FROM installments WHERE id = $3)`,
    values: [now, userId, installmentId],
  });
  const [plan] = rows;
  const installment = plan?.installments.find(({id}) => id === installmentId);
  if (!plan || !installment) {
    throw createNotFoundError('Installment', installmentId);
  }
  return {installment, plan};
}

/** Undefined once the account is deleted. */
export async function findInstallmentOwner(
  database: Queryable,
  installmentId: string,
): Promise<{id: string; email: string} | undefined> {
  const {rows} = await database.query<{id: string; email: string}>(
    `SELECT users.id, users.email FROM installments
     JOIN payment_plans ON payment_plans.id = installments.plan_id
     JOIN users ON users.id = payment_plans.user_id
     WHERE installments.id = $1`,
    [installmentId],
  );
  return rows[0];
}

/** Returns false if an installment already has this id. */
export async function insertPendingInstallment(
  transaction: Transaction,
  installment: {id: string; planId: string; amountCents: number},
  now: Date,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    `INSERT INTO installments (id, plan_id, amount_cents, status, created_at)
     VALUES ($1, $2, $3, 'pending', $4) ON CONFLICT DO NOTHING`,
    [installment.id, installment.planId, installment.amountCents, now],
  );
  return rowCount === 1;
}

/** Also adds the amount to the plan's `paid_cents`. */
export async function markInstallmentSucceeded(
  transaction: Transaction,
  installmentId: string,
  providerRef: string,
  now: Date,
): Promise<void> {
  await transaction.query(
    `WITH paid AS (
       UPDATE installments SET status = 'succeeded', provider_ref = $2, paid_at = $3
       WHERE id = $1 RETURNING plan_id, amount_cents)
     UPDATE payment_plans SET paid_cents = paid_cents + paid.amount_cents
     FROM paid WHERE payment_plans.id = paid.plan_id`,
    [installmentId, providerRef, now],
  );
}

export async function markInstallmentFailed(
  transaction: Transaction,
  installmentId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE installments SET status = 'failed' WHERE id = $1`,
    [installmentId],
  );
}
