import {z} from 'zod';
import type {Scan} from '../domain/scans';
import type {KeyValueStorage} from '../platform/storage';
import {isExpired} from './snapshots';

// One key per scan, outside the prefix that sign-out removes. A scan is far
// below the value size limit, so it needs none of DocumentStorage's chunking,
// which costs two storage calls per read and per write.

const SCANS_PREFIX = 'scans/';
const READ_BATCH_SIZE = 500;

/** The fields that the queue reads. The server judges the others. */
const queuedScanSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  scannedAt: z.string(),
});

function getScanKey(userId: string, scanId: string): string {
  return `${SCANS_PREFIX}${userId}/${scanId}`;
}

function parseScan(value: string | null | undefined): Scan | undefined {
  try {
    const scan: Scan = JSON.parse(value ?? '');
    queuedScanSchema.parse(scan);
    return scan;
  } catch {
    return undefined;
  }
}

export function saveQueuedScan(
  storage: KeyValueStorage,
  userId: string,
  scan: Scan,
): Promise<void> {
  return storage.setMany({[getScanKey(userId, scan.id)]: JSON.stringify(scan)});
}

export function removeQueuedScans(
  storage: KeyValueStorage,
  userId: string,
  scans: Scan[],
): Promise<void> {
  return storage.removeMany(scans.map(scan => getScanKey(userId, scan.id)));
}

/**
 * Returns the user's scans, earliest first, and those of this phone's other
 * users. Removes the expired and unreadable scans of all of them.
 */
export async function loadQueuedScans(
  storage: KeyValueStorage,
  userId: string,
): Promise<{scans: Scan[]; otherUsersScans: Scan[]}> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(SCANS_PREFIX));
  const scans: Scan[] = [];
  const otherUsersScans: Scan[] = [];
  const staleKeys: string[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
    const values = await storage.getMany(batchKeys);
    for (const key of batchKeys) {
      const scan = parseScan(values[key]);
      if (!scan || isExpired(Date.parse(scan.scannedAt), Date.now())) {
        staleKeys.push(key);
      } else if (key === getScanKey(userId, scan.id)) {
        scans.push(scan);
      } else {
        otherUsersScans.push(scan);
      }
    }
  }
  if (staleKeys.length > 0) {
    // The next launch repeats a failed removal.
    await storage.removeMany(staleKeys).catch(() => undefined);
  }
  scans.sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt));
  return {scans, otherUsersScans};
}
