import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type {ResponseDefinition, Route} from './route.js';
import {apiErrorSchema} from './schemas.js';

const SECURITY_SCHEME_NAME = 'sessionToken';

function isStaffRoute(route: Route): boolean {
  return route.access !== 'public' && route.access !== 'user';
}

function describeResponse(definition: ResponseDefinition): ResponseConfig {
  const {description, schema, contentType} = definition;
  if (schema) {
    return {description, content: {'application/json': {schema}}};
  }
  if (contentType) {
    return {
      description,
      content: {[contentType]: {schema: {type: 'string', format: 'binary'}}},
    };
  }
  return {description};
}

function listResponses(route: Route): Record<number, ResponseDefinition> {
  const errors: Record<number, string> = {};
  if (route.params || route.query || route.body) {
    errors[400] = '`invalid_request`';
  }
  if (route.access !== 'public') {
    errors[401] = '`unauthorized`';
  }
  if (isStaffRoute(route)) {
    errors[403] = `\`forbidden\`: the ${route.access} role is required.`;
  }
  const errorResponses = Object.entries({...errors, ...route.errors}).map(
    ([status, description]) => [status, {description, schema: apiErrorSchema}],
  );
  return {
    ...Object.fromEntries(errorResponses),
    ...(route.hasEntityTag && {
      304: {description: '`If-None-Match` matches the current `ETag`.'},
    }),
    ...route.responses,
  };
}

function describeRoute(route: Route): RouteConfig {
  const {method, operationId, summary, params, query, body} = route;
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    security: route.access === 'public' ? [] : [{[SECURITY_SCHEME_NAME]: []}],
    ...(isStaffRoute(route) && {'x-staff-role': route.access}),
    request: {
      params,
      query,
      body: body && {
        required: true,
        content: {'application/json': {schema: body}},
      },
    },
    responses: Object.fromEntries(
      Object.entries(listResponses(route)).map(([status, definition]) => [
        status,
        describeResponse(definition),
      ]),
    ),
  };
}

/** Returns the text of `openapi.json`. */
export function generateOpenApiJson(routes: Route[]): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  const specification = new OpenApiGeneratorV31(
    registry.definitions,
  ).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Homestand API', version: '1.0.0'},
  });
  return `${JSON.stringify(specification, null, 2)}\n`;
}
