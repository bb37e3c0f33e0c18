import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {FakeGateApi} from '../../../dev/testing/FakeGateApi';
import {createManifestTicket} from '../../../dev/testing/signedTickets';
import {
  startGate,
  startOfflineGate,
  TestGate,
} from '../../../dev/testing/TestGate';
import {DAY_MS} from '../../domain/dates';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

function listManifestRequests(gate) {
  return gate.api.getRequests(gate.server.manifestRoute);
}

/** A gate whose download of 2,500 tickets failed after the first page. */
async function startInterruptedGate() {
  const gate = new TestGate(new FakeGateApi(2500));
  gate.api.on(gate.server.manifestRoute, request =>
    request.query.cursor
      ? createErrorResponse(503, 'service_unavailable')
      : gate.server.getManifestPage(request),
  );
  return gate.start();
}

describe('the download', () => {
  it('is not ready while pages are missing', async () => {
    const gate = await startInterruptedGate();

    expect(gate.manifestState).toMatchObject({
      phase: 'downloading',
      ticketCount: 2000,
      expectedTicketCount: 2500,
      failure: 'server',
    });
  });

  it('continues after a restart from the last stored page', async () => {
    const gate = await startInterruptedGate();
    gate.server.serve(gate.api);

    await gate.start();

    expect(gate.manifestState).toMatchObject({
      phase: 'ready',
      ticketCount: 2500,
    });
    expect(listManifestRequests(gate).map(({query}) => query.cursor)).toEqual([
      undefined,
      '2000',
      '2000',
    ]);
  });

  it('is not ready when it cannot be stored', async () => {
    const gate = new TestGate();
    gate.storage.setFailingWrites(true);

    await gate.start();

    expect(gate.manifestState).toMatchObject({
      phase: 'downloading',
      failure: 'storage',
    });
  });

  it('starts again when a stored page is missing', async () => {
    const gate = await startGate();
    await gate.storage.removeMany([
      `user/manifests/${gate.server.eventId}/tickets/0`,
    ]);

    await gate.start();
    await gate.setConnected(false);
    await gate.start();

    expect(gate.manifestState).toMatchObject({phase: 'ready', ticketCount: 5});
  });

  it.each([
    [29, 'ready'],
    [31, 'downloading'],
  ])('after %i days offline opens as %s', async (dayCount, phase) => {
    const gate = await startOfflineGate();
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    await gate.start();

    expect(gate.manifestState.phase).toBe(phase);
  });
});

describe('deltas', () => {
  it('bring another gate’s admission within 2 s, and store it', async () => {
    const gate = await startGate();
    gate.server.markUsed(gate.server.tickets[0].id, 'South');

    await advanceTime(2000);
    await gate.setConnected(false);
    await gate.start();

    expect(await gate.scanTicket(0)).toMatchObject({
      result: 'reject_used',
      usedGate: 'South',
    });
  });

  it.each([
    ['offline', {isConnected: false}],
    ['in the background', {isActive: false}],
  ])('are not requested %s', async (_, deviceState) => {
    const gate = await startGate();
    gate.deviceStore.setState(deviceState);

    await advanceTime(10_000);

    expect(listManifestRequests(gate)).toHaveLength(1);
  });

  it('are fetched again after a failed write', async () => {
    const gate = await startGate();
    gate.server.putTicket(createManifestTicket(0, {status: 'voided'}));
    gate.storage.setFailingWrites(true);
    await advanceTime(2000);
    gate.storage.setFailingWrites(false);

    await advanceTime(2000);
    await gate.setConnected(false);
    await gate.start();

    expect(await gate.scanTicket(0)).toMatchObject({result: 'reject_void'});
  });

  it('leave the manifest alone when a Wi-Fi login page answers', async () => {
    const gate = await startGate();
    gate.api.overrideAll({status: 200, body: '<html>Log in</html>'});

    await advanceTime(2000);

    expect(gate.manifestState).toMatchObject({
      phase: 'ready',
      ticketCount: 5,
      failure: 'offline',
    });
  });

  it('start over when the server no longer knows the cursor', async () => {
    const gate = await startGate();
    gate.server.putTicket(createManifestTicket(9));
    gate.api.on(gate.server.manifestRoute, request =>
      request.query.cursor
        ? createErrorResponse(400, 'invalid_cursor')
        : gate.server.getManifestPage(request),
    );

    await advanceTime(2000);

    expect(gate.manifestState).toMatchObject({ticketCount: 6, failure: null});
  });
});

describe('a manifest of 100,000 tickets', () => {
  function sumLengths(writes) {
    return writes.reduce((sum, write) => sum + write.valueLength, 0);
  }

  it('is stored in small values, of which a delta rewrites one', async () => {
    const gate = await startGate(100_000);
    const downloadWrites = gate.storage.writes.splice(0);
    gate.server.markUsed(gate.server.tickets[0].id, 'South');

    await advanceTime(2000);

    const valueLengths = downloadWrites.map(write => write.valueLength);
    expect(Math.max(...valueLengths)).toBeLessThan(100_000);
    expect(sumLengths(gate.storage.writes)).toBeLessThan(100_000);
    expect(gate.manifestState.admittedCount).toBe(1);
  });

  it('writes as little for the last of 3,000 scans as for the first', async () => {
    const gate = await startOfflineGate(100_000);
    gate.storage.writes.length = 0;

    await gate.admitTickets(3000);

    const {writes} = gate.storage;
    expect(writes).toHaveLength(3000);
    expect(writes.at(-1).valueLength).toBe(writes[0].valueLength);
  });
});
