import {createContext, use, useCallback} from 'react';
import {useStore} from 'zustand';
import type {Account} from '../../storage/account';
import type {Session, SessionState} from '../../store/sessionStore';
import {useRuntime} from '../app/useRuntime';

export const SessionContext = createContext<Session | null>(null);

/** The signed-in user, the chosen school and the session's resources. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}

export function useSessionStore<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useRuntime().sessionStore, selector);
}

export function useUpdateAccount(): (
  changes: Partial<Account>,
) => Promise<void> {
  const {scope} = useSession();
  const updateAccount = useSessionStore(state => state.updateAccount);
  return useCallback(
    changes => updateAccount(scope, changes),
    [scope, updateAccount],
  );
}
