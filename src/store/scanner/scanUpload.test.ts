import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {startGate, startOfflineGate} from '../../../dev/testing/TestGate';
import {DAY_MS, MINUTE_MS} from '../../domain/dates';

const BATCH_ROUTE = 'POST /scans/batch';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

function listBatches(gate) {
  return gate.api.getRequests(BATCH_ROUTE).map(({body}) => body);
}

it('uploads in batches of 500 on reconnect', async () => {
  const gate = await startOfflineGate(1200);
  await gate.admitTickets(1200);
  await advanceTime(0);

  await gate.setConnected(true);

  expect(listBatches(gate).map(({scans}) => scans.length)).toEqual([
    500, 500, 200,
  ]);
  expect(gate.unsyncedCount).toBe(0);
});

it('uploads every batch when the phone’s storage is full', async () => {
  const gate = await startOfflineGate(600);
  await gate.admitTickets(600);
  await advanceTime(0);
  gate.storage.setFailingWrites(true);

  await gate.setConnected(true);

  expect(gate.server.scans.size).toBe(600);
});

it('sends the phone’s time of upload, by which the server corrects its clock', async () => {
  const gate = await startOfflineGate();
  await gate.scanTicket(0);
  await advanceTime(MINUTE_MS);

  await gate.setConnected(true);

  const [{sentAt, scans}] = listBatches(gate);
  expect(Date.parse(sentAt) - Date.parse(scans[0].scannedAt)).toBe(MINUTE_MS);
});

it('drains a queue that holds a malformed scan', async () => {
  const gate = await startOfflineGate();
  await gate.queueScan({id: 'first'});
  await gate.queueScan({id: 'malformed', result: 'maybe'});
  await gate.queueScan({id: 'last'});

  await gate.setConnected(true);

  expect([...gate.server.scans.keys()]).toEqual(['first', 'last']);
  expect(gate.unsyncedCount).toBe(0);
});

it('loads the queue around a stored value that is not a scan', async () => {
  const gate = await startOfflineGate();
  await gate.queueScan({});
  await gate.storage.setMany({'scans/user-1/truncated': '{"id":'});

  await gate.start();

  expect(gate.unsyncedCount).toBe(1);
});

it('sends the same scan again when the response is lost', async () => {
  const gate = await startGate();
  gate.network.setDroppingResponses(true);
  await gate.queueScan({});
  gate.network.setDroppingResponses(false);

  await advanceTime(1000);

  const [firstBatch, secondBatch] = listBatches(gate);
  expect(secondBatch.scans).toEqual(firstBatch.scans);
  expect(gate.unsyncedCount).toBe(0);
});

it('backs off while the server fails, however many scans arrive', async () => {
  const gate = await startGate();
  gate.api.on(BATCH_ROUTE, createErrorResponse(503, 'service_unavailable'));

  for (let index = 0; index < 20; index++) {
    await gate.queueScan({id: `scan-${index}`});
    await advanceTime(1000);
  }

  // At once, then after at most 1, 3, 7 and 15 s; the sixth is after at least 23 s.
  expect(listBatches(gate)).toHaveLength(5);
});

it('retries at least every 30 s', async () => {
  const gate = await startGate();
  gate.api.on(BATCH_ROUTE, createErrorResponse(503, 'service_unavailable'));
  await gate.queueScan({});
  await advanceTime(10 * MINUTE_MS);

  gate.server.serve(gate.api);
  await advanceTime(30_000);

  expect(gate.unsyncedCount).toBe(0);
});

it.each([
  ['a 403', createErrorResponse(403, 'forbidden')],
  ['a Wi-Fi login page', {status: 200, body: '<html>Log in</html>'}],
  ['an answer without receipts', {body: {scans: []}}],
])('loses no scan to %s', async (_, response) => {
  const gate = await startGate();
  gate.api.on(BATCH_ROUTE, response);
  await gate.queueScan({id: 'kept'});
  await advanceTime(MINUTE_MS);

  gate.server.serve(gate.api);
  await gate.start();

  expect([...gate.server.scans.keys()]).toEqual(['kept']);
});

it('uploads one event’s scans while another’s are forbidden', async () => {
  const gate = await startGate();
  gate.api.on(BATCH_ROUTE, createErrorResponse(403, 'forbidden'));
  await gate.queueScan({id: 'forbidden', eventId: 'other-school-event'});
  gate.server.serve(gate.api);

  await gate.queueScan({id: 'allowed'});

  expect([...gate.server.scans.keys()]).toEqual(['allowed']);
});

it('never uploads one user’s scans as another user', async () => {
  const gate = await startOfflineGate();
  await gate.queueScan({});

  await gate.start({userId: 'user-2'});
  await gate.setConnected(true);

  expect(listBatches(gate)).toEqual([]);
});

it('counts another user’s unsynced admission as used', async () => {
  const gate = await startOfflineGate();
  await gate.scanTicket(0);

  await gate.start({userId: 'user-2', gate: 'South'});

  expect(await gate.scanTicket(0)).toMatchObject({
    result: 'reject_used',
    usedGate: 'North',
  });
});

it('ignores another user’s unsynced admission to another event', async () => {
  const gate = await startOfflineGate();
  const ticketId = gate.server.tickets[0].id;
  await gate.queueScan({eventId: 'event-2', ticketId, result: 'accept'});

  await gate.start({userId: 'user-2'});

  expect(gate.manifestState.admittedCount).toBe(0);
});

it.each([
  [29, 1],
  [31, 0],
])('after %i days holds %i scans of an absent user', async (days, count) => {
  const gate = await startOfflineGate();
  await gate.queueScan({});
  jest.setSystemTime(Date.now() + days * DAY_MS);

  await gate.start({userId: 'user-2'});

  const keys = await gate.storage.getAllKeys();
  expect(keys.filter(key => key.startsWith('scans/'))).toHaveLength(count);
});
