import type {z} from 'zod';
import type {Session} from '../auth/sessions.js';
import type {Dependencies} from '../dependencies.js';
import type {StaffRole} from '../roles/schemas.js';

/**
 * Who may call a route. A staff role requires a session and is published as
 * `x-staff-role`; the handler checks it with `requireEventRole` or
 * `requireRoleAtSchools`, because only the handler knows the school.
 */
export type Access = 'public' | 'user' | StaffRole;

export interface ResponseDefinition {
  description: string;
  /** The JSON body. */
  schema?: z.ZodType;
  /** The media type of a binary body. */
  contentType?: string;
}

type ResponseDefinitions = Record<number, ResponseDefinition>;

/** A body that is already JSON text, such as one built by PostgreSQL. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

type ResponseBody<Definition> = Definition extends {schema: z.ZodType}
  ? {body: z.output<Definition['schema']> | SerializedJson}
  : Definition extends {contentType: string}
    ? {body: Buffer}
    : {body?: undefined};

/** Naming the statuses keeps TypeScript from widening a handler's to `number`. */
type SuccessStatus = 200 | 201 | 202 | 204;

type RouteResult<Responses> = {
  [Status in keyof Responses]: {status: Status} & ResponseBody<
    Responses[Status]
  >;
}[keyof Responses];

export interface RouteRequest<RouteAccess, Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  session: RouteAccess extends 'public' ? null : Session;
  ipAddress: string;
}

interface RouteMetadata {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/tickets/:id/wallet-pass`. */
  path: string;
  operationId: string;
  summary: string;
  /** Sends an ETag, and answers 304 to a matching `If-None-Match`. */
  hasEntityTag?: boolean;
  /** Descriptions of the route's own `ApiError` responses, by status. */
  errors?: Record<number, string>;
}

interface RouteDefinition<
  RouteAccess,
  Params,
  Query,
  Body,
  Responses,
> extends RouteMetadata {
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  responses: Responses;
  handler(
    request: RouteRequest<
      RouteAccess,
      z.output<Params>,
      z.output<Query>,
      z.output<Body>
    >,
    dependencies: Dependencies,
  ): Promise<{status: SuccessStatus} & RouteResult<Responses>>;
}

export interface Route extends RouteMetadata {
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  responses: ResponseDefinitions;
  handler(
    request: RouteRequest<Access, unknown, unknown, unknown>,
    dependencies: Dependencies,
  ): Promise<{status: number; body?: unknown}>;
}

/**
 * Declares a route. Its zod schemas validate the request, type the handler's
 * input and result, and describe the route in `openapi.json`.
 */
export function defineRoute<
  RouteAccess extends Access,
  Responses extends ResponseDefinitions,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Responses>,
): Route {
  return definition as Route;
}
