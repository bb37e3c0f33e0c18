import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {PermissionStatus} from '../../platform/types';
import {usePlatform} from '../app/useRuntime';
import {useSession} from '../session/useSession';

interface NotificationPermission {
  /** Undefined until it has been read. It is read again on return from Settings. */
  permission: PermissionStatus | undefined;
  /** Whether both the user and the system allow notifications; undefined until known. */
  isEnabled: boolean | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const {push, reminders} = usePlatform();
  const {pushEnabled} = useSession().user;
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.getPermission(),
  });

  const requestPermission = useCallback(async () => {
    await push.register();
    await refetch();
  }, [push, refetch]);

  const isGranted = permission && permission === 'granted';
  return {permission, isEnabled: pushEnabled && isGranted, requestPermission};
}
