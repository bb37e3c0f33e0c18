import {z} from 'zod';
import type {ApiSchemas} from '../domain/models';
import type {ManifestPage, ManifestTicket, Scan} from '../domain/scans';
import type {ApiClient} from './apiClient';

/** Small enough that validating and storing a page keeps the screen responsive. */
const MANIFEST_PAGE_SIZE = 2000;
const LIVE_CHECK_TIMEOUT_MS = 400;
export const MAX_BATCH_SIZE = 500;

type LiveCheckResponse = ApiSchemas['LiveCheckResponse'];
type ScanReceipt = ApiSchemas['ScanReceipt'];

const manifestTicketSchema: z.ZodType<ManifestTicket> = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(['valid', 'used', 'voided', 'refunded']),
  typeKey: z.number(),
  seat: z.string().optional(),
  lot: z.string().optional(),
  usedAt: z.string().optional(),
  usedGate: z.string().optional(),
});

const manifestPageSchema: z.ZodType<ManifestPage> = z.object({
  // 32 bytes as canonical base64url.
  publicKey: z.string().regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/),
  cursor: z.string(),
  hasMore: z.boolean(),
  ticketCount: z.number().optional(),
  ticketTypes: z.array(
    z.object({
      key: z.number(),
      kind: z.enum(['season', 'single', 'tailgate']),
      name: z.string(),
    }),
  ),
  tickets: z.array(manifestTicketSchema),
});

const liveCheckSchema: z.ZodType<LiveCheckResponse> = z.object({
  result: z.enum([
    'accept',
    'reject_used',
    'reject_void',
    'reject_wrong_event',
    'reject_invalid',
  ]),
  ticket: manifestTicketSchema.optional(),
});

const receiptListSchema: z.ZodType<{scans: ScanReceipt[]}> = z.object({
  scans: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.enum(['recorded', 'refused']),
      flagged: z.boolean(),
    }),
  ),
});

export async function fetchManifestPage(
  api: ApiClient,
  eventId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<ManifestPage> {
  const response = await api.get(`/events/${eventId}/manifest`, {
    params: {cursor, limit: MANIFEST_PAGE_SIZE},
    signal,
  });
  return manifestPageSchema.parse(response.data);
}

/** Rejects when the server has not answered within 400 ms. */
export async function requestLiveCheck(
  api: ApiClient,
  {id, ticketId, eventId, gate}: Scan,
): Promise<LiveCheckResponse> {
  const response = await api.post(
    '/scans',
    {id, ticketId, eventId, gate},
    {timeout: LIVE_CHECK_TIMEOUT_MS},
  );
  return liveCheckSchema.parse(response.data);
}

/** Resolves only when the server has answered every scan. */
export async function uploadScans(
  api: ApiClient,
  scans: Scan[],
): Promise<void> {
  const sentAt = new Date().toISOString();
  const response = await api.post('/scans/batch', {sentAt, scans});
  const receiptCount = receiptListSchema.parse(response.data).scans.length;
  if (receiptCount !== scans.length) {
    throw new Error(`${scans.length} scans got ${receiptCount} receipts`);
  }
}
