import {deleteCode, hashEmail} from '../auth/codes.js';
import type {Pool} from '../database/pool.js';
import {runInTransaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {lockOwnedTickets} from '../scans/queries.js';
import {getActiveSchool} from '../schools/queries.js';
import {
  deleteUser,
  getUser,
  updateUser,
  type UserChanges,
} from '../users/queries.js';
import type {User} from '../users/schemas.js';

export async function updateProfile(
  pool: Pool,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  if (changes.schoolId) {
    await getActiveSchool(pool, changes.schoolId);
  }
  await updateUser(pool, userId, changes);
  return getUser(pool, userId);
}

/**
 * Foreign keys do the rest: sessions, push tokens and roles are deleted with
 * the user, and tickets, orders, plans and scans lose their reference to it.
 */
export async function deleteAccount(
  {pool, settings}: Dependencies,
  userId: string,
): Promise<void> {
  await runInTransaction(pool, async transaction => {
    const {email} = await getUser(transaction, userId);
    await deleteCode(transaction, hashEmail(settings, email));
    // A scan upload locks tickets, then its user. The same order avoids a deadlock.
    await lockOwnedTickets(transaction, userId);
    await deleteUser(transaction, userId);
  });
}
