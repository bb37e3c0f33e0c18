import {expect, type Page} from '@playwright/test';
import {fillCardForm} from './cardForm';
import type {Device} from './Device';
import type {Scenario} from './scenario';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Goes from any tab to the box office. */
export async function openBoxOffice(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, /Staff mode/);
  await pressButton(page, /^Box office/);
}

/** Signs the scenario's clerk in, and opens the cart of the next game. */
export async function launchIntoCart(
  device: Device,
  scenario: Scenario,
): Promise<void> {
  await device.launch({email: scenario.emails.boxOffice});
  await openBoxOffice(device.page);
  await pressButton(device.page, /vs Lakeview Tech/);
  await expect(device.page.getByText('0 tickets')).toBeVisible();
}

/** Adds one ticket per name. */
export async function addTickets(
  page: Page,
  typeNames: string[],
): Promise<void> {
  for (const name of typeNames) {
    await pressButton(page, `Add ${name}`);
  }
}

export async function startCheckout(
  page: Page,
  buyerEmail: string,
): Promise<void> {
  await pressButton(page, 'Check out');
  await page.getByRole('textbox', {name: 'Buyer’s email'}).fill(buyerEmail);
}

/** quickAmount is a label, such as "Exact" or "$40". */
export async function confirmCash(
  page: Page,
  quickAmount = 'Exact',
): Promise<void> {
  await page.getByRole('radio', {name: quickAmount, exact: true}).click();
  await pressButton(page, /^Confirm \$/);
}

export async function enterCard(
  page: Page,
  card: {number: string},
): Promise<void> {
  await page.getByRole('radio', {name: 'Card'}).click();
  await fillCardForm(page, card);
}

export async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

/**
 * Fails the sale's request, either before or after the server has handled it,
 * and every check of its outcome until the returned function is called.
 */
export async function interruptSale(
  page: Page,
  lostMessage: 'request' | 'response',
): Promise<() => Promise<void>> {
  const gatewayError = {status: 503, body: 'Service Unavailable'};
  await page.route('**/api/orders/*/resolve', route =>
    route.fulfill(gatewayError),
  );
  await page.route('**/api/orders', async route => {
    if (lostMessage === 'response') {
      await route.fetch();
    }
    await route.fulfill(gatewayError);
  });
  return () => page.unrouteAll({behavior: 'wait'});
}
