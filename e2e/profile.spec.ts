import type {Page} from '@playwright/test';
import {expect, queryDatabase, test} from './support';

async function openProfile(page: Page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(page.getByText('Signed in as')).toBeVisible();
}

test('a fan has no Staff mode entry', async ({device, page, scenario}) => {
  await device.launch({email: scenario.emails.fan});

  await openProfile(page);

  await expect(page.getByText(scenario.emails.fan)).toBeVisible();
  await expect(page.getByText('Staff mode')).toHaveCount(0);
});

test('gate staff are offered the scanner alone, also offline', async ({
  device,
  page,
  scenario,
}) => {
  await device.launch({email: scenario.emails.gate});
  await openProfile(page);
  await device.relaunch({network: {isConnected: false}});

  await openProfile(page);
  await page.getByRole('button', {name: 'Staff mode'}).click();

  await expect(page.getByRole('button', {name: 'Gate scanner'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Box office'})).toHaveCount(0);
});

test('a changed school is remembered, with the roles there', async ({
  device,
  page,
  scenario,
}) => {
  const {name} = scenario.otherSchool;
  await device.launch({email: scenario.emails.staff});
  await openProfile(page);

  await page.getByRole('button', {name: /^School,/}).click();
  await page.getByLabel('Search schools').fill(name);
  await page.getByRole('button', {name}).click();
  await expect(page.getByText(`Switched to ${name}`)).toBeVisible();
  await device.relaunch();
  await openProfile(page);

  await expect(
    page.getByRole('button', {name: `School, ${name}`}),
  ).toBeVisible();
  await expect(page.getByText('Staff mode')).toHaveCount(0);
});

test('sign-out works offline and survives a relaunch', async ({
  device,
  page,
  scenario,
}) => {
  await device.launch({email: scenario.emails.fan});
  await expect(page.getByText('Ready offline')).toBeVisible();
  await device.setAirplaneMode(true);
  await openProfile(page);

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page.getByText('Find your school')).toBeVisible();
  await device.relaunch();

  await expect(page.getByText('Find your school')).toBeVisible();
  expect(
    await device.runOnFakes(({keyValueStorage}) =>
      keyValueStorage.getAllKeys(),
    ),
  ).toEqual(['formatVersion']);
});

test('deletion names the tickets and the balance, then removes the account', async ({
  device,
  page,
  scenario,
  stack,
}) => {
  await device.launch({email: scenario.emails.fan});
  await openProfile(page);

  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByRole('dialog')).toContainText('vs Lakeview Tech');
  await expect(page.getByRole('dialog')).toContainText('$290.00 left to pay');
  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Find your school')).toBeVisible();
  expect(
    await queryDatabase(
      stack.databaseUrl,
      'SELECT id FROM users WHERE email = $1',
      [scenario.emails.fan],
    ),
  ).toEqual([]);
});
