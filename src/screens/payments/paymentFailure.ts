import {i18n} from '../../i18n';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {ApiError} from '../../services/ApiError';

const REASON_KEYS = {
  card_declined: 'notProcessed',
  payment_not_received: 'notReceived',
  payment_closed: 'notReceived',
  card_payments_unavailable: 'unavailable',
  too_many_declines: 'tooManyDeclines',
  invalid_amount: 'balanceChanged',
  plan_cancelled: 'planCancelled',
  storage_failed: 'storageFailed',
} as const;

function hasReason(code: string): code is keyof typeof REASON_KEYS {
  return code in REASON_KEYS;
}

/** The user's words for the error of a failed payment attempt. */
export function describePaymentFailure(error: ApiError) {
  const {declineMessage} = error.details;
  if (typeof declineMessage === 'string') {
    return {
      title: declineMessage,
      message: i18n.t('payments.failure.declined'),
    };
  }
  return {
    title: i18n.t('payments.failure.title'),
    message: hasReason(error.code)
      ? i18n.t(`payments.failure.${REASON_KEYS[error.code]}`)
      : getErrorMessage(error),
  };
}
