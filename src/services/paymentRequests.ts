import type {AxiosResponse} from 'axios';
import type {z} from 'zod';
import {ApiError, getErrorCode, isClientError} from './ApiError';
import type {ApiClient} from './apiClient';

const PENDING_STATUS = 202;

/** The only errors of a resolve request that say how the payment ended. */
const FINAL_ERROR_CODES = ['card_declined', 'payment_not_received'];

/** The API of something that is paid once per client-generated id. */
export interface PaymentEndpoint<Details, Result> {
  resultSchema: z.ZodType<Result>;
  getSubmitPath(details: Details): string;
  getResolvePath(id: string): string;
}

/**
 * 'failed' is certain: nothing was or will be charged. Any doubt is 'checking',
 * with a refusal if the server answered the last check with an unexpected 4xx.
 */
export type PaymentOutcome<Result> =
  | {status: 'checking'; refusal?: ApiError}
  | {status: 'succeeded'; result: Result}
  | {status: 'failed'; error: ApiError};

async function getOutcome<Result>(
  request: Promise<AxiosResponse>,
  resultSchema: z.ZodType<Result>,
  isFinalError: (error: ApiError) => boolean,
): Promise<PaymentOutcome<Result>> {
  try {
    const {status, data} = await request;
    return status === PENDING_STATUS
      ? {status: 'checking'}
      : {status: 'succeeded', result: resultSchema.parse(data)};
  } catch (error) {
    if (error instanceof ApiError && isFinalError(error)) {
      return {status: 'failed', error};
    }
    return {
      status: 'checking',
      refusal: isClientError(error) ? error : undefined,
    };
  }
}

/** Never rejects. */
export function sendPayment<Details, Result>(
  api: ApiClient,
  endpoint: PaymentEndpoint<Details, Result>,
  details: Details,
  body: {id: string},
): Promise<PaymentOutcome<Result>> {
  return getOutcome(
    api.post(endpoint.getSubmitPath(details), body),
    endpoint.resultSchema,
    error =>
      getErrorCode(error) === 'card_payments_unavailable' ||
      isClientError(error),
  );
}

/**
 * Asks how the payment ended. If its request has not arrived, the server closes
 * the id, so a late arrival cannot charge the card. Never rejects.
 */
export function resolvePayment<Details, Result>(
  api: ApiClient,
  endpoint: PaymentEndpoint<Details, Result>,
  id: string,
): Promise<PaymentOutcome<Result>> {
  return getOutcome(
    api.post(endpoint.getResolvePath(id)),
    endpoint.resultSchema,
    error => FINAL_ERROR_CODES.includes(error.code),
  );
}
