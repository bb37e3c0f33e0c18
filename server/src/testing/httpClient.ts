interface RequestOptions {
  token?: string;
  /** Sent as JSON in a POST. Without it, the request is a GET. */
  body?: unknown;
}

/** Sends a request to a server that runs as a process of its own. */
export function sendRequest(
  url: string,
  {token, body}: RequestOptions = {},
): Promise<Response> {
  return fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && {authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify(body),
  });
}

/** Returns the response's body, and throws unless its status is 200. */
export async function fetchText(
  url: string,
  options?: RequestOptions,
): Promise<string> {
  const response = await sendRequest(url, options);
  const text = await response.text();
  if (response.status !== 200) {
    throw new Error(`${url} answered status ${response.status}: ${text}`);
  }
  return text;
}
