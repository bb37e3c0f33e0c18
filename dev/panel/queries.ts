import {QueryClient, useQuery} from '@tanstack/react-query';
import {createDevApi} from '../devApi';
import {FAN_EMAIL} from '../testAccounts';

const INBOX_INTERVAL_MS = 1500;

export const devApi = createDevApi('/api');

// The panel keeps working while the phone is in airplane mode or in the background.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', refetchIntervalInBackground: true},
  },
});

export function useInbox() {
  return useQuery(
    {
      queryKey: ['inbox'],
      queryFn: () => devApi.getInbox(),
      refetchInterval: INBOX_INTERVAL_MS,
      retry: false,
    },
    queryClient,
  );
}

/** The seeded fan's tickets, with their events. */
export function useFanTickets() {
  return useQuery(
    {
      queryKey: ['fanTickets'],
      queryFn: () => devApi.getTicketWallet(FAN_EMAIL),
    },
    queryClient,
  );
}
