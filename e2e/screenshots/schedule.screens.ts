import {expect, test} from '../support';

test('schedule', async ({capture, device, page, scenario}) => {
  await device.launch({email: scenario.emails.fan});
  await page.getByRole('tab', {name: 'Schedule'}).click();
  await expect(page.getByRole('button', {name: /Lakeview Tech/})).toBeVisible();
  await capture('schedule');

  await page.getByRole('radio', {name: 'Volleyball'}).click();
  await device.setAirplaneMode(true);
  await expect(page.getByText('Times may have changed.')).toBeVisible();
  await capture('schedule-filtered-offline');
});

test('schedule without games', async ({capture, device, page, scenario}) => {
  const scheduleTab = page.getByRole('tab', {name: 'Schedule'});
  await device.launch({
    email: scenario.emails.gate,
    network: {isHanging: true},
  });
  await capture('schedule-loading', {
    prepare: async () => {
      await device.relaunch();
      await scheduleTab.click();
    },
  });

  await device.relaunch({network: {isHanging: false, isConnected: false}});
  await scheduleTab.click();
  await expect(page.getByText('Couldn’t load the schedule')).toBeVisible();
  await capture('schedule-error');

  await page.route('**/events?*', route => route.fulfill({json: {events: []}}));
  await device.setAirplaneMode(false);
  await expect(page.getByText('No games scheduled yet.')).toBeVisible();
  await capture('schedule-empty');
});
