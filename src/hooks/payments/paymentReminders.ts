import {formatCents} from '../../domain/money';
import {formatDueDate, getReminderTime, type Plan} from '../../domain/plans';
import type {Reminder} from '../../domain/reminderTypes';
import {i18n} from '../../i18n';

function createReminder(
  plan: Plan,
  {dueDate, amountCents}: Plan['schedule'][number],
): Reminder {
  const triggerAt = getReminderTime(plan, dueDate);
  return {
    id: `payment-${plan.id}-${dueDate}`,
    title: i18n.t('payments.reminder.title', {
      amount: formatCents(amountCents),
      date: formatDueDate(plan, dueDate, triggerAt),
    }),
    body: i18n.t('payments.reminder.body', {
      plan: plan.name,
      school: plan.school.name,
    }),
    triggerAt,
    target: {type: 'payment', planId: plan.id},
  };
}

/** One reminder for each unpaid due date whose reminder time is after now. */
export function getPaymentReminders(plans: Plan[], now: number): Reminder[] {
  return plans
    .flatMap(plan => plan.schedule.map(due => createReminder(plan, due)))
    .filter(reminder => reminder.triggerAt > now);
}
