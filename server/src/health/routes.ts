import {ApiError} from '../apiError.js';
import {defineRoute, type Route} from '../http/route.js';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the process is running',
    access: 'public',
    responses: {204: {description: 'The process is running.'}},
    handler: async () => ({status: 204}),
  }),

  defineRoute({
    method: 'get',
    path: '/health/ready',
    operationId: 'getReadiness',
    summary: 'Check that the database answers',
    access: 'public',
    responses: {204: {description: 'The database answers.'}},
    errors: {503: '`service_unavailable`'},
    async handler(_request, {pool, logger}) {
      try {
        await pool.query('SELECT 1');
      } catch (error) {
        logger.error({err: error}, 'Readiness query failed');
        throw new ApiError(
          503,
          'service_unavailable',
          'The database is unavailable',
        );
      }
      return {status: 204};
    },
  }),
];
