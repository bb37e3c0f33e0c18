import {createPublicKey, verify} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../clock.js';
import {updateEvent} from '../events/service.js';
import {getPublicKey} from '../schools/signingKeys.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);

async function isSignedBy(schoolId, qrPayload) {
  const x = await getPublicKey(context.pool, schoolId);
  const key = createPublicKey({
    format: 'jwk',
    key: {kty: 'OKP', crv: 'Ed25519', x},
  });
  const parts = qrPayload.split('.');
  return verify(
    null,
    Buffer.from(parts.slice(0, 3).join('.')),
    key,
    Buffer.from(parts[3], 'base64url'),
  );
}

async function listEventTickets(event) {
  const {rows} = await context.pool.query(
    'SELECT * FROM tickets WHERE event_id = $1',
    [event.id],
  );
  return rows;
}

function changeEvent(event, changes) {
  return context.runInTransaction(transaction =>
    updateEvent(transaction, context, event.id, changes),
  );
}

describe('a ticket', () => {
  it('has the QR payload ticketId.eventId.issuedAt.signature', async () => {
    const {ticket, event} = await createTicketFixture(context);

    expect(ticket.qrPayload.split('.')).toEqual([
      ticket.id,
      event.id,
      String(context.clock.now().getTime() / 1000),
      expect.stringMatching(/^[\w-]{86}$/),
    ]);
  });

  it("is signed with its own school's key", async () => {
    const {ticket} = await createTicketFixture(context);

    expect(await isSignedBy(ticket.schoolId, ticket.qrPayload)).toBe(true);
    expect(await isSignedBy(school.id, ticket.qrPayload)).toBe(false);
  });

  it('has a 10-digit number', async () => {
    const {ticket} = await createTicketFixture(context);

    expect(ticket.number).toMatch(/^\d{10}$/);
  });

  it.each([
    [`status = 'used'`, true],
    ['wallet_added = true', false],
  ])('after SET %s has a new change_xid: %s', async (assignment, expected) => {
    const {event} = await createTicketFixture(context);
    const [before] = await listEventTickets(event);

    await context.pool.query(`UPDATE tickets SET ${assignment} WHERE id = $1`, [
      before.id,
    ]);

    const [after] = await listEventTickets(event);
    expect(after.change_xid !== before.change_xid).toBe(expected);
  });
});

describe('a season ticket', () => {
  it('has a pass with its own QR and the seat for each home event', async () => {
    const {events, ticketType} = await createSeasonFixture(context, school);

    const {tickets} = await createPurchaseFixture(context, ticketType, {
      seat: 'Seat 12',
    });

    expect(tickets).toMatchObject(
      events.map(event => ({
        eventId: event.id,
        seat: 'Seat 12',
        seasonTicketId: tickets[0].seasonTicketId,
        qrPayload: expect.stringContaining(event.id),
      })),
    );
  });

  it('has no pass for an away, final, cancelled or long-started event', async () => {
    const {season, events, ticketType} = await createSeasonFixture(
      context,
      school,
      {eventCount: 1},
    );
    const startsAt = new Date(
      context.clock.now().getTime() - DAY_MS,
    ).toISOString();
    for (const overrides of [
      {home: false},
      {status: 'final'},
      {status: 'cancelled'},
      {startsAt},
    ]) {
      await createEventFixture(context, school, {
        ...overrides,
        seasonId: season.id,
      });
    }

    const {tickets} = await createPurchaseFixture(context, ticketType);

    expect(tickets).toMatchObject([{eventId: events[0].id}]);
  });

  it('gains a pass for a home event that is added later', async () => {
    const {season, ticketType} = await createSeasonFixture(context, school);
    const {userId} = await createPurchaseFixture(context, ticketType, {
      seat: 'Seat 12',
    });

    const event = await createEventFixture(context, school, {
      seasonId: season.id,
    });

    expect(await listEventTickets(event)).toMatchObject([
      {owner_user_id: userId, seat: 'Seat 12', status: 'valid'},
    ]);
  });

  it('gains a pass when a cancelled event is scheduled again', async () => {
    const {season, ticketType} = await createSeasonFixture(context, school);
    const event = await createEventFixture(context, school, {
      seasonId: season.id,
      status: 'cancelled',
    });
    await createPurchaseFixture(context, ticketType);

    await changeEvent(event, {status: 'scheduled'});

    expect(await listEventTickets(event)).toHaveLength(1);
  });

  it('gains no second pass when an event is updated', async () => {
    const {events, ticketType} = await createSeasonFixture(context, school);
    await createPurchaseFixture(context, ticketType);

    await changeEvent(events[0], {status: 'live'});

    expect(await listEventTickets(events[0])).toHaveLength(1);
  });

  it('has every pass when sales and new events are concurrent', async () => {
    const {season, ticketType} = await createSeasonFixture(context, school, {
      eventCount: 0,
    });

    await Promise.all(
      Array.from({length: 10}).flatMap(() => [
        createPurchaseFixture(context, ticketType),
        createEventFixture(context, school, {seasonId: season.id}),
      ]),
    );

    const {rows} = await context.pool.query(
      'SELECT count(*) FROM tickets WHERE type_id = $1',
      [ticketType.id],
    );
    expect(rows).toEqual([{count: 100}]);
  });
});
