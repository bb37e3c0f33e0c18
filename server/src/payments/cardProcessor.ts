import type {Card} from './schemas.js';

/** With no answer in this time, a charge is pending. */
export const PROCESSOR_TIMEOUT_MS = 10_000;

export interface ChargeIdentity {
  /** Repeating a `paymentId` never charges twice. */
  paymentId: string;
  amountCents: number;
}

export interface ChargeRequest extends ChargeIdentity {
  card: Card;
}

export type FinalChargeOutcome =
  | {status: 'succeeded'; providerRef: string}
  /** `declineMessage` is null when the charge never reached the card's bank. */
  | {status: 'failed'; declineMessage: string | null};

export type ChargeOutcome = FinalChargeOutcome | {status: 'pending'};

/**
 * Both methods finish within `PROCESSOR_TIMEOUT_MS`. A rejection means that the
 * outcome is unknown, as `pending` does, and its error holds no card data.
 */
export interface CardProcessor {
  chargeCard(request: ChargeRequest): Promise<ChargeOutcome>;
  /**
   * The outcome of an earlier `chargeCard`. If the processor has not received
   * it, this closes `paymentId`, so that a late arrival cannot charge the card.
   */
  resolveCharge(charge: ChargeIdentity): Promise<ChargeOutcome>;
}
