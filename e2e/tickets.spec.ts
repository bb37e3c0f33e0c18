import {decodeQrCode, expect, test} from './support';

const HOUR_MS = 3_600_000;

test.describe('with a synced wallet', () => {
  test.beforeEach(async ({device, page, scenario}) => {
    await device.launch({email: scenario.emails.fan});
    await expect(page.getByText('Ready offline')).toBeVisible();
  });

  test('shows a QR code after a relaunch in airplane mode', async ({
    device,
    page,
    scenario,
  }) => {
    await device.relaunch({network: {isConnected: false}});
    await expect(
      page.getByText('You’re offline. Your tickets still work.'),
    ).toBeVisible();

    await page.getByRole('button', {name: '3 tickets'}).click();

    await expect(page.getByText(/^Offline · last synced/)).toBeVisible();
    await expect
      .poll(() => decodeQrCode(page))
      .toBe(scenario.tickets.seasonPass.qrPayload);
  });

  test('shows a QR code while every request hangs', async ({
    device,
    page,
    scenario,
  }) => {
    await device.relaunch({network: {isHanging: true}});

    await page.getByRole('button', {name: /Lot C/}).first().click();

    await expect
      .poll(() => decodeQrCode(page))
      .toBe(scenario.tickets.tailgate.qrPayload);
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    test(`the QR code decodes at 320 points wide in ${colorScheme} mode`, async ({
      page,
      scenario,
    }) => {
      await page.emulateMedia({colorScheme});
      await page.setViewportSize({width: 320, height: 568});

      await page.getByRole('button', {name: '3 tickets'}).click();

      await expect
        .poll(() => decodeQrCode(page))
        .toBe(scenario.tickets.seasonPass.qrPayload);
    });
  }

  test('a swipe shows the next game of a season ticket', async ({
    device,
    page,
    scenario,
  }) => {
    await page
      .getByRole('button', {name: /^Season/})
      .first()
      .click();
    await expect(page.getByText('Game 3 of 6')).toBeVisible();

    await device.swipe(page.getByRole('img', {name: 'Ticket QR code'}), 'left');

    await expect
      .poll(() => decodeQrCode(page))
      .toBe(scenario.tickets.secondGamePass.qrPayload);
  });

  test('a postponed game keeps its QR code', async ({
    devApi,
    device,
    page,
    scenario,
  }) => {
    await devApi.client.patch(`/dev/events/${scenario.eventIds.nextGame}`, {
      status: 'postponed',
    });
    await device.relaunch();

    await page.getByRole('button', {name: /Lot C/}).first().click();

    await expect(page.getByText('This game is postponed').last()).toBeVisible();
    await expect
      .poll(() => decodeQrCode(page))
      .toBe(scenario.tickets.tailgate.qrPayload);
  });

  test('an unchanged wallet syncs with a 304', async ({device, page}) => {
    const response = page.waitForResponse('**/me/tickets');

    await device.relaunch();

    expect((await response).status()).toBe(304);
  });

  test('Add to Wallet is remembered after a relaunch', async ({
    device,
    page,
  }) => {
    await page.getByRole('button', {name: '3 tickets'}).click();
    const recorded = page.waitForResponse('**/wallet-added');
    await page.getByRole('button', {name: 'Add to Wallet'}).click();
    await recorded;

    await device.relaunch();
    await page.getByRole('button', {name: '3 tickets'}).click();

    await expect(
      page.getByRole('button', {name: 'Added to Wallet'}),
    ).toBeVisible();
  });

  test('a home game in the stored schedule opens its tickets', async ({
    device,
    page,
    scenario,
  }) => {
    await page.getByRole('tab', {name: 'Schedule'}).click();
    await expect(page.getByRole('radio', {name: 'Football'})).toBeVisible();
    await device.relaunch({network: {isConnected: false}});
    await page.getByRole('tab', {name: 'Schedule'}).click();

    await page.getByRole('button', {name: /vs Lakeview Tech/}).click();

    await expect
      .poll(() => decodeQrCode(page))
      .toBe(scenario.tickets.seasonPass.qrPayload);
  });
});

test.describe('on a phone in Honolulu', () => {
  test.use({timezoneId: 'Pacific/Honolulu'});

  test('counts down to a game 1 day and 3 hours away', async ({
    devApi,
    device,
    page,
    scenario,
  }) => {
    const {events} = await devApi.getTicketWallet(scenario.emails.fan);
    const nextGame = events.find(({id}) => id === scenario.eventIds.nextGame)!;
    await page.clock.setFixedTime(Date.parse(nextGame.startsAt) - 27 * HOUR_MS);

    await device.launch({email: scenario.emails.fan});

    await expect(page.getByText('1d 3h 0m')).toBeVisible();
  });

  test('shows start times in the timezone of the school', async ({
    device,
    page,
    scenario,
  }) => {
    await device.launch({email: scenario.emails.fan});

    await expect(page.getByText(/7:00 PM C[DS]T · Hawk Stadium/)).toBeVisible();
  });
});
