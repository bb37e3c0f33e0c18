import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchUser} from '../../services/account';
import {useTicketWallet} from '../tickets/useTicketWallet';
import {useSession, useUpdateAccount} from './useSession';

export const USER_QUERY_KEY = ['user'] as const;

/** Keeps the stored user and school equal to the server's. */
export function useAccountSync(): void {
  const {user, scope} = useSession();
  const updateAccount = useUpdateAccount();

  useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: async ({signal}) => {
      const currentUser = await fetchUser(scope.api, signal);
      await updateAccount({user: currentUser});
      return currentUser;
    },
  });

  const school = useTicketWallet().data?.schools.find(
    ({id}) => id === user.schoolId,
  );
  useEffect(() => {
    if (school) {
      updateAccount({school});
    }
  }, [school, updateAccount]);
}
