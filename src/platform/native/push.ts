import type {PushService} from '../notifications';
import {requestNotificationPermission} from './notificationPermission';

/**
 * The app has no push vendor, so there is no token and no remote message.
 * The permission is for local reminders, which the system displays itself.
 */
export function createPushService(): PushService {
  return {
    async register() {
      return {permission: await requestNotificationPermission(), token: null};
    },
    onMessage: () => () => {},
    unregister: async () => {},
  };
}
