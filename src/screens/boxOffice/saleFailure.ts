import type {SaleDetails} from '../../domain/sale';
import {i18n} from '../../i18n';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {ApiError} from '../../services/ApiError';
import {getShortages} from '../../services/orders';

const REASON_KEYS = {
  price_changed: 'priceChanged',
  invalid_ticket_type: 'typeRemoved',
  event_not_on_sale: 'eventClosed',
  payment_not_received: 'notReceived',
  payment_closed: 'notReceived',
  card_declined: 'notCharged',
  card_payments_unavailable: 'cardsUnavailable',
  storage_failed: 'storageFailed',
  invalid_request: 'invalidRequest',
} as const;

const CART_ERROR_CODES = ['sold_out', 'price_changed', 'invalid_ticket_type'];

function hasReason(code: string): code is keyof typeof REASON_KEYS {
  return code in REASON_KEYS;
}

function describeShortages(error: ApiError): string {
  return getShortages(error)
    .map(({name, remainingCount}) =>
      remainingCount === 0
        ? i18n.t('boxOffice.failure.noneLeft', {name})
        : i18n.t('boxOffice.failure.shortage', {name, count: remainingCount}),
    )
    .join(' ');
}

function describeCause(error: ApiError): {title: string; reason: string} {
  const {declineMessage} = error.details;
  if (typeof declineMessage === 'string') {
    return {
      title: declineMessage,
      reason: i18n.t('boxOffice.failure.declineAdvice'),
    };
  }
  if (error.code === 'sold_out') {
    return {
      title: i18n.t('boxOffice.soldOut'),
      reason: describeShortages(error),
    };
  }
  return {
    title: i18n.t('boxOffice.failure.title'),
    reason: hasReason(error.code)
      ? i18n.t(`boxOffice.failure.${REASON_KEYS[error.code]}`)
      : getErrorMessage(error),
  };
}

function describeMoney({method, tenderedCents}: SaleDetails) {
  if (method === 'card') {
    return i18n.t('boxOffice.failure.cardAdvice');
  }
  return tenderedCents > 0 ? i18n.t('boxOffice.failure.cashAdvice') : undefined;
}

/** The clerk's words for why a sale failed, and what that means for the money. */
export function describeSaleFailure(error: ApiError, details: SaleDetails) {
  const {title, reason} = describeCause(error);
  const message = [reason, describeMoney(details)].filter(Boolean).join(' ');
  return {title, message};
}

/** Whether the sale can succeed only after a change to the cart. */
export function isCartError(error: ApiError): boolean {
  return CART_ERROR_CODES.includes(error.code);
}
