import {useQuery} from '@tanstack/react-query';
import type {PushService} from '../../platform/notifications';
import {deletePushToken, savePushToken} from '../../services/pushTokens';
import {
  loadUploadedToken,
  saveUploadedToken,
} from '../../storage/notifications';
import {usePlatform} from '../app/useRuntime';
import {useSession} from '../session/useSession';
import {useNotificationPermission} from './useNotificationPermission';

async function updateRegistration(
  push: PushService,
  isEnabled: boolean,
): Promise<string | null> {
  if (isEnabled) {
    return (await push.register()).token;
  }
  await push.unregister();
  return null;
}

/**
 * Keeps the server's push token equal to the phone's. It is a query so that a
 * failed upload is repeated on reconnect and on return to the foreground.
 */
export function usePushTokenSync(): void {
  const {push} = usePlatform();
  const {api, storage} = useSession().scope;
  const {isEnabled} = useNotificationPermission();

  useQuery({
    queryKey: ['pushToken', isEnabled],
    enabled: isEnabled !== undefined,
    queryFn: async () => {
      const token = await updateRegistration(push, isEnabled === true);
      const uploadedToken = await loadUploadedToken(storage);
      if (token !== uploadedToken) {
        if (uploadedToken !== null) {
          await deletePushToken(api, uploadedToken);
        }
        if (token !== null) {
          await savePushToken(api, token);
        }
        await saveUploadedToken(storage, token);
      }
      return token;
    },
  });
}
