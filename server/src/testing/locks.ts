import {vi} from 'vitest';
import type {Pool} from '../database/pool.js';

/** Resolves once a connection to the test's database is waiting for a lock. */
export async function waitUntilBlocked(pool: Pool): Promise<void> {
  await vi.waitUntil(
    async () => {
      const {rowCount} = await pool.query(
        `SELECT 1 FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount !== 0;
    },
    {timeout: 20_000},
  );
}
