import {createStore, useStore} from 'zustand';
import type {ScanQueueState} from '../../store/scanner/ScanQueue';
import {useScanQueue} from './useScanQueue';

const emptyStore = createStore<Pick<ScanQueueState, 'unsyncedCount'>>(() => ({
  unsyncedCount: 0,
}));

/** The user's scans that have not reached the server; 0 until the queue loads. */
export function useUnsyncedScanCount(): number {
  const store = useScanQueue().data?.store ?? emptyStore;
  return useStore(store, state => state.unsyncedCount);
}
