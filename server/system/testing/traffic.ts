import {setTimeout} from 'node:timers/promises';
import {createScanFixture} from '../../src/testing/gateFixtures.js';
import {sendRequest} from '../../src/testing/httpClient.js';

const CLIENT_COUNT = 3;
const RETRY_DELAY_MS = 20;

export async function sendJson(url: string, body: unknown, token?: string) {
  const response = await sendRequest(url, {token, body});
  const text = await response.text();
  return {status: response.status, body: text ? JSON.parse(text) : undefined};
}

/**
 * Sells and uploads scans until it is stopped. As the app does, it repeats a
 * request that fails, with the same id, and tries each of `urls` in turn.
 */
export function startTraffic(
  context,
  {boxOffice, gateUser, tickets},
  urls: string[],
) {
  const unscannedTickets = [...tickets];
  let isStopping = false;
  const traffic = {
    /** The acknowledged sales and scans. */
    sales: [],
    scans: [],
    /** The status of each failed attempt, or 0 where no response came. */
    failureStatuses: [],
    async stop() {
      isStopping = true;
      await Promise.all(clients);
    },
  };

  async function sendUntilAcknowledged(
    path: string,
    body: unknown,
    token: string,
  ) {
    for (let attempt = 0; attempt < 500; attempt++) {
      const response = await sendJson(
        urls[attempt % urls.length] + path,
        body,
        token,
      ).catch(() => null);
      if (response?.status === 200) {
        return response.body;
      }
      traffic.failureStatuses.push(response?.status ?? 0);
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(
      `POST ${path} failed 500 times, last with ${traffic.failureStatuses.at(-1)}`,
    );
  }

  async function sellTickets() {
    const order = boxOffice.createCashOrder({
      items: [{ticketTypeId: boxOffice.type.id, quantity: 2}],
    });
    const sale = await sendUntilAcknowledged(
      '/orders',
      order,
      boxOffice.seller.token,
    );
    traffic.sales.push(sale);
    unscannedTickets.push(...sale.tickets);
  }

  async function uploadScans() {
    const scans = unscannedTickets
      .splice(0, 2)
      .map(ticket => createScanFixture(context, ticket));
    await sendUntilAcknowledged(
      '/scans/batch',
      {sentAt: context.clock.now(), scans},
      gateUser.token,
    );
    traffic.scans.push(...scans);
  }

  const clients = Array.from({length: CLIENT_COUNT}, async () => {
    while (!isStopping) {
      await Promise.all([sellTickets(), uploadScans()]);
    }
  });
  return traffic;
}
