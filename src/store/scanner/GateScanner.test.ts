import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {createManifestTicket} from '../../../dev/testing/signedTickets';
import {
  startGate,
  startOfflineGate,
  TestGate,
} from '../../../dev/testing/TestGate';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

/** Collects the result of each verdict from now on. */
function recordResults(gate) {
  const results = [];
  gate.scanner.store.subscribe(({lastOutcome}, previous) => {
    if (lastOutcome !== previous.lastOutcome) {
      results.push(lastOutcome.verdict.result);
    }
  });
  return results;
}

async function holdInView(gate, texts, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    texts.forEach(text => gate.scanner.handleFrame(text));
    await advanceTime(100);
  }
}

function countLiveChecks(gate) {
  return gate.network.requests.filter(({url}) => url === '/scans').length;
}

describe('camera frames', () => {
  it('scans a code once while it is held in view for 10 s', async () => {
    const gate = await startGate();
    const results = recordResults(gate);

    await holdInView(gate, [gate.server.getQrPayload(0)], 10_000);

    expect(results).toEqual(['accept']);
  });

  it('scans it again after 2 s out of view, as used with the time and gate', async () => {
    const gate = await startGate();
    const usedAt = new Date().toISOString();
    await holdInView(gate, [gate.server.getQrPayload(0)], 10_000);
    await advanceTime(2000);

    expect(await gate.scanTicket(0)).toMatchObject({
      result: 'reject_used',
      usedAt,
      usedGate: 'North',
    });
  });

  it('scans each of two codes that share the view once', async () => {
    const gate = await startGate();
    const results = recordResults(gate);
    const texts = [0, 1].map(index => gate.server.getQrPayload(index));

    await holdInView(gate, texts, 5000);

    expect(results).toEqual(['accept', 'accept']);
  });

  it('accepts five tickets that are swiped past during one slow live check', async () => {
    const gate = await startGate();
    const results = recordResults(gate);
    gate.network.setHanging(true);

    for (const index of [0, 1, 2, 3, 4]) {
      await holdInView(gate, [gate.server.getQrPayload(index)], 100);
    }

    expect(results).toEqual(Array(5).fill('accept'));
  });

  it('scans nothing while a REJECT waits for its tap', async () => {
    const gate = await startGate();
    const results = recordResults(gate);

    await holdInView(gate, ['not a ticket', gate.server.getQrPayload(0)], 5000);

    expect(results).toEqual(['reject_invalid']);
  });

  it('scans only the waiting code after the tap', async () => {
    const gate = await startGate();
    const texts = ['not a ticket', gate.server.getQrPayload(0)];
    await holdInView(gate, texts, 500);
    const results = recordResults(gate);

    gate.scanner.dismissOutcome(gate.shownOutcome);
    await holdInView(gate, texts, 500);

    expect(results).toEqual(['accept']);
  });
});

describe('the live check', () => {
  it('accepts at exactly one of two gates that scan at the same moment', async () => {
    const north = await startGate();
    const south = await new TestGate(north.server).start({gate: 'South'});

    const verdicts = await Promise.all([
      north.scanTicket(0),
      south.scanTicket(0),
    ]);

    expect(verdicts).toMatchObject([
      {result: 'accept'},
      {result: 'reject_used', usedGate: 'North'},
    ]);
  });

  it('uploads the verdict that staff were shown, under the same id', async () => {
    const gate = await startGate();
    gate.server.putTicket(createManifestTicket(0, {status: 'voided'}));

    await gate.scanTicket(0);

    const [{body}] = gate.api.getRequests('POST /scans');
    expect([...gate.server.scans.values()]).toMatchObject([
      {id: body.id, result: 'reject_void'},
    ]);
  });

  it('stores the server’s rejection for an upload after a restart', async () => {
    const gate = await startGate();
    gate.server.markUsed(gate.server.tickets[0].id, 'South');
    gate.api.on('POST /scans/batch', createErrorResponse(503, 'unavailable'));
    await gate.scanTicket(0);

    gate.server.serve(gate.api);
    await gate.start();

    expect([...gate.server.scans.values()]).toMatchObject([
      {result: 'reject_used'},
    ]);
  });

  it('names the type of a ticket that was sold since the last delta', async () => {
    const gate = await startGate();
    gate.server.putTicket(createManifestTicket(9, {typeKey: 2}));

    expect(await gate.scanTicket(9)).toMatchObject({
      result: 'accept',
      ticketType: {kind: 'tailgate'},
    });
  });

  it('lets the local verdict stand after 400 ms', async () => {
    const gate = await startGate();
    gate.network.setHanging(true);

    await holdInView(gate, [gate.server.getQrPayload(0)], 400);

    expect(gate.shownOutcome.verdict.result).toBe('accept');
  });

  it.each([
    [9000, 1],
    [10_000, 2],
  ])('%i ms after a failure, has been sent %i times', async (ms, count) => {
    const gate = await startGate();
    gate.network.setDroppingResponses(true);
    await gate.scanTicket(0);
    await advanceTime(ms);

    await gate.scanTicket(1);

    expect(countLiveChecks(gate)).toBe(count);
  });

  it('is not sent offline', async () => {
    const gate = await startOfflineGate();

    expect(await gate.scanTicket(0)).toMatchObject({result: 'accept'});
    expect(countLiveChecks(gate)).toBe(0);
  });
});

describe('saving', () => {
  it('admits once a ticket that was sold after the download', async () => {
    const gate = await startOfflineGate();
    const results = recordResults(gate);

    await gate.scanTicket(9);
    await advanceTime(2000);
    await gate.scanTicket(9);

    expect(results).toEqual(['accept', 'reject_used']);
  });

  it('queues a rejection without the scanned text', async () => {
    const gate = await startOfflineGate();

    await gate.scanner.handleFrame('WIFI:S:Press box;P:secret;;');

    expect(gate.unsyncedCount).toBe(1);
    expect(JSON.stringify(await gate.storage.getAllEntries())).not.toContain(
      'secret',
    );
  });

  it('leaves the ticket unused when its scan cannot be saved', async () => {
    const gate = await startGate();
    gate.storage.setFailingWrites(true);
    await gate.scanTicket(0);
    const failedOutcome = gate.shownOutcome;
    gate.storage.setFailingWrites(false);

    const verdict = await gate.scanTicket(0);

    expect(failedOutcome.isSaved).toBe(false);
    expect(verdict.result).toBe('accept');
  });

  it('counts an admission once, before and after the server confirms it', async () => {
    const gate = await startOfflineGate();
    await gate.scanTicket(0);
    const offlineCount = gate.manifestState.admittedCount;

    await gate.setConnected(true);
    await advanceTime(2000);

    expect([offlineCount, gate.manifestState.admittedCount]).toEqual([1, 1]);
  });

  it('keeps the manifest, 200 unsynced scans and their use across a restart', async () => {
    const gate = await startOfflineGate(300);
    await gate.admitTickets(200);

    await gate.start();

    expect(gate.manifestState).toMatchObject({
      ticketCount: 300,
      admittedCount: 200,
    });
    expect(gate.unsyncedCount).toBe(200);
    expect(await gate.scanTicket(199)).toMatchObject({result: 'reject_used'});
  });

  it('remembers an uploaded admission that no delta has confirmed', async () => {
    const gate = await startGate();
    await gate.scanTicket(0);
    await gate.setConnected(false);

    await gate.start();

    expect(gate.unsyncedCount).toBe(0);
    expect(await gate.scanTicket(0)).toMatchObject({result: 'reject_used'});
  });
});
