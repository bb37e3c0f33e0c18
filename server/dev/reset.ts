import {systemClock} from '../src/clock.js';
import {migrateDatabase} from '../src/database/migrations.js';
import {createPool} from '../src/database/pool.js';
import {createLogger} from '../src/logger.js';
import {SigningKeyStore} from '../src/schools/signingKeys.js';
import {runEntryPoint, StartupError} from '../src/startupError.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  hasDatabase,
  queryDatabase,
} from './databases.js';
import {seedEmptyDatabase} from './seed/seed.js';
import {loadDevelopmentSettings} from './settings.js';

/** DATABASE_URL can come from a production `.env`, so only seed data is dropped. */
async function assertDisposable(databaseUrl: string): Promise<void> {
  const tables = await queryDatabase<{name: string}>(
    databaseUrl,
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const seedRows = tables.some(({name}) => name === 'schools')
    ? await queryDatabase(
        databaseUrl,
        `SELECT 1 FROM schools WHERE source_id LIKE 'seed:%'`,
      )
    : [];
  if (tables.length > 0 && seedRows.length === 0) {
    throw new StartupError(
      `Database ${getDatabaseName(databaseUrl)} does not hold the development seed, so it was not reset. Check DATABASE_URL.`,
    );
  }
}

await runEntryPoint(async () => {
  const {DATABASE_URL, SERVER_SECRET, LOG_LEVEL} = loadDevelopmentSettings();
  if (await hasDatabase(DATABASE_URL)) {
    await assertDisposable(DATABASE_URL);
    await dropDatabase(DATABASE_URL);
  }
  await createDatabase(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);

  const pool = createPool(DATABASE_URL, createLogger(LOG_LEVEL));
  await seedEmptyDatabase(pool, {
    clock: systemClock,
    signingKeys: new SigningKeyStore(SERVER_SECRET),
  });
  await pool.end();
  console.log(`Seeded ${getDatabaseName(DATABASE_URL)} afresh.`);
});
