import {setTimeout} from 'node:timers/promises';
import {
  PROCESSOR_TIMEOUT_MS,
  type CardProcessor,
  type ChargeIdentity,
  type ChargeOutcome,
  type ChargeRequest,
  type FinalChargeOutcome,
} from '../src/payments/cardProcessor.js';

export const TEST_CARD_NUMBERS = {
  succeeds: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  slow: '4000000000000259',
};

const DECLINE_MESSAGE_BY_CARD_NUMBER: Record<string, string> = {
  [TEST_CARD_NUMBERS.declined]: 'Your card was declined.',
  [TEST_CARD_NUMBERS.insufficientFunds]: 'Your card has insufficient funds.',
};

/** Charges every card except the test cards that are declined. */
export class FakeCardProcessor implements CardProcessor {
  /** How long the slow card keeps its request waiting. Tests shorten it. */
  timeoutMs = PROCESSOR_TIMEOUT_MS;
  /** Every charge that took money, oldest first. */
  successfulCharges: ChargeIdentity[] = [];
  private readonly outcomeByPaymentId = new Map<string, FinalChargeOutcome>();

  async chargeCard(request: ChargeRequest): Promise<ChargeOutcome> {
    const outcome =
      this.outcomeByPaymentId.get(request.paymentId) ??
      this.recordCharge(request);
    if (request.card.number === TEST_CARD_NUMBERS.slow) {
      await setTimeout(this.timeoutMs);
      return {status: 'pending'};
    }
    return outcome;
  }

  async resolveCharge({paymentId}: ChargeIdentity): Promise<ChargeOutcome> {
    const outcome = this.outcomeByPaymentId.get(paymentId) ?? {
      status: 'failed',
      declineMessage: null,
    };
    this.outcomeByPaymentId.set(paymentId, outcome);
    return outcome;
  }

  private recordCharge({paymentId, amountCents, card}: ChargeRequest) {
    const declineMessage = DECLINE_MESSAGE_BY_CARD_NUMBER[card.number];
    const outcome: FinalChargeOutcome = declineMessage
      ? {status: 'failed', declineMessage}
      : {status: 'succeeded', providerRef: paymentId};
    this.outcomeByPaymentId.set(paymentId, outcome);
    if (outcome.status === 'succeeded') {
      this.successfulCharges.push({paymentId, amountCents});
    }
    return outcome;
  }
}
