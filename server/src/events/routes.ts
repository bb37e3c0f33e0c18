import {z} from 'zod';
import {defineRoute, type Route} from '../http/route.js';
import {idSchema} from '../http/schemas.js';
import {getSchool} from '../schools/queries.js';
import {listEvents} from './queries.js';
import {eventSchema} from './schemas.js';

export const eventRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    summary: "List a school's events, earliest first",
    access: 'user',
    hasEntityTag: true,
    query: z.object({schoolId: idSchema}),
    responses: {
      200: {
        description: "The school's schedule.",
        schema: z.object({events: z.array(eventSchema)}),
      },
    },
    errors: {404: '`not_found`: no school has `schoolId`.'},
    async handler({query}, {pool}) {
      const school = await getSchool(pool, query.schoolId);
      return {status: 200, body: {events: await listEvents(pool, school.id)}};
    },
  }),
];
