import type {User} from './models';

const STAFF_ROLES = ['gate', 'boxoffice'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];

/** The user's staff roles at the chosen school. */
export function getStaffRoles(user: User): StaffRole[] {
  return STAFF_ROLES.filter(role => user.roles.includes(role));
}
