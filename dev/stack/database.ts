import {createRequire} from 'node:module';
import path from 'node:path';
import {getServerSetting, SERVER_DIRECTORY} from './serverSettings';

const CONNECTION_TIMEOUT_MS = 5000;

/** The app has no PostgreSQL driver of its own, so this uses the server's. */
const requireFromServer = createRequire(
  path.join(SERVER_DIRECTORY, 'package.json'),
);

/** Returns the URL of databaseName on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerSetting('DATABASE_URL'));
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const {Client} = requireFromServer('pg');
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
