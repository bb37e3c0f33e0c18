import {existsSync} from 'node:fs';
import path from 'node:path';
import {getDatabaseUrl, queryDatabase} from './database';
import {SERVER_DIRECTORY} from './serverSettings';

/** Rejects with instructions when the server's packages or PostgreSQL are missing. */
export async function checkServerPrerequisites(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      "The server's packages are not installed. Run: npm ci --prefix server",
    );
  }

  const databaseUrl = getDatabaseUrl('postgres');
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or server/.env.',
    );
  }
}
