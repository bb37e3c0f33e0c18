import {readFile} from 'node:fs/promises';
import {parse} from 'csv-parse/sync';
import type {Pool} from '../../src/database/pool.js';
import {runInTransaction} from '../../src/database/transaction.js';
import type {TicketingDependencies} from '../../src/dependencies.js';
import {upsertSchools, type DirectoryEntry} from '../../src/schools/queries.js';
import {createScenario} from './scenario.js';

async function readInactiveSchools(): Promise<DirectoryEntry[]> {
  const rows = parse<Omit<DirectoryEntry, 'sourceId'>>(
    await readFile(new URL('schools.csv', import.meta.url)),
    {columns: true, cast: true},
  );
  return rows.map(row => ({...row, sourceId: `seed:${row.name}`}));
}

/** Seeds a database that has no schools. Returns false if it has some. */
export async function seedEmptyDatabase(
  pool: Pool,
  dependencies: TicketingDependencies,
): Promise<boolean> {
  return runInTransaction(pool, async transaction => {
    const {rowCount} = await transaction.query('SELECT 1 FROM schools LIMIT 1');
    if (rowCount) {
      return false;
    }
    await upsertSchools(transaction, await readInactiveSchools());
    await createScenario(transaction, dependencies);
    return true;
  });
}
