import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import {z} from 'zod';
import type {NetworkService} from '../platform/network';
import {ApiError, NO_RESPONSE} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const BODILESS_STATUSES = [204, 304];

const errorBodySchema = z.looseObject({code: z.string(), message: z.string()});

export type ApiClient = AxiosInstance;

interface Authentication {
  getToken(): Promise<string | null>;
  onUnauthorized(): void;
}

/** Enforces config.timeout by aborting: the native timeout misses a stalled connect. */
function addAbortTimeout(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, config.timeout);
    config.signal?.addEventListener?.('abort', abortRequest);
    try {
      return await adapter({...config, signal: controller.signal});
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', abortRequest);
    }
  };
}

/** A body that is not this API's JSON, such as a Wi-Fi login page, is no response. */
function getResponseError({status, data}: AxiosResponse): ApiError | undefined {
  const hasJsonBody = typeof data === 'object' && data !== null;
  if (BODILESS_STATUSES.includes(status) || (status < 300 && hasJsonBody)) {
    return undefined;
  }
  const errorBody = errorBodySchema.safeParse(data);
  if (!errorBody.success) {
    return new ApiError(NO_RESPONSE, `status ${status} has no API body`);
  }
  const {code, message, ...details} = errorBody.data;
  return new ApiError(code, message, status, details);
}

/** Creates a client whose requests reject with ApiError only. */
export function createApiClient(
  network: NetworkService,
  authentication?: Authentication,
): ApiClient {
  const client = axios.create({
    baseURL: network.apiUrl,
    adapter: addAbortTimeout(network.httpAdapter),
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  client.interceptors.request.use(async config => {
    const token = await authentication?.getToken();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });

  client.interceptors.response.use(
    response => {
      const error = getResponseError(response);
      if (error?.status === 401 && error.code === 'unauthorized') {
        authentication?.onUnauthorized();
      }
      return error ? Promise.reject(error) : response;
    },
    (error: Error) => Promise.reject(new ApiError(NO_RESPONSE, error.message)),
  );

  return client;
}
