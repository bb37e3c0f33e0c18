import {z} from 'zod';
import {instantSchema} from '../http/schemas.js';
import {staffRoleSchema} from '../roles/schemas.js';

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    schoolId: z.string(),
    roles: z
      .array(z.enum(['fan', ...staffRoleSchema.options]))
      .meta({description: 'Roles at `schoolId`. Always includes `fan`.'}),
    pushEnabled: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({id: 'User'});

export type User = z.output<typeof userSchema>;
