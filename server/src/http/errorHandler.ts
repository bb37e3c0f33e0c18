import type {ErrorRequestHandler} from 'express';
import {ApiError} from '../apiError.js';
import {
  isTransientDatabaseError,
  isUnstorableTextError,
} from '../database/errors.js';
import type {Logger} from '../logger.js';

/**
 * Converts an error that the request caused. The original message is dropped,
 * because a JSON syntax error quotes the body, which can hold card data.
 */
function convertRequestError(error: unknown): ApiError | null {
  if (isUnstorableTextError(error)) {
    return new ApiError(
      400,
      'invalid_request',
      'A text value contains a character that cannot be stored',
    );
  }
  const {status = 500} = error as {status?: number};
  if (status === 413) {
    return new ApiError(413, 'body_too_large', 'The body exceeds 256 KB');
  }
  if (status >= 400 && status < 500) {
    return new ApiError(
      status,
      'invalid_request',
      'The URL is malformed, or the body is not UTF-8 JSON',
    );
  }
  return null;
}

function convertServerError(error: unknown): ApiError {
  return isTransientDatabaseError(error)
    ? new ApiError(503, 'service_unavailable', 'The database is unavailable')
    : new ApiError(500, 'internal_error', 'An unexpected error occurred');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const expectedError =
      error instanceof ApiError ? error : convertRequestError(error);
    if (!expectedError) {
      logger.error({err: error}, 'Request failed');
    }
    const {status, code, message, details} =
      expectedError ?? convertServerError(error);
    if (typeof details.retryAfterSeconds === 'number') {
      response.setHeader('Retry-After', details.retryAfterSeconds);
    }
    response.status(status).json({code, message, ...details});
  };
}
