import {readdir} from 'node:fs/promises';
import {parse} from 'node:path';
import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import {jobDefinitions} from '../jobs/definitions.js';
import {installJobQueues} from '../jobs/queue.js';
import {StartupError} from '../startupError.js';
import {connectClient} from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const MIGRATIONS_TABLE = 'migrations';

/** Applies pending migrations, creates the job queues, and returns the applied names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    await installJobQueues(client, jobDefinitions);
    return migrations.map(migration => migration.name);
  } finally {
    await client.end();
  }
}

/** Throws a `StartupError` unless the database is reachable and fully migrated. */
export async function assertDatabaseMigrated(
  databaseUrl: string,
): Promise<void> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const client = await connectClient(databaseUrl);
  try {
    const table = await client.query(
      'SELECT 1 WHERE to_regclass($1) IS NOT NULL',
      [MIGRATIONS_TABLE],
    );
    const {rows} = table.rowCount
      ? await client.query<{name: string}>(
          `SELECT name FROM ${MIGRATIONS_TABLE}`,
        )
      : {rows: []};
    const pendingNames = fileNames
      .filter(fileName => fileName.endsWith('.sql'))
      .map(fileName => parse(fileName).name)
      .filter(name => !rows.some(row => row.name === name));
    if (pendingNames.length > 0) {
      throw new StartupError(
        `The database has pending migrations (${pendingNames.join(', ')}). Run "npm run migrate" in server/.`,
      );
    }
  } finally {
    await client.end();
  }
}
