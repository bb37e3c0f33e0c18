import type {
  CardProcessor,
  ChargeOutcome,
  ChargeRequest,
} from '../src/payments/cardProcessor.js';

const DECLINE_MESSAGE_BY_CARD_NUMBER: Record<string, string> = {
  '4000000000000002': 'Your card was declined.',
  '4000000000009995': 'Your card has insufficient funds.',
};

export class FakeCardProcessor implements CardProcessor {
  private readonly outcomeByPaymentId = new Map<string, ChargeOutcome>();

  async chargeCard({paymentId, card}: ChargeRequest): Promise<ChargeOutcome> {
    const declineMessage = DECLINE_MESSAGE_BY_CARD_NUMBER[card.number];
    const outcome: ChargeOutcome =
      this.outcomeByPaymentId.get(paymentId) ??
      (declineMessage
        ? {status: 'declined', declineMessage}
        : {status: 'succeeded', providerRef: paymentId});
    this.outcomeByPaymentId.set(paymentId, outcome);
    return outcome;
  }

  async findCharge(paymentId: string): Promise<ChargeOutcome | null> {
    return this.outcomeByPaymentId.get(paymentId) ?? null;
  }
}
