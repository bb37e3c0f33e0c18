import {z} from 'zod';
import {instantSchema} from '../http/schemas.js';

export const eventStatusSchema = z.enum([
  'scheduled',
  'live',
  'final',
  'postponed',
  'cancelled',
]);

export const eventSchema = z
  .object({
    id: z.string(),
    schoolId: z.string(),
    sport: z.string().meta({description: 'Display text, such as "Football".'}),
    opponent: z.string(),
    home: z.boolean(),
    venue: z.string(),
    startsAt: instantSchema,
    status: eventStatusSchema,
    scoreUs: z.int().nullable(),
    scoreThem: z.int().nullable(),
    gates: z.array(z.string()),
  })
  .meta({id: 'Event'});

export type EventStatus = z.output<typeof eventStatusSchema>;
export type Event = z.output<typeof eventSchema>;
