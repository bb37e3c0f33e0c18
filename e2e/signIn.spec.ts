import type {Page} from '@playwright/test';
import {expect, readSignInCode, signInThroughScreens, test} from './support';

async function openEmailScreen(page: Page, schoolName: string) {
  await page.getByLabel('Search schools').fill(schoolName);
  await page.getByRole('button', {name: schoolName}).click();
}

async function requestCode(page: Page, schoolName: string, email: string) {
  await openEmailScreen(page, schoolName);
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
}

function getCodeInput(page: Page) {
  return page.getByRole('textbox', {name: '6-digit code'});
}

function createWrongCode(code: string, offset: number) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

test('a search on a fresh install opens sign-in, with no permission asked', async ({
  device,
  page,
  scenario,
}) => {
  await device.launch();

  await openEmailScreen(page, scenario.school.name);

  await expect(
    page.getByRole('heading', {name: `Sign in to ${scenario.school.name}`}),
  ).toBeVisible();
  const statuses = await device.runOnFakes(({location, push, camera}) =>
    [location, push, camera].map(({permission}) => permission.state.status),
  );
  expect(statuses).toEqual(['undetermined', 'undetermined', 'undetermined']);
});

test('a new email signs in and sees no tickets yet', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  await device.launch();

  await signInThroughScreens(page, devApi, {
    schoolName: scenario.school.name,
    email: `new-${scenario.emails.fan}`,
  });

  await expect(page.getByText('No tickets yet for this school.')).toBeVisible();
});

test('tickets sold to a capitalised email appear for a padded lower-case one', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  const email = `pat-${scenario.emails.fan}`;
  await devApi.client.post('/dev/tickets', {
    email: email.replace('pat', 'Pat').replace('example', 'Example'),
    ticketTypeId: scenario.ticketTypeIds.adult,
    seat: 'Seat 77',
  });
  await device.launch();

  await requestCode(page, scenario.school.name, ` ${email} `);
  await getCodeInput(page).fill(await readSignInCode(devApi, email));

  await expect(page.getByText('Seat 77')).toBeVisible();
});

test('a code pasted with a space replaces typed digits and signs in', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  await device.launch();
  await requestCode(page, scenario.school.name, scenario.emails.fan);
  const code = await readSignInCode(devApi, scenario.emails.fan);
  await expect(getCodeInput(page)).toBeFocused();
  await page.keyboard.type('12');

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('tab', {name: 'Tickets'})).toBeVisible();
});

test('going back and sending the same email again leads to the code screen', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  await device.launch();
  await requestCode(page, scenario.school.name, scenario.emails.fan);
  await expect(getCodeInput(page)).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(getCodeInput(page)).toBeVisible();
  await getCodeInput(page).fill(
    await readSignInCode(devApi, scenario.emails.fan),
  );

  await expect(page.getByRole('tab', {name: 'Tickets'})).toBeVisible();
});

test('five wrong entries lock the code, and a new one signs in', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  const email = scenario.emails.fan;
  const expectedMessages = [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Too many wrong tries',
  ];
  await page.clock.install();
  await device.launch();
  await requestCode(page, scenario.school.name, email);
  const lockedCode = await readSignInCode(devApi, email);

  for (const [index, message] of expectedMessages.entries()) {
    await getCodeInput(page).pressSequentially(
      createWrongCode(lockedCode, index + 1),
    );
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await devApi.client.delete('/dev/sign-in-limits', {params: {email}});
  await page.clock.fastForward(30_000);
  await page.getByRole('button', {name: 'Send a new code'}).click();
  await getCodeInput(page).fill(
    await readSignInCode(devApi, email, lockedCode),
  );

  await expect(page.getByRole('tab', {name: 'Tickets'})).toBeVisible();
});

test('Near me puts the closest school first', async ({
  device,
  page,
  devApi,
}) => {
  const {data} = await devApi.client.get('/schools', {
    params: {query: 'marlow college'},
  });
  const {lat, lng} = data.schools[0];
  await device.launch({location: {coordinates: {lat, lng}}});

  await page.getByRole('button', {name: 'Near me'}).click();

  await expect(
    page.getByRole('button', {name: /Not yet$/}).first(),
  ).toContainText('Marlow College');
});

test('scrolling loads the directory past its first page', async ({
  device,
  page,
  devApi,
}) => {
  const {data} = await devApi.client.get('/schools');
  const list = page.getByTestId('school-list');
  await device.launch();

  await expect(async () => {
    await list.evaluate(element => element.scrollBy(0, 2000));
    await expect(page.getByText('Willow Bend University')).toBeVisible({
      timeout: 500,
    });
  }).toPass();

  expect(data.schools.map(school => school.name)).not.toContain(
    'Willow Bend University',
  );
});
