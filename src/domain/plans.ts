import {moment} from './moment';
import {formatInstant} from './dates';
import type {ApiSchemas} from './models';

export type Plan = ApiSchemas['Plan'];
export type Installment = ApiSchemas['Installment'];
export type InstallmentResult = ApiSchemas['InstallmentResult'];

const MINIMUM_PAYMENT_CENTS = 100;
const REMINDER_LEAD_DAYS = 3;
const REMINDER_TIME = '10:00';

export function getBalanceCents(plan: Plan): number {
  return plan.totalCents - plan.paidCents;
}

export function isPlanOpen({status}: Plan): boolean {
  return status === 'active' || status === 'past_due';
}

/** Whether the calendar date dueDate has ended in the plan's school timezone. */
export function isOverdue(plan: Plan, dueDate: string, now: number): boolean {
  return dueDate < formatInstant(now, plan.school.timezone, 'isoDate');
}

/** A stored plan can have become past due since its last sync. */
export function getPlanStatus(plan: Plan, now: number): Plan['status'] {
  return plan.nextDueDate !== null && isOverdue(plan, plan.nextDueDate, now)
    ? 'past_due'
    : plan.status;
}

/** Pending amounts count against the balance. One under $1.00 is paid exactly. */
export function getPaymentLimits(plan: Plan) {
  const maximumCents = getBalanceCents(plan) - plan.pendingCents;
  return {
    minimumCents: Math.min(MINIMUM_PAYMENT_CENTS, maximumCents),
    maximumCents,
  };
}

/** The next due amount, moved inside the payment limits. */
export function getSuggestedCents(plan: Plan): number {
  const {minimumCents, maximumCents} = getPaymentLimits(plan);
  return Math.min(Math.max(plan.nextDueCents ?? 0, minimumCents), maximumCents);
}

/** 10 AM school time, three calendar days before dueDate, in Unix milliseconds. */
export function getReminderTime(plan: Plan, dueDate: string): number {
  return moment
    .tz(`${dueDate} ${REMINDER_TIME}`, plan.school.timezone)
    .subtract(REMINDER_LEAD_DAYS, 'days')
    .valueOf();
}

/** "Nov 1", with the year when it is not the current one. */
export function formatDueDate(
  plan: Plan,
  dueDate: string,
  now: number,
): string {
  const year = formatInstant(now, plan.school.timezone, 'year');
  const format = dueDate.startsWith(year) ? 'monthDay' : 'date';
  return formatInstant(dueDate, 'UTC', format);
}
