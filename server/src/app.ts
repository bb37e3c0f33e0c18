import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {ApiError} from './apiError.js';
import type {Dependencies} from './dependencies.js';
import {createErrorHandler} from './http/errorHandler.js';
import {createRequestLog} from './http/requestLog.js';
import type {Route} from './http/route.js';
import {createRouter} from './http/router.js';
import {routes} from './routes.js';

export function createApp(
  dependencies: Dependencies,
  additionalRoutes: Route[] = [],
): Express {
  const {settings, logger} = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLog(logger));
  app.use(helmet());
  app.use(compression());
  app.use((_request, response, next) => {
    // A phone's HTTP cache outlives sign-out, so it must not keep tickets.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter([...routes, ...additionalRoutes], dependencies));
  app.use(request => {
    throw new ApiError(
      404,
      'not_found',
      `No ${request.method} route matches the path`,
    );
  });
  app.use(createErrorHandler(logger));
  return app;
}
