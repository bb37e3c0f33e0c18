import type {DocumentStorage} from '../storage/DocumentStorage';
import {saveSnapshot, saveSyncTime, type Snapshot} from '../storage/snapshots';
import type {ApiClient} from './apiClient';
import type {ConditionalOptions, ConditionalResult} from './conditionalRequest';

/** An API resource that is kept on the phone for offline use. */
export interface SyncedResource<Data> {
  /** Unique among resources; part of the storage key. */
  name: string;
  fetchData(
    api: ApiClient,
    options: ConditionalOptions,
  ): Promise<ConditionalResult<Data>>;
}

interface SyncOptions<Data> {
  api: ApiClient;
  storage: DocumentStorage;
  previous: Snapshot<Data> | undefined;
  signal: AbortSignal;
}

export function getSnapshotKey(resourceName: string) {
  return ['snapshot', resourceName] as const;
}

/** Fetches resource and stores it. Storage changes only after a valid response. */
export async function syncSnapshot<Data>(
  resource: SyncedResource<Data>,
  {api, storage, previous, signal}: SyncOptions<Data>,
): Promise<Snapshot<Data>> {
  const etag = previous?.isStored ? previous.etag : null;
  const body = await resource.fetchData(api, {etag, signal});
  const syncedAt = Date.now();

  if (body) {
    const isStored = await saveSnapshot(
      storage,
      resource.name,
      body,
      syncedAt,
    ).then(
      () => true,
      () => false,
    );
    return {...body, syncedAt, isStored};
  }

  if (!previous) {
    throw new Error(`${resource.name} got a 304 without a stored snapshot`);
  }
  // The stored body is still current even if its sync time is not.
  await saveSyncTime(storage, resource.name, syncedAt).catch(() => undefined);
  return {...previous, syncedAt};
}
