import {NOW} from '../../../dev/testing/clock';
import {createPlanFixture} from '../../../dev/testing/planFixtures';
import {getPaymentReminders} from './paymentReminders';

function createPlanDueOn(...dueDates: string[]) {
  return createPlanFixture({
    schedule: dueDates.map(dueDate => ({dueDate, amountCents: 4500})),
  });
}

it('names the amount, the date, the plan and its school', () => {
  const reminders = getPaymentReminders([createPlanDueOn('2027-11-01')], NOW);

  expect(reminders).toMatchObject([
    {
      title: '$45.00 is due Nov 1',
      body: 'Football season at Riverton State. Tap to pay.',
      target: {type: 'payment', planId: 'plan-1'},
    },
  ]);
});

it('fires at 10 AM school time three days before each date, across a clock change', () => {
  const plan = createPlanDueOn('2027-11-08', '2027-12-08');

  const reminders = getPaymentReminders([plan], NOW);

  expect(reminders.map(reminder => reminder.triggerAt)).toEqual([
    Date.parse('2027-11-05T10:00:00-05:00'),
    Date.parse('2027-12-05T10:00:00-06:00'),
  ]);
});

it('omits a reminder whose time has passed', () => {
  expect(getPaymentReminders([createPlanDueOn('2027-10-18')], NOW)).toEqual([]);
});
