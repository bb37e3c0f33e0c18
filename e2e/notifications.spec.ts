import type {Reminder} from '../src/domain/reminderTypes';
import {
  expect,
  queryDatabase,
  signInThroughScreens,
  test,
  type Device,
} from './support';

const LEAD_TIME_MS = 2 * 60 * 60 * 1000;

function getScheduled(device: Device): Promise<Reminder[]> {
  return device.runOnFakes(({reminders}) => reminders.state.scheduled);
}

async function findGameReminder(device: Device, eventId: string) {
  return (await getScheduled(device)).find(
    ({target}) => target.type === 'game' && target.eventId === eventId,
  );
}

async function waitForReminders(device: Device): Promise<Reminder[]> {
  await expect.poll(() => getScheduled(device)).not.toEqual([]);
  return getScheduled(device);
}

test('sign-in asks for permission and schedules a reminder at each school', async ({
  device,
  page,
  devApi,
  scenario,
}) => {
  await device.launch();

  await signInThroughScreens(page, devApi, {
    schoolName: scenario.school.name,
    email: scenario.emails.fan,
  });
  const targets = (await waitForReminders(device)).map(({target}) => target);

  const {nextGame, otherSchoolGame, postponedGame} = scenario.eventIds;
  expect(targets).toContainEqual({type: 'game', eventId: nextGame});
  expect(targets).toContainEqual({type: 'game', eventId: otherSchoolGame});
  expect(targets).not.toContainEqual({type: 'game', eventId: postponedGame});
  expect(
    await device.runOnFakes(({push}) => push.permission.state.promptCount),
  ).toBe(1);
});

test('a reminder moves with a rescheduled game', async ({
  device,
  devApi,
  scenario,
}) => {
  const {nextGame} = scenario.eventIds;
  const startsAt = new Date(Date.now() + 30 * LEAD_TIME_MS);
  await device.launch({email: scenario.emails.fan});
  await waitForReminders(device);

  await devApi.client.patch(`/dev/events/${nextGame}`, {startsAt});
  await device.relaunch();

  await expect
    .poll(() => findGameReminder(device, nextGame))
    .toMatchObject({triggerAt: startsAt.getTime() - LEAD_TIME_MS});
});

test('a game reminder opens its tickets from an offline cold start', async ({
  device,
  page,
  scenario,
}) => {
  await device.launch({email: scenario.emails.fan});
  await waitForReminders(device);

  await device.relaunch({
    network: {isConnected: false},
    reminders: {
      launchTarget: {type: 'game', eventId: scenario.eventIds.nextGame},
    },
  });

  await expect(page.getByText('Ticket 1 of 3')).toBeVisible();
});

test('a payment message in the foreground opens Payments from its toast', async ({
  device,
  page,
  scenario,
}) => {
  await device.launch({email: scenario.emails.fan});
  const reminders = await waitForReminders(device);
  const reminder = reminders.find(({target}) => target.type === 'payment');

  await device.runOnFakes(
    ({push}, message) => push.emitMessage(message),
    reminder,
  );
  await page.getByRole('button', {name: reminder.title}).click();

  await expect(page.getByRole('heading', {name: 'Payments'})).toBeVisible();
});

test('turning notifications off cancels the reminders and removes the token', async ({
  device,
  page,
  scenario,
  stack,
}) => {
  const token = `token-${scenario.logins.fan.user.id}`;
  const listTokens = () =>
    queryDatabase(
      stack.databaseUrl,
      'SELECT user_id FROM sessions WHERE push_token = $1',
      [token],
    );
  await device.launch({email: scenario.emails.fan, push: {token}});
  await waitForReminders(device);
  await expect.poll(listTokens).toHaveLength(1);

  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('switch', {name: 'Notifications'}).click();

  await expect.poll(() => getScheduled(device)).toEqual([]);
  await expect.poll(listTokens).toEqual([]);
});
