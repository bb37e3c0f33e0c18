import {act, screen} from '@testing-library/react-native';
import {FAKE_PUSH_TOKEN} from '../../../dev/fakes/FakePushService';
import {getInstantFromNow, NOW} from '../../../dev/testing/clock';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {
  createEventFixture,
  createTicketFixture,
  createUserFixture,
} from '../../../dev/testing/fixtures';
import {createPlanFixture} from '../../../dev/testing/planFixtures';
import {
  advanceTime,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';
import {DAY_MS, HOUR_MS} from '../../domain/dates';

const GAME_TARGET = {type: 'game', eventId: 'event-1'};

function createServerData(eventOverrides = {}) {
  return {
    events: [createEventFixture(eventOverrides)],
    tickets: [createTicketFixture()],
  };
}

async function createPhone(data = createServerData()) {
  const phone = new TestPhone();
  await phone.storeSession(data);
  phone.api.on('PATCH /me', ({body}) => ({body: createUserFixture(body)}));
  return phone;
}

/** Launches, then lets the permission prompt and the work after it finish. */
async function launchApp(phone) {
  await phone.launch();
  await advanceTime(1000);
  await advanceTime();
  return phone;
}

async function launchNewPhone(data?) {
  return launchApp(await createPhone(data));
}

async function returnToForeground(phone) {
  await phone.setAppState('background');
  await phone.setAppState('active');
  await advanceTime(1000);
}

async function toggleNotifications() {
  await pressControl('Profile', 'tab');
  await pressControl('Notifications', 'switch');
  await advanceTime(1000);
}

function getScheduled(phone) {
  return phone.services.reminders.state.scheduled;
}

function getSwitch() {
  return screen.getByRole('switch', {name: 'Notifications'});
}

describe('permission', () => {
  it('is asked for after sign-in', async () => {
    const phone = await launchNewPhone();

    expect(phone.services.push.permission.state.promptCount).toBe(1);
  });

  it('is not asked for at a later launch, even if it went unanswered', async () => {
    const phone = await launchNewPhone();
    phone.services.push.permission.setStatus('undetermined');

    await launchApp(phone);

    expect(phone.services.push.permission.state.promptCount).toBe(1);
  });

  it('is not asked for when the account has notifications off', async () => {
    const phone = await launchNewPhone({
      user: createUserFixture({pushEnabled: false}),
    });

    expect(phone.services.push.permission.state.promptCount).toBe(0);
  });

  it('does not delay the tickets while its prompt is open', async () => {
    const phone = await createPhone();
    jest
      .spyOn(phone.services.push, 'register')
      .mockReturnValue(new Promise(() => {}));

    await phone.launch();

    expect(screen.getByText('General admission')).toBeOnTheScreen();
  });

  it('leads from Profile to Settings when it is denied', async () => {
    const phone = await createPhone();
    phone.services.push.permission.setPromptAnswer('denied');
    await launchApp(phone);
    await pressControl('Profile', 'tab');

    await pressControl('Open Settings');

    expect(getSwitch()).not.toBeChecked();
    expect(phone.services.systemSettings.state.openCount).toBe(1);
  });

  it('schedules the reminders once it is granted in Settings', async () => {
    const phone = await createPhone();
    phone.services.push.permission.setPromptAnswer('denied');
    await launchApp(phone);
    expect(getScheduled(phone)).toEqual([]);

    phone.services.push.permission.setStatus('granted');
    await returnToForeground(phone);

    expect(getScheduled(phone)).toHaveLength(1);
  });
});

describe('reminders', () => {
  it('name the game in the school’s time', async () => {
    const phone = await launchNewPhone();

    expect(getScheduled(phone)).toEqual([
      {
        id: 'game-event-1',
        title: 'Football vs Lakeview Tech · 7:00 PM',
        body: 'Riverton State, Hawk Stadium. Tap to show your ticket.',
        triggerAt: NOW + 25 * HOUR_MS,
        target: GAME_TARGET,
      },
    ]);
  });

  it('include payments, in order of time', async () => {
    const phone = await createPhone(
      createServerData({startsAt: '2027-11-10T01:00:00Z'}),
    );
    phone.api.on('GET /me/plans', {body: {plans: [createPlanFixture()]}});

    await launchApp(phone);

    expect(getScheduled(phone).map(({target}) => target.type)).toEqual([
      'payment',
      'game',
      'payment',
    ]);
  });

  it('drop a game that is postponed', async () => {
    const phone = await launchNewPhone();

    phone.serve(createServerData({status: 'postponed'}));
    await returnToForeground(phone);

    expect(getScheduled(phone)).toEqual([]);
  });

  it('move with a game that is rescheduled', async () => {
    const phone = await launchNewPhone();

    phone.serve(createServerData({startsAt: getInstantFromNow(50 * HOUR_MS)}));
    await returnToForeground(phone);

    expect(getScheduled(phone)).toMatchObject([
      {triggerAt: NOW + 48 * HOUR_MS},
    ]);
  });

  it('stay when the stored tickets have expired and cannot be reloaded', async () => {
    const phone = await launchNewPhone(
      createServerData({startsAt: getInstantFromNow(40 * DAY_MS)}),
    );
    await phone.setConnected(false);
    jest.setSystemTime(NOW + 31 * DAY_MS);

    await launchApp(phone);

    expect(getScheduled(phone)).toHaveLength(1);
  });

  it('stay when the stored plans have expired and cannot be reloaded', async () => {
    const phone = await createPhone();
    phone.api.on('GET /me/plans', {body: {plans: [createPlanFixture()]}});
    await launchApp(phone);
    phone.api.on(
      'GET /me/plans',
      createErrorResponse(503, 'service_unavailable'),
    );
    jest.setSystemTime(NOW + 31 * DAY_MS);

    await launchApp(phone);

    expect(getScheduled(phone)).toContainEqual(
      expect.objectContaining({id: 'payment-plan-1-2027-12-01'}),
    );
  });

  it('are scheduled by the next sync after the scheduler failed', async () => {
    const phone = await createPhone();
    phone.services.reminders.setFailing(true);
    await launchApp(phone);

    phone.services.reminders.setFailing(false);
    await returnToForeground(phone);

    expect(getScheduled(phone)).toHaveLength(1);
  });
});

describe('push token', () => {
  it('is stored on the server once', async () => {
    const phone = await launchNewPhone();

    await launchApp(phone);

    expect(phone.api.getRequests('PUT /me/push-token')).toMatchObject([
      {body: {token: FAKE_PUSH_TOKEN}},
    ]);
  });

  it('is not sent by a phone without one', async () => {
    const phone = await createPhone();
    phone.services.push.setToken(null);

    await launchApp(phone);

    expect(phone.api.getRequests('PUT /me/push-token')).toEqual([]);
  });

  it('is uploaded on reconnect', async () => {
    const phone = await createPhone();
    phone.services.network.setConnected(false);
    await launchApp(phone);
    await advanceTime(1000);

    await phone.setConnected(true);

    expect(phone.api.getRequests('PUT /me/push-token')).toHaveLength(1);
  });
});

describe('switch', () => {
  it('cancels the reminders when it is turned off', async () => {
    const phone = await launchNewPhone();

    await toggleNotifications();

    expect(getSwitch()).not.toBeChecked();
    expect(getScheduled(phone)).toEqual([]);
  });

  it('removes the push token when it is turned off', async () => {
    const phone = await launchNewPhone();

    await toggleNotifications();

    expect(phone.services.push.state.isRegistered).toBe(false);
    expect(phone.api.getRequests('DELETE /me/push-token')).toMatchObject([
      {body: {token: FAKE_PUSH_TOKEN}},
    ]);
  });

  it('asks for permission and schedules the reminders when it is turned on', async () => {
    const phone = await launchNewPhone({
      ...createServerData(),
      user: createUserFixture({pushEnabled: false}),
    });

    await toggleNotifications();

    expect(phone.services.push.permission.state.promptCount).toBe(1);
    expect(getScheduled(phone)).toHaveLength(1);
  });

  it('moves back and says so when the change fails', async () => {
    const phone = await launchNewPhone();
    phone.api.on('PATCH /me', createErrorResponse(500, 'internal_error'));

    await toggleNotifications();

    expect(getSwitch()).toBeChecked();
    expect(screen.getByText('Couldn’t change notifications')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    const phone = await launchNewPhone();
    await pressControl('Profile', 'tab');

    await phone.setConnected(false);

    expect(getSwitch()).toBeDisabled();
    expect(screen.getByText('Connect to change this')).toBeOnTheScreen();
  });
});

describe('opening', () => {
  it('a game reminder shows that game’s tickets', async () => {
    const phone = await launchNewPhone();

    act(() => phone.services.reminders.tapReminder('game-event-1'));

    expect(await screen.findByText('Tickets for this game')).toBeOnTheScreen();
  });

  it('a game reminder from an offline cold start shows that game’s tickets', async () => {
    const phone = await launchNewPhone();
    await phone.setConnected(false);
    phone.services.reminders.setLaunchTarget(GAME_TARGET);

    await phone.launch();

    expect(screen.getByText('Tickets for this game')).toBeOnTheScreen();
  });

  it('a payment reminder leaves the open screen for the Payments tab', async () => {
    const phone = await launchNewPhone();
    act(() => phone.services.reminders.openTarget(GAME_TARGET));

    act(() =>
      phone.services.reminders.openTarget({type: 'payment', planId: 'plan-1'}),
    );

    expect(await screen.findByRole('tab', {name: 'Payments'})).toBeSelected();
  });

  it('the toast of a foreground message shows its target', async () => {
    const phone = await launchNewPhone();
    act(() =>
      phone.services.push.emitMessage({
        title: 'Game day',
        body: 'Gates open at 5.',
        target: GAME_TARGET,
      }),
    );

    await pressControl(/Game day/);

    expect(screen.getByText('Tickets for this game')).toBeOnTheScreen();
  });
});
