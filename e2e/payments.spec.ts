import type {DevApi} from '../dev/devApi';
import type {Plan} from '../src/domain/plans';
import {expect, test, TEST_CARDS, type Scenario} from './support';
import {fillCardForm} from './support/cardForm';
import {
  enterCustomAmount,
  getPlanCard,
  launchOnPayments,
  openPaymentSheet,
  openPaymentsTab,
  PAST_DUE_PLAN,
  submitPayment,
} from './support/paymentsTab';

/** The processor's deadline, one run of the settlement job, and slack. */
const SETTLEMENT_TIMEOUT_MS = 40_000;

async function fetchActivePlan(devApi: DevApi, scenario: Scenario) {
  const client = await devApi.createUserClient(scenario.emails.fan);
  const {data} = await client.get<{plans: Plan[]}>('/me/plans');
  return data.plans.find(plan => plan.id === scenario.planIds.active);
}

test.beforeEach(({device, scenario}) =>
  launchOnPayments(device, scenario.emails.fan),
);

test('blocks $250 on a $200 balance, and $200 pays the plan off with a receipt', async ({
  page,
  devApi,
  scenario,
}) => {
  await openPaymentSheet(page);
  await enterCustomAmount(page, '250');
  await fillCardForm(page, TEST_CARDS.approved);
  await submitPayment(page);
  await expect(
    page.getByText('That’s more than your balance of $200.00.'),
  ).toBeVisible();

  await enterCustomAmount(page, '200');
  await submitPayment(page);
  await expect(
    page.getByRole('heading', {name: 'Plan paid off'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(getPlanCard(page)).toContainText('Paid offBalance$0.00');
  await expect
    .poll(async () => (await devApi.getInbox(scenario.emails.fan))[0]?.text)
    .toContain('Amount paid: $200.00');
});

test('shows a decline, keeps the balance and records the failure', async ({
  page,
}) => {
  await openPaymentSheet(page);
  await fillCardForm(page, TEST_CARDS.declined);

  await submitPayment(page);

  await expect(page.getByText('Your card was declined.')).toBeVisible();
  await page.getByRole('button', {name: 'Close'}).click();
  await expect(getPlanCard(page)).toContainText('Balance$200.00');
  await getPlanCard(page)
    .getByRole('button', {name: 'Payment history'})
    .click();
  await expect(page.getByText('$100.00 failed')).toBeVisible();
});

test('charges a slow card once across a relaunch, then shows the receipt', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  test.slow();
  await openPaymentSheet(page);
  await fillCardForm(page, TEST_CARDS.slow);
  await submitPayment(page);
  await expect
    .poll(async () => (await fetchActivePlan(devApi, scenario))?.installments)
    .toHaveLength(2);

  await device.relaunch({network: {isConnected: false}});
  await openPaymentsTab(page);
  await expect(page.getByText('Checking your payment')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(
    page.getByRole('heading', {name: 'Payment received'}),
  ).toBeVisible({timeout: SETTLEMENT_TIMEOUT_MS});
  expect(await fetchActivePlan(devApi, scenario)).toMatchObject({
    paidCents: 20_000,
    installments: [{status: 'succeeded'}, {status: 'succeeded'}],
  });
});

test('clears the warning on tickets when the overdue amount is paid', async ({
  page,
}) => {
  const warnings = page.getByText('Payment due', {exact: true});
  const ticketsTab = page.getByRole('tab', {name: 'Tickets'});
  await ticketsTab.click();
  await expect(warnings.first()).toBeAttached();
  await openPaymentsTab(page);

  await openPaymentSheet(page, PAST_DUE_PLAN);
  await fillCardForm(page, TEST_CARDS.approved);
  await submitPayment(page);
  await page.getByRole('button', {name: 'Done'}).click();

  await ticketsTab.click();
  await expect(warnings).toHaveCount(0);
});
