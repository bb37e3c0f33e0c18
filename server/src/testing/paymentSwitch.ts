import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type RequestHandler, type Response} from 'express';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';

const API_KEY = 'test-api-key';

interface SwitchPayment {
  payment_id: string;
  amount: number;
  status: string;
  error_message?: string;
}

export function sendSwitchError(
  response: Response,
  status: number,
  code: string,
): void {
  response
    .status(status)
    .json({error: {type: 'invalid_request', message: code, code}});
}

/** A loopback HTTP server that follows the payment switch's contract. */
export class PaymentSwitch {
  readonly apiKey = API_KEY;
  url = '';
  readonly payments = new Map<string, SwitchPayment>();
  requests: {method: string; url: string; body: unknown}[] = [];
  /** Overrides the result of each confirmed payment. */
  chargeResult: Partial<SwitchPayment> = {};
  /** Sees each request first; it can answer, delay or pass the request on. */
  intercept: RequestHandler | undefined;
  /** Runs after a card is charged. The response waits for it. */
  onCharge: (() => Promise<unknown>) | undefined;

  private readonly server = this.createApp().listen(0, '127.0.0.1');

  static async start(): Promise<PaymentSwitch> {
    const paymentSwitch = new PaymentSwitch();
    await once(paymentSwitch.server, 'listening');
    const {port} = paymentSwitch.server.address() as AddressInfo;
    paymentSwitch.url = `http://127.0.0.1:${port}`;
    return paymentSwitch;
  }

  reset(): void {
    this.payments.clear();
    this.requests = [];
    this.chargeResult = {};
    this.intercept = undefined;
    this.onCharge = undefined;
  }

  listStatuses(): string[] {
    return [...this.payments.values()].map(payment => payment.status);
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private getChargeResult(cardNumber: string) {
    return cardNumber === TEST_CARD_NUMBERS.declined
      ? {status: 'failed', error_message: 'Do not honor'}
      : {status: 'succeeded', ...this.chargeResult};
  }

  private createApp() {
    const app = express().use(express.json());

    app.use((request, response, next) => {
      const {method, url, body} = request;
      this.requests.push({method, url, body});
      if (request.get('api-key') !== API_KEY) {
        return sendSwitchError(response, 401, 'IR_01');
      }
      return this.intercept ? this.intercept(request, response, next) : next();
    });

    app.post('/payments', async ({body}, response) => {
      const {payment_id, amount, confirm} = body;
      if (this.payments.has(payment_id)) {
        return sendSwitchError(response, 400, 'HE_01');
      }
      const result = confirm
        ? this.getChargeResult(body.payment_method_data.card.card_number)
        : {status: 'requires_payment_method'};
      const payment = {payment_id, amount, ...result};
      this.payments.set(payment_id, payment);
      if (confirm) {
        await this.onCharge?.();
      }
      response.json(payment);
    });

    app.get('/payments/:id', ({params}, response) => {
      const payment = this.payments.get(params.id);
      if (!payment) {
        return sendSwitchError(response, 404, 'HE_02');
      }
      response.json(payment);
    });

    app.post('/payments/:id/cancel', ({params}, response) => {
      const payment = this.payments.get(params.id);
      if (!payment?.status.startsWith('requires_')) {
        return sendSwitchError(response, 400, 'IR_16');
      }
      payment.status = 'cancelled';
      response.json(payment);
    });

    return app;
  }
}
