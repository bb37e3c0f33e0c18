import {useFirstPermissionPrompt} from './useFirstPermissionPrompt';
import {useNotificationNavigation} from './useNotificationNavigation';
import {usePushTokenSync} from './usePushTokenSync';
import {useReminderSync} from './useReminderSync';

export function useNotificationEffects(): void {
  useFirstPermissionPrompt();
  usePushTokenSync();
  useReminderSync();
  useNotificationNavigation();
}
