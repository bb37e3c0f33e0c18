import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createLogger} from '../logger.js';
import {PaymentSwitch, sendSwitchError} from '../testing/paymentSwitch.js';
import {createCard} from '../testing/planFixtures.js';
import {HyperswitchProcessor} from './hyperswitchProcessor.js';

const paymentSwitch = await PaymentSwitch.start();
const CHARGE = {paymentId: 'payment-1', amountCents: 2500, card: createCard()};
const SUCCEEDED = {status: 'succeeded', providerRef: 'payment-1'};
const NOT_CHARGED = {status: 'failed', declineMessage: null};

function createProcessor(overrides = {}) {
  const {url, apiKey} = paymentSwitch;
  const logger = createLogger('silent');
  return new HyperswitchProcessor({url, apiKey, logger, ...overrides});
}

const processor = createProcessor();

beforeEach(() => paymentSwitch.reset());
afterAll(() => paymentSwitch.stop());

describe('chargeCard', () => {
  it('sends the documented request', async () => {
    await createProcessor({url: `${paymentSwitch.url}/`}).chargeCard(CHARGE);

    expect(paymentSwitch.requests).toEqual([
      {
        method: 'POST',
        url: '/payments',
        body: {
          payment_id: 'payment-1',
          amount: 2500,
          currency: 'USD',
          confirm: true,
          capture_method: 'automatic',
          authentication_type: 'no_three_ds',
          payment_method: 'card',
          payment_method_data: {
            card: {
              card_number: '4242424242424242',
              card_exp_month: '08',
              card_exp_year: '2039',
              card_cvc: '737',
            },
          },
        },
      },
    ]);
  });

  it.each([
    ['succeeded', SUCCEEDED],
    ['cancelled', NOT_CHARGED],
    ['expired', NOT_CHARGED],
    ['processing', {status: 'pending'}],
    ['requires_merchant_action', {status: 'pending'}],
  ])('maps the status %s', async (status, expected) => {
    paymentSwitch.chargeResult = {status};

    expect(await processor.chargeCard(CHARGE)).toEqual(expected);
  });

  it('returns the message of a decline', async () => {
    const card = createCard(TEST_CARD_NUMBERS.declined);

    expect(await processor.chargeCard({...CHARGE, card})).toEqual({
      status: 'failed',
      declineMessage: 'Do not honor',
    });
  });

  it.each([
    ['Card 4242 4242 4242 4242 is blocked', 'Card •••• is blocked'],
    ['Bad\u0000card', 'Bad card'],
    [undefined, 'Your card was declined.'],
  ])('turns the decline message %j into %j', async (message, expected) => {
    paymentSwitch.chargeResult = {status: 'failed', error_message: message};

    expect(await processor.chargeCard(CHARGE)).toMatchObject({
      declineMessage: expected,
    });
  });

  it.each([
    'requires_payment_method',
    'requires_confirmation',
    'requires_customer_action',
    'requires_capture',
  ])('cancels a payment that ends in %s', async status => {
    paymentSwitch.chargeResult = {status};

    expect(await processor.chargeCard(CHARGE)).toEqual(NOT_CHARGED);
    expect(paymentSwitch.listStatuses()).toEqual(['cancelled']);
  });

  it('retrieves the first outcome of a duplicate', async () => {
    await processor.chargeCard(CHARGE);

    expect(await processor.chargeCard(CHARGE)).toEqual(SUCCEEDED);
    expect(paymentSwitch.requests.at(-1)?.url).toBe(
      '/payments/payment-1?force_sync=true',
    );
  });

  it('fails a charge whose card the switch refuses as malformed', async () => {
    paymentSwitch.intercept = ({body}, response, next) =>
      body?.confirm ? sendSwitchError(response, 400, 'IR_06') : next();

    expect(await processor.chargeCard(CHARGE)).toEqual(NOT_CHARGED);
  });

  it('fails a charge when the API key is refused', async () => {
    const misconfigured = createProcessor({apiKey: 'wrong-key'});

    expect(await misconfigured.chargeCard(CHARGE)).toEqual(NOT_CHARGED);
  });

  it('fails a charge when the switch is not listening', async () => {
    const stoppedSwitch = await PaymentSwitch.start();
    await stoppedSwitch.stop();

    const outcome = await createProcessor({url: stoppedSwitch.url}).chargeCard(
      CHARGE,
    );

    expect(outcome).toEqual(NOT_CHARGED);
  });

  it('rejects when no answer comes within timeoutMs', async () => {
    paymentSwitch.intercept = () => {};

    await expect(
      createProcessor({timeoutMs: 50}).chargeCard({...CHARGE, paymentId: 'p2'}),
    ).rejects.toMatchObject({name: 'TimeoutError'});
  });

  it('rejects when the connection drops after the request', async () => {
    paymentSwitch.intercept = request => request.socket.destroy();

    await expect(processor.chargeCard(CHARGE)).rejects.toThrow('fetch failed');
  });

  it.each([200, 500, 502])(
    'rejects status %d with a body that is not JSON, without quoting it',
    async status => {
      paymentSwitch.intercept = (_request, response) =>
        response.status(status).send(`<p>${CHARGE.card.number}</p>`);

      await expect(processor.chargeCard(CHARGE)).rejects.toEqual(
        new Error(
          `The payment switch answered status ${status}, code undefined, without a payment`,
        ),
      );
    },
  );

  it('does not follow a redirect', async () => {
    paymentSwitch.intercept = (_request, response) =>
      response.redirect(307, '/moved');

    await expect(processor.chargeCard(CHARGE)).rejects.toThrow('fetch failed');
    expect(paymentSwitch.requests.map(({url}) => url)).not.toContain('/moved');
  });
});

describe('resolveCharge', () => {
  it('returns the outcome of an earlier charge', async () => {
    await processor.chargeCard(CHARGE);

    expect(await processor.resolveCharge(CHARGE)).toEqual(SUCCEEDED);
  });

  it('closes an unknown id, so that a late charge takes no money', async () => {
    const resolvedOutcome = await processor.resolveCharge(CHARGE);
    const lateOutcome = await processor.chargeCard(CHARGE);

    expect([resolvedOutcome, lateOutcome]).toEqual([NOT_CHARGED, NOT_CHARGED]);
    expect(paymentSwitch.listStatuses()).toEqual(['cancelled']);
  });

  it('rejects when the charge arrives between the lookup and the closing', async () => {
    paymentSwitch.intercept = async ({body}, _response, next) => {
      if (body?.confirm === false) {
        await processor.chargeCard(CHARGE);
      }
      next();
    };

    await expect(processor.resolveCharge(CHARGE)).rejects.toThrow('HE_01');
  });

  it('does not take a 404 from a proxy for an unknown id', async () => {
    paymentSwitch.intercept = (_request, response) => response.sendStatus(404);

    await expect(processor.resolveCharge(CHARGE)).rejects.toThrow('status 404');
  });
});
