import type {Reminder, ReminderTarget} from '../domain/reminderTypes';
import type {PermissionStatus, Unsubscribe} from './types';

export interface PushRegistration {
  permission: PermissionStatus;
  /** Null when permission is not granted or there is no remote push vendor. */
  token: string | null;
}

export interface PushMessage {
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface PushService {
  /** Shows the system permission prompt if it has not been answered yet. */
  register(): Promise<PushRegistration>;
  /** Calls listener for each message delivered while the app is in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}

/** Local notifications, which fire without a network. */
export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  /** Replaces every scheduled reminder. An empty list cancels them all. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /**
   * Calls listener when the user taps a reminder. A tap that launched the app
   * is delivered once, to the first listener.
   */
  onOpen(listener: (target: ReminderTarget) => void): Unsubscribe;
}
