import {ApiError} from '../apiError.js';

export function createIdempotencyConflictError(id: string): ApiError {
  return new ApiError(
    409,
    'idempotency_conflict',
    `id ${id} was already used for a different request`,
  );
}

/** `declineMessage` is null when the charge never reached the card's bank. */
export function createDeclineError(declineMessage: string | null): ApiError {
  return new ApiError(402, 'card_declined', 'The card was not charged', {
    declineMessage,
  });
}
