import type {Page} from '@playwright/test';
import {expect, readSignInCode, test} from '../support';
import {hideScenarioCopies} from '../support/hideScenarioCopies';

const LONG_SCHOOL_NAME =
  'Saint Bartholomew Polytechnic Institute of the Great Plains';

async function openEmailScreen(page: Page, schoolName = 'Riverton State') {
  await page.getByLabel('Search schools').fill(schoolName);
  await page.getByRole('button', {name: schoolName}).first().click();
  await expect(page.getByRole('textbox', {name: 'Email'})).toBeVisible();
}

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
}

test.beforeEach(({page}) => hideScenarioCopies(page));

test('directory', async ({device, page, capture}) => {
  await device.launch();
  await expect(
    page.getByRole('button', {name: /Not yet$/}).first(),
  ).toBeVisible();
  await capture('directory');

  await page.getByRole('button', {name: 'Near me'}).click();
  await expect(page.getByText('Nearest first')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Not yet$/}).first(),
  ).toContainText('Oak Terrace High');
  await capture('directory-nearby');

  await page.getByLabel('Search schools').fill('lakeview');
  await expect(page.getByRole('button', {name: /Not yet$/})).toHaveCount(1);
  await capture('directory-search');

  await page.getByRole('button', {name: /Lakeview Tech/}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('directory-not-yet');

  await page.getByRole('button', {name: 'Choose another school'}).click();
  await page.getByLabel('Search schools').fill('zzyzx');
  await expect(page.getByText('No schools match')).toBeVisible();
  await capture('directory-no-match');
});

test('directory failures', async ({device, page, capture}) => {
  await device.launch({locationPermission: {promptAnswer: 'denied'}});
  await page.getByRole('button', {name: 'Near me'}).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await capture('directory-location-denied');

  await device.relaunch({network: {isHanging: true}});
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('directory-loading');

  await device.relaunch({network: {isHanging: false, isConnected: false}});
  await expect(page.getByText('Couldn’t load schools')).toBeVisible();
  await capture('directory-offline');
});

test('email', async ({device, page, capture}) => {
  await device.launch();
  await openEmailScreen(page);
  await page.getByRole('textbox', {name: 'Email'}).fill('fan@example.com');
  await capture('sign-in-email');

  await submitEmail(page, 'fan@example');
  await expect(page.getByText(/Enter an email like/)).toBeVisible();
  await capture('sign-in-email-invalid');

  await page.route('**/api/auth/code', route =>
    route.fulfill({
      status: 429,
      json: {code: 'rate_limited', message: 'limit', retryAfterSeconds: 1450},
    }),
  );
  await submitEmail(page, 'fan@example.com');
  await expect(page.getByText(/Try again in 25 minutes/)).toBeVisible();
  await capture('sign-in-email-rate-limited');

  await page.getByRole('textbox', {name: 'Email'}).fill('pat@example.com');
  await device.setAirplaneMode(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('sign-in-email-offline');
});

test('code', async ({device, page, devApi, capture}) => {
  const email = 'jordan@example.com';
  const codeInput = page.getByRole('textbox', {name: '6-digit code'});
  await devApi.client.delete('/dev/sign-in-limits', {params: {email}});
  await page.clock.install();
  await device.launch();
  await openEmailScreen(page);
  await submitEmail(page, email);
  await codeInput.fill('482');
  await capture('sign-in-code');

  const code = await readSignInCode(devApi, email);
  await codeInput.fill(code === '482915' ? '482916' : '482915');
  await expect(page.getByText(/4 tries left/)).toBeVisible();
  await capture('sign-in-code-wrong');

  await page.route('**/api/auth/verify', route =>
    route.fulfill({
      status: 400,
      json: {code: 'code_expired', message: 'expired'},
    }),
  );
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('button', {name: 'Resend code'})).toBeVisible();
  await capture('sign-in-code-resend');

  await codeInput.fill(code);
  await expect(
    page.getByRole('button', {name: 'Send a new code'}),
  ).toBeEnabled();
  await capture('sign-in-code-expired');

  await page.route('**/api/auth/code', route =>
    route.fulfill({
      status: 503,
      json: {code: 'mail_unavailable', message: 'down'},
    }),
  );
  await page.getByRole('button', {name: 'Send a new code'}).click();
  await expect(page.getByText('Couldn’t send your code')).toBeVisible();
  await capture('sign-in-code-mail-failed');
});

test.describe('with a long school name', () => {
  test.use({scenarioOptions: {schoolName: LONG_SCHOOL_NAME}});

  test('directory and email', async ({device, page, scenario, capture}) => {
    await device.launch();
    await page.getByLabel('Search schools').fill('saint bartholomew');
    await expect(page.getByText('Best matches')).toBeVisible();
    await expect(page.getByText(LONG_SCHOOL_NAME).first()).toBeVisible();
    await capture('directory-long-name');

    await openEmailScreen(page, scenario.school.name);
    await capture('sign-in-email-long-name');
  });
});
