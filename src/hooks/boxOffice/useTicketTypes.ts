import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '../../domain/dates';
import {fetchTicketTypes} from '../../services/orders';
import {useIsConnected} from '../app/useRuntime';
import {useSession} from '../session/useSession';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export const TICKET_TYPES_KEY = 'ticketTypes';

/** The event's types. They are polled, because other windows sell them too. */
export function useTicketTypes(eventId: string) {
  const {api} = useSession().scope;
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  return useQuery({
    queryKey: [TICKET_TYPES_KEY, eventId],
    queryFn: ({signal}) => fetchTicketTypes(api, eventId, signal),
    refetchInterval: query =>
      isFocused && isConnected && query.state.data ? POLL_INTERVAL_MS : false,
  });
}
