import type {Session} from '../auth/sessions.js';
import type {Pool} from '../database/pool.js';
import {runInTransaction} from '../database/transaction.js';

/**
 * A token identifies a device, so it is stored on the session and moves to the
 * session that registered it last.
 */
export async function savePushToken(
  pool: Pool,
  session: Session,
  pushToken: string,
): Promise<void> {
  await runInTransaction(pool, async transaction => {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
      pushToken,
    ]);
    await transaction.query(
      'UPDATE sessions SET push_token = NULL WHERE push_token = $1',
      [pushToken],
    );
    await transaction.query(
      'UPDATE sessions SET push_token = $1 WHERE token_hash = $2',
      [pushToken, session.tokenHash],
    );
  });
}

export async function deletePushToken(
  pool: Pool,
  userId: string,
  pushToken: string,
): Promise<void> {
  await pool.query(
    'UPDATE sessions SET push_token = NULL WHERE user_id = $1 AND push_token = $2',
    [userId, pushToken],
  );
}
