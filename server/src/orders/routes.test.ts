import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../clock.js';
import {createSellerClients} from '../testing/boxOffice.js';
import {
  createEventFixture,
  createSeasonFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {saleSchema} from './schemas.js';

const context = await createTestContext();

const {openBoxOffice, createOtherSchoolSeller} = createSellerClients(context);

describe('GET /events/:id/ticket-types', () => {
  it('lists prices and current sold counts', async () => {
    const {client, event, type, postOrder} = await openBoxOffice({
      capacity: 10,
    });
    await postOrder();

    const {body} = await client.get(`/events/${event.id}/ticket-types`);

    expect(body.ticketTypes).toEqual([
      {
        id: type.id,
        eventId: event.id,
        seasonId: null,
        kind: 'single',
        name: 'Adult',
        priceCents: 1000,
        capacity: 10,
        sold: 1,
      },
    ]);
  });

  it("lists the season's types after the event's own", async () => {
    const {client, school} = await openBoxOffice();
    const {events} = await createSeasonFixture(context, school);
    await createTicketTypeFixture(context, events[0], {kind: 'tailgate'});

    const {body} = await client.get(`/events/${events[0].id}/ticket-types`);

    expect(body.ticketTypes.map(type => type.kind)).toEqual([
      'tailgate',
      'season',
    ]);
  });

  it('refuses a seller of another school', async () => {
    const {event} = await openBoxOffice();
    const client = await createOtherSchoolSeller();

    const response = await client.get(`/events/${event.id}/ticket-types`);

    expect(response.status).toBe(403);
  });
});

describe('POST /orders for cash', () => {
  it('gives $15 change for $40 tendered on a $25 sale', async () => {
    const {postOrder, event, type} = await openBoxOffice();
    const student = await createTicketTypeFixture(context, event, {
      name: 'Student',
      priceCents: 500,
    });

    const response = await postOrder({
      items: [
        {ticketTypeId: type.id, quantity: 2},
        {ticketTypeId: student.id, quantity: 1},
      ],
      tenderedCents: 4000,
    });

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({
      order: {status: 'completed', totalCents: 2500},
      changeCents: 1500,
    });
  });

  it('answers with the published schema', async () => {
    const {postOrder} = await openBoxOffice();

    const {body} = await postOrder();

    expect(saleSchema.parse(body)).toEqual(body);
  });

  it('gives the tickets to an email that signs in later, whatever its case', async () => {
    const {postOrder, school} = await openBoxOffice();
    const sale = await postOrder({buyerEmail: ' Pat@Example.com '});
    const buyer = await createUserFixture(context, school, {
      email: 'pat@example.com',
    });

    const {body} = await context.createClient(buyer).get('/me/tickets');

    expect(body.tickets).toHaveLength(1);
    expect(body.tickets).toEqual(sale.body.tickets);
  });

  it('gives the tickets to an existing account', async () => {
    const {postOrder, school} = await openBoxOffice();
    const buyer = await createUserFixture(context, school);
    await postOrder({buyerEmail: buyer.email});

    const {body} = await context.createClient(buyer).get('/me/tickets');

    expect(body.tickets).toHaveLength(1);
  });

  it('adds up a type that is listed twice', async () => {
    const {postOrder, type} = await openBoxOffice();
    const item = {ticketTypeId: type.id, quantity: 2};

    const {body} = await postOrder({items: [item, item]});

    expect(body.order.items).toEqual([
      {...item, name: 'Adult', quantity: 4, unitPriceCents: 1000},
    ]);
  });

  it('ignores prices in the request', async () => {
    const {postOrder, type} = await openBoxOffice();

    const {body} = await postOrder({
      totalCents: 1,
      items: [{ticketTypeId: type.id, quantity: 1, unitPriceCents: 1}],
    });

    expect(body.order.totalCents).toBe(1000);
  });

  it('completes a free order with nothing tendered', async () => {
    const {postOrder} = await openBoxOffice({priceCents: 0});

    const {body} = await postOrder({tenderedCents: undefined});

    expect(body.tickets).toHaveLength(1);
  });

  it('sells 50 tickets in one order', async () => {
    const {postOrder, type} = await openBoxOffice();

    const {body} = await postOrder({
      items: [{ticketTypeId: type.id, quantity: 50}],
    });

    expect(new Set(body.tickets.map(ticket => ticket.number)).size).toBe(50);
  });

  it.each(['live', 'postponed'])('sells for a %s event', async status => {
    const {postOrder, event} = await openBoxOffice();
    await context.pool.query('UPDATE events SET status = $2 WHERE id = $1', [
      event.id,
      status,
    ]);

    expect((await postOrder()).status).toBe(200);
  });
});

describe('POST /orders for a season ticket', () => {
  async function sellSeasonTicket(eventIndex: number, elapsedMs = 0) {
    const {postOrder, school} = await openBoxOffice();
    const {events, ticketType} = await createSeasonFixture(context, school);
    context.clock.advance(elapsedMs);
    const {body} = await postOrder({
      eventId: events[eventIndex].id,
      items: [{ticketTypeId: ticketType.id, quantity: 1}],
    });
    return {sale: body, eventIds: events.map(event => event.id)};
  }

  it('issues one pass per remaining home event', async () => {
    const {sale, eventIds} = await sellSeasonTicket(1, 48 * HOUR_MS);

    expect(sale.tickets.map(ticket => ticket.eventId)).toEqual(
      eventIds.slice(1),
    );
  });

  it("lists the pass for the order's event first", async () => {
    const {sale, eventIds} = await sellSeasonTicket(2);

    expect(sale.tickets[0].eventId).toBe(eventIds[2]);
  });

  it('includes the event of every pass', async () => {
    const {sale, eventIds} = await sellSeasonTicket(0);

    expect(sale.events.map(event => event.id)).toEqual(eventIds);
  });
});

describe('POST /orders refusals', () => {
  it.each([[[]], [['gate']]])(
    'refuses a user with the staff roles %j',
    async roles => {
      const {school, createCashOrder} = await openBoxOffice();
      const user = await createUserFixture(context, school, {roles});

      const response = await context
        .createClient(user)
        .post('/orders')
        .send(createCashOrder());

      expect(response.status).toBe(403);
    },
  );

  it('refuses a seller of another school', async () => {
    const {createCashOrder} = await openBoxOffice();
    const client = await createOtherSchoolSeller();

    const response = await client.post('/orders').send(createCashOrder());

    expect(response.status).toBe(403);
  });

  it("refuses another event's type", async () => {
    const {postOrder, school} = await openBoxOffice();
    const otherEvent = await createEventFixture(context, school);

    const response = await postOrder({eventId: otherEvent.id});

    expect([response.status, response.body.code]).toEqual([
      422,
      'invalid_ticket_type',
    ]);
  });

  it.each([
    {home: false},
    {status: 'cancelled'},
    {status: 'final'},
    {startsAt: '2027-10-15T09:00:00Z'},
  ])('refuses an event with %j', async overrides => {
    const {postOrder, school} = await openBoxOffice();
    const event = await createEventFixture(context, school, overrides);

    const response = await postOrder({eventId: event.id});

    expect([response.status, response.body.code]).toEqual([
      422,
      'event_not_on_sale',
    ]);
  });

  it.each([999, undefined])(
    'refuses tenderedCents %s for a total of 1000',
    async tenderedCents => {
      const {postOrder} = await openBoxOffice();

      const response = await postOrder({tenderedCents});

      expect([response.status, response.body.code]).toEqual([
        422,
        'insufficient_cash',
      ]);
    },
  );

  it('refuses a total that differs from the quoted one', async () => {
    const {postOrder} = await openBoxOffice();

    const response = await postOrder({expectedTotalCents: 800});

    expect(response.body).toMatchObject({
      code: 'price_changed',
      totalCents: 1000,
    });
  });

  it.each([0, -1, 1.5, 51, '1'])('refuses the quantity %j', async quantity => {
    const {postOrder, type} = await openBoxOffice();

    const response = await postOrder({
      items: [{ticketTypeId: type.id, quantity}],
    });

    expect(response.status).toBe(400);
  });

  it.each([
    {items: []},
    {buyerEmail: ''},
    {buyerEmail: 'pat@example'},
    {id: 'short'},
    {method: 'plan'},
    {tenderedCents: 2 ** 31},
  ])('refuses %j', async overrides => {
    const {postOrder} = await openBoxOffice();

    expect((await postOrder(overrides)).status).toBe(400);
  });

  it('refuses a total that is too large to store', async () => {
    const {postOrder, type} = await openBoxOffice({priceCents: 100_000_000});

    const response = await postOrder({
      items: [{ticketTypeId: type.id, quantity: 50}],
    });

    expect(response.status).toBe(400);
  });
});
