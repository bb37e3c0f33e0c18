/**
 * An expected failure. The API sends it as `{code, message, ...details}` with
 * `status`, and the operator commands print its message.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resource} ${id} was not found`);
}
