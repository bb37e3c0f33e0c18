import {useMutation} from '@tanstack/react-query';
import type {School} from '../../domain/models';
import {updateUser} from '../../services/account';
import {USER_QUERY_KEY} from './useAccountSync';
import {useSession, useUpdateAccount} from './useSession';

interface AccountChanges {
  school?: School;
  pushEnabled?: boolean;
}

/** Changes the chosen school or the notification setting on the server. */
export function useUpdateUser() {
  const {scope} = useSession();
  const updateAccount = useUpdateAccount();
  return useMutation({
    mutationFn: async ({school, pushEnabled}: AccountChanges) => {
      const user = await updateUser(scope.api, {
        schoolId: school?.id,
        pushEnabled,
      });
      // A read that started before this change would undo it.
      await scope.queryClient.cancelQueries({queryKey: USER_QUERY_KEY});
      await updateAccount(school ? {user, school} : {user});
    },
  });
}
