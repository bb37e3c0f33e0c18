import {once} from 'node:events';
import supertest from 'supertest';
import {afterAll, beforeEach, inject} from 'vitest';
import {
  createDatabase,
  createScratchDatabaseUrl,
  getDatabaseName,
} from '../../dev/databases.js';
import {FakeCardProcessor} from '../../dev/fakeCardProcessor.js';
import {DEVELOPMENT_ENVIRONMENT} from '../../dev/settings.js';
import {createApp} from '../app.js';
import {runInTransaction, type Transaction} from '../database/transaction.js';
import {
  closeDependencies,
  createDependencies,
  type Adapters,
} from '../dependencies.js';
import type {Route} from '../http/route.js';
import {jobDefinitions} from '../jobs/definitions.js';
import {createLogger} from '../logger.js';
import {parseSettings, settingsSchema, type Environment} from '../settings.js';
import {FakeClock, FakeMailer, TEST_START_TIME} from './fakes.js';

interface TestContextOptions extends Partial<Omit<Adapters, 'settings'>> {
  environment?: Environment;
  additionalRoutes?: Route[];
}

/** Creates a migrated database, or an empty one. It is dropped when the run ends. */
export async function createTestDatabase({
  isMigrated = true,
} = {}): Promise<string> {
  const templateName = getDatabaseName(inject('templateDatabaseUrl'));
  const databaseUrl = createScratchDatabaseUrl(templateName);
  await createDatabase(databaseUrl, isMigrated ? templateName : undefined);
  return databaseUrl;
}

/**
 * Call at the top level of a test file: `const context = await createTestContext()`.
 * The result is the app's `Dependencies`, on a database of its own, plus test
 * helpers. The clock, mailer and log are reset before each test; rows are not,
 * so each test creates its own with `fixtures.ts`.
 */
export async function createTestContext({
  environment,
  additionalRoutes,
  ...adapters
}: TestContextOptions = {}) {
  const logLines: string[] = [];
  const fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    cardProcessor: new FakeCardProcessor(),
  };
  const dependencies = createDependencies({
    settings: parseSettings(settingsSchema, {
      ...DEVELOPMENT_ENVIRONMENT,
      DATABASE_URL: environment?.DATABASE_URL ?? (await createTestDatabase()),
      ...environment,
    }),
    logger: createLogger('info', {write: line => logLines.push(line)}),
    walletCredentials: {apple: null, google: null},
    ...fakes,
    ...adapters,
  });
  const server = createApp(dependencies, additionalRoutes).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');

  beforeEach(() => {
    fakes.clock.set(TEST_START_TIME);
    fakes.mailer.messages = [];
    fakes.mailer.isAvailable = true;
    logLines.length = 0;
  });
  afterAll(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
    await closeDependencies(dependencies);
  });

  return {
    ...(dependencies as typeof dependencies & typeof fakes),
    server,
    logLines,

    /** A supertest client, signed in as `user` if one is given. */
    createClient(user?: {token: string}) {
      const client = supertest.agent(server);
      return user ? client.auth(user.token, {type: 'bearer'}) : client;
    },

    runInTransaction<Result>(
      operation: (transaction: Transaction) => Promise<Result>,
    ) {
      return runInTransaction(dependencies.pool, operation);
    },

    /**
     * No workers run in tests. This runs one batch of each queue, including
     * delayed jobs and retries, and each recurring job once.
     */
    async runJobs() {
      for (const job of jobDefinitions) {
        if (job.intervalSeconds) {
          await job.handler({}, dependencies);
        } else {
          await dependencies.jobs.runBatch(job, dependencies, {
            includeDelayed: true,
          });
        }
      }
    },
  };
}
