import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {connectClient} from '../src/database/pool.js';
import {readEnvironment} from '../src/settings.js';
import {DEVELOPMENT_ENVIRONMENT} from './settings.js';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

/** Returns the URL of an unused database name on DATABASE_URL's server. */
export function createScratchDatabaseUrl(namePrefix: string): string {
  return replaceDatabaseName(
    readEnvironment().DATABASE_URL ?? DEVELOPMENT_ENVIRONMENT.DATABASE_URL,
    `${namePrefix}_${randomBytes(5).toString('hex')}`,
  );
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

/** Lists the names of all databases on `databaseUrl`'s server. */
export async function listDatabaseNames(
  databaseUrl: string,
): Promise<string[]> {
  const rows = await queryDatabase<{name: string}>(
    getMaintenanceUrl(databaseUrl),
    'SELECT datname AS name FROM pg_database',
  );
  return rows.map(row => row.name);
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const names = await listDatabaseNames(databaseUrl);
  return names.includes(getDatabaseName(databaseUrl));
}

export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  await queryDatabase(
    getMaintenanceUrl(databaseUrl),
    `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    getMaintenanceUrl(databaseUrl),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}
     WITH (FORCE)`,
  );
}
