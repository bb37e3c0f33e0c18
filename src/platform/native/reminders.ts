import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import {createSerialQueue} from '../../domain/serialQueue';
import type {Reminder} from '../../domain/reminderTypes';
import {i18n} from '../../i18n';
import type {ReminderScheduler} from '../notifications';
import {getNotificationPermission} from './notificationPermission';
import {REMINDER_CHANNEL_ID, createNotification} from './reminderNotification';
import {registerTapHandlers} from './reminderTaps';

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  if (reminders.length === 0) {
    return;
  }

  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: i18n.t('common.reminderChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const reminder of reminders) {
    // The library throws on a timestamp in the past.
    if (reminder.triggerAt > Date.now()) {
      await notifee.createTriggerNotification(createNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.triggerAt,
        // The default type needs Android's exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }
  }
}

export function createReminderScheduler(): ReminderScheduler {
  // Without the queue, a sign-out could cancel while a sync is still scheduling.
  const enqueueTask = createSerialQueue();
  /** Undefined while the phone's schedule is unknown: at launch or after a failure. */
  let scheduledJson: string | undefined;

  async function replaceIfChanged(reminders: Reminder[]): Promise<void> {
    const json = JSON.stringify(reminders);
    if (json !== scheduledJson) {
      scheduledJson = undefined;
      await replaceReminders(reminders);
      scheduledJson = json;
    }
  }

  return {
    getPermission: getNotificationPermission,
    replaceAll: reminders => enqueueTask(() => replaceIfChanged(reminders)),
    onOpen: registerTapHandlers(),
  };
}
