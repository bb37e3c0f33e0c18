import type {Locator, Page} from '@playwright/test';
import {expect, test} from '../support';

const DAY_MS = 86_400_000;

/** The list is virtualised, so a distant row exists only after scrolling. */
async function scrollToButton(page: Page, name: RegExp): Promise<Locator> {
  const button = page.getByRole('button', {name}).first();
  await expect(async () => {
    if (!(await button.isVisible())) {
      await page
        .getByRole('button', {name: /^(Season|Single|Tailgate)/})
        .last()
        .scrollIntoViewIfNeeded();
    }
    await expect(button).toBeVisible({timeout: 500});
  }).toPass();
  return button;
}

async function pressListButton(page: Page, name: RegExp): Promise<void> {
  await (await scrollToButton(page, name)).click();
}

async function closeTicket(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Close'}).click();
}

test('ticket list', async ({capture, devApi, device, page, scenario}) => {
  await device.launch({email: scenario.emails.fan});
  await expect(page.getByText('Ready offline')).toBeVisible();
  await capture('tickets');

  await scrollToButton(page, /Payment due/);
  const pastGames = page.getByRole('button', {name: /Past games/});
  await capture('tickets-end', {
    prepare: () => pastGames.evaluate(element => element.scrollIntoView()),
  });

  await pastGames.click();
  await expect(page.getByText('Used').first()).toBeVisible();
  await capture('tickets-past');

  await page.getByRole('button', {name: 'Back'}).click();
  await pressListButton(page, /Birch Creek/);
  await expect(page.getByRole('button', {name: 'Back'})).toBeVisible();
  await capture('tickets-other-school');

  await devApi.client.patch(`/dev/events/${scenario.eventIds.nextGame}`, {
    status: 'live',
  });
  await device.relaunch();
  await expect(page.getByText(/Happening now/)).toBeVisible();
  await device.setAirplaneMode(true);
  await capture('tickets-offline-live');

  await page.clock.setFixedTime(Date.now() + 31 * DAY_MS);
  await device.relaunch();
  await expect(page.getByText('Connect to reload your tickets')).toBeVisible();
  await capture('tickets-expired');
});

test('ticket list without tickets', async ({
  capture,
  device,
  page,
  scenario,
}) => {
  await device.launch({
    email: scenario.emails.gate,
    network: {isHanging: true},
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('tickets-loading', {prepare: () => device.relaunch()});

  await device.relaunch({network: {isHanging: false}});
  await expect(page.getByText('No tickets yet for this school.')).toBeVisible();
  await capture('tickets-empty');

  const launchTarget = {
    type: 'game',
    eventId: scenario.eventIds.nextGame,
  } as const;
  await device.relaunch({reminders: {launchTarget}});
  await expect(
    page.getByText('These tickets aren’t on this phone.'),
  ).toBeVisible();
  await capture('ticket-missing');
});

test('ticket detail', async ({capture, device, page, scenario}) => {
  await device.launch({email: scenario.emails.fan});
  await pressListButton(page, /^Season/);
  await device.setAirplaneMode(true);
  await expect(page.getByText('Game 3 of 6')).toBeVisible();
  await capture('ticket-season');

  await capture('ticket-wallet-toast', {
    prepare: async () => {
      await page.getByRole('button', {name: 'Add to Wallet'}).click();
      await expect(page.getByText('Connect to add this ticket')).toBeInViewport(
        {ratio: 1},
      );
    },
  });

  await device.relaunch({network: {isConnected: true}});
  await pressListButton(page, /^Season/);
  await page.getByRole('button', {name: 'Previous game'}).click();
  await expect(
    page.getByRole('button', {name: 'Show code anyway'}),
  ).toBeVisible();
  await capture('ticket-used');
  await closeTicket(page);

  await pressListButton(page, /^Single/);
  await expect(page.getByText(/^Transferred to you/)).toBeVisible();
  await capture('ticket-single');
  await closeTicket(page);

  await pressListButton(page, /Voided/);
  await capture('ticket-voided');
  await closeTicket(page);

  await pressListButton(page, /Payment due/);
  await capture('ticket-payment-due');
});

test.describe('with long names', () => {
  test.use({
    scenarioOptions: {
      schoolName:
        'Saint Bartholomew-Montgomery Consolidated Preparatory School',
    },
  });

  test('postponed game', async ({capture, devApi, device, page, scenario}) => {
    await devApi.client.patch(`/dev/events/${scenario.eventIds.nextGame}`, {
      status: 'postponed',
      opponent: 'North Central Shenandoah Valley Technical Institute',
      venue: 'Veterans Memorial Stadium at Founders Field',
    });
    await device.launch({email: scenario.emails.fan});
    await expect(page.getByText('Ready offline')).toBeVisible();
    await capture('tickets-long-names');

    await pressListButton(page, /Lot C/);
    await expect(page.getByText('This game is postponed').last()).toBeVisible();
    await capture('ticket-postponed');
  });
});
