import {z} from 'zod';
import {gateNameSchema} from '../events/service.js';
import {clientIdSchema, idSchema, instantSchema} from '../http/schemas.js';
import {ticketKindSchema, ticketStatusSchema} from '../tickets/schemas.js';

const MAXIMUM_BATCH_SIZE = 500;

const scanResultSchema = z
  .enum([
    'accept',
    'reject_used',
    'reject_void',
    'reject_wrong_event',
    'reject_invalid',
  ])
  .meta({id: 'ScanResult'});

const manifestTicketSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    status: ticketStatusSchema,
    typeKey: z.int().meta({description: 'The `key` of its ticket type.'}),
    seat: z.string().optional(),
    lot: z.string().optional(),
    usedAt: instantSchema.optional(),
    usedGate: z.string().optional(),
  })
  .meta({id: 'ManifestTicket'});

const manifestTicketTypeSchema = z
  .object({key: z.int(), kind: ticketKindSchema, name: z.string()})
  .meta({id: 'ManifestTicketType'});

export const manifestPageSchema = z
  .object({
    publicKey: z
      .string()
      .meta({description: "The school's raw Ed25519 key, as base64url."}),
    cursor: z.string().meta({description: 'Continues after this response.'}),
    hasMore: z
      .boolean()
      .meta({description: 'The response reached `limit`, so more may follow.'}),
    ticketCount: z.int().optional().meta({
      description: "The event's total. Sent when the request had no `cursor`.",
    }),
    ticketTypes: z.array(manifestTicketTypeSchema),
    tickets: z.array(manifestTicketSchema),
  })
  .meta({id: 'ManifestPage'});

export const liveCheckRequestSchema = z
  .object({
    id: clientIdSchema,
    ticketId: idSchema,
    eventId: idSchema,
    gate: gateNameSchema,
  })
  .meta({id: 'LiveCheckRequest'});

export const liveCheckResponseSchema = z
  .object({
    result: scanResultSchema,
    ticket: manifestTicketSchema.optional().meta({
      description: 'Absent unless the ticket belongs to the event.',
    }),
  })
  .meta({id: 'LiveCheckResponse'});

const scanSchema = z
  .object({
    ...liveCheckRequestSchema.shape,
    ticketId: idSchema
      .nullable()
      .meta({description: 'Null only when `result` is `reject_invalid`.'}),
    scannedAt: instantSchema.meta({description: "By the phone's clock."}),
    result: scanResultSchema,
  })
  .refine(scan => scan.ticketId !== null || scan.result === 'reject_invalid')
  .meta({id: 'Scan'});

const identifiedSchema = z.object({id: z.string()});

/** Matches whatever `scanSchema` does not, so that one bad scan fails alone. */
const malformedScanSchema = z
  .unknown()
  .meta({description: 'Any other value is answered with `refused`.'})
  .transform(value => ({
    id: identifiedSchema.safeParse(value).data?.id ?? null,
    isMalformed: true as const,
  }));

export const scanBatchSchema = z.object({
  sentAt: instantSchema.meta({
    description: "By the phone's clock. The server corrects `scannedAt` by it.",
  }),
  scans: z
    .array(z.union([scanSchema, malformedScanSchema]))
    .max(MAXIMUM_BATCH_SIZE),
});

export const scanReceiptSchema = z
  .object({
    id: z
      .string()
      .nullable()
      .meta({description: 'Null for a malformed scan that has no id.'}),
    status: z.enum(['recorded', 'refused']).meta({
      description:
        'A scan is refused when it is malformed, its event is unknown, or its id belongs to a different scan. A retry cannot change that.',
    }),
    flagged: z.boolean(),
  })
  .meta({id: 'ScanReceipt'});

export type ScanResult = z.output<typeof scanResultSchema>;
export type ManifestTicket = z.output<typeof manifestTicketSchema>;
export type ManifestTicketType = z.output<typeof manifestTicketTypeSchema>;
export type LiveCheckRequest = z.output<typeof liveCheckRequestSchema>;
export type LiveCheckResponse = z.output<typeof liveCheckResponseSchema>;
export type Scan = z.output<typeof scanSchema>;
export type ScanBatch = z.output<typeof scanBatchSchema>;
export type ScanReceipt = z.output<typeof scanReceiptSchema>;
