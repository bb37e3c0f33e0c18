import {AxiosHeaders, type AxiosAdapter} from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createErrorResponse(
  status: number,
  code: string,
  details = {},
): FakeResponse {
  return {status, body: {code, message: code, ...details}};
}

/** Scripted API responses, keyed by method and path, such as 'GET /me'. */
export class FakeApi {
  private readonly handlers = new Map<string, Handler>();
  private readonly requests: FakeRequest[] = [];
  private overridingResponse: FakeResponse | undefined;

  on(route: string, response: FakeResponse | Handler): void {
    this.handlers.set(
      route,
      typeof response === 'function' ? response : () => response,
    );
  }

  /** Answers every route with response, as a proxy in the way would. */
  overrideAll(response: FakeResponse | undefined): void {
    this.overridingResponse = response;
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(
      ({method, path}) => `${method} ${path}` === route,
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    const [path = '', queryString] = (config.url ?? '').split('?');
    const request = {
      method: (config.method ?? 'get').toUpperCase(),
      path,
      query: {
        ...Object.fromEntries(new URLSearchParams(queryString)),
        ...config.params,
      },
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);

    const handler = this.handlers.get(`${request.method} ${path}`);
    const {status, body, headers} =
      this.overridingResponse ??
      (await handler?.(request)) ??
      createErrorResponse(404, 'not_found');
    return {
      status: status ?? (body === undefined ? 204 : 200),
      statusText: '',
      data: typeof body === 'object' ? JSON.stringify(body) : (body ?? ''),
      headers: new AxiosHeaders(headers),
      config,
    };
  };
}
