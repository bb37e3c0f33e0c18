import {createUnauthorizedError} from '../auth/sessions.js';
import {splitIntoBatches} from '../database/bulk.js';
import type {Queryable} from '../database/pool.js';
import {createId} from '../ids.js';
import {getRequiredValue} from '../collections.js';
import type {User} from './schemas.js';

export interface UserChanges {
  schoolId?: string;
  pushEnabled?: boolean;
}

async function insertAndLockUsers(
  database: Queryable,
  emails: string[],
): Promise<{id: string; email: string}[]> {
  await database.query({
    name: 'insert-users',
    text: `INSERT INTO users (id, email)
           SELECT * FROM unnest($1::text[], $2::text[])
           ON CONFLICT (email) DO NOTHING`,
    values: [emails.map(() => createId()), emails],
  });
  // The lock delays an account deletion until the caller's transaction ends.
  const {rows} = await database.query<{id: string; email: string}>(
    'SELECT id, email FROM users WHERE email = ANY($1) FOR KEY SHARE',
    [emails],
  );
  // An account that was deleted between the two statements is created again.
  return rows.length === emails.length
    ? rows
    : insertAndLockUsers(database, emails);
}

/**
 * Returns each email's user id, creating the users that do not exist.
 * The emails must have passed through `emailSchema`.
 */
export async function findOrCreateUsers(
  database: Queryable,
  emails: string[],
): Promise<Map<string, string>> {
  const userIdByEmail = new Map<string, string>();
  // Sorted, so that concurrent calls wait on each other in one order.
  for (const batch of splitIntoBatches([...new Set(emails)].sort())) {
    for (const {id, email} of await insertAndLockUsers(database, batch)) {
      userIdByEmail.set(email, id);
    }
  }
  return userIdByEmail;
}

export async function findOrCreateUser(
  database: Queryable,
  email: string,
): Promise<string> {
  return getRequiredValue(await findOrCreateUsers(database, [email]), email);
}

/** Returns a signed-in user, or throws 401 if the account was just deleted. */
export async function getUser(
  database: Queryable,
  userId: string,
): Promise<User> {
  const {rows} = await database.query<User>(
    `SELECT id, email, school_id AS "schoolId",
            ARRAY['fan'] || ARRAY(
              SELECT role FROM staff_roles
              WHERE user_id = users.id AND school_id = users.school_id
              ORDER BY role DESC
            ) AS roles,
            push_enabled AS "pushEnabled",
            format_instant(created_at) AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  const [user] = rows;
  if (!user) {
    throw createUnauthorizedError();
  }
  return user;
}

export async function updateUser(
  database: Queryable,
  userId: string,
  {schoolId, pushEnabled}: UserChanges,
): Promise<void> {
  await database.query(
    `UPDATE users
     SET school_id = coalesce($2, school_id),
         push_enabled = coalesce($3, push_enabled)
     WHERE id = $1`,
    [userId, schoolId, pushEnabled],
  );
}

export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
