import type {Page} from '@playwright/test';
import {expect, test} from '../support';
import {hideScenarioCopies} from '../support/hideScenarioCopies';

async function openProfile(page: Page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(page.getByText('Signed in as')).toBeVisible();
}

test('staff', async ({device, page, scenario, capture}) => {
  await device.launch({email: scenario.emails.staff});
  await openProfile(page);
  await expect(page.getByRole('switch')).toBeChecked();
  await capture('profile-staff');

  await page.getByRole('button', {name: 'Staff mode'}).click();
  await expect(page.getByRole('button', {name: 'Box office'})).toBeVisible();
  await capture('staff-mode');

  await page.route('**/api/me', route =>
    route.fulfill({json: {...scenario.logins.staff.user, roles: ['fan']}}),
  );
  await device.setInBackground(true);
  await device.setInBackground(false);
  await expect(page.getByText('No staff access')).toBeVisible();
  await capture('staff-mode-no-access');
});

test('fan', async ({device, page, scenario, capture}) => {
  await hideScenarioCopies(page);
  await device.launch({email: scenario.emails.fan});
  await openProfile(page);
  await capture('profile');

  await page.getByRole('button', {name: /^School,/}).click();
  await expect(
    page.getByRole('button', {name: /Not yet$/}).first(),
  ).toBeVisible();
  await capture('profile-change-school');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('profile-sign-out');

  await page.getByRole('button', {name: 'Stay signed in'}).click();
  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByText(/upcoming tickets/)).toBeVisible();
  await capture('profile-delete');
});

test('offline', async ({device, page, scenario, capture}) => {
  await device.launch({email: scenario.emails.fan});
  await expect(page.getByText('Ready offline')).toBeVisible();
  await device.setAirplaneMode(true);
  await openProfile(page);
  await capture('profile-offline');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('profile-sign-out-offline');

  await page.getByRole('button', {name: 'Stay signed in'}).click();
  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByText('Connect to delete your account.')).toBeVisible();
  await capture('profile-delete-offline');
});

test('notifications denied', async ({device, page, scenario, capture}) => {
  await device.launch({
    email: scenario.emails.gate,
    notificationPermission: {promptAnswer: 'denied'},
  });
  await openProfile(page);
  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  await capture('profile-notifications-denied');
});

test('foreground reminder', async ({device, page, scenario, capture}) => {
  await device.launch({email: scenario.emails.fan});
  await expect
    .poll(() =>
      device.runOnFakes(
        ({push, reminders}) =>
          push.state.isRegistered && reminders.state.scheduled.length > 0,
      ),
    )
    .toBe(true);

  await capture('reminder-toast', {
    async prepare() {
      await device.runOnFakes(({push, reminders}) =>
        push.emitMessage(reminders.state.scheduled[0]),
      );
      await page.getByRole('button', {name: /Tap to show/}).tap({trial: true});
    },
  });
});
