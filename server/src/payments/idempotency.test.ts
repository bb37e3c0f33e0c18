import {beforeEach, describe, expect, it} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createId} from '../ids.js';
import {createPlanFixture} from '../testing/planFixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();
const {cardProcessor} = context;

beforeEach(() => {
  cardProcessor.successfulCharges = [];
});

describe('a repeated id', () => {
  it('returns the first outcome and charges nothing', async () => {
    const {payInstallment} = await createPlanFixture(context);
    const id = createId();
    const first = await payInstallment(20_000, {id});

    const second = await payInstallment(20_000, {id}).expect(200);

    expect(second.body).toEqual(first.body);
    expect(cardProcessor.successfulCharges).toHaveLength(1);
  });

  it('charges once for ten concurrent copies', async () => {
    const {payInstallment, getPlan} = await createPlanFixture(context);
    const id = createId();

    await Promise.all(
      Array.from({length: 10}, () => payInstallment(1000, {id})),
    );

    expect(cardProcessor.successfulCharges).toHaveLength(1);
    expect((await getPlan()).paidCents).toBe(11_000);
  });

  it('repeats a decline without a second installment', async () => {
    const {payInstallment, getPlan} = await createPlanFixture(context);
    const options = {id: createId(), cardNumber: TEST_CARD_NUMBERS.declined};
    await payInstallment(1000, options);

    await payInstallment(1000, options).expect(402);

    expect((await getPlan()).installments).toHaveLength(2);
  });

  it.each([
    ['amount', 2000, TEST_CARD_NUMBERS.succeeds],
    ['card', 1000, '5555555555554444'],
  ])('conflicts when the %s differs', async (_, amountCents, cardNumber) => {
    const {payInstallment} = await createPlanFixture(context);
    const id = createId();
    await payInstallment(1000, {id});

    const {body} = await payInstallment(amountCents, {id, cardNumber});

    expect(body.code).toBe('idempotency_conflict');
  });

  it('conflicts when another user sends it', async () => {
    const first = await createPlanFixture(context);
    const second = await createPlanFixture(context);
    const id = createId();
    await first.payInstallment(1000, {id});

    const {body} = await second.payInstallment(1000, {id});

    expect(body.code).toBe('idempotency_conflict');
  });

  it('conflicts with an installment that the school recorded', async () => {
    const {payInstallment, getPlan} = await createPlanFixture(context);
    const {installments} = await getPlan();

    const {body} = await payInstallment(1000, {id: installments[0].id});

    expect(body.code).toBe('idempotency_conflict');
  });
});

describe('POST /installments/:id/resolve', () => {
  it.each([
    [TEST_CARD_NUMBERS.succeeds, 200],
    [TEST_CARD_NUMBERS.declined, 402],
  ])('repeats the lost response for card %s', async (cardNumber, status) => {
    const {payInstallment, client} = await createPlanFixture(context);
    const id = createId();
    const lost = await payInstallment(1000, {id, cardNumber});

    const {body} = await client
      .post(`/installments/${id}/resolve`)
      .expect(status);

    expect(body).toEqual(lost.body);
  });

  it('answers payment_not_received for an unknown id, each time', async () => {
    const {client} = await createPlanFixture(context);
    const path = `/installments/${createId()}/resolve`;
    await client.post(path).expect(404);

    const {body} = await client.post(path).expect(404);

    expect(body.code).toBe('payment_not_received');
  });

  it('refuses a request that arrives after its id was closed', async () => {
    const {payInstallment, client} = await createPlanFixture(context);
    const id = createId();
    await client.post(`/installments/${id}/resolve`);

    const {body} = await payInstallment(1000, {id}).expect(409);

    expect(body.code).toBe('payment_closed');
    expect(cardProcessor.successfulCharges).toEqual([]);
  });

  it('charges exactly the racing requests that it reports as received', async () => {
    const {payInstallment, client} = await createPlanFixture(context);

    const responsePairs = await Promise.all(
      Array.from({length: 20}, createId).map(id =>
        Promise.all([
          payInstallment(100, {id}),
          client.post(`/installments/${id}/resolve`),
        ]),
      ),
    );

    expect(responsePairs.map(([payment]) => payment.ok)).toEqual(
      responsePairs.map(([, resolution]) => resolution.ok),
    );
  });

  it("hides another user's installment", async () => {
    const {payInstallment} = await createPlanFixture(context);
    const {client} = await createPlanFixture(context);
    const id = createId();
    await payInstallment(1000, {id});

    const {body} = await client.post(`/installments/${id}/resolve`);

    expect(body.code).toBe('not_found');
  });
});

it('charges one of two concurrent $200.00 payments on a $200.00 balance', async () => {
  const {payInstallment} = await createPlanFixture(context);

  const responses = await Promise.all([
    payInstallment(20_000),
    payInstallment(20_000),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
  expect(cardProcessor.successfulCharges).toHaveLength(1);
});

describe('after a user has closed 300 unknown ids', () => {
  async function exhaustLimit() {
    const fixture = await createPlanFixture(context);
    for (let count = 0; count < 300; count++) {
      await fixture.client
        .post(`/installments/${createId()}/resolve`)
        .expect(404);
    }
    return fixture;
  }

  it('refuses to close another, which stays open', async () => {
    const {payInstallment, client} = await exhaustLimit();
    const id = createId();

    const {body} = await client.post(`/installments/${id}/resolve`);

    expect(body.code).toBe('rate_limited');
    await payInstallment(1000, {id}).expect(200);
  });

  it('still gives the outcome of a payment', async () => {
    const {payInstallment, client} = await exhaustLimit();
    const id = createId();
    await payInstallment(1000, {id});

    const {status} = await client.post(`/installments/${id}/resolve`);

    expect(status).toBe(200);
  });
});
