/** The code of a request that got no valid answer from the Homestand API. */
export const NO_RESPONSE = 'no_response';

/** Holds no part of the request, so no token or card data can reach a log. */
export class ApiError extends Error {
  readonly name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, or null when code is NO_RESPONSE. */
    readonly status: number | null = null,
    /** The error body's fields other than code and message. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** Whether the server definitely refused the request, so a retry cannot help. */
export function isClientError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status !== null && error.status < 500
  );
}
