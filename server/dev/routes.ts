import {z} from 'zod';
import {ApiError} from '../src/apiError.js';
import {hashEmail} from '../src/auth/codes.js';
import {signInUser} from '../src/auth/service.js';
import {DAY_MS} from '../src/clock.js';
import {getFirstItem, getRequiredValue} from '../src/collections.js';
import type {Pool} from '../src/database/pool.js';
import {runInTransaction} from '../src/database/transaction.js';
import {
  createEvents,
  eventChangesSchema,
  newEventSchema,
  updateEvent,
} from '../src/events/service.js';
import {defineRoute, type Route} from '../src/http/route.js';
import {emailSchema, idParamsSchema, idSchema} from '../src/http/schemas.js';
import {createDigits} from '../src/ids.js';
import {planTermsSchema} from '../src/purchases/plans.js';
import {recordPurchases} from '../src/purchases/service.js';
import {getActiveSchool} from '../src/schools/queries.js';
import {voidTicket} from '../src/tickets/revocation.js';
import {getTicketTypes} from '../src/ticketTypes/queries.js';
import {
  createTicketType,
  newTicketTypeSchema,
} from '../src/ticketTypes/service.js';
import {createScenario} from './seed/scenario.js';
import type {SmtpSink} from './smtpSink.js';

const SPORTS = ['Football', 'Volleyball', 'Basketball', 'Soccer'];

const JSON_ROUTE = {
  access: 'public',
  responses: {200: {description: 'See dev/README.md.', schema: z.unknown()}},
} as const;

const EMPTY_ROUTE = {
  access: 'public',
  responses: {204: {description: 'Done.'}},
} as const;

async function getChosenSchoolId(pool: Pool, email: string): Promise<string> {
  const {rows} = await pool.query<{schoolId: string | null}>(
    'SELECT school_id AS "schoolId" FROM users WHERE email = $1',
    [email],
  );
  const schoolId = rows[0]?.schoolId;
  if (!schoolId) {
    throw new ApiError(
      400,
      'invalid_request',
      `schoolId is required, because ${email} has never signed in`,
    );
  }
  return schoolId;
}

export function createInboxRoute(smtpSink: SmtpSink): Route {
  return defineRoute({
    ...JSON_ROUTE,
    method: 'get',
    path: '/dev/inbox',
    operationId: 'listInboxMessages',
    summary: 'List received emails, newest first',
    query: z.object({email: z.string().trim().toLowerCase().optional()}),
    async handler({query}) {
      const messages = smtpSink.listMessages(query.email || undefined);
      return {status: 200, body: {messages}};
    },
  });
}

/** Lets end-to-end tests arrange data of their own, through the API's services. */
export const testDataRoutes: Route[] = [
  defineRoute({
    ...JSON_ROUTE,
    method: 'post',
    path: '/dev/scenarios',
    operationId: 'createScenario',
    summary: 'Seed a separate copy of the scenario',
    body: z.object({schoolName: z.string().min(1).optional()}).optional(),
    async handler({body}, dependencies) {
      const scenario = await runInTransaction(dependencies.pool, transaction =>
        createScenario(transaction, dependencies, {
          ...body,
          tag: createDigits(8),
        }),
      );
      return {status: 200, body: scenario};
    },
  }),

  defineRoute({
    ...JSON_ROUTE,
    method: 'post',
    path: '/dev/sessions',
    operationId: 'createSession',
    summary: 'Sign an email in without a code',
    body: z.object({email: emailSchema, schoolId: idSchema.optional()}),
    async handler({body: {email, schoolId}}, {pool, clock}) {
      const school = await getActiveSchool(
        pool,
        schoolId ?? (await getChosenSchoolId(pool, email)),
      );
      const result = await runInTransaction(pool, transaction =>
        signInUser(transaction, {email, schoolId: school.id}, clock.now()),
      );
      return {status: 200, body: {...result, school}};
    },
  }),

  defineRoute({
    ...EMPTY_ROUTE,
    method: 'delete',
    path: '/dev/sign-in-limits',
    operationId: 'resetSignInLimits',
    summary: "Reset an email's limits on sign-in codes",
    query: z.object({email: emailSchema}),
    async handler({query}, {settings, rateLimits}) {
      const emailHash = hashEmail(settings, query.email);
      await rateLimits.codeResend.reset(emailHash);
      await rateLimits.codesPerEmail.reset(emailHash);
      return {status: 204};
    },
  }),

  defineRoute({
    ...JSON_ROUTE,
    method: 'post',
    path: '/dev/events',
    operationId: 'createEvents',
    summary: 'Create events, one a day',
    body: z.object({
      schoolId: idSchema,
      count: z.int().min(1).max(10_000).default(1),
      event: newEventSchema.partial().default({}),
    }),
    async handler({body: {schoolId, count, event}}, dependencies) {
      const firstStartMs = event.startsAt
        ? Date.parse(event.startsAt)
        : dependencies.clock.now().getTime() + 2 * DAY_MS;
      const newEvents = Array.from({length: count}, (_, index) => ({
        sport: SPORTS[index % SPORTS.length] ?? '',
        opponent: `Opponent ${index + 1}`,
        home: true,
        venue: 'Hawk Stadium',
        ...event,
        gates: event.gates?.length ? event.gates : ['North', 'South'],
        startsAt: new Date(firstStartMs + index * DAY_MS).toISOString(),
      }));
      const events = await runInTransaction(dependencies.pool, transaction =>
        createEvents(transaction, dependencies, schoolId, newEvents),
      );
      return {status: 200, body: {events}};
    },
  }),

  defineRoute({
    ...JSON_ROUTE,
    method: 'patch',
    path: '/dev/events/:id',
    operationId: 'updateEvent',
    summary: 'Change an event',
    params: idParamsSchema,
    body: eventChangesSchema,
    async handler({params, body}, dependencies) {
      const event = await runInTransaction(dependencies.pool, transaction =>
        updateEvent(transaction, dependencies, params.id, body),
      );
      return {status: 200, body: event};
    },
  }),

  defineRoute({
    ...JSON_ROUTE,
    method: 'post',
    path: '/dev/ticket-types',
    operationId: 'createTicketType',
    summary: 'Create a ticket type',
    body: newTicketTypeSchema,
    async handler({body}, {pool}) {
      return {status: 200, body: await createTicketType(pool, body)};
    },
  }),

  defineRoute({
    ...JSON_ROUTE,
    method: 'post',
    path: '/dev/tickets',
    operationId: 'issueTickets',
    summary: 'Issue tickets to an email, as one order',
    body: z.object({
      email: emailSchema,
      ticketTypeId: idSchema,
      count: z.int().min(1).max(100_000).default(1),
      seat: z.string().optional(),
      lot: z.string().optional(),
      plan: planTermsSchema.optional(),
    }),
    async handler({body: {email, count, plan, ...ticket}}, dependencies) {
      const {pool} = dependencies;
      const {schoolId} = getRequiredValue(
        await getTicketTypes(pool, [ticket.ticketTypeId]),
        ticket.ticketTypeId,
      );
      const tickets = Array.from({length: count}, () => ticket);
      const purchases = await runInTransaction(pool, transaction =>
        recordPurchases(transaction, dependencies, schoolId, [
          {email, tickets, plan},
        ]),
      );
      return {status: 200, body: getFirstItem(purchases)};
    },
  }),

  defineRoute({
    ...EMPTY_ROUTE,
    method: 'post',
    path: '/dev/tickets/:id/void',
    operationId: 'voidTicket',
    summary: 'Void or refund a ticket',
    params: idParamsSchema,
    body: z
      .object({
        reason: z.string().optional(),
        status: z.enum(['voided', 'refunded']).optional(),
      })
      .optional(),
    async handler({params, body}, {pool}) {
      await runInTransaction(pool, transaction =>
        voidTicket(transaction, params.id, body),
      );
      return {status: 204};
    },
  }),
];
