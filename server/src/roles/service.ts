import {ApiError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import {getEvent, type EventRecord} from '../events/queries.js';
import {getActiveSchool} from '../schools/queries.js';
import {findOrCreateUser} from '../users/queries.js';
import type {StaffRole} from './schemas.js';

export interface RoleAssignment {
  email: string;
  schoolId: string;
  role: StaffRole;
}

/**
 * Throws 403 unless the user has `role` at each of `schoolIds`. With no
 * `schoolIds`, the role at any school suffices.
 */
export async function requireRoleAtSchools(
  database: Queryable,
  userId: string,
  schoolIds: string[],
  role: StaffRole,
): Promise<void> {
  const {rows} = await database.query<{schoolId: string}>({
    name: 'list-role-schools',
    text: `SELECT school_id AS "schoolId" FROM staff_roles
           WHERE user_id = $1 AND role = $2`,
    values: [userId, role],
  });
  const grantedIds = new Set(rows.map(row => row.schoolId));
  const missingId = schoolIds.find(schoolId => !grantedIds.has(schoolId));
  if (missingId !== undefined || grantedIds.size === 0) {
    throw new ApiError(
      403,
      'forbidden',
      `The ${role} role at ${missingId ? `school ${missingId}` : 'a school'} is required`,
    );
  }
}

/** Returns the event if the user has `role` at its school; throws 404 or 403. */
export async function requireEventRole(
  database: Queryable,
  userId: string,
  eventId: string,
  role: StaffRole,
): Promise<EventRecord> {
  const event = await getEvent(database, eventId);
  await requireRoleAtSchools(database, userId, [event.schoolId], role);
  return event;
}

/** Creates the user if needed. Returns false if the role was already granted. */
export async function grantRole(
  database: Queryable,
  {email, schoolId, role}: RoleAssignment,
): Promise<boolean> {
  await getActiveSchool(database, schoolId);
  const {rowCount} = await database.query(
    `INSERT INTO staff_roles (user_id, school_id, role) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [await findOrCreateUser(database, email), schoolId, role],
  );
  return rowCount === 1;
}

/** Returns false if the user did not have the role. */
export async function revokeRole(
  database: Queryable,
  {email, schoolId, role}: RoleAssignment,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `DELETE FROM staff_roles USING users
     WHERE users.id = staff_roles.user_id AND users.email = $1
       AND staff_roles.school_id = $2 AND staff_roles.role = $3`,
    [email, schoolId, role],
  );
  return rowCount === 1;
}
