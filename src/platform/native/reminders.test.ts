import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {createNotification} from './reminderNotification';
import {createReminderScheduler} from './reminders';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOW = Date.parse('2030-09-06T17:00:00Z');
const gameReminder = {
  id: 'game-1',
  title: 'Game day',
  body: 'Football starts in 2 hours.',
  triggerAt: NOW + 60_000,
  target: {type: 'game', eventId: 'event-1'},
};
const paymentReminder = {
  ...gameReminder,
  id: 'payment-1',
  target: {type: 'payment', planId: 'plan-1'},
};

let scheduledIds;
let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  scheduledIds = [];
  notifee.createTriggerNotification.mockImplementation(async ({id}) => {
    scheduledIds.push(id);
  });
  notifee.cancelTriggerNotifications.mockImplementation(async () => {
    scheduledIds = [];
  });
  notifee.getInitialNotification.mockResolvedValue(null);
  scheduler = createReminderScheduler();
});

it('reads the permission without a prompt', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
  });

  expect(await scheduler.getPermission()).toBe('undetermined');
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

describe('replaceAll', () => {
  it('schedules a reminder with an inexact alarm', async () => {
    await scheduler.replaceAll([gameReminder]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({title: 'Game day', body: gameReminder.body}),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: gameReminder.triggerAt,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  });

  it('posts to the channel that it creates', async () => {
    await scheduler.replaceAll([gameReminder]);

    const [channel] = notifee.createChannel.mock.lastCall;
    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification.android.channelId).toBe(channel.id);
  });

  it('replaces the earlier schedule', async () => {
    await scheduler.replaceAll([gameReminder]);

    await scheduler.replaceAll([paymentReminder]);

    expect(scheduledIds).toEqual(['payment-1']);
  });

  it('skips a reminder whose time has passed', async () => {
    const pastReminder = {...gameReminder, triggerAt: NOW};

    await scheduler.replaceAll([pastReminder, paymentReminder]);

    expect(scheduledIds).toEqual(['payment-1']);
  });

  it('cancels reminders that an earlier call is still scheduling', async () => {
    await Promise.all([
      scheduler.replaceAll([gameReminder, paymentReminder]),
      scheduler.replaceAll([]),
    ]);

    expect(scheduledIds).toEqual([]);
  });

  it('leaves an equal schedule in place', async () => {
    await scheduler.replaceAll([gameReminder]);

    await scheduler.replaceAll([{...gameReminder}]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  });

  it('restores the schedule that a failed call cancelled', async () => {
    await scheduler.replaceAll([gameReminder]);
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('full'));
    await expect(scheduler.replaceAll([paymentReminder])).rejects.toThrow();

    await scheduler.replaceAll([gameReminder]);

    expect(scheduledIds).toEqual(['game-1']);
  });

  it('works again after a failed call', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('full'));
    await expect(scheduler.replaceAll([gameReminder])).rejects.toThrow('full');

    await scheduler.replaceAll([gameReminder]);

    expect(scheduledIds).toEqual(['game-1']);
  });
});

describe('onOpen', () => {
  const listener = jest.fn();

  function emitEvent(handlerName, type, notification) {
    const [handleEvent] = notifee[handlerName].mock.lastCall;
    return handleEvent({type, detail: {notification}});
  }

  function tapReminder(reminder, handlerName = 'onBackgroundEvent') {
    return emitEvent(
      handlerName,
      EventType.PRESS,
      createNotification(reminder),
    );
  }

  function mockInitialReminder(reminder) {
    notifee.getInitialNotification.mockResolvedValue({
      notification: createNotification(reminder),
    });
  }

  async function subscribeAtLaunch(launchListener) {
    scheduler.onOpen(launchListener);
    await notifee.getInitialNotification.mock.results.at(-1).value;
  }

  it('reports a tap in the foreground', async () => {
    scheduler.onOpen(listener);

    await tapReminder(gameReminder, 'onForegroundEvent');

    expect(listener.mock.calls).toEqual([[gameReminder.target]]);
  });

  it('reports a tap in the background', async () => {
    scheduler.onOpen(listener);

    await tapReminder(paymentReminder, 'onBackgroundEvent');

    expect(listener.mock.calls).toEqual([[paymentReminder.target]]);
  });

  it('holds a tap until there is a listener', async () => {
    await tapReminder(gameReminder);

    scheduler.onOpen(listener);

    expect(listener.mock.calls).toEqual([[gameReminder.target]]);
  });

  it('reports the notification that launched the app', async () => {
    mockInitialReminder(gameReminder);

    await subscribeAtLaunch(listener);

    expect(listener.mock.calls).toEqual([[gameReminder.target]]);
  });

  it('reports a launch tap once when it also arrives as an event', async () => {
    mockInitialReminder(gameReminder);
    await tapReminder(gameReminder);

    await subscribeAtLaunch(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a launch tap to a later listener', async () => {
    mockInitialReminder(gameReminder);
    await subscribeAtLaunch(jest.fn());

    await subscribeAtLaunch(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a tap on the same reminder after rescheduling', async () => {
    scheduler.onOpen(listener);
    await tapReminder(gameReminder);

    await tapReminder({...gameReminder, triggerAt: NOW + 120_000});

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', async () => {
    const notification = createNotification(gameReminder);
    scheduler.onOpen(listener);

    await emitEvent('onBackgroundEvent', EventType.DISMISSED, notification);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a notification without a target', async () => {
    scheduler.onOpen(listener);

    await emitEvent('onForegroundEvent', EventType.PRESS, {id: 'other'});

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', async () => {
    const unsubscribe = scheduler.onOpen(listener);
    unsubscribe();

    await tapReminder(gameReminder);

    expect(listener).not.toHaveBeenCalled();
  });
});
