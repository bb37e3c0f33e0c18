import {useMutation} from '@tanstack/react-query';
import {useSession} from '../session/useSession';
import {useUpdateUser} from '../session/useUpdateUser';
import {useNotificationPermission} from './useNotificationPermission';

/** The state and the action of the notification switch. */
export function useNotificationSetting() {
  const {user} = useSession();
  const {
    permission,
    isEnabled = user.pushEnabled,
    requestPermission,
  } = useNotificationPermission();
  const updateUser = useUpdateUser();

  const change = useMutation({
    mutationFn: async (pushEnabled: boolean) => {
      if (pushEnabled) {
        await requestPermission();
      }
      await updateUser.mutateAsync({pushEnabled});
    },
  });

  return {
    // The switch moves at once, and moves back if the change fails.
    isEnabled: change.isPending ? change.variables : isEnabled,
    isDenied: permission === 'denied',
    change,
  };
}
