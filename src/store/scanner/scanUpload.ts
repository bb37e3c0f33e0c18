import {SECOND_MS} from '../../domain/dates';
import {listAdmissions} from '../../domain/scans';
import type {Unsubscribe} from '../../platform/types';
import type {ApiClient} from '../../services/apiClient';
import {MAX_BATCH_SIZE, uploadScans} from '../../services/scans';
import type {DocumentStorage} from '../../storage/DocumentStorage';
import {saveUploadedAdmissions} from '../../storage/manifests';
import type {DeviceStore} from '../deviceStore';
import type {ScanQueue} from './ScanQueue';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export interface ScannerDependencies {
  api: ApiClient;
  /** The signed-in user's documents. */
  storage: DocumentStorage;
  deviceStore: DeviceStore;
  queue: ScanQueue;
}

/** Doubles per failure. The jitter keeps a stadium's gates from retrying together. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 4);
}

/**
 * Uploads the queue until the returned function is called. Each event has its
 * own batches and backoff, so a 403 for one school delays no other.
 */
export function startScanUpload({
  api,
  storage,
  deviceStore,
  queue,
}: ScannerDependencies): Unsubscribe {
  const uploadingEventIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  async function uploadBatches(eventId: string): Promise<void> {
    let batch = queue.listScans(eventId).slice(0, MAX_BATCH_SIZE);
    while (batch.length > 0 && !isStopped) {
      await uploadScans(api, batch);
      // The server has them now, so a full phone must not stop the next batch.
      await saveUploadedAdmissions(
        storage,
        eventId,
        listAdmissions(batch),
      ).catch(() => undefined);
      await queue.removeScans(batch);
      batch = queue.listScans(eventId).slice(0, MAX_BATCH_SIZE);
    }
  }

  async function uploadEvent(eventId: string, failureCount = 0): Promise<void> {
    retryTimers.delete(eventId);
    uploadingEventIds.add(eventId);
    try {
      await uploadBatches(eventId);
    } catch {
      scheduleRetry(eventId, failureCount + 1);
    }
    uploadingEventIds.delete(eventId);
    uploadIdleEvents();
  }

  function scheduleRetry(eventId: string, failureCount: number): void {
    if (!isStopped) {
      const timer = setTimeout(
        () => uploadEvent(eventId, failureCount),
        getRetryDelayMs(failureCount),
      );
      retryTimers.set(eventId, timer);
    }
  }

  function cancelRetries(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  function uploadIdleEvents(): void {
    for (const eventId of isStopped ? [] : queue.listEventIds()) {
      if (!uploadingEventIds.has(eventId) && !retryTimers.has(eventId)) {
        uploadEvent(eventId);
      }
    }
  }

  const unsubscribeQueue = queue.store.subscribe(uploadIdleEvents);
  const unsubscribeDevice = deviceStore.subscribe((device, previous) => {
    const hasReconnected = device.isConnected && !previous.isConnected;
    const hasResumed = device.isActive && !previous.isActive;
    if (hasReconnected || hasResumed) {
      cancelRetries();
      uploadIdleEvents();
    }
  });
  uploadIdleEvents();

  return () => {
    isStopped = true;
    unsubscribeQueue();
    unsubscribeDevice();
    cancelRetries();
  };
}
