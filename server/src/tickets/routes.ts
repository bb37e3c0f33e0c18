import {z} from 'zod';
import {eventSchema} from '../events/schemas.js';
import {defineRoute, SerializedJson, type Route} from '../http/route.js';
import {schoolSchema} from '../schools/schemas.js';
import {getOwnedTicketsJson} from './queries.js';
import {ticketSchema} from './schemas.js';

export const ticketRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/tickets',
    operationId: 'listMyTickets',
    summary: "List the user's tickets at every school",
    access: 'user',
    hasEntityTag: true,
    responses: {
      200: {
        description:
          "The tickets with their events and schools. `schools` always includes the user's chosen school.",
        schema: z.object({
          tickets: z.array(ticketSchema),
          events: z.array(eventSchema),
          schools: z.array(schoolSchema),
        }),
      },
    },
    async handler({session}, {pool, clock}) {
      const json = await getOwnedTicketsJson(pool, session.userId, clock.now());
      return {status: 200, body: new SerializedJson(json)};
    },
  }),
];
