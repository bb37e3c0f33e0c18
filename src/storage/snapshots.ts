import {DAY_MS} from '../domain/dates';
import type {DocumentStorage} from './DocumentStorage';

const RETENTION_MS = 30 * DAY_MS;

const BODY_PREFIX = 'snapshots/';
const SYNCED_AT_PREFIX = 'syncedAt/';

/** The last valid response for one resource. */
export interface Snapshot<Data> {
  data: Data;
  etag: string | null;
  /** The last successful sync, in Unix milliseconds. */
  syncedAt: number;
  /** False when the write failed, so the data will not survive a restart. */
  isStored: boolean;
}

type SnapshotBody<Data> = Pick<Snapshot<Data>, 'data' | 'etag'>;

export function isExpired(syncedAt: number, now: number): boolean {
  return now - syncedAt > RETENTION_MS;
}

export function saveSnapshot(
  storage: DocumentStorage,
  name: string,
  body: SnapshotBody<unknown>,
  syncedAt: number,
): Promise<void> {
  return storage.write({
    [BODY_PREFIX + name]: body,
    [SYNCED_AT_PREFIX + name]: syncedAt,
  });
}

/** Records a sync that found the stored body unchanged. */
export function saveSyncTime(
  storage: DocumentStorage,
  name: string,
  syncedAt: number,
): Promise<void> {
  return storage.write({[SYNCED_AT_PREFIX + name]: syncedAt});
}

async function loadSnapshot(
  storage: DocumentStorage,
  name: string,
  now: number,
): Promise<Snapshot<unknown> | undefined> {
  const syncedAt = await storage.read<number>(SYNCED_AT_PREFIX + name);
  if (syncedAt === undefined || isExpired(syncedAt, now)) {
    await storage.remove([BODY_PREFIX + name, SYNCED_AT_PREFIX + name]);
    return undefined;
  }
  const body = await storage.read<SnapshotBody<unknown>>(BODY_PREFIX + name);
  return body && {...body, syncedAt, isStored: true};
}

/**
 * Loads every snapshot by name, and removes the expired ones. An unreadable
 * snapshot is skipped, so it hides no other; the next sync replaces it.
 */
export async function loadSnapshots(
  storage: DocumentStorage,
  now: number,
): Promise<Map<string, Snapshot<unknown>>> {
  const snapshots = new Map<string, Snapshot<unknown>>();
  for (const bodyName of await storage.listNames(BODY_PREFIX)) {
    const name = bodyName.slice(BODY_PREFIX.length);
    const snapshot = await loadSnapshot(storage, name, now).catch(() => null);
    if (snapshot) {
      snapshots.set(name, snapshot);
    }
  }
  return snapshots;
}
