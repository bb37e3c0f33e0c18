import {StartupError} from '../../src/startupError.js';
import {getDatabaseName, queryDatabase} from '../databases.js';

async function isSeededOrEmpty(databaseUrl: string): Promise<boolean> {
  const tables = await queryDatabase<{name: string}>(
    databaseUrl,
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  if (!tables.some(({name}) => name === 'schools')) {
    // An interrupted first migration leaves only its own table.
    return tables.every(({name}) => name === 'migrations');
  }
  const rows = await queryDatabase(
    databaseUrl,
    `SELECT 1 WHERE EXISTS (SELECT 1 FROM schools WHERE source_id LIKE 'seed:%')
                 OR NOT EXISTS (SELECT 1 FROM schools)`,
  );
  return rows.length > 0;
}

/**
 * DATABASE_URL can come from a production `.env`. There, the stand-ins would
 * fail real pending charges and discard queued emails, and a reset would drop it.
 */
export async function assertDevelopmentDatabase(
  databaseUrl: string,
): Promise<void> {
  if (!(await isSeededOrEmpty(databaseUrl))) {
    throw new StartupError(
      `Database ${getDatabaseName(databaseUrl)} is not empty and does not hold the development seed. Set DATABASE_URL, in the environment or server/.env, to a development database.`,
    );
  }
}
