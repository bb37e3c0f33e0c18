import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {ReminderTarget} from '../../domain/reminderTypes';
import type {ReminderScheduler} from '../notifications';
import {parseNotification} from './reminderNotification';

/**
 * Registers the notification handlers and returns the function that subscribes
 * to taps. Call it once, before AppRegistry.registerComponent: Android runs
 * the background handler without mounting the app.
 */
export function registerTapHandlers(): ReminderScheduler['onOpen'] {
  const listeners = new Set<(target: ReminderTarget) => void>();
  const openedDeliveryIds = new Set<string>();
  let pendingTarget: ReminderTarget | null = null;

  function flushPendingTarget(): void {
    const target = pendingTarget;
    if (target && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    const reminder = parseNotification(notification);
    // A tap that launches the app can arrive both as an event and as the
    // initial notification.
    if (!reminder || openedDeliveryIds.has(reminder.deliveryId)) {
      return;
    }
    openedDeliveryIds.add(reminder.deliveryId);
    pendingTarget = reminder.target;
    flushPendingTarget();
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return function subscribeToTaps(listener) {
    listeners.add(listener);
    flushPendingTarget();
    notifee.getInitialNotification().then(
      initial => handleTap(initial?.notification),
      error => console.warn('getInitialNotification failed', error),
    );
    return () => {
      listeners.delete(listener);
    };
  };
}
