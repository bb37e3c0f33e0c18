import {getErrorCode, NO_RESPONSE, type ApiError} from '../services/ApiError';
import {i18n} from '.';

/** The user's words for an error that any request can end in. */
export function getErrorMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case NO_RESPONSE:
      return i18n.t('common.errors.noResponse');
    case 'forbidden':
      return i18n.t('common.errors.forbidden');
    case 'rate_limited':
      return i18n.t('common.errors.rateLimited');
    default:
      return i18n.t('common.errors.unexpected');
  }
}

/** Why the server won't say how a payment ended. */
export function getRefusalReason(refusal: ApiError): string {
  switch (refusal.code) {
    case 'forbidden':
      return i18n.t('payments.refused.forbidden');
    case 'rate_limited':
      return i18n.t('payments.refused.rateLimited');
    default:
      return i18n.t('payments.refused.unexpected');
  }
}
