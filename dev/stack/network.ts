import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {setTimeout} from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 100;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Binds and releases port, and returns its number. Port 0 finds a free one. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Polls url until it answers with a 2xx status. Rejects when signal aborts. */
export async function waitForUrl(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  const isAnswering = () =>
    fetch(url, {method: 'HEAD', signal}).then(
      response => response.ok,
      () => false,
    );
  while (!(await isAnswering())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {signal});
  }
}
