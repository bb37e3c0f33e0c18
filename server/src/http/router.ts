import {createHash} from 'node:crypto';
import express, {type Request, type Response, type Router} from 'express';
import {authenticateRequest} from '../auth/sessions.js';
import type {Dependencies} from '../dependencies.js';
import {parseInput} from '../validation.js';
import {SerializedJson, type Route} from './route.js';

/**
 * Express's own check ignores `If-None-Match` on a request that has
 * `Cache-Control: no-cache`, which HTTP clients add to conditional requests.
 */
function sendWithEntityTag(
  request: Request,
  response: Response,
  json: Buffer,
): void {
  const tag = `"${createHash('sha1').update(json).digest('base64url')}"`;
  response.setHeader('ETag', `W/${tag}`);
  if (request.headers['if-none-match']?.includes(tag)) {
    response.status(304).end();
  } else {
    response.type('json').send(json);
  }
}

async function handleRequest(
  route: Route,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const session =
    route.access === 'public'
      ? null
      : await authenticateRequest(dependencies, request.headers.authorization);
  const {status, body} = await route.handler(
    {
      session,
      params:
        route.params && parseInput('params', route.params, request.params),
      query: route.query && parseInput('query', route.query, request.query),
      body: route.body && parseInput('body', route.body, request.body),
      ipAddress: request.ip ?? '',
    },
    dependencies,
  );

  response.status(status);
  const contentType = route.responses[status]?.contentType;
  if (body === undefined) {
    response.end();
  } else if (contentType) {
    response.type(contentType).send(body);
  } else {
    const json = Buffer.from(
      body instanceof SerializedJson ? body.text : JSON.stringify(body),
    );
    if (route.hasEntityTag) {
      sendWithEntityTag(request, response, json);
    } else {
      response.type('json').send(json);
    }
  }
}

export function createRouter(
  routes: Route[],
  dependencies: Dependencies,
): Router {
  const router = express.Router();
  const parseJsonBody = express.json({limit: '256kb'});
  for (const route of routes) {
    router[route.method](
      route.path,
      route.body ? [parseJsonBody] : [],
      (request: Request, response: Response) =>
        handleRequest(route, dependencies, request, response),
    );
  }
  return router;
}
