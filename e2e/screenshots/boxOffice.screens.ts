import type {Page} from '@playwright/test';
import {expect, test, TEST_CARDS} from '../support';
import {
  addTickets,
  confirmCash,
  enterCard,
  interruptSale,
  launchIntoCart,
  openBoxOffice,
  pressButton,
  startCheckout,
  waitForHeading,
} from '../support/boxOffice';

const BUYER_EMAIL = 'buyer@example.com';
const FAMILY_CART = ['Adult', 'Adult', 'Student'];
const EVENTS_PATH = '**/api/events?*';
const TICKET_TYPES_PATH = '**/api/events/*/ticket-types';
const SERVER_ERROR = {
  status: 503,
  json: {code: 'service_unavailable', message: 'The database is unavailable'},
};
const FORBIDDEN = {
  status: 403,
  json: {code: 'forbidden', message: 'The boxoffice role is required'},
};

/** Holds matching requests until the returned function makes them all fail. */
async function holdRequests(page: Page, path: string): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(path, route =>
    released.then(() => route.fulfill(SERVER_ERROR)),
  );
  return release;
}

test('box office: completed sales', async ({
  device,
  page,
  scenario,
  devApi,
  capture,
}) => {
  await device.launch({email: scenario.emails.boxOffice});
  await openBoxOffice(page);
  await waitForHeading(page, 'Choose a game');
  await capture('box-office-events');

  await pressButton(page, /vs Lakeview Tech/);
  await expect(page.getByText('0 tickets')).toBeVisible();
  await capture('box-office-cart-empty');

  await addTickets(page, FAMILY_CART);
  await capture('box-office-cart');

  await pressButton(page, 'Check out');
  await page.getByLabel('Cash received', {exact: true}).fill('20');
  await pressButton(page, 'Confirm cash received');
  await expect(page.getByText('Still due')).toBeVisible();
  await capture('box-office-checkout-invalid');

  await page.getByRole('textbox', {name: 'Buyer’s email'}).fill(BUYER_EMAIL);
  await page.getByRole('radio', {name: '$40'}).click();
  await capture('box-office-checkout-cash');

  await pressButton(page, 'Confirm $40.00 received');
  await waitForHeading(page, 'Sale complete');
  await capture('box-office-complete-cash');

  await pressButton(page, 'Show tickets');
  await waitForHeading(page, '1 of 3');
  await capture('box-office-tickets');

  await pressButton(page, 'Back');
  await pressButton(page, 'New sale');
  await addTickets(page, ['Football season', 'Tailgate, Lot C']);
  await startCheckout(page, BUYER_EMAIL);
  await enterCard(page, TEST_CARDS.declined);
  await capture('box-office-checkout-card');

  await pressButton(page, 'Charge $320.00');
  await expect(page.getByText('Your card was declined.')).toBeVisible();
  await capture('box-office-checkout-declined');

  await enterCard(page, TEST_CARDS.approved);
  await pressButton(page, 'Charge $320.00');
  await waitForHeading(page, 'Sale complete');
  await capture('box-office-complete-card');

  const name = 'Child under 6, with a paying adult (no reserved seat)';
  await devApi.client.post('/dev/ticket-types', {
    eventId: scenario.eventIds.nextGame,
    kind: 'single',
    name,
    priceCents: 0,
    capacity: 12_000,
  });
  await pressButton(page, 'New sale');
  await addTickets(page, [name]);
  await capture('box-office-cart-free');

  await startCheckout(page, BUYER_EMAIL);
  await expect(page.getByText('No payment needed')).toBeVisible();
  await capture('box-office-checkout-free');
});

test('box office: interrupted sales', async ({
  device,
  page,
  scenario,
  capture,
}) => {
  await launchIntoCart(device, scenario);
  await addTickets(page, FAMILY_CART);
  await startCheckout(page, BUYER_EMAIL);
  const restoreNetwork = await interruptSale(page, 'request');
  await confirmCash(page, '$40');
  await waitForHeading(page, 'Checking this sale');
  await capture('box-office-checking');

  await device.setAirplaneMode(true);
  await capture('box-office-checking-offline');

  await page.route('**/api/orders/*/resolve', route =>
    route.fulfill(FORBIDDEN),
  );
  await device.setAirplaneMode(false);
  await expect(page.getByText('Can’t check this sale')).toBeVisible();
  await capture('box-office-checking-refused');

  await restoreNetwork();
  await waitForHeading(page, 'Sale didn’t go through');
  await capture('box-office-failed');

  await pressButton(page, 'Cancel sale');
  await addTickets(page, ['Sideline', 'Sideline']);
  await capture('box-office-cart-too-many');

  await startCheckout(page, BUYER_EMAIL);
  await confirmCash(page);
  await expect(page.getByText('Sideline: only 1 left.')).toBeVisible();
  await capture('box-office-checkout-sold-out');

  await pressButton(page, 'Edit cart');
  await pressButton(page, 'Remove Sideline');
  await page.route(TICKET_TYPES_PATH, route => route.fulfill(SERVER_ERROR));
  await device.setInBackground(true);
  await device.setInBackground(false);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture('box-office-cart-paused');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await pressButton(page, 'Check out');
  await device.setAirplaneMode(true);
  await expect(page.getByRole('button', {name: /^Confirm/})).toBeDisabled();
  await capture('box-office-checkout-offline');

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', {name: 'Check out'})).toBeDisabled();
  await capture('box-office-cart-offline');

  await pressButton(page, 'Back');
  await waitForHeading(page, 'Choose a game');
  await capture('box-office-events-offline');
});

test('box office: nothing to sell', async ({
  device,
  page,
  scenario,
  capture,
}) => {
  const failEvents = await holdRequests(page, EVENTS_PATH);
  const failTicketTypes = await holdRequests(page, TICKET_TYPES_PATH);
  await device.launch({email: scenario.emails.boxOffice});
  await openBoxOffice(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('box-office-events-loading');

  failEvents();
  await waitForHeading(page, 'Couldn’t load the games');
  await capture('box-office-events-error');

  await page.route(EVENTS_PATH, route => route.fulfill({json: {events: []}}));
  await pressButton(page, 'Retry');
  await waitForHeading(page, 'No games on sale');
  await capture('box-office-events-empty');

  await page.unroute(EVENTS_PATH);
  await pressButton(page, 'Check again');
  await pressButton(page, /vs Lakeview Tech/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('box-office-cart-loading');

  failTicketTypes();
  await waitForHeading(page, 'Couldn’t load the tickets');
  await capture('box-office-cart-error');

  await page.route(TICKET_TYPES_PATH, route =>
    route.fulfill({json: {ticketTypes: []}}),
  );
  await pressButton(page, 'Retry');
  await waitForHeading(page, 'No tickets to sell');
  await capture('box-office-cart-no-types');
});
