import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {PermissionStatus} from '../types';

function getStatus(settings: NotificationSettings): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
  }
}

export async function getNotificationPermission(): Promise<PermissionStatus> {
  return getStatus(await notifee.getNotificationSettings());
}

/** Prompts only once, although Android would allow a second prompt. */
export async function requestNotificationPermission(): Promise<PermissionStatus> {
  const status = await getNotificationPermission();
  if (status !== 'undetermined') {
    return status;
  }
  return getStatus(await notifee.requestPermission());
}
