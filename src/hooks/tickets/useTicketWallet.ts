import type {TicketWallet} from '../../domain/models';
import type {SyncedResource} from '../../services/snapshotSync';
import {fetchTicketWallet} from '../../services/tickets';
import {
  useSyncedResource,
  type SyncSettings,
  type SyncState,
} from '../sync/useSyncedResource';

export const ticketWalletResource: SyncedResource<TicketWallet> = {
  name: 'tickets',
  fetchData: fetchTicketWallet,
};

export function useTicketWallet(
  settings?: SyncSettings,
): SyncState<TicketWallet> {
  return useSyncedResource(ticketWalletResource, settings);
}
