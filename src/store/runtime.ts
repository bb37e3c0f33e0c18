import type {QueryClient} from '@tanstack/react-query';
import type {PlatformServices} from '../platform/PlatformServices';
import {createApiClient, type ApiClient} from '../services/apiClient';
import {createQueryClient} from '../services/queryClient';
import {createDeviceStore, type DeviceStore} from './deviceStore';
import {createSessionStore, type SessionStore} from './sessionStore';

/** Everything that lives from one launch to the next. */
export interface Runtime {
  services: PlatformServices;
  /** For the routes that need no session. */
  publicApi: ApiClient;
  publicQueryClient: QueryClient;
  sessionStore: SessionStore;
  deviceStore: DeviceStore;
}

export function createRuntime(services: PlatformServices): Runtime {
  return {
    services,
    publicApi: createApiClient(services.network),
    publicQueryClient: createQueryClient(),
    sessionStore: createSessionStore(services),
    deviceStore: createDeviceStore(),
  };
}
