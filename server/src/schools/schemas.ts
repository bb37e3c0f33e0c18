import {z} from 'zod';

export const schoolSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    city: z.string(),
    state: z.string().meta({description: 'Two-letter postal code.'}),
    logoUrl: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    active: z.boolean(),
    timezone: z.string().meta({description: 'IANA time zone name.'}),
    mascot: z.string().nullable(),
    color: z.string().nullable().meta({description: '`#RRGGBB`.'}),
  })
  .meta({id: 'School'});

export type School = z.output<typeof schoolSchema>;
