import {beforeEach, expect, it, onTestFinished, vi} from 'vitest';
import {TEST_CARD_NUMBERS} from '../dev/fakeCardProcessor.js';
import {startSmtpSink} from '../dev/smtpSink.js';
import {systemClock} from '../src/clock.js';
import {createBoxOfficeFixture} from '../src/testing/boxOffice.js';
import {
  createPurchaseFixture,
  createUserFixture,
} from '../src/testing/fixtures.js';
import {PaymentSwitch} from '../src/testing/paymentSwitch.js';
import {startServerProcess} from '../src/testing/serverProcess.js';
import {createTestContext} from '../src/testing/testContext.js';
import {sendJson, startTraffic} from './testing/traffic.js';

const SERVER_APPLICATION_NAME = 'homestand-fault-test';
const SALES_PER_PHASE = 15;

vi.setConfig({testTimeout: 90_000});

const context = await createTestContext({clock: systemClock});

let boxOffice;
beforeEach(async () => {
  await context.pool.query('DELETE FROM pgboss.job');
  boxOffice = await createBoxOfficeFixture(context, {capacity: 100_000});
});

function waitUntil(isDone: () => unknown) {
  return vi.waitUntil(isDone, {timeout: 40_000, interval: 20});
}

async function startServer(environment = {}) {
  const databaseUrl = new URL(context.settings.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', SERVER_APPLICATION_NAME);
  const server = await startServerProcess('src/main.ts', {
    DATABASE_URL: databaseUrl.href,
    ...environment,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

async function startGameDay(urls: string[]) {
  const gateUser = await createUserFixture(context, boxOffice.school, {
    roles: ['gate'],
  });
  const {tickets} = await createPurchaseFixture(context, boxOffice.type, {
    count: 10,
  });
  const traffic = startTraffic(context, {boxOffice, gateUser, tickets}, urls);
  onTestFinished(traffic.stop);
  await waitForMoreSales(traffic);
  return traffic;
}

async function waitForMoreSales(traffic) {
  const expectedCount = traffic.sales.length + SALES_PER_PHASE;
  await waitUntil(() => traffic.sales.length >= expectedCount);
}

async function listIds(text: string): Promise<string[]> {
  const {rows} = await context.pool.query(text, [boxOffice.event.id]);
  return rows.map(row => row.id).sort();
}

/** The database holds each acknowledged order, ticket and scan once, and no other. */
async function expectDatabaseToMatch({sales, scans}) {
  expect(await listIds('SELECT id FROM orders WHERE event_id = $1')).toEqual(
    sales.map(sale => sale.order.id).sort(),
  );
  expect(
    await listIds(
      'SELECT tickets.id FROM tickets JOIN orders ON orders.id = order_id WHERE orders.event_id = $1',
    ),
  ).toEqual(
    sales.flatMap(sale => sale.tickets.map(ticket => ticket.id)).sort(),
  );
  expect(
    await listIds('SELECT id FROM scans WHERE event_id = $1 AND NOT flagged'),
  ).toEqual(scans.map(scan => scan.id).sort());
  expect(
    await listIds(
      "SELECT id FROM tickets WHERE event_id = $1 AND status = 'used'",
    ),
  ).toEqual(scans.map(scan => scan.ticketId).sort());
  expect(await boxOffice.getSoldCount()).toBe(
    await boxOffice.countRows('tickets'),
  );
}

/** Ends the server's connections to this file's own database, and no others. */
async function cutServerConnections() {
  await context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [SERVER_APPLICATION_NAME],
  );
}

it('loses and doubles nothing when one of two processes is killed', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const traffic = await startGameDay([first.url, second.url]);

  await first.stop('SIGKILL');
  await waitForMoreSales(traffic);
  await traffic.stop();

  expect(new Set(traffic.failureStatuses)).toEqual(new Set([0]));
  await expectDatabaseToMatch(traffic);
});

it('answers 503 and then recovers when its database connections are cut', async () => {
  const server = await startServer();
  const traffic = await startGameDay([server.url]);

  await waitUntil(async () => {
    await cutServerConnections();
    return traffic.failureStatuses.length >= 30;
  });
  await waitForMoreSales(traffic);
  await traffic.stop();

  expect(new Set(traffic.failureStatuses)).toEqual(new Set([503]));
  await expectDatabaseToMatch(traffic);
});

it('completes a card sale once after being killed between charge and settlement', async () => {
  const paymentSwitch = await PaymentSwitch.start();
  onTestFinished(() => paymentSwitch.stop());
  const environment = {
    CARD_PROCESSOR_URL: paymentSwitch.url,
    CARD_PROCESSOR_API_KEY: paymentSwitch.apiKey,
  };
  const order = boxOffice.createCardOrder(TEST_CARD_NUMBERS.succeeds);
  const sendOrder = server =>
    sendJson(`${server.url}/orders`, order, boxOffice.seller.token);
  const killedServer = await startServer(environment);
  paymentSwitch.onCharge = () => killedServer.stop('SIGKILL');

  await expect(sendOrder(killedServer)).rejects.toThrow('fetch failed');
  // Skips the time that settlement allows for the killed request to finish.
  await context.pool.query('UPDATE charges SET next_check_at = now()');
  const server = await startServer(environment);
  await waitUntil(async () => (await sendOrder(server)).status === 200);

  expect(paymentSwitch.listStatuses()).toEqual(['succeeded']);
  expect(await boxOffice.countRows('tickets')).toBe(1);
  expect(await boxOffice.getSoldCount()).toBe(1);
});

it('sells while SMTP is stopped, and sends the tickets once it is back', async () => {
  const stoppedSink = await startSmtpSink();
  const server = await startServer({SMTP_URL: stoppedSink.url});
  await stoppedSink.stop();
  const order = boxOffice.createCashOrder();

  const sale = await sendJson(
    `${server.url}/orders`,
    order,
    boxOffice.seller.token,
  );
  await waitUntil(async () => {
    const failedJobs = await context.pool.query(
      "SELECT 1 FROM pgboss.job WHERE state = 'retry'",
    );
    return failedJobs.rowCount > 0;
  });
  const sink = await startSmtpSink({port: stoppedSink.port});
  onTestFinished(sink.stop);
  await waitUntil(() => sink.listMessages().length > 0);

  expect(sale.status).toBe(200);
  expect(sink.listMessages()).toMatchObject([
    {
      to: order.buyerEmail,
      text: expect.stringContaining(sale.body.order.number),
    },
  ]);
});
