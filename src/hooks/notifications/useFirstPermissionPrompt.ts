import {useEffect} from 'react';
import {loadHasPrompted, saveHasPrompted} from '../../storage/notifications';
import {useSession} from '../session/useSession';
import {useNotificationPermission} from './useNotificationPermission';

/** Asks for permission after sign-in. A later launch never asks, even if that prompt went unanswered. */
export function useFirstPermissionPrompt(): void {
  const {user, scope} = useSession();
  const {requestPermission} = useNotificationPermission();

  useEffect(() => {
    async function promptOnce() {
      if (await loadHasPrompted(scope.storage)) {
        return;
      }
      await saveHasPrompted(scope.storage);
      if (user.pushEnabled) {
        await requestPermission();
      }
    }
    // After a failure, the switch in Profile still asks.
    promptOnce().catch(() => undefined);
  }, [scope, user.pushEnabled, requestPermission]);
}
