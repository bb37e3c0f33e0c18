import {SessionStorageError} from '../../hooks/auth/useSignIn';
import {i18n} from '../../i18n';
import {getErrorMessage} from '../../i18n/errorMessages';
import {getErrorCode} from '../../services/ApiError';
import {getAttemptsRemaining, getRetryAfterSeconds} from '../../services/auth';

interface CodeRejection {
  message: string;
  /** No further entry can succeed until another code is sent. */
  needsNewCode: boolean;
}

/** Undefined when the request failed for a reason other than the code. */
export function getCodeRejection(error: unknown): CodeRejection | undefined {
  const attemptsRemaining = getAttemptsRemaining(error);
  const errorCode = getErrorCode(error);
  if (errorCode === 'code_locked' || attemptsRemaining === 0) {
    return {message: i18n.t('auth.errors.codeLocked'), needsNewCode: true};
  }
  if (errorCode === 'code_expired') {
    return {message: i18n.t('auth.errors.codeExpired'), needsNewCode: true};
  }
  if (error instanceof SessionStorageError) {
    return {message: i18n.t('auth.errors.storageFailed'), needsNewCode: true};
  }
  if (attemptsRemaining !== undefined) {
    return {
      message: i18n.t('auth.errors.invalidCode', {count: attemptsRemaining}),
      needsNewCode: false,
    };
  }
  return undefined;
}

/** The user's words for a failed sign-in request. */
export function getSignInErrorMessage(error: unknown): string {
  const retryAfterSeconds = getRetryAfterSeconds(error);
  if (retryAfterSeconds !== undefined) {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return i18n.t('auth.errors.rateLimited', {count: minuteCount});
  }
  switch (getErrorCode(error)) {
    case 'mail_unavailable':
      return i18n.t('auth.errors.mailUnavailable');
    case 'school_inactive':
      return i18n.t('auth.errors.schoolInactive');
    default:
      return getErrorMessage(error);
  }
}
