import type {Locator, Page} from '@playwright/test';
import type {Device} from './Device';

/** The seeded plans: $300 with $100 paid, and a past-due one. */
export const ACTIVE_PLAN = /^Football season/;
export const PAST_DUE_PLAN = 'Basketball season';

export async function openPaymentsTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Payments'}).click();
}

export async function launchOnPayments(
  device: Device,
  email: string,
): Promise<void> {
  await device.launch({email});
  await openPaymentsTab(device.page);
}

export function getPlanCard(
  page: Page,
  name: string | RegExp = ACTIVE_PLAN,
): Locator {
  return page.getByRole('group', {name});
}

export async function openPaymentSheet(
  page: Page,
  planName?: string | RegExp,
): Promise<void> {
  await getPlanCard(page, planName)
    .getByRole('button', {name: 'Pay installment'})
    .click();
}

export async function enterCustomAmount(
  page: Page,
  amountText: string,
): Promise<void> {
  await page.getByRole('radio', {name: 'Custom'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill(amountText);
}

export async function submitPayment(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^Pay \$/}).click();
}
