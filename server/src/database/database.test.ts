import {describe, expect, it, vi} from 'vitest';
import {queryDatabase} from '../../dev/databases.js';
import {createTestContext, createTestDatabase} from '../testing/testContext.js';
import {insertWithUniqueNumbers} from './bulk.js';
import {assertDatabaseMigrated, migrateDatabase} from './migrations.js';

const context = await createTestContext();
await context.pool.query(
  'CREATE TABLE samples (id text PRIMARY KEY, number text UNIQUE)',
);

async function insertSamples(samples) {
  const {rows} = await context.pool.query(
    `INSERT INTO samples SELECT * FROM json_populate_recordset(NULL::samples, $1)
     ON CONFLICT (number) DO NOTHING RETURNING id`,
    [JSON.stringify(samples)],
  );
  return rows;
}

describe('insertWithUniqueNumbers', () => {
  it('retries a number that is taken or repeated in the batch', async () => {
    await insertSamples([{id: 'existing', number: '1'}]);
    const numbers = ['1', '2', '2', '3', '4'];

    const rows = await insertWithUniqueNumbers(
      [{id: 'a'}, {id: 'b'}, {id: 'c'}],
      () => numbers.shift(),
      insertSamples,
    );

    expect(rows).toEqual([
      {id: 'a', number: '3'},
      {id: 'b', number: '2'},
      {id: 'c', number: '4'},
    ]);
  });

  it('fails when no number is ever free', async () => {
    await expect(
      insertWithUniqueNumbers([{id: 'd'}, {id: 'e'}], () => '9', insertSamples),
    ).rejects.toThrow('No unused number');
  });
});

describe('runInTransaction', () => {
  it('rolls back when the operation throws', async () => {
    const result = context.runInTransaction(async transaction => {
      await transaction.query(
        `INSERT INTO samples (id) VALUES ('rolled-back')`,
      );
      throw new Error('Expected failure');
    });

    await expect(result).rejects.toThrow('Expected failure');
    expect(
      (
        await context.pool.query(
          `SELECT 1 FROM samples WHERE id = 'rolled-back'`,
        )
      ).rows,
    ).toEqual([]);
  });

  it('leaves the pool usable after the connection is cut', async () => {
    const result = context.runInTransaction(transaction =>
      transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(result).rejects.toThrow();
    await context.createClient().get('/health/ready').expect(204);
  });
});

describe('the pool', () => {
  it('has PostgreSQL end a transaction that its process abandoned', async () => {
    const {rows} = await context.pool.query(
      'SHOW idle_in_transaction_session_timeout',
    );

    expect(rows).toEqual([{idle_in_transaction_session_timeout: '30s'}]);
  });

  it('recovers after its idle connections are cut', async () => {
    await context.pool.query('SELECT 1');

    await queryDatabase(
      context.settings.DATABASE_URL,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'homestand'`,
    );

    await vi.waitFor(() => expect(context.pool.totalCount).toBe(0), {
      timeout: 10_000,
    });
    await context.createClient().get('/health/ready').expect(204);
  });
});

describe('migrations', () => {
  it('are reported as pending on an empty database', async () => {
    const databaseUrl = await createTestDatabase({isMigrated: false});

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow(
      'npm run migrate',
    );
  });

  it('change nothing when repeated', async () => {
    expect(await migrateDatabase(context.settings.DATABASE_URL)).toEqual([]);
  });
});
