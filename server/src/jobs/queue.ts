import type {Client} from 'pg';
import PgBoss from 'pg-boss';
import type {Pool, Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import type {Logger} from '../logger.js';
import {MailDeliveryError} from '../mail/mailer.js';
import type {JobDefinition} from './job.js';

const BATCH_SIZE = 20;
/** The delay doubles each time, so the retries span about two days. */
const RETRY_LIMIT = 16;
const FIRST_RETRY_DELAY_SECONDS = 2;
/** After this long, the job of a process that died is retried. */
const EXPIRATION_SECONDS = 120;
const MAINTENANCE_INTERVAL_SECONDS = 30;

interface EnqueueOptions {
  /** Stores the job only if this transaction commits. */
  transaction?: Transaction;
}

function adaptDatabase(database: Queryable | Client): PgBoss.Db {
  return {executeSql: (text, values) => database.query(text, values)};
}

/** Installs or upgrades pg-boss's schema, and creates a queue per job. */
export async function installJobQueues(
  client: Client,
  definitions: JobDefinition[],
): Promise<void> {
  const boss = new PgBoss({
    db: adaptDatabase(client),
    supervise: false,
    schedule: false,
  });
  await boss.start();
  for (const {name} of definitions) {
    await boss.createQueue(name);
  }
  await boss.stop({graceful: false});
}

/** Durable background jobs, stored in PostgreSQL by pg-boss. */
export class JobQueue {
  private readonly boss: PgBoss;

  constructor(
    pool: Pool,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      db: adaptDatabase(pool),
      migrate: false,
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    });
    this.boss.on('error', error =>
      logger.error({err: error}, 'Job queue maintenance failed'),
    );
  }

  /** Starts expiring and archiving jobs. Enqueueing works without it. */
  async startMaintenance(): Promise<void> {
    await this.boss.start();
  }

  async stopMaintenance(): Promise<void> {
    await this.boss.stop({graceful: false});
  }

  async enqueue<Data extends object>(
    definition: JobDefinition<Data>,
    data: Data,
    {transaction}: EnqueueOptions = {},
  ): Promise<void> {
    const {name, intervalSeconds} = definition;
    const jobId = await this.boss.send(name, data, {
      retryLimit: intervalSeconds ? 0 : RETRY_LIMIT,
      retryDelay: FIRST_RETRY_DELAY_SECONDS,
      retryBackoff: true,
      expireInSeconds: EXPIRATION_SECONDS,
      ...(intervalSeconds && {singletonSeconds: intervalSeconds}),
      ...(transaction && {db: adaptDatabase(transaction)}),
    });
    if (jobId === null && !intervalSeconds) {
      throw new Error(`Queue ${name} does not exist; run the migrations`);
    }
  }

  /** Runs one batch of waiting jobs concurrently, and returns its size. */
  async runBatch(
    definition: JobDefinition,
    dependencies: Dependencies,
    {includeDelayed = false} = {},
  ): Promise<number> {
    const {name} = definition;
    const jobs = await this.boss.fetch<object>(name, {
      batchSize: BATCH_SIZE,
      ignoreStartAfter: includeDelayed,
    });
    const completedIds: string[] = [];
    const failedIds: string[] = [];
    await Promise.all(
      jobs.map(async ({id, data}) => {
        try {
          await definition.handler(data, dependencies);
          completedIds.push(id);
        } catch (error) {
          this.logger.error({err: error, job: name, jobId: id}, 'Job failed');
          if (error instanceof MailDeliveryError && error.isRecipientRefused) {
            completedIds.push(id);
          } else {
            failedIds.push(id);
          }
        }
      }),
    );
    if (completedIds.length > 0) {
      await this.boss.complete(name, completedIds);
    }
    if (failedIds.length > 0) {
      await this.boss.fail(name, failedIds);
    }
    return jobs.length;
  }
}
