import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../clock.js';
import {createId} from '../ids.js';
import {createSellerClients} from '../testing/boxOffice.js';
import {createPurchaseFixture, createUserFixture} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();

const {openBoxOffice, createOtherSchoolSeller} = createSellerClients(context);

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
    const {postOrder} = await openBoxOffice();
    const id = createId();
    await postOrder({id});

    const response = await postOrder({id});

    expect([response.status, response.body.code]).toEqual([
      409,
      'idempotency_conflict',
    ]);
  });

  it('is refused when an imported order has it', async () => {
    const {postOrder, type} = await openBoxOffice();
    const {orderId} = await createPurchaseFixture(context, type);

    const response = await postOrder({id: orderId});

    expect([response.status, response.body.code]).toEqual([
      409,
      'idempotency_conflict',
    ]);
  });
});

describe('GET /orders/:id', () => {
  it('returns the sale', async () => {
    const {client, postOrder} = await openBoxOffice();
    const {body: sale} = await postOrder();

    const {body} = await client.get(`/orders/${sale.order.id}`);

    expect(body).toEqual(sale);
  });

  it('refuses a seller of another school', async () => {
    const {postOrder} = await openBoxOffice();
    const {body: sale} = await postOrder();
    const client = await createOtherSchoolSeller();

    expect((await client.get(`/orders/${sale.order.id}`)).status).toBe(403);
  });

  it('does not reveal an order of another channel', async () => {
    const {client, type} = await openBoxOffice();
    const {orderId} = await createPurchaseFixture(context, type);

    expect((await client.get(`/orders/${orderId}`)).status).toBe(404);
  });

  it('has no email once the buyer has deleted the account', async () => {
    const {client, postOrder, school} = await openBoxOffice();
    const buyer = await createUserFixture(context, school);
    const {body: sale} = await postOrder({buyerEmail: buyer.email});
    await context.createClient(buyer).delete('/me');

    const {body} = await client.get(`/orders/${sale.order.id}`);

    expect(body.order.buyerEmail).toBeNull();
  });
});

describe('POST /orders/:id/resolve', () => {
  it('returns a sale that was recorded', async () => {
    const {client, postOrder} = await openBoxOffice();
    const {body: sale} = await postOrder();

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
    const {client, postOrder} = await openBoxOffice();
    const id = createId();
    await client.post(`/orders/${id}/resolve`);

    const response = await postOrder({id});

    expect([response.status, response.body.code]).toEqual([
      409,
      'payment_closed',
    ]);
  });

  it('agrees with a concurrent sale on whether it was made', async () => {
    const {client, postOrder} = await openBoxOffice();
    const ids = Array.from({length: 20}, createId);

    const [sales, resolutions] = await Promise.all([
      Promise.all(ids.map(id => postOrder({id}))),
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
    const {postOrder} = await openBoxOffice();
    const {body: sale} = await postOrder();
    const client = await createOtherSchoolSeller();

    expect((await client.post(`/orders/${sale.order.id}/resolve`)).status).toBe(
      403,
    );
  });
});
