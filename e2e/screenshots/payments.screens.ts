import type {Page} from '@playwright/test';
import {expect, queryDatabase, test, TEST_CARDS} from '../support';
import {fillCardForm} from '../support/cardForm';
import {
  enterCustomAmount,
  getPlanCard,
  launchOnPayments,
  openPaymentSheet,
  openPaymentsTab,
  submitPayment,
} from '../support/paymentsTab';

async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).last()).toBeVisible();
}

test('closed plans', async ({device, page, scenario, stack, capture}) => {
  await queryDatabase(
    stack.databaseUrl,
    `UPDATE payment_plans SET cancelled_at = now(), school_id = $2,
       name = 'Men’s and women’s basketball courtside family package'
     WHERE id = $1`,
    [scenario.planIds.pastDue, scenario.otherSchool.id],
  );
  await launchOnPayments(device, scenario.emails.fan);
  await openPaymentSheet(page);
  await enterCustomAmount(page, '200');
  await fillCardForm(page, TEST_CARDS.approved);
  await submitPayment(page);
  await expectText(page, 'Plan paid off');
  await capture('payments-receipt');

  await page.getByRole('button', {name: 'Done'}).click();
  await expectText(page, 'Nothing left to pay');
  await capture('payments-paid-off-and-cancelled');
});

test('no plans', async ({device, page, scenario, capture}) => {
  await device.launch({
    email: scenario.emails.gate,
    network: {isHanging: true},
  });
  await openPaymentsTab(page);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('payments-loading');

  await device.relaunch({network: {isHanging: false, isConnected: false}});
  await openPaymentsTab(page);
  await expectText(page, 'Couldn’t load your plans');
  await capture('payments-error');

  await device.setAirplaneMode(false);
  await expectText(page, 'No payment plans.');
  await capture('payments-empty');
});

test('plans and payment sheet', async ({device, page, scenario, capture}) => {
  await launchOnPayments(device, scenario.emails.fan);
  await expect(getPlanCard(page)).toBeVisible();
  await capture('payments');

  await openPaymentSheet(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('payments-sheet');

  await enterCustomAmount(page, '250');
  await page.getByLabel('Card number').fill('4242424242424241');
  await submitPayment(page);
  await expectText(page, 'more than your balance');
  await capture('payments-sheet-invalid');

  await page.getByRole('button', {name: 'Close'}).click();
  await expectText(page, 'Leave without paying?');
  await capture('payments-sheet-leave');

  await page.getByRole('button', {name: 'Keep editing'}).click();
  await page.getByRole('radio', {name: 'Next due'}).click();
  await fillCardForm(page, TEST_CARDS.declined);
  await submitPayment(page);
  await expectText(page, 'Your card was declined.');
  await capture('payments-sheet-declined');

  await device.setAirplaneMode(true);
  await expect(page.getByRole('button', {name: /^Pay \$/})).toBeDisabled();
  await capture('payments-sheet-offline');

  await page.getByRole('button', {name: 'Close'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('payments-offline');
});

test('unknown outcome and history', async ({
  device,
  page,
  scenario,
  capture,
}) => {
  const paymentRequests = /\/api\/(plans|installments)\//;
  await launchOnPayments(device, scenario.emails.fan);
  await page.route(paymentRequests, route =>
    route.fulfill({status: 202, json: {}}),
  );
  await openPaymentSheet(page);
  await fillCardForm(page, TEST_CARDS.slow);
  await submitPayment(page);
  await expectText(page, 'Checking your payment');
  await capture('payments-sheet-checking');

  await page.getByRole('button', {name: 'Check back later'}).click();
  await expectText(page, 'We’re confirming $100.00');
  await capture('payments-checking');

  await page.route(paymentRequests, route =>
    route.fulfill({status: 403, json: {code: 'forbidden', message: ''}}),
  );
  await expectText(page, 'Can’t check your payment');
  await capture('payments-checking-refused');

  await page.unroute(paymentRequests);
  await expectText(page, 'nothing was charged');
  await capture('payments-not-received');

  await page.getByRole('button', {name: 'Dismiss'}).click();
  await openPaymentSheet(page);
  await enterCustomAmount(page, '40');
  await fillCardForm(page, TEST_CARDS.insufficientFunds);
  await submitPayment(page);
  await expectText(page, 'insufficient funds');
  await fillCardForm(page, TEST_CARDS.approved);
  await submitPayment(page);
  await page.getByRole('button', {name: 'Done'}).click();

  await getPlanCard(page)
    .getByRole('button', {name: 'Payment history'})
    .click();
  await expectText(page, '$40.00 failed');
  await capture('payments-history');

  await page.getByRole('button', {name: '$40.00 paid'}).click();
  await expectText(page, 'Amount paid');
  await capture('payments-past-receipt');
});
