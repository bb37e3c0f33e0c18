import type {Scan} from '../../src/domain/scans';
import {createApiClient} from '../../src/services/apiClient';
import {createUserStorage} from '../../src/storage/account';
import {createDeviceStore} from '../../src/store/deviceStore';
import {GateScanner} from '../../src/store/scanner/GateScanner';
import {ScanQueue} from '../../src/store/scanner/ScanQueue';
import {startScanUpload} from '../../src/store/scanner/scanUpload';
import {FakeKeyValueStorage} from '../fakes/FakeKeyValueStorage';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {FakeApi} from './FakeApi';
import {FakeGateApi} from './FakeGateApi';

/** A gate's scanner, queue and upload without screens. Its storage survives restarts. */
export class TestGate {
  readonly api = new FakeApi();
  readonly network = new FakeNetwork(
    'https://api.example.com',
    this.api.adapter,
  );
  readonly storage = new FakeKeyValueStorage();
  readonly deviceStore = createDeviceStore();
  scanner: GateScanner;
  private stopTasks: (() => void)[] = [];

  constructor(readonly server = new FakeGateApi(5)) {
    server.serve(this.api);
  }

  get manifestState() {
    return this.scanner.manifestSync.store.getState();
  }

  get shownOutcome() {
    return this.scanner.store.getState().shownOutcome;
  }

  get unsyncedCount(): number {
    return this.scanner.dependencies.queue.store.getState().unsyncedCount;
  }

  /** Opens the scanner as a newly launched app would. */
  async start({userId = 'user-1', gate = 'North'} = {}): Promise<this> {
    this.stopTasks.forEach(stopTask => stopTask());
    const dependencies = {
      api: createApiClient(this.network),
      storage: createUserStorage(this.storage),
      deviceStore: this.deviceStore,
      queue: await ScanQueue.load(this.storage, userId),
    };
    this.scanner = new GateScanner(dependencies, this.server.eventId, gate);
    this.stopTasks = [
      startScanUpload(dependencies),
      this.scanner.manifestSync.start(),
    ];
    await jest.advanceTimersByTimeAsync(0);
    return this;
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.network.setConnected(isConnected);
    this.deviceStore.setState({isConnected});
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Taps the last verdict away, scans a ticket's QR, and returns the new verdict. */
  async scanTicket(ticketIndex: number) {
    this.scanner.dismissOutcome(this.shownOutcome);
    await this.scanner.handleFrame(this.server.getQrPayload(ticketIndex));
    await jest.advanceTimersByTimeAsync(0);
    return this.shownOutcome?.verdict;
  }

  /** Admits the first ticketCount tickets by number, which skips the signature check. */
  async admitTickets(ticketCount: number): Promise<void> {
    for (const {id} of this.server.tickets.slice(0, ticketCount)) {
      await this.scanner.admitTicket(id);
    }
  }

  async queueScan(overrides: Partial<Scan>): Promise<void> {
    const {queue} = this.scanner.dependencies;
    const scan: Scan = {
      id: 'scan-1',
      ticketId: null,
      eventId: this.server.eventId,
      gate: 'North',
      scannedAt: new Date().toISOString(),
      result: 'reject_invalid',
      ...overrides,
    };
    await queue.saveScan(scan);
    queue.enqueueScan(scan);
    await jest.advanceTimersByTimeAsync(0);
  }
}

export function startGate(ticketCount = 5): Promise<TestGate> {
  return new TestGate(new FakeGateApi(ticketCount)).start();
}

export async function startOfflineGate(ticketCount = 5): Promise<TestGate> {
  const gate = await startGate(ticketCount);
  await gate.setConnected(false);
  return gate;
}
