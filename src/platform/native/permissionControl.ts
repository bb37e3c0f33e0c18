import type {PermissionControl, PermissionStatus} from '../types';

interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Resolves to whether the permission is granted. */
  requestAccess(): Promise<boolean>;
}

/**
 * Remembers the user's answer until the app exits, because the system can
 * still report 'undetermined' afterwards, as Android does after one refusal.
 */
export function createPermissionControl(
  permission: SystemPermission,
): PermissionControl {
  let answeredStatus: PermissionStatus = 'undetermined';

  return {
    async getPermission() {
      const status = await permission.getStatus();
      return status === 'undetermined' ? answeredStatus : status;
    },

    async requestPermission() {
      const isGranted = await permission.requestAccess();
      answeredStatus = isGranted ? 'granted' : 'denied';
      return answeredStatus;
    },
  };
}
