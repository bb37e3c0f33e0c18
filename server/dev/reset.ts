import {systemClock} from '../src/clock.js';
import {migrateDatabase} from '../src/database/migrations.js';
import {createPool} from '../src/database/pool.js';
import {createLogger} from '../src/logger.js';
import {SigningKeyStore} from '../src/schools/signingKeys.js';
import {runEntryPoint} from '../src/startupError.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  hasDatabase,
} from './databases.js';
import {seedEmptyDatabase} from './seed/seed.js';
import {assertDevelopmentDatabase} from './seed/seedCheck.js';
import {loadDevelopmentSettings} from './settings.js';

await runEntryPoint(async () => {
  const {DATABASE_URL, SERVER_SECRET, LOG_LEVEL} = loadDevelopmentSettings();
  if (await hasDatabase(DATABASE_URL)) {
    await assertDevelopmentDatabase(DATABASE_URL);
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
