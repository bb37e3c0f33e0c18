import {createStore, type StoreApi} from 'zustand';
import type {PlatformServices} from '../platform/PlatformServices';
import {getSnapshotKey} from '../services/snapshotSync';
import {
  createUserStorage,
  loadAccount,
  saveAccount,
  type Account,
} from '../storage/account';
import {migrateStorage} from '../storage/migrations';
import {loadSnapshots} from '../storage/snapshots';
import {createSessionScope, type SessionScope} from './sessionScope';

export interface Session extends Account {
  scope: SessionScope;
}

export interface SessionState {
  launchStatus: 'loading' | 'ready' | 'failed';
  session: Session | null;
  /** Whether a 401 ended the last session. */
  hasSessionExpired: boolean;
  /** Loads the stored session and its snapshots. Sends no request. */
  restoreSession(): Promise<void>;
  /** Rejects, and stays signed out, when the phone cannot store the session. */
  signIn(token: string, account: Account): Promise<void>;
  signOut(): Promise<void>;
  /** Ignored unless scope is the current session's. */
  updateAccount(scope: SessionScope, changes: Partial<Account>): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: PlatformServices): SessionStore {
  return createStore<SessionState>((set, get) => {
    async function endSession(hasSessionExpired: boolean): Promise<void> {
      const {session} = get();
      set({session: null, hasSessionExpired});
      await session?.scope.close();
    }

    function openScope(token: string | null): SessionScope {
      return createSessionScope(services, () => endSession(true), token);
    }

    async function loadSession(): Promise<Session | null> {
      await migrateStorage(services.keyValueStorage);
      const scope = openScope(null);
      const account = await loadAccount(scope.storage);
      if (!account) {
        return null;
      }
      const snapshots = await loadSnapshots(scope.storage, Date.now());
      snapshots.forEach((snapshot, name) => {
        // updatedAt 0 marks the snapshot stale, so its first use syncs it.
        scope.queryClient.setQueryData(getSnapshotKey(name), snapshot, {
          updatedAt: 0,
        });
      });
      return {...account, scope};
    }

    return {
      launchStatus: 'loading',
      session: null,
      hasSessionExpired: false,

      async restoreSession() {
        try {
          set({session: await loadSession(), launchStatus: 'ready'});
        } catch {
          set({launchStatus: 'failed'});
        }
      },

      async signIn(token, account) {
        // A sign-out whose wipe failed must not leave data for this user.
        await createUserStorage(services.keyValueStorage).destroy();
        await services.secureStorage.setToken(token);
        const scope = openScope(token);
        await saveAccount(scope.storage, account);
        set({session: {...account, scope}});
      },

      signOut: () => endSession(false),

      async updateAccount(scope, changes) {
        const {session} = get();
        if (session?.scope !== scope) {
          return;
        }
        const account = {
          user: session.user,
          school: session.school,
          ...changes,
        };
        set({session: {...account, scope}});
        // The server holds the same values, so the next sync repairs a failed write.
        await saveAccount(scope.storage, account).catch(() => undefined);
      },
    };
  });
}
