import {useMemo} from 'react';
import {groupTicketsByEvent} from '../../domain/ticketGroups';
import type {SyncSettings} from '../sync/useSyncedResource';
import {useTicketWallet} from './useTicketWallet';

/** The wallet's sync state, with its tickets grouped by event. */
export function useTicketGroups(settings?: SyncSettings) {
  const wallet = useTicketWallet(settings);
  const groups = useMemo(
    () => (wallet.data ? groupTicketsByEvent(wallet.data) : []),
    [wallet.data],
  );
  return {...wallet, groups};
}
