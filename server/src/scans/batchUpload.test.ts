import {describe, expect, it} from 'vitest';
import {HOUR_MS, MINUTE_MS} from '../clock.js';
import {createId} from '../ids.js';
import {createEventFixture} from '../testing/fixtures.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {voidTicket} from '../tickets/revocation.js';
import {listFlaggedScans} from './flaggedScans.js';

const context = await createTestContext();

function getInstantAgo(durationMs) {
  return new Date(context.clock.now().getTime() - durationMs).toISOString();
}

function requestUpload(staff, scans, sentAt = getInstantAgo(0)) {
  return context.createClient(staff).post('/scans/batch').send({sentAt, scans});
}

async function uploadScans(staff, scans, sentAt = undefined) {
  return (await requestUpload(staff, scans, sentAt).expect(200)).body.scans;
}

async function listScans(event) {
  const {rows} = await context.pool.query(
    'SELECT id, flagged FROM scans WHERE event_id = $1 ORDER BY scanned_at',
    [event.id],
  );
  return rows;
}

async function getFanTicket(fan) {
  return (await context.createClient(fan).get('/me/tickets')).body.tickets[0];
}

function listFlags({school}) {
  return listFlaggedScans(context.pool, {schoolId: school.id});
}

describe('recording', () => {
  it("turns the fan's ticket to used, with the time and gate", async () => {
    const {staff, fan, tickets} = await createGateFixture(context);
    const scannedAt = getInstantAgo(MINUTE_MS);

    await uploadScans(staff, [
      createScanFixture(context, tickets[0], {scannedAt}),
    ]);

    expect(await getFanTicket(fan)).toMatchObject({
      status: 'used',
      usedAt: scannedAt,
      usedGate: 'North',
    });
  });

  it('records a rejection and leaves the ticket valid', async () => {
    const {staff, fan, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0], {
      result: 'reject_used',
    });

    expect(await uploadScans(staff, [scan])).toEqual([
      {id: scan.id, status: 'recorded', flagged: false},
    ]);
    expect((await getFanTicket(fan)).status).toBe('valid');
  });

  it('records an invalid code without a ticket', async () => {
    const {staff, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0], {
      ticketId: null,
      result: 'reject_invalid',
    });

    expect(await uploadScans(staff, [scan])).toMatchObject([
      {status: 'recorded'},
    ]);
  });

  it('records a repeated batch once and flags nothing', async () => {
    const {staff, event, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0]);
    const firstReceipts = await uploadScans(staff, [scan]);
    context.clock.advance(MINUTE_MS);

    expect(await uploadScans(staff, [scan])).toEqual(firstReceipts);
    expect(await listScans(event)).toEqual([{id: scan.id, flagged: false}]);
  });

  it('treats the upload of a live admission as a repeat', async () => {
    const {staff, event, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0]);
    await context.createClient(staff).post('/scans').send(scan).expect(200);

    await uploadScans(staff, [scan]);

    expect(await listScans(event)).toEqual([{id: scan.id, flagged: false}]);
  });

  it('finishes concurrent batches that hold tickets in opposite order', async () => {
    const gate = await createGateFixture(context, 200);
    const createBatch = () =>
      gate.tickets.map(ticket => createScanFixture(context, ticket));

    await Promise.all([
      uploadScans(gate.staff, createBatch()),
      uploadScans(gate.staff, createBatch().reverse()),
    ]);

    expect(await listFlags(gate)).toHaveLength(200);
  });

  it('keeps the scans of a deleted staff account', async () => {
    const {staff, event, tickets} = await createGateFixture(context);
    await uploadScans(staff, [createScanFixture(context, tickets[0])]);

    await context.createClient(staff).delete('/me').expect(204);

    expect(await listScans(event)).toHaveLength(1);
  });
});

describe('conflicts', () => {
  it.each([
    ['earlier', [0, 1]],
    ['later', [1, 0]],
  ])(
    'keeps the truly earlier admission when the %s uploads first',
    async (_, uploadOrder) => {
      const {staff, fan, event, tickets} = await createGateFixture(context);
      const earlierScan = createScanFixture(context, tickets[0], {
        scannedAt: getInstantAgo(10 * MINUTE_MS),
      });
      const slowClockScan = createScanFixture(context, tickets[0], {
        gate: 'South',
        scannedAt: getInstantAgo(HOUR_MS + 5 * MINUTE_MS),
      });
      const uploads = [
        () => uploadScans(staff, [earlierScan]),
        () => uploadScans(staff, [slowClockScan], getInstantAgo(HOUR_MS)),
      ];

      await uploads[uploadOrder[0]]();
      await uploads[uploadOrder[1]]();

      expect(await listScans(event)).toEqual([
        {id: earlierScan.id, flagged: false},
        {id: slowClockScan.id, flagged: true},
      ]);
      expect((await getFanTicket(fan)).usedGate).toBe('North');
    },
  );

  it('dates a scan to its upload when the clock was changed in between', async () => {
    const {staff, fan, tickets} = await createGateFixture(context);

    await uploadScans(staff, [
      createScanFixture(context, tickets[0], {
        scannedAt: '1970-01-01T00:00:00.000Z',
      }),
    ]);

    expect((await getFanTicket(fan)).usedAt).toBe(getInstantAgo(0));
  });

  it('lists a later admission beside the kept one', async () => {
    const gate = await createGateFixture(context);
    const [ticket] = gate.tickets;
    const keptScannedAt = getInstantAgo(MINUTE_MS);
    const laterScan = createScanFixture(context, ticket, {gate: 'South'});

    await uploadScans(gate.staff, [
      laterScan,
      createScanFixture(context, ticket, {scannedAt: keptScannedAt}),
    ]);

    expect(await listFlags(gate)).toEqual([
      {
        id: laterScan.id,
        eventId: gate.event.id,
        gate: 'South',
        scannedAt: laterScan.scannedAt,
        staffEmail: gate.staff.email,
        reason: 'already_used',
        ticketNumber: ticket.number,
        keptScannedAt,
        keptGate: 'North',
      },
    ]);
  });

  it('flags the admission of a voided ticket, which stays voided', async () => {
    const gate = await createGateFixture(context);
    await context.runInTransaction(transaction =>
      voidTicket(transaction, gate.tickets[0].id),
    );

    const receipts = await uploadScans(gate.staff, [
      createScanFixture(context, gate.tickets[0]),
    ]);

    expect(receipts).toMatchObject([{status: 'recorded', flagged: true}]);
    expect(await listFlags(gate)).toMatchObject([{reason: 'voided'}]);
    expect((await getFanTicket(gate.fan)).status).toBe('voided');
  });

  it('never changes a ticket of another event', async () => {
    const gate = await createGateFixture(context);
    const {id: eventId} = await createEventFixture(context, gate.school);

    await uploadScans(gate.staff, [
      createScanFixture(context, gate.tickets[0], {eventId}),
    ]);

    expect(await listFlags(gate)).toMatchObject([{reason: 'wrong_event'}]);
    expect((await getFanTicket(gate.fan)).status).toBe('valid');
  });

  it("neither changes nor names another school's ticket", async () => {
    const gate = await createGateFixture(context);
    const {fan, tickets} = await createGateFixture(context);

    await uploadScans(gate.staff, [
      createScanFixture(context, tickets[0], {eventId: gate.event.id}),
    ]);

    expect(await listFlags(gate)).toMatchObject([
      {reason: 'unknown_ticket', ticketNumber: null},
    ]);
    expect((await getFanTicket(fan)).status).toBe('valid');
  });
});

describe('refusals', () => {
  it.each([
    ['an unknown result', {result: 'maybe'}],
    ['a bad time', {scannedAt: 'yesterday'}],
    ['a NUL in its gate', {gate: 'North\u0000'}],
    ['an admission without a ticket', {ticketId: null}],
    ['an unknown event', {eventId: 'x'.repeat(16)}],
  ])('records the valid scans around one with %s', async (_, overrides) => {
    const {staff, tickets} = await createGateFixture(context, 3);
    const scans = [
      createScanFixture(context, tickets[0]),
      createScanFixture(context, tickets[1], overrides),
      createScanFixture(context, tickets[2]),
    ];

    expect(await uploadScans(staff, scans)).toEqual([
      {id: scans[0].id, status: 'recorded', flagged: false},
      {id: scans[1].id, status: 'refused', flagged: false},
      {id: scans[2].id, status: 'recorded', flagged: false},
    ]);
  });

  it('answers a value that is not a scan', async () => {
    const {staff} = await createGateFixture(context);

    expect(await uploadScans(staff, [null])).toEqual([
      {id: null, status: 'refused', flagged: false},
    ]);
  });

  it('refuses an id that belongs to a different scan', async () => {
    const {staff, tickets} = await createGateFixture(context);
    const other = await createGateFixture(context);
    const id = createId();
    await uploadScans(staff, [createScanFixture(context, tickets[0], {id})]);

    const receipts = await uploadScans(other.staff, [
      createScanFixture(context, other.tickets[0], {id}),
    ]);

    expect(receipts).toEqual([{id, status: 'refused', flagged: false}]);
    expect((await getFanTicket(other.fan)).status).toBe('valid');
  });

  it('keeps the first of two scans that share an id in one batch', async () => {
    const {staff, tickets} = await createGateFixture(context, 2);
    const id = createId();

    const receipts = await uploadScans(
      staff,
      tickets.map(ticket => createScanFixture(context, ticket, {id})),
    );

    expect(receipts).toMatchObject([{status: 'recorded'}, {status: 'refused'}]);
  });

  it('refuses more than 500 scans', async () => {
    const {staff, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0]);

    await requestUpload(staff, Array(501).fill(scan)).expect(400);
  });

  it("records nothing of a batch that holds another school's event", async () => {
    const {staff, event, tickets} = await createGateFixture(context);
    const other = await createGateFixture(context);

    await requestUpload(staff, [
      createScanFixture(context, tickets[0]),
      createScanFixture(context, other.tickets[0]),
    ]).expect(403);

    expect(await listScans(event)).toEqual([]);
  });

  it('refuses a fan, even with an empty batch', async () => {
    const {fan} = await createGateFixture(context);

    await requestUpload(fan, []).expect(403);
  });
});
