import type {QueryClient} from '@tanstack/react-query';
import type {PlatformServices} from '../platform/PlatformServices';
import {revokeSession} from '../services/account';
import {createApiClient, type ApiClient} from '../services/apiClient';
import {createQueryClient} from '../services/queryClient';
import {createUserStorage} from '../storage/account';
import type {DocumentStorage} from '../storage/DocumentStorage';

/**
 * The resources of one sign-in. Each sign-in has its own, so a response that
 * arrives after sign-out can reach neither storage nor the next user's screens.
 */
export interface SessionScope {
  api: ApiClient;
  queryClient: QueryClient;
  storage: DocumentStorage;
  /** Wipes the user's local data. Waits for no request and never rejects. */
  close(): Promise<void>;
}

export function createSessionScope(
  services: PlatformServices,
  onUnauthorized: () => void,
  initialToken: string | null,
): SessionScope {
  let token = initialToken;
  let isClosed = false;

  // The keychain is read on first use, so a failed read costs one request
  // and cannot delay or prevent the launch.
  async function getToken(): Promise<string | null> {
    if (token === null && !isClosed) {
      token = await services.secureStorage.getToken();
    }
    return token;
  }

  const api = createApiClient(services.network, {
    getToken,
    onUnauthorized: () => {
      if (!isClosed) {
        onUnauthorized();
      }
    },
  });
  const queryClient = createQueryClient();
  const storage = createUserStorage(services.keyValueStorage);

  async function closeScope(): Promise<void> {
    isClosed = true;
    queryClient.clear();
    // Offline, the server session stays until it expires; its token is gone.
    revokeSession(api).catch(() => undefined);
    await Promise.allSettled([
      storage.destroy(),
      services.secureStorage.removeToken(),
      services.reminders.replaceAll([]),
      services.push.unregister(),
    ]);
  }

  return {api, queryClient, storage, close: closeScope};
}
