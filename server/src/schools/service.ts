import moment from 'moment-timezone';
import {z} from 'zod';
import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {createDisplayTextSchema, parseInput} from '../validation.js';
import {getSchool} from './queries.js';
import type {School} from './schemas.js';

const schoolProfileSchema = z.object({
  mascot: createDisplayTextSchema(60).optional(),
  color: z
    .string()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'Expected a color such as #1F55B5')
    .optional(),
  logoUrl: z
    .url({protocol: /^https$/, error: 'Expected an https URL'})
    .max(2000)
    .optional(),
  timezone: z
    .string()
    .refine(
      // PostgreSQL reads a bare name such as "CET" as a fixed offset.
      name => name.includes('/') && moment.tz.names().includes(name),
      'Expected an IANA time zone such as America/Chicago',
    )
    .optional(),
});

export type SchoolProfile = z.input<typeof schoolProfileSchema>;

/** Repeating it keeps the signing key and changes only the given fields. */
export async function activateSchool(
  transaction: Transaction,
  {signingKeys}: TicketingDependencies,
  schoolId: string,
  profile: SchoolProfile = {},
): Promise<School> {
  const {mascot, color, logoUrl, timezone} = parseInput(
    'school',
    schoolProfileSchema,
    profile,
  );
  await transaction.query(
    `UPDATE schools
     SET active = true, mascot = coalesce($2, mascot), color = coalesce($3, color),
         logo_url = coalesce($4, logo_url), timezone = coalesce($5, timezone)
     WHERE id = $1`,
    [schoolId, mascot, color, logoUrl, timezone],
  );
  const school = await getSchool(transaction, schoolId);
  await signingKeys.createKeyIfMissing(transaction, schoolId);
  return school;
}
