import {QueryClient} from '@tanstack/react-query';
import {isClientError} from './ApiError';

const RETRY_DELAY_MS = 500;

/**
 * Requests are sent whatever the reported connection state, which can be
 * wrong, so they fail instead of pausing. Reads are retried once.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && !isClientError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // gcTime 0 drops a mutation's variables, such as a card, with its screen.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
