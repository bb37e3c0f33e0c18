import {z} from 'zod';
import {defineRoute, type Route} from '../http/route.js';
import {schoolSchema} from './schemas.js';
import {searchSchools} from './search.js';

/** Rounds to about 10 cm. A value such as 1e-321 underflows in PostgreSQL. */
function parseCoordinate(value: unknown): number | undefined {
  return value === '' ? undefined : Number(Number(value).toFixed(6));
}

function createCoordinateSchema(limit: number) {
  return z
    .preprocess(parseCoordinate, z.number().min(-limit).max(limit))
    .optional();
}

const searchQuerySchema = z
  .object({
    query: z
      .string()
      .max(200)
      .optional()
      .meta({description: 'Words of a name, alias, city or state.'}),
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
    cursor: z
      .string()
      .max(2000)
      .optional()
      .meta({description: '`nextCursor` of the same search.'}),
  })
  .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), {
    message: 'lat and lng must be sent together',
  });

export const schoolRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/schools',
    operationId: 'searchSchools',
    summary: 'Search the directory: best match, then nearest or alphabetical',
    access: 'public',
    query: searchQuerySchema,
    responses: {
      200: {
        description: 'One page of schools.',
        schema: z.object({
          schools: z.array(schoolSchema),
          nextCursor: z.string().nullable(),
        }),
      },
    },
    async handler({query: {query = '', lat, lng, cursor}}, {pool}) {
      const origin = lat === undefined || lng === undefined ? null : {lat, lng};
      return {
        status: 200,
        body: await searchSchools(pool, {query, origin, cursor}),
      };
    },
  }),
];
