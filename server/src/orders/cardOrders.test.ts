import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {MINUTE_MS} from '../clock.js';
import {revokeRole} from '../roles/service.js';
import {createBoxOfficeFixture} from '../testing/boxOffice.js';
import {createUserFixture} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();
const contextWithoutProcessor = await createTestContext({cardProcessor: null});
const {cardProcessor} = context;
const {succeeds, declined, slow} = TEST_CARD_NUMBERS;

beforeEach(() => {
  cardProcessor.timeoutMs = 0;
  cardProcessor.successfulCharges = [];
});
afterEach(() => vi.restoreAllMocks());

async function sellByCard(number: string, options?) {
  const office = await createBoxOfficeFixture(context, options);
  const client = context.createClient(office.seller);
  const order = office.createCardOrder(number);
  const response = await client.post('/orders').send(order);
  return {...office, client, order, response};
}

async function runSettlement() {
  context.clock.advance(MINUTE_MS);
  await context.runJobs();
}

describe('an approved card', () => {
  it("is charged the server's total", async () => {
    await sellByCard(succeeds, {priceCents: 1250});

    expect(cardProcessor.successfulCharges).toMatchObject([
      {amountCents: 1250},
    ]);
  });

  it('completes the sale with its brand and last four digits', async () => {
    const {response} = await sellByCard(succeeds);

    expect(response.body).toMatchObject({
      order: {status: 'completed', cardBrand: 'Visa', cardLastFour: '4242'},
      tickets: [{status: 'valid'}],
    });
  });

  it('is charged once when the request is repeated', async () => {
    const {client, order, response} = await sellByCard(succeeds);

    const {body} = await client.post('/orders').send(order);

    expect(body).toEqual(response.body);
    expect(cardProcessor.successfulCharges).toHaveLength(1);
  });

  it('is not charged for a free order', async () => {
    const {response} = await sellByCard(succeeds, {priceCents: 0});

    expect(response.body.tickets).toHaveLength(1);
    expect(cardProcessor.successfulCharges).toEqual([]);
  });
});

describe('a declined card', () => {
  it("gets the processor's message", async () => {
    const {response} = await sellByCard(declined);

    expect(response.status).toBe(402);
    expect(response.body.declineMessage).toBe('Your card was declined.');
  });

  it('issues no tickets and releases the capacity', async () => {
    const {countRows, getSoldCount} = await sellByCard(declined);

    expect(await countRows('tickets')).toBe(0);
    expect(await getSoldCount()).toBe(0);
  });

  it('sends no email', async () => {
    const {order} = await sellByCard(declined);

    await context.runJobs();

    expect(context.mailer.listMessagesTo(order.buyerEmail)).toEqual([]);
  });

  it('is still declined when the order is resolved', async () => {
    const {client, order} = await sellByCard(declined);

    const response = await client.post(`/orders/${order.id}/resolve`);

    expect(response.status).toBe(402);
  });
});

describe('a pending card', () => {
  it('gets 202 and no tickets', async () => {
    const {response} = await sellByCard(slow);

    expect(response.status).toBe(202);
    expect(response.body.tickets).toEqual([]);
  });

  it('holds the capacity', async () => {
    const {client, createCashOrder} = await sellByCard(slow, {capacity: 1});

    const response = await client.post('/orders').send(createCashOrder());

    expect(response.body.code).toBe('sold_out');
  });

  it('is completed by the settlement job', async () => {
    const {client, order} = await sellByCard(slow);

    await runSettlement();

    const {body} = await client.get(`/orders/${order.id}`).expect(200);
    expect(body.tickets).toHaveLength(1);
  });

  it('releases the capacity if the processor never received the charge', async () => {
    vi.spyOn(cardProcessor, 'chargeCard').mockResolvedValue({
      status: 'pending',
    });
    const {getSoldCount} = await sellByCard(succeeds);

    await runSettlement();

    expect(await getSoldCount()).toBe(0);
  });

  it('is settled after the buyer has deleted the account', async () => {
    const {client, order, school} = await sellByCard(slow);
    const buyer = await createUserFixture(context, school, {
      email: order.buyerEmail,
    });
    await context.createClient(buyer).delete('/me').expect(204);

    await runSettlement();

    const {body} = await client.get(`/orders/${order.id}`);
    expect(body.order.status).toBe('completed');
  });
});

it('settles once when the request ends after the charge and before settling', async () => {
  const chargeCard = cardProcessor.chargeCard.bind(cardProcessor);
  vi.spyOn(cardProcessor, 'chargeCard').mockImplementation(async request => {
    await chargeCard(request);
    throw new Error('The process ended');
  });
  const {countRows} = await sellByCard(succeeds);

  await Promise.all([runSettlement(), runSettlement()]);

  expect(await countRows('tickets')).toBe(1);
  expect(cardProcessor.successfulCharges).toHaveLength(1);
});

it('refuses a card order without a card, and takes no capacity', async () => {
  const {seller, createCardOrder, getSoldCount} =
    await createBoxOfficeFixture(context);
  const order = createCardOrder(succeeds, {card: undefined});

  await context.createClient(seller).post('/orders').send(order).expect(400);

  expect(await getSoldCount()).toBe(0);
});

it("reports a sale as completed when the seller's role is revoked during the charge", async () => {
  const {seller, school, createCardOrder} =
    await createBoxOfficeFixture(context);
  vi.spyOn(cardProcessor, 'chargeCard').mockImplementation(async () => {
    await revokeRole(context.pool, {
      email: seller.email,
      schoolId: school.id,
      role: 'boxoffice',
    });
    return {status: 'succeeded', providerRef: 'reference'};
  });

  const response = await context
    .createClient(seller)
    .post('/orders')
    .send(createCardOrder(succeeds));

  expect(response.status).toBe(200);
});

describe('without a card processor', () => {
  it('refuses a card', async () => {
    const {seller, createCardOrder} = await createBoxOfficeFixture(
      contextWithoutProcessor,
    );

    const response = await contextWithoutProcessor
      .createClient(seller)
      .post('/orders')
      .send(createCardOrder(succeeds));

    expect([response.status, response.body.code]).toEqual([
      503,
      'card_payments_unavailable',
    ]);
  });

  it('still sells for cash', async () => {
    const {seller, createCashOrder} = await createBoxOfficeFixture(
      contextWithoutProcessor,
    );

    const response = await contextWithoutProcessor
      .createClient(seller)
      .post('/orders')
      .send(createCashOrder());

    expect(response.status).toBe(200);
  });
});
