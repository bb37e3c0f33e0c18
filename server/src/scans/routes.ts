import {z} from 'zod';
import {defineRoute, SerializedJson, type Route} from '../http/route.js';
import {idParamsSchema} from '../http/schemas.js';
import {requireEventRole} from '../roles/service.js';
import {recordScanBatch} from './batchUpload.js';
import {runLiveCheck} from './liveCheck.js';
import {getManifestPageJson} from './manifest.js';
import {
  liveCheckRequestSchema,
  liveCheckResponseSchema,
  manifestPageSchema,
  scanBatchSchema,
  scanReceiptSchema,
} from './schemas.js';

const MAXIMUM_PAGE_SIZE = 10_000;
const UNKNOWN_EVENT = '`not_found`: the event does not exist.';

export const scanRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:id/manifest',
    operationId: 'getManifest',
    summary: "Get an event's tickets and public key, or the changes to them",
    access: 'gate',
    params: idParamsSchema,
    query: z.object({
      cursor: z
        .string()
        .optional()
        .meta({description: 'From the previous response.'}),
      limit: z.coerce
        .number()
        .int()
        .min(1)
        .max(MAXIMUM_PAGE_SIZE)
        .optional()
        .meta({description: 'Tickets per response. The default is all.'}),
    }),
    responses: {
      200: {
        description:
          'The tickets that were issued or changed after `cursor`. A later entry replaces an earlier one with the same id.',
        schema: manifestPageSchema,
      },
    },
    errors: {
      400: '`invalid_request`, or `invalid_cursor`: start again without `cursor`.',
      404: UNKNOWN_EVENT,
    },
    async handler({session, params, query}, {pool}) {
      const {userId} = session;
      const event = await requireEventRole(pool, userId, params.id, 'gate');
      const json = await getManifestPageJson(pool, event, query);
      return {status: 200, body: new SerializedJson(json)};
    },
  }),

  defineRoute({
    method: 'post',
    path: '/scans',
    operationId: 'runLiveCheck',
    summary: 'Admit a ticket, unless another gate already has',
    access: 'gate',
    body: liveCheckRequestSchema,
    responses: {
      200: {
        description:
          'The verdict. The scan is recorded only when `result` is `accept`. Repeating `id` returns the recorded result.',
        schema: liveCheckResponseSchema,
      },
    },
    errors: {
      404: UNKNOWN_EVENT,
      409: '`idempotency_conflict`: `id` belongs to a different scan.',
    },
    async handler({session, body}, dependencies) {
      const response = await runLiveCheck(dependencies, session.userId, body);
      return {status: 200, body: response};
    },
  }),

  defineRoute({
    method: 'post',
    path: '/scans/batch',
    operationId: 'uploadScans',
    summary: 'Record the verdicts that a gate showed',
    access: 'gate',
    body: scanBatchSchema,
    responses: {
      200: {
        description:
          'A receipt per scan, in request order. Repeating a scan records nothing.',
        schema: z.object({scans: z.array(scanReceiptSchema)}),
      },
    },
    async handler({session, body}, dependencies) {
      const scans = await recordScanBatch(dependencies, session.userId, body);
      return {status: 200, body: {scans}};
    },
  }),
];
