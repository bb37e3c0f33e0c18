import type {Notification} from 'react-native-notify-kit';
import type {Reminder, ReminderTarget} from '../../domain/reminderTypes';

export const REMINDER_CHANNEL_ID = 'reminders';

interface OpenedReminder {
  /** Identifies one delivery: a rescheduled reminder keeps its id. */
  deliveryId: string;
  target: ReminderTarget;
}

export function createNotification(reminder: Reminder): Notification {
  return {
    id: reminder.id,
    title: reminder.title,
    body: reminder.body,
    data: {
      ...reminder.target,
      deliveryId: `${reminder.id}@${reminder.triggerAt}`,
    },
    android: {
      channelId: REMINDER_CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** Returns null for a notification that createNotification did not produce. */
export function parseNotification(
  notification: Notification | undefined,
): OpenedReminder | null {
  const {deliveryId, type, eventId, planId} = notification?.data ?? {};
  if (typeof deliveryId !== 'string') {
    return null;
  }
  if (type === 'game' && typeof eventId === 'string') {
    return {deliveryId, target: {type, eventId}};
  }
  if (type === 'payment' && typeof planId === 'string') {
    return {deliveryId, target: {type, planId}};
  }
  return null;
}
