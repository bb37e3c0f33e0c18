import {useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '../../domain/dates';
import {
  getSnapshotKey,
  syncSnapshot,
  type SyncedResource,
} from '../../services/snapshotSync';
import {isExpired, type Snapshot} from '../../storage/snapshots';
import {useIsConnected} from '../app/useRuntime';
import {useSession} from '../session/useSession';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface SyncState<Data> {
  /** Undefined before the first sync, and once the stored copy has expired. */
  snapshot: Snapshot<Data> | undefined;
  data: Data | undefined;
  /** There is no connection, or the last sync failed. */
  isOffline: boolean;
  isSyncing: boolean;
  /** Never rejects. */
  sync: () => Promise<unknown>;
}

export interface SyncSettings {
  /** Sync every 15 s while connected. A failed sync is repeated regardless. */
  shouldPoll?: boolean;
}

/**
 * The stored copy of resource. It syncs on launch, on return to the foreground,
 * on reconnect, and when a screen that uses it opens after 15 s or more.
 */
export function useSyncedResource<Data>(
  resource: SyncedResource<Data>,
  {shouldPoll = false}: SyncSettings = {},
): SyncState<Data> {
  const {api, storage} = useSession().scope;
  const isConnected = useIsConnected();

  const query = useQuery({
    queryKey: getSnapshotKey(resource.name),
    queryFn: ({client, queryKey, signal}) =>
      syncSnapshot(resource, {
        api,
        storage,
        signal,
        previous: client.getQueryData<Snapshot<Data>>(queryKey),
      }),
    gcTime: Infinity,
    staleTime: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({state}) =>
      isConnected && (shouldPoll || state.status === 'error')
        ? POLL_INTERVAL_MS
        : false,
  });

  const snapshot =
    query.data && !isExpired(query.data.syncedAt, Date.now())
      ? query.data
      : undefined;
  // A query without data reports 'pending' again during each new attempt.
  const hasFailed =
    query.isError ||
    query.failureCount > 0 ||
    (query.isPending && query.errorUpdateCount > 0);

  return {
    snapshot,
    data: snapshot?.data,
    isOffline: !isConnected || hasFailed,
    isSyncing: query.isFetching,
    sync: query.refetch,
  };
}
