import supertest from 'supertest';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../clock.js';
import {createId} from '../ids.js';
import {createLogger} from '../logger.js';
import {createDeferred} from '../testing/deferred.js';
import {PaymentSwitch, sendSwitchError} from '../testing/paymentSwitch.js';
import {createCard, createPlanFixture} from '../testing/planFixtures.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {createTestContext} from '../testing/testContext.js';
import {PROCESSOR_TIMEOUT_MS} from './cardProcessor.js';
import {HyperswitchProcessor} from './hyperswitchProcessor.js';

const paymentSwitch = await PaymentSwitch.start();
const {url, apiKey} = paymentSwitch;
const context = await createTestContext({
  cardProcessor: new HyperswitchProcessor({
    url,
    apiKey,
    logger: createLogger('silent'),
  }),
});

beforeEach(async () => {
  // Settles what an earlier test left pending.
  paymentSwitch.reset();
  await runJobsAfter(DAY_MS);
  paymentSwitch.reset();
});
afterAll(() => paymentSwitch.stop());

async function runJobsAfter(durationMs: number) {
  context.clock.advance(durationMs);
  await context.runJobs();
}

/** A plan with a $200.00 payment that the bank is still processing. */
async function createPendingPayment() {
  const fixture = await createPlanFixture(context);
  paymentSwitch.chargeResult = {status: 'processing'};
  const response = await fixture.payInstallment(20_000);
  const [payment] = paymentSwitch.payments.values();
  return {...fixture, response, payment};
}

/** Holds the switch's response to a charge, after it has taken the money. */
function holdChargeResponse() {
  const [arrival, release] = [createDeferred(), createDeferred()];
  paymentSwitch.onCharge = () => {
    arrival.resolve();
    return release.promise;
  };
  return {arrival: arrival.promise, release: release.resolve};
}

describe('a pending payment', () => {
  it('is answered with 202 and leaves paidCents', async () => {
    const {response} = await createPendingPayment();

    expect(response.status).toBe(202);
    expect(response.body.plan).toMatchObject({
      paidCents: 10_000,
      pendingCents: 20_000,
    });
  });

  it('counts against the balance', async () => {
    const {payInstallment} = await createPendingPayment();

    const {body} = await payInstallment(100);

    expect(body).toMatchObject({code: 'invalid_amount', balanceCents: 0});
  });

  it('results from a 5xx answer of the switch', async () => {
    const {payInstallment} = await createPlanFixture(context);
    paymentSwitch.intercept = (_request, response) =>
      sendSwitchError(response, 500, 'HE_00');

    expect((await payInstallment(100)).status).toBe(202);
  });
});

describe('the settlement job', () => {
  it.each([
    ['succeeded', {paidCents: 30_000, pendingCents: 0}],
    ['failed', {paidCents: 10_000, pendingCents: 0}],
    ['processing', {paidCents: 10_000, pendingCents: 20_000}],
  ])('applies the status %s', async (status, expected) => {
    const {payment, getPlan} = await createPendingPayment();
    payment.status = status;

    await runJobsAfter(PROCESSOR_TIMEOUT_MS);

    expect(await getPlan()).toMatchObject(expected);
  });

  it('leaves a charge alone while its request can still answer', async () => {
    await createPendingPayment();

    await runJobsAfter(PROCESSOR_TIMEOUT_MS - 1);

    expect(paymentSwitch.requests).toHaveLength(1);
  });

  it('asks again after the switch was unavailable', async () => {
    const {payment, getPlan} = await createPendingPayment();
    payment.status = 'succeeded';
    paymentSwitch.intercept = (_request, response) => response.sendStatus(503);
    await runJobsAfter(MINUTE_MS);
    paymentSwitch.intercept = undefined;

    await runJobsAfter(MINUTE_MS);

    expect((await getPlan()).status).toBe('paid_off');
  });

  it('counts a charge once when it settles before the request does', async () => {
    const {payInstallment} = await createPlanFixture(context);
    const {arrival, release} = holdChargeResponse();
    const request = Promise.resolve(payInstallment(5000));
    await arrival;

    await runJobsAfter(PROCESSOR_TIMEOUT_MS);
    release();

    expect((await request).body.plan.paidCents).toBe(15_000);
  });

  it('prevents a charge that is still on its way to the switch', async () => {
    const {payInstallment} = await createPlanFixture(context);
    paymentSwitch.intercept = async ({body}, _response, next) => {
      if (body?.confirm) {
        await runJobsAfter(PROCESSOR_TIMEOUT_MS);
      }
      next();
    };

    const {body} = await payInstallment(5000);

    expect(body).toMatchObject({code: 'card_declined', declineMessage: null});
    expect(paymentSwitch.listStatuses()).toEqual(['cancelled']);
  });

  it('settles once the charge of a server that was killed', async () => {
    // The other process reads the system clock.
    context.clock.set(new Date());
    const {fan, planId, getPlan} = await createPlanFixture(context);
    const server = await startServerProcess('src/main.ts', {
      DATABASE_URL: context.settings.DATABASE_URL,
      CARD_PROCESSOR_URL: url,
      CARD_PROCESSOR_API_KEY: apiKey,
    });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    paymentSwitch.onCharge = () => server.stop('SIGKILL');
    const request = supertest(server.url)
      .post(`/plans/${planId}/installments`)
      .auth(fan.token, {type: 'bearer'})
      .send({id: createId(), amountCents: 5000, card: createCard()});
    await expect(request).rejects.toThrow();

    await runJobsAfter(5 * MINUTE_MS);
    await runJobsAfter(5 * MINUTE_MS);

    expect(await getPlan()).toMatchObject({paidCents: 15_000, pendingCents: 0});
    expect(paymentSwitch.listStatuses()).toEqual(['succeeded']);
  }, 90_000);
});

it('holds no database connection while it waits for the switch', async () => {
  const {payInstallment} = await createPlanFixture(context);
  const {arrival, release} = holdChargeResponse();
  const request = Promise.resolve(payInstallment(5000));
  await arrival;

  const busyCount = context.pool.totalCount - context.pool.idleCount;
  release();
  await request;

  expect(busyCount).toBe(0);
});
