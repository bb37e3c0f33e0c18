import {nanoid} from 'nanoid/non-secure';
import {createStore} from 'zustand';
import {CodesInView} from '../../domain/CodesInView';
import {SECOND_MS} from '../../domain/dates';
import {listAdmissions, type Scan} from '../../domain/scans';
import {
  getScanVerdict,
  type ScanInput,
  type Verdict,
} from '../../domain/scanVerdict';
import {createSerialQueue} from '../../domain/serialQueue';
import {requestLiveCheck} from '../../services/scans';
import {ManifestSync} from './ManifestSync';
import type {ScannerDependencies} from './scanUpload';

const LIVE_CHECK_PAUSE_MS = 10 * SECOND_MS;

export interface ScanOutcome {
  scan: Scan;
  verdict: Verdict;
  /** False when the phone could not store the scan, which then admits nobody. */
  isSaved: boolean;
}

interface GateScannerState {
  /** The outcome that covers the screen. */
  shownOutcome: ScanOutcome | null;
  lastOutcome: ScanOutcome | null;
}

export function isAdmitted({verdict, isSaved}: ScanOutcome): boolean {
  return isSaved && verdict.result === 'accept';
}

/** Turns the codes and lookups at one gate into saved scans, one at a time. */
export class GateScanner {
  readonly manifestSync: ManifestSync;
  readonly store = createStore<GateScannerState>(() => ({
    shownOutcome: null,
    lastOutcome: null,
  }));
  private readonly codesInView = new CodesInView();
  private readonly enqueueTask = createSerialQueue();
  private liveCheckFailedAt = -Infinity;

  constructor(
    readonly dependencies: ScannerDependencies,
    readonly eventId: string,
    readonly gate: string,
  ) {
    this.manifestSync = new ManifestSync(dependencies, eventId);
  }

  /** Takes each camera frame. A code that stays in view is scanned once. */
  async handleFrame(qrText: string): Promise<void> {
    const now = Date.now();
    if (this.codesInView.refreshCode(qrText, now) || this.isAwaitingTap()) {
      return;
    }
    this.codesInView.addCode(qrText, now);
    await this.enqueueTask(async () => {
      const isSaved =
        !this.isAwaitingTap() && (await this.processScan({qrText}));
      if (!isSaved) {
        // It is scanned after the tap, if it is still in view.
        this.codesInView.removeCode(qrText);
      }
    });
  }

  /** Scans a ticket that staff found by its number. */
  async admitTicket(ticketId: string): Promise<void> {
    await this.enqueueTask(() => this.processScan({ticketId}));
  }

  dismissOutcome(outcome: ScanOutcome): void {
    if (this.store.getState().shownOutcome === outcome) {
      this.store.setState({shownOutcome: null});
    }
  }

  private isAwaitingTap(): boolean {
    const {shownOutcome} = this.store.getState();
    return shownOutcome !== null && !isAdmitted(shownOutcome);
  }

  /**
   * Resolves to whether the scan was saved. That precedes the live check, so an
   * unsaved scan uses up no ticket.
   */
  private async processScan(input: ScanInput): Promise<boolean> {
    const {queue} = this.dependencies;
    const verdict = getScanVerdict(input, this.manifestSync.manifest);
    const scan: Scan = {
      id: nanoid(),
      ticketId: verdict.ticketId,
      eventId: this.eventId,
      gate: this.gate,
      scannedAt: new Date().toISOString(),
      result: verdict.result,
    };
    try {
      await queue.saveScan(scan);
    } catch {
      this.showOutcome({scan, verdict, isSaved: false});
      return false;
    }

    const finalVerdict = this.shouldCheckLive(verdict)
      ? await this.checkLive(scan, verdict)
      : verdict;
    const finalScan = {...scan, result: finalVerdict.result};
    if (finalScan.result !== scan.result) {
      // If this write fails, the upload that follows still has the right result.
      await queue.saveScan(finalScan).catch(() => undefined);
    }
    this.manifestSync.applyAdmissions(listAdmissions([finalScan]));
    queue.enqueueScan(finalScan);
    this.showOutcome({scan: finalScan, verdict: finalVerdict, isSaved: true});
    return true;
  }

  private shouldCheckLive(verdict: Verdict): boolean {
    // The absolute value ends the pause if the clock is set back.
    const pauseMs = Math.abs(Date.now() - this.liveCheckFailedAt);
    return (
      verdict.result === 'accept' &&
      this.dependencies.deviceStore.getState().isConnected &&
      pauseMs >= LIVE_CHECK_PAUSE_MS
    );
  }

  /** Returns the server's verdict, or localVerdict when none arrives in time. */
  private async checkLive(scan: Scan, localVerdict: Verdict): Promise<Verdict> {
    try {
      const {api} = this.dependencies;
      const {result, ticket} = await requestLiveCheck(api, scan);
      if (!ticket) {
        return {result, ticketId: scan.ticketId};
      }
      this.manifestSync.applyTicket(ticket);
      const ticketType = this.manifestSync.manifest.findTicketType(ticket);
      const {id: ticketId, usedAt, usedGate} = ticket;
      return {result, ticketId, ticket, ticketType, usedAt, usedGate};
    } catch {
      this.liveCheckFailedAt = Date.now();
      return localVerdict;
    }
  }

  private showOutcome(outcome: ScanOutcome): void {
    this.store.setState({shownOutcome: outcome, lastOutcome: outcome});
  }
}
