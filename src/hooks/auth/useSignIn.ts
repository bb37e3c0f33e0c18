import {useMutation} from '@tanstack/react-query';
import type {School} from '../../domain/models';
import {verifySignInCode} from '../../services/auth';
import {useRuntime} from '../app/useRuntime';
import {useSessionStore} from '../session/useSession';

/** The server accepted and consumed the code, but the phone stored no session. */
export class SessionStorageError extends Error {
  readonly name = 'SessionStorageError';
}

/** Exchanges a code for a session. Success replaces the sign-in screens. */
export function useSignIn(email: string, school: School) {
  const {publicApi} = useRuntime();
  const signIn = useSessionStore(state => state.signIn);
  return useMutation({
    mutationFn: async (code: string) => {
      const {token, user} = await verifySignInCode(publicApi, {
        email,
        code,
        schoolId: school.id,
      });
      await signIn(token, {user, school}).catch((error: Error) => {
        throw new SessionStorageError(error.message);
      });
    },
  });
}
