import {decodeQrCode, expect, test, type Scenario} from './support';
import {
  addTickets,
  confirmCash,
  interruptSale,
  launchIntoCart,
  openBoxOffice,
  pressButton,
  startCheckout,
  waitForHeading,
} from './support/boxOffice';
import type {DevApi} from '../dev/devApi';

function getBuyerEmail({emails}: Scenario): string {
  return emails.fan.replace('fan', 'buyer');
}

async function getBuyerTickets(devApi: DevApi, scenario: Scenario) {
  const email = getBuyerEmail(scenario);
  await devApi.createSession(email, scenario.school.id);
  return (await devApi.getTicketWallet(email)).tickets;
}

test.beforeEach(({device, scenario}) => launchIntoCart(device, scenario));

test('with 1 ticket left, selling 2 is sold out and selling 1 reaches the buyer', async ({
  device,
  page,
  scenario,
}) => {
  await addTickets(page, ['Sideline', 'Sideline']);
  await startCheckout(page, getBuyerEmail(scenario));
  await confirmCash(page);
  await expect(
    page.getByRole('status').filter({hasText: 'Sold out'}),
  ).toContainText('Sideline: only 1 left.');

  await pressButton(page, 'Edit cart');
  await pressButton(page, 'Remove Sideline');
  await pressButton(page, 'Check out');
  await confirmCash(page);
  await waitForHeading(page, 'Sale complete');

  await device.launch({
    email: getBuyerEmail(scenario),
    schoolId: scenario.school.id,
  });
  await expect(page.getByRole('button', {name: '1 ticket'})).toBeVisible();
});

test('a $25 cash sale with $40 tendered shows $15 change', async ({
  page,
  scenario,
}) => {
  await addTickets(page, ['Adult', 'Adult', 'Student']);
  await startCheckout(page, getBuyerEmail(scenario));
  await page.getByLabel('Cash received', {exact: true}).fill('40');
  await expect(page.getByLabel('Change due $15.00')).toBeVisible();

  await pressButton(page, 'Confirm $40.00 received');

  await waitForHeading(page, 'Sale complete');
  await expect(page.getByLabel('Change due $15.00')).toBeVisible();
});

test('each pass of a season ticket is legible on screen once scrolled to', async ({
  page,
  scenario,
  devApi,
}) => {
  await addTickets(page, ['Football season']);
  await startCheckout(page, getBuyerEmail(scenario));
  await confirmCash(page);
  await pressButton(page, 'Show tickets');
  const passes = await getBuyerTickets(devApi, scenario);
  const getPayload = (eventId: string) =>
    passes.find(pass => pass.eventId === eventId)?.qrPayload;
  const codes = page.getByRole('img', {name: 'Ticket QR code'});

  await expect
    .poll(() => decodeQrCode(codes.first()))
    .toBe(getPayload(scenario.eventIds.nextGame));
  await page.getByText('Ticket number').nth(3).scrollIntoViewIfNeeded();
  // The code that scrolled out of view can be removed during its screenshot.
  await expect(async () =>
    expect(await decodeQrCode(codes.last())).toBe(
      getPayload(scenario.eventIds.seasonFinale),
    ),
  ).toPass();
  expect(await codes.count()).toBeLessThan(passes.length);
});

test('a cash sale whose response is lost completes once after a restart', async ({
  device,
  page,
  scenario,
  devApi,
}) => {
  await addTickets(page, ['Adult']);
  await startCheckout(page, getBuyerEmail(scenario));
  const restoreNetwork = await interruptSale(page, 'response');
  await confirmCash(page, '$20');
  await expect(page.getByLabel('Hold the cash $20.00')).toBeVisible();

  await device.quit();
  await restoreNetwork();
  await device.relaunch();
  await openBoxOffice(page);

  await expect(page.getByLabel('Change due $10.00')).toBeVisible();
  expect(await getBuyerTickets(devApi, scenario)).toHaveLength(1);
});
