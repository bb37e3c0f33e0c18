import {describe, expect, it} from 'vitest';
import {updateEvent} from '../events/service.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createTicketFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {transferTicket, voidTicket} from './revocation.js';

const context = await createTestContext();

const PLAN = {
  name: 'Season',
  totalCents: 30_000,
  installmentCents: 10_000,
  firstDueDate: '2027-10-15',
};

async function listTickets(fan) {
  const response = await context
    .createClient(fan)
    .get('/me/tickets')
    .expect(200);
  return response.body;
}

describe('GET /me/tickets', () => {
  it('returns a ticket with its event and school', async () => {
    const {fan, ticket, ticketType, event, school} = await createTicketFixture(
      context,
      {seat: 'Sec 104 · Row F · Seat 12'},
    );
    const {seasonId, ...publicEvent} = event;

    expect(await listTickets(fan)).toEqual({
      tickets: [
        {
          id: ticket.id,
          number: ticket.number,
          eventId: event.id,
          typeId: ticketType.id,
          orderId: ticket.orderId,
          kind: 'single',
          typeName: 'Adult',
          gate: null,
          seat: 'Sec 104 · Row F · Seat 12',
          lot: null,
          status: 'valid',
          qrPayload: ticket.qrPayload,
          walletAdded: false,
          usedAt: null,
          usedGate: null,
          voidReason: null,
          seasonTicketId: null,
          transferredAt: null,
          paymentDue: false,
        },
      ],
      events: [publicEvent],
      schools: [school],
    });
  });

  it('lists the chosen school for a fan without tickets', async () => {
    const {school} = await createTicketFixture(context);
    const fan = await createUserFixture(context, school);

    expect(await listTickets(fan)).toEqual({
      tickets: [],
      events: [],
      schools: [school],
    });
  });

  it('includes tickets at another school, with that school', async () => {
    const {fan, school} = await createTicketFixture(context);
    const otherSchool = await createSchoolFixture(context);
    const otherEvent = await createEventFixture(context, otherSchool);
    await createPurchaseFixture(
      context,
      await createTicketTypeFixture(context, otherEvent),
      {email: fan.email},
    );

    const {tickets, schools} = await listTickets(fan);

    expect(tickets).toHaveLength(2);
    expect(schools.map(({id}) => id).sort()).toEqual(
      [school.id, otherSchool.id].sort(),
    );
  });

  it('returns all of 500 tickets, and their event once', async () => {
    const {fan, event} = await createTicketFixture(context);
    const ticketType = await createTicketTypeFixture(context, event, {
      name: 'Group',
      capacity: 499,
    });
    await createPurchaseFixture(context, ticketType, {
      email: fan.email,
      count: 499,
    });

    const {tickets, events} = await listTickets(fan);

    expect(tickets).toHaveLength(500);
    expect(events).toHaveLength(1);
  });

  it.each([{status: 'postponed'}, {startsAt: '2027-11-20T01:00:00.000Z'}])(
    'keeps the QR payload after the event changes to %j',
    async changes => {
      const {fan, ticket, event} = await createTicketFixture(context);
      await context.runInTransaction(transaction =>
        updateEvent(transaction, context, event.id, changes),
      );

      expect(await listTickets(fan)).toMatchObject({
        tickets: [{qrPayload: ticket.qrPayload}],
        events: [changes],
      });
    },
  );
});

describe('caching', () => {
  it('forbids HTTP caches from storing tickets', async () => {
    const {fan} = await createTicketFixture(context);

    const response = await context.createClient(fan).get('/me/tickets');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('answers 304 to a matching ETag, despite Cache-Control: no-cache', async () => {
    const {fan} = await createTicketFixture(context);
    const client = context.createClient(fan);
    const {headers} = await client.get('/me/tickets');

    const response = await client
      .get('/me/tickets')
      .set({'If-None-Match': headers.etag, 'Cache-Control': 'no-cache'});

    expect(response.status).toBe(304);
  });

  it('answers 200 to an old ETag after a ticket changes', async () => {
    const {fan, ticket} = await createTicketFixture(context);
    const client = context.createClient(fan);
    const {headers} = await client.get('/me/tickets');
    await context.runInTransaction(transaction =>
      voidTicket(transaction, ticket.id),
    );

    const response = await client
      .get('/me/tickets')
      .set('If-None-Match', headers.etag);

    expect(response.body.tickets[0].status).toBe('voided');
  });

  it('answers 200 to an old ETag once the plan becomes past due', async () => {
    const {fan} = await createTicketFixture(context, {plan: PLAN});
    const client = context.createClient(fan);
    const {headers} = await client.get('/me/tickets');
    context.clock.set('2027-10-16T00:00:00-05:00');

    const response = await client
      .get('/me/tickets')
      .set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });
});

describe('paymentDue', () => {
  it.each([
    ['2027-10-15T23:00:00-05:00', false],
    ['2027-10-16T00:00:00-05:00', true],
  ])(
    'at %s school time is %s for a plan due on October 15',
    async (instant, expected) => {
      const {fan} = await createTicketFixture(context, {plan: PLAN});
      context.clock.set(instant);

      expect((await listTickets(fan)).tickets[0].paymentDue).toBe(expected);
    },
  );

  it('is false once the due installment is paid', async () => {
    const {fan} = await createTicketFixture(context, {
      plan: {...PLAN, firstDueDate: '2027-10-01', paidCents: 10_000},
    });

    expect((await listTickets(fan)).tickets[0].paymentDue).toBe(false);
  });

  it("does not reveal the buyer's plan to a transfer's recipient", async () => {
    const {school, ticket} = await createTicketFixture(context, {
      plan: {...PLAN, firstDueDate: '2027-09-01'},
    });
    const recipient = await createUserFixture(context, school);
    await context.runInTransaction(transaction =>
      transferTicket(transaction, context, ticket.id, recipient.email),
    );

    expect((await listTickets(recipient)).tickets[0].paymentDue).toBe(false);
  });
});
