import {createStore} from 'zustand';
import {listAdmissions, type Admission, type Scan} from '../../domain/scans';
import type {KeyValueStorage} from '../../platform/storage';
import {
  loadQueuedScans,
  removeQueuedScans,
  saveQueuedScan,
} from '../../storage/queuedScans';

export interface ScanQueueState {
  unsyncedCount: number;
}

/** One staff user's scans that the server has not answered yet. */
export class ScanQueue {
  readonly store = createStore<ScanQueueState>(() => ({unsyncedCount: 0}));
  private readonly scansByEventId = new Map<string, Set<Scan>>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    /** Never uploaded from here: each waits for its own user's next sign-in. */
    private readonly otherUsersScans: Scan[],
  ) {}

  static async load(
    storage: KeyValueStorage,
    userId: string,
  ): Promise<ScanQueue> {
    const {scans, otherUsersScans} = await loadQueuedScans(storage, userId);
    const queue = new ScanQueue(storage, userId, otherUsersScans);
    scans.forEach(scan => queue.enqueueScan(scan));
    return queue;
  }

  /** Makes scan durable. It uploads after enqueueScan, or after a restart. */
  saveScan(scan: Scan): Promise<void> {
    return saveQueuedScan(this.storage, this.userId, scan);
  }

  enqueueScan(scan: Scan): void {
    const scans = this.scansByEventId.get(scan.eventId) ?? new Set();
    this.scansByEventId.set(scan.eventId, scans.add(scan));
    this.changeCount(1);
  }

  /** scans are from listScans. One that stays stored uploads again, harmlessly, after a restart. */
  async removeScans(scans: Scan[]): Promise<void> {
    await removeQueuedScans(this.storage, this.userId, scans).catch(
      () => undefined,
    );
    const removedScans = scans.filter(scan =>
      this.scansByEventId.get(scan.eventId)?.delete(scan),
    );
    this.changeCount(-removedScans.length);
  }

  listEventIds(): string[] {
    return [...this.scansByEventId]
      .filter(([, scans]) => scans.size > 0)
      .map(([eventId]) => eventId);
  }

  /** Earliest first. */
  listScans(eventId: string): Scan[] {
    return [...(this.scansByEventId.get(eventId) ?? [])];
  }

  /** The unsynced admissions of every user of this phone. */
  listUnsyncedAdmissions(eventId: string): Admission[] {
    return listAdmissions([
      ...this.otherUsersScans.filter(scan => scan.eventId === eventId),
      ...this.listScans(eventId),
    ]);
  }

  private changeCount(difference: number): void {
    this.store.setState(({unsyncedCount}) => ({
      unsyncedCount: unsyncedCount + difference,
    }));
  }
}
