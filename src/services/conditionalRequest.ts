import type {z} from 'zod';
import type {ApiClient} from './apiClient';

export interface ConditionalOptions {
  etag: string | null;
  signal: AbortSignal;
}

/** Null means that the stored copy is current. */
export type ConditionalResult<Data> = {data: Data; etag: string | null} | null;

/** GETs url with If-None-Match, and validates the body against schema. */
export async function fetchIfChanged<Data>(
  api: ApiClient,
  url: string,
  schema: z.ZodType<Data>,
  {etag, signal}: ConditionalOptions,
): Promise<ConditionalResult<Data>> {
  const response = await api.get(url, {
    signal,
    headers: etag ? {'If-None-Match': etag} : {},
  });
  if (response.status === 304) {
    return null;
  }
  return {
    data: schema.parse(response.data),
    etag: response.headers.etag ?? null,
  };
}
