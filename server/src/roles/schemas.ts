import {z} from 'zod';

export const staffRoleSchema = z.enum(['gate', 'boxoffice']);

export type StaffRole = z.output<typeof staffRoleSchema>;
