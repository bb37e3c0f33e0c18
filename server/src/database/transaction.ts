import type {PoolClient} from 'pg';
import type {Pool} from './pool.js';

/** A client inside a transaction. Services that lock rows require one. */
export type Transaction = PoolClient;

/**
 * Commits if `operation` resolves and rolls back if it throws. `operation`
 * must query through `transaction` only: waiting on the pool can exhaust it.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isClientBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isClientBroken = true;
    });
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}
