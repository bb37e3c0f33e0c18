import type {RequestHandler} from 'express';
import type {Logger} from '../logger.js';

/**
 * Logs the route's pattern rather than the URL, which can hold a location or a
 * pass token. Headers and bodies are never logged.
 */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () =>
      logger.info(
        {
          method: request.method,
          route: (request.route as {path: string} | undefined)?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableEnded ? 'Request completed' : 'Request aborted',
      ),
    );
    next();
  };
}
