import {useMutation} from '@tanstack/react-query';
import {deleteUser} from '../../services/account';
import {useSession, useSessionStore} from '../session/useSession';

/** Deletes the account and signs out. onDeleted runs after the caller has unmounted. */
export function useDeleteAccount(onDeleted: () => void) {
  const {api} = useSession().scope;
  const signOut = useSessionStore(state => state.signOut);
  return useMutation({
    mutationFn: async () => {
      await deleteUser(api);
      await signOut();
    },
    onSuccess: onDeleted,
  });
}
