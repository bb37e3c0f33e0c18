import {createStore} from 'zustand';
import {SECOND_MS} from '../../domain/dates';
import {Manifest} from '../../domain/Manifest';
import {prepareVerifier} from '../../domain/qrPayload';
import type {Admission, ManifestPage, ManifestTicket} from '../../domain/scans';
import type {Unsubscribe} from '../../platform/types';
import {ApiError, getErrorCode, NO_RESPONSE} from '../../services/ApiError';
import {fetchManifestPage} from '../../services/scans';
import {
  readManifestHeader,
  readManifestTickets,
  readUploadedAdmissions,
  resetManifest,
  saveManifestPage,
  type ManifestHeader,
} from '../../storage/manifests';
import type {ScannerDependencies} from './scanUpload';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export type SyncFailure = 'offline' | 'forbidden' | 'storage' | 'server';

export interface ManifestState {
  /** Reading storage, downloading for the first time, or able to give verdicts. */
  phase: 'loading' | 'downloading' | 'ready';
  ticketCount: number;
  /** Null until storage or the server has told it. */
  expectedTicketCount: number | null;
  admittedCount: number;
  /** The last time that the manifest matched the server's, in Unix milliseconds. */
  syncedAt: number | null;
  isSyncing: boolean;
  /** Why the last sync failed; null if it succeeded. */
  failure: SyncFailure | null;
}

function classifyRequestError(error: unknown): SyncFailure {
  if (error instanceof ApiError && error.status === 403) {
    return 'forbidden';
  }
  return getErrorCode(error) === NO_RESPONSE ? 'offline' : 'server';
}

/** Keeps one event's Manifest, and its stored copy, equal to the server's. */
export class ManifestSync {
  readonly manifest: Manifest;
  readonly store = createStore<ManifestState>(() => ({
    phase: 'loading',
    ticketCount: 0,
    expectedTicketCount: null,
    admittedCount: 0,
    syncedAt: null,
    isSyncing: false,
    failure: null,
  }));
  /** Equal to the stored header. Without one, the next request starts a download. */
  private header: ManifestHeader | undefined;
  private controller = new AbortController();

  constructor(
    private readonly dependencies: ScannerDependencies,
    eventId: string,
  ) {
    this.manifest = new Manifest(eventId);
  }

  /** Loads the stored manifest, then syncs every 2 s until it is stopped. */
  start(): Unsubscribe {
    const controller = new AbortController();
    this.controller = controller;
    let timer: ReturnType<typeof setInterval> | undefined;

    this.load().then(() => {
      if (!controller.signal.aborted) {
        // The first attempt ignores the connection state, which can be wrong.
        this.sync();
        timer = setInterval(() => this.syncIfOnline(), POLL_INTERVAL_MS);
      }
    });
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }

  /** Fetches every change, unless a sync is running. Never rejects. */
  async sync(): Promise<void> {
    if (!this.store.getState().isSyncing) {
      this.publishState({isSyncing: true});
      const failure = await this.fetchChanges(this.controller.signal);
      this.publishState({isSyncing: false, failure});
    }
  }

  /** For a ticket that a live check returned. The next delta stores it. */
  applyTicket(ticket: ManifestTicket): void {
    this.manifest.applyTickets([ticket]);
    this.publishState();
  }

  applyAdmissions(admissions: Admission[]): void {
    this.manifest.applyAdmissions(admissions);
    this.publishState();
  }

  private syncIfOnline(): void {
    const {isConnected, isActive} = this.dependencies.deviceStore.getState();
    if (isConnected && isActive) {
      this.sync();
    }
  }

  /** A stored manifest that cannot be read counts as not downloaded. */
  private async load(): Promise<void> {
    const {storage, queue} = this.dependencies;
    const {eventId} = this.manifest;
    // An upload moves an admission from the queue to the log, so read in that order.
    this.applyAdmissions(queue.listUnsyncedAdmissions(eventId));
    try {
      await readUploadedAdmissions(storage, eventId, admissions =>
        this.applyAdmissions(admissions),
      );
      const header = await readManifestHeader(storage, eventId);
      if (header) {
        await readManifestTickets(storage, eventId, tickets => {
          this.manifest.applyTickets(tickets);
          this.publishState({expectedTicketCount: header.ticketCount});
        });
        this.applyHeader(header);
      }
    } catch {
      this.header = undefined;
    }
    if (!this.header) {
      this.publishState({phase: 'downloading'});
    }
  }

  private async fetchChanges(signal: AbortSignal): Promise<SyncFailure | null> {
    const {api} = this.dependencies;
    const {eventId} = this.manifest;
    while (!signal.aborted) {
      let page: ManifestPage;
      try {
        page = await fetchManifestPage(
          api,
          eventId,
          this.header?.cursor,
          signal,
        );
      } catch (error) {
        if (this.header && getErrorCode(error) === 'invalid_cursor') {
          this.header = undefined;
          continue;
        }
        return classifyRequestError(error);
      }
      try {
        await this.savePage(page);
      } catch {
        return 'storage';
      }
      if (!page.hasMore) {
        break;
      }
    }
    return null;
  }

  /** The cursor advances only once page is stored, so a failed write is refetched. */
  private async savePage(page: ManifestPage): Promise<void> {
    const {storage} = this.dependencies;
    const {eventId} = this.manifest;
    const previous = this.header;
    this.manifest.applyTickets(page.tickets);

    const header: ManifestHeader = {
      publicKey: page.publicKey,
      ticketTypes: page.ticketTypes,
      cursor: page.cursor,
      ticketCount: Math.max(
        page.ticketCount ?? previous?.ticketCount ?? 0,
        this.manifest.ticketCount,
      ),
      isComplete: previous?.isComplete || !page.hasMore,
      syncedAt: previous && page.hasMore ? previous.syncedAt : Date.now(),
    };
    if (!previous) {
      await resetManifest(storage, eventId);
    }
    await saveManifestPage(storage, eventId, header, page.tickets);
    this.applyHeader(header);
  }

  private applyHeader(header: ManifestHeader): void {
    this.header = header;
    this.manifest.applyHeader(header);
    const wasReady = this.store.getState().phase === 'ready';
    if (header.isComplete && !wasReady) {
      prepareVerifier();
    }
    this.publishState({
      phase: header.isComplete || wasReady ? 'ready' : 'downloading',
      expectedTicketCount: header.ticketCount,
      syncedAt: header.syncedAt,
      failure: null,
    });
  }

  private publishState(changes: Partial<ManifestState> = {}): void {
    const {ticketCount, admittedCount} = this.manifest;
    this.store.setState({ticketCount, admittedCount, ...changes});
  }
}
