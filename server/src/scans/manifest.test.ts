import {createPublicKey, verify} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {describe, expect, it} from 'vitest';
import {encodeCursor} from '../http/cursor.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {voidTicket} from '../tickets/revocation.js';

const context = await createTestContext();

function requestManifest({staff, event}, query = {}) {
  return context
    .createClient(staff)
    .get(`/events/${event.id}/manifest`)
    .query(query);
}

async function getManifest(gate, query = {}) {
  return (await requestManifest(gate, query).expect(200)).body;
}

async function getAllPages(gate, query) {
  const page = await getManifest(gate, query);
  return page.hasMore
    ? [page, ...(await getAllPages(gate, {...query, cursor: page.cursor}))]
    : [page];
}

function commitVoid(ticket) {
  return context.runInTransaction(transaction =>
    voidTicket(transaction, ticket.id),
  );
}

function listIds(tickets) {
  return tickets.map(ticket => ticket.id).sort();
}

describe('the first download', () => {
  it('lists each ticket with its type', async () => {
    const gate = await createGateFixture(context);
    const [{id, number}] = gate.tickets;

    const {tickets, ticketTypes, ticketCount} = await getManifest(gate);

    const typeKey = ticketTypes[0].key;
    expect({tickets, ticketTypes, ticketCount}).toEqual({
      tickets: [{id, number, status: 'valid', typeKey}],
      ticketTypes: [{key: typeKey, kind: 'single', name: 'Adult'}],
      ticketCount: 1,
    });
  });

  it('has the key that verifies a QR payload', async () => {
    const gate = await createGateFixture(context);
    const wallet = await context.createClient(gate.fan).get('/me/tickets');
    const [, message, signature] =
      wallet.body.tickets[0].qrPayload.match(/^(.+)\.(.+)$/);

    const {publicKey} = await getManifest(gate);

    const key = createPublicKey({
      format: 'jwk',
      key: {kty: 'OKP', crv: 'Ed25519', x: publicKey},
    });
    const signatureBytes = Buffer.from(signature, 'base64url');
    expect(verify(null, Buffer.from(message), key, signatureBytes)).toBe(true);
  });

  it("includes a season ticket's pass for this event only", async () => {
    const {school, staff} = await createGateFixture(context);
    const {events, ticketType} = await createSeasonFixture(context, school);
    await createPurchaseFixture(context, ticketType, {seat: 'Row "F"'});

    const manifest = await getManifest({staff, event: events[1]});

    expect(manifest).toMatchObject({
      tickets: [{seat: 'Row "F"', typeKey: manifest.ticketTypes[0].key}],
      ticketTypes: [{kind: 'season'}],
    });
  });

  it('is complete for an event without tickets', async () => {
    const {school, staff} = await createGateFixture(context);
    const event = await createEventFixture(context, school);

    expect(await getManifest({staff, event}, {limit: 2})).toMatchObject({
      tickets: [],
      hasMore: false,
    });
  });

  it('takes at most 120 bytes a ticket, and 30 gzipped', async () => {
    const gate = await createGateFixture(context, 500);

    const {text} = await requestManifest(gate);

    expect(text.length / 500).toBeLessThanOrEqual(120);
    expect(gzipSync(text).length / 500).toBeLessThanOrEqual(30);
  });
});

describe('pages', () => {
  it.each([4, 5])('hold each of %i tickets once', async ticketCount => {
    const gate = await createGateFixture(context, ticketCount);

    const pages = await getAllPages(gate, {limit: 2});

    expect(listIds(pages.flatMap(page => page.tickets))).toEqual(
      listIds(gate.tickets),
    );
  });

  it('deliver a change to a ticket of an earlier page', async () => {
    const gate = await createGateFixture(context, 3);
    const {tickets, cursor} = await getManifest(gate, {limit: 2});
    await commitVoid(tickets[0]);

    const pages = await getAllPages(gate, {limit: 2, cursor});

    expect(pages.flatMap(page => page.tickets)).toContainEqual({
      ...tickets[0],
      status: 'voided',
    });
  });

  it('split a large delta', async () => {
    const gate = await createGateFixture(context, 2);
    const {cursor} = await getManifest(gate);
    const {tickets} = await createPurchaseFixture(context, gate.ticketType, {
      count: 5,
    });

    const pages = await getAllPages(gate, {limit: 2, cursor});

    expect(listIds(pages.flatMap(page => page.tickets))).toEqual(
      listIds(tickets),
    );
  });
});

describe('a delta', () => {
  it('is empty when nothing changed', async () => {
    const gate = await createGateFixture(context);
    const {cursor} = await getManifest(gate);

    expect((await getManifest(gate, {cursor})).tickets).toEqual([]);
  });

  it('has an admission with its time and gate', async () => {
    const gate = await createGateFixture(context, 2);
    const {cursor} = await getManifest(gate);
    const scan = createScanFixture(context, gate.tickets[0]);
    await context.createClient(gate.staff).post('/scans').send(scan);

    expect((await getManifest(gate, {cursor})).tickets).toMatchObject([
      {
        id: scan.ticketId,
        status: 'used',
        usedAt: scan.scannedAt,
        usedGate: 'North',
      },
    ]);
  });

  it('has a ticket of a type that was added later', async () => {
    const gate = await createGateFixture(context);
    const {cursor} = await getManifest(gate);
    const ticketType = await createTicketTypeFixture(context, gate.event, {
      kind: 'tailgate',
      name: 'Lot C',
    });
    await createPurchaseFixture(context, ticketType, {lot: 'Space 41'});

    const {tickets, ticketTypes} = await getManifest(gate, {cursor});

    expect(tickets).toMatchObject([
      {lot: 'Space 41', typeKey: ticketTypes[1].key},
    ]);
  });

  it('has a change that committed after a later one', async () => {
    const gate = await createGateFixture(context, 2);
    const [lateTicket, otherTicket] = gate.tickets;
    const cursor = await context.runInTransaction(async transaction => {
      await voidTicket(transaction, lateTicket.id);
      const scan = createScanFixture(context, otherTicket);
      await context.createClient(gate.staff).post('/scans').send(scan);
      return (await getManifest(gate)).cursor;
    });

    expect((await getManifest(gate, {cursor})).tickets).toMatchObject([
      {id: lateTicket.id, status: 'voided'},
    ]);
  });

  it('repeats nothing while an older transaction stays open', async () => {
    const tickets = await context.runInTransaction(async transaction => {
      await transaction.query('SELECT pg_current_xact_id()');
      const gate = await createGateFixture(context);
      const {cursor} = await getManifest(gate);
      return (await getManifest(gate, {cursor})).tickets;
    });

    expect(tickets).toEqual([]);
  });
});

describe('bad requests', () => {
  it.each([
    ['text', 'not a cursor'],
    ['a snapshot out of order', encodeCursor({syncedSnapshot: '9:3:'})],
    [
      'a snapshot of another cluster',
      encodeCursor({syncedSnapshot: '900000000001:900000000001:'}),
    ],
  ])('refuses a cursor that is %s', async (_, cursor) => {
    const gate = await createGateFixture(context);

    const response = await requestManifest(gate, {cursor}).expect(400);

    expect(response.body.code).toBe('invalid_cursor');
  });

  it('answers 404 for an unknown event', async () => {
    const {staff} = await createGateFixture(context);

    await requestManifest({staff, event: {id: 'x'.repeat(16)}}).expect(404);
  });

  it('refuses box-office staff', async () => {
    const {school, event} = await createGateFixture(context);
    const staff = await createUserFixture(context, school, {
      roles: ['boxoffice'],
    });

    await requestManifest({staff, event}).expect(403);
  });

  it("refuses another school's gate staff who chose this school", async () => {
    const {school, event} = await createGateFixture(context);
    const otherSchool = await createSchoolFixture(context);
    const {email} = await createUserFixture(context, otherSchool, {
      roles: ['gate'],
    });
    const staff = await createUserFixture(context, school, {email});

    await requestManifest({staff, event}).expect(403);
  });
});
