import {expect, test} from './support';

test('fills a phone-sized window and collapses the panel', async ({
  page,
  stack,
}) => {
  await page.goto(stack.previewUrl);
  await expect(
    page.getByRole('button', {name: 'Dev', exact: true}),
  ).toBeVisible();

  await expect(page.getByLabel('Developer panel')).toBeHidden();
  expect(await page.locator('.phone-screen').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
});

test.describe('developer panel', () => {
  test.use({viewport: {width: 1360, height: 920}});

  test('shows an emailed sign-in code', async ({
    device,
    page,
    devApi,
    scenario,
  }) => {
    await device.launch();

    await devApi.client.post('/auth/code', {email: scenario.emails.fan});

    await expect(
      page.locator('.panel-row', {hasText: scenario.emails.fan}),
    ).toContainText(/\d{6}Copy$/);
  });

  test('signs in to a test login', async ({device, page}) => {
    await device.launch();

    await page
      .locator('.panel-row', {hasText: 'fan@example.com'})
      .getByRole('button', {name: 'Sign in'})
      .click();

    await expect(page.getByRole('tab', {name: 'Tickets'})).toBeVisible();
  });

  test('keeps airplane mode across a relaunch', async ({device, page}) => {
    const airplaneSwitch = page.getByRole('switch', {name: 'Airplane mode'});
    await device.launch();
    await airplaneSwitch.click();

    await device.relaunch();

    await expect(airplaneSwitch).toBeChecked();
  });
});
