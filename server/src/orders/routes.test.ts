import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../clock.js';
import {createId} from '../ids.js';
import {createBoxOfficeFixture} from '../testing/boxOffice.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {saleSchema} from './schemas.js';

const context = await createTestContext();

async function openBoxOffice(options?) {
  const office = await createBoxOfficeFixture(context, options);
  const client = context.createClient(office.seller);
  const sell = (overrides?) =>
    client.post('/orders').send(office.createCashOrder(overrides));
  return {...office, client, sell};
}

async function createOtherSchoolSeller() {
  const school = await createSchoolFixture(context);
  return context.createClient(
    await createUserFixture(context, school, {roles: ['boxoffice']}),
  );
}

describe('GET /events/:id/ticket-types', () => {
  it('lists prices and current sold counts', async () => {
    const {client, event, type, sell} = await openBoxOffice({capacity: 10});
    await sell();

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
    const {sell, event, type} = await openBoxOffice();
    const student = await createTicketTypeFixture(context, event, {
      name: 'Student',
      priceCents: 500,
    });

    const response = await sell({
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
    const {sell} = await openBoxOffice();

    const {body} = await sell();

    expect(saleSchema.parse(body)).toEqual(body);
  });

  it('gives the tickets to an email that signs in later, whatever its case', async () => {
    const {sell, school} = await openBoxOffice();
    const sale = await sell({buyerEmail: ' Pat@Example.com '});
    const buyer = await createUserFixture(context, school, {
      email: 'pat@example.com',
    });

    const {body} = await context.createClient(buyer).get('/me/tickets');

    expect(body.tickets).toHaveLength(1);
    expect(body.tickets).toEqual(sale.body.tickets);
  });

  it('gives the tickets to an existing account', async () => {
    const {sell, school} = await openBoxOffice();
    const buyer = await createUserFixture(context, school);
    await sell({buyerEmail: buyer.email});

    const {body} = await context.createClient(buyer).get('/me/tickets');

    expect(body.tickets).toHaveLength(1);
  });

  it('adds up a type that is listed twice', async () => {
    const {sell, type} = await openBoxOffice();
    const item = {ticketTypeId: type.id, quantity: 2};

    const {body} = await sell({items: [item, item]});

    expect(body.order.items).toEqual([
      {...item, name: 'Adult', quantity: 4, unitPriceCents: 1000},
    ]);
  });

  it('ignores prices in the request', async () => {
    const {sell, type} = await openBoxOffice();

    const {body} = await sell({
      totalCents: 1,
      items: [{ticketTypeId: type.id, quantity: 1, unitPriceCents: 1}],
    });

    expect(body.order.totalCents).toBe(1000);
  });

  it('completes a free order with nothing tendered', async () => {
    const {sell} = await openBoxOffice({priceCents: 0});

    const {body} = await sell({tenderedCents: undefined});

    expect(body.tickets).toHaveLength(1);
  });

  it('sells 50 tickets in one order', async () => {
    const {sell, type} = await openBoxOffice();

    const {body} = await sell({items: [{ticketTypeId: type.id, quantity: 50}]});

    expect(new Set(body.tickets.map(ticket => ticket.number)).size).toBe(50);
  });

  it.each(['live', 'postponed'])('sells for a %s event', async status => {
    const {sell, event} = await openBoxOffice();
    await context.pool.query('UPDATE events SET status = $2 WHERE id = $1', [
      event.id,
      status,
    ]);

    expect((await sell()).status).toBe(200);
  });
});

describe('POST /orders for a season ticket', () => {
  async function sellSeasonTicket(eventIndex: number, elapsedMs = 0) {
    const {sell, school} = await openBoxOffice();
    const {events, ticketType} = await createSeasonFixture(context, school);
    context.clock.advance(elapsedMs);
    const {body} = await sell({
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
    const {sell, school} = await openBoxOffice();
    const otherEvent = await createEventFixture(context, school);

    const response = await sell({eventId: otherEvent.id});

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
    const {sell, school} = await openBoxOffice();
    const event = await createEventFixture(context, school, overrides);

    const response = await sell({eventId: event.id});

    expect([response.status, response.body.code]).toEqual([
      422,
      'event_not_on_sale',
    ]);
  });

  it.each([999, undefined])(
    'refuses tenderedCents %s for a total of 1000',
    async tenderedCents => {
      const {sell} = await openBoxOffice();

      const response = await sell({tenderedCents});

      expect([response.status, response.body.code]).toEqual([
        422,
        'insufficient_cash',
      ]);
    },
  );

  it('refuses a total that differs from the quoted one', async () => {
    const {sell} = await openBoxOffice();

    const response = await sell({expectedTotalCents: 800});

    expect(response.body).toMatchObject({
      code: 'price_changed',
      totalCents: 1000,
    });
  });

  it.each([0, -1, 1.5, 51, '1'])('refuses the quantity %j', async quantity => {
    const {sell, type} = await openBoxOffice();

    const response = await sell({items: [{ticketTypeId: type.id, quantity}]});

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
    const {sell} = await openBoxOffice();

    expect((await sell(overrides)).status).toBe(400);
  });

  it('refuses a total that is too large to store', async () => {
    const {sell, type} = await openBoxOffice({priceCents: 100_000_000});

    const response = await sell({
      items: [{ticketTypeId: type.id, quantity: 50}],
    });

    expect(response.status).toBe(400);
  });
});

describe('a repeated order id', () => {
  it('returns the first sale', async () => {
    const {client, createCashOrder} = await openBoxOffice();
    const order = createCashOrder();
    const first = await client.post('/orders').send(order);

    const second = await client.post('/orders').send(order);

    expect(second.body).toEqual(first.body);
  });

  it('sells once when the requests are concurrent', async () => {
    const {client, createCashOrder, getSoldCount} = await openBoxOffice();
    const order = createCashOrder();

    const responses = await Promise.all(
      [1, 2, 3].map(() => client.post('/orders').send(order)),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
    expect(await getSoldCount()).toBe(1);
  });

  it('returns the first sale after the event has finished', async () => {
    const {client, createCashOrder} = await openBoxOffice();
    const order = createCashOrder();
    await client.post('/orders').send(order);
    context.clock.advance(48 * HOUR_MS);

    const response = await client.post('/orders').send(order);

    expect(response.status).toBe(200);
  });

  it('is refused with a different request', async () => {
    const {sell} = await openBoxOffice();
    const id = createId();
    await sell({id});

    const response = await sell({id});

    expect([response.status, response.body.code]).toEqual([
      409,
      'idempotency_conflict',
    ]);
  });

  it('is refused when an imported order has it', async () => {
    const {sell, type} = await openBoxOffice();
    const {orderId} = await createPurchaseFixture(context, type);

    const response = await sell({id: orderId});

    expect([response.status, response.body.code]).toEqual([
      409,
      'idempotency_conflict',
    ]);
  });
});

describe('GET /orders/:id', () => {
  it('returns the sale', async () => {
    const {client, sell} = await openBoxOffice();
    const {body: sale} = await sell();

    const {body} = await client.get(`/orders/${sale.order.id}`);

    expect(body).toEqual(sale);
  });

  it('refuses a seller of another school', async () => {
    const {sell} = await openBoxOffice();
    const {body: sale} = await sell();
    const client = await createOtherSchoolSeller();

    expect((await client.get(`/orders/${sale.order.id}`)).status).toBe(403);
  });

  it('does not reveal an order of another channel', async () => {
    const {client, type} = await openBoxOffice();
    const {orderId} = await createPurchaseFixture(context, type);

    expect((await client.get(`/orders/${orderId}`)).status).toBe(404);
  });

  it('has no email once the buyer has deleted the account', async () => {
    const {client, sell, school} = await openBoxOffice();
    const buyer = await createUserFixture(context, school);
    const {body: sale} = await sell({buyerEmail: buyer.email});
    await context.createClient(buyer).delete('/me');

    const {body} = await client.get(`/orders/${sale.order.id}`);

    expect(body.order.buyerEmail).toBeNull();
  });
});

describe('POST /orders/:id/resolve', () => {
  it('returns a sale that was recorded', async () => {
    const {client, sell} = await openBoxOffice();
    const {body: sale} = await sell();

    const {body} = await client.post(`/orders/${sale.order.id}/resolve`);

    expect(body).toEqual(sale);
  });

  it('reports a sale that never arrived', async () => {
    const {client} = await openBoxOffice();

    const response = await client.post(`/orders/${createId()}/resolve`);

    expect([response.status, response.body.code]).toEqual([
      404,
      'payment_not_received',
    ]);
  });

  it('makes the server refuse a sale that arrives afterwards', async () => {
    const {client, sell} = await openBoxOffice();
    const id = createId();
    await client.post(`/orders/${id}/resolve`);

    const response = await sell({id});

    expect([response.status, response.body.code]).toEqual([
      409,
      'payment_closed',
    ]);
  });

  it('agrees with a concurrent sale on whether it was made', async () => {
    const {client, sell} = await openBoxOffice();
    const ids = Array.from({length: 20}, createId);

    const [sales, resolutions] = await Promise.all([
      Promise.all(ids.map(id => sell({id}))),
      Promise.all(ids.map(id => client.post(`/orders/${id}/resolve`))),
    ]);

    expect(resolutions.map(({ok}) => ok)).toEqual(sales.map(({ok}) => ok));
  });

  it('refuses a user without the boxoffice role', async () => {
    const {school} = await openBoxOffice();
    const client = context.createClient(
      await createUserFixture(context, school),
    );

    expect((await client.post(`/orders/${createId()}/resolve`)).status).toBe(
      403,
    );
  });

  it('refuses a seller of another school', async () => {
    const {sell} = await openBoxOffice();
    const {body: sale} = await sell();
    const client = await createOtherSchoolSeller();

    expect((await client.post(`/orders/${sale.order.id}/resolve`)).status).toBe(
      403,
    );
  });
});
