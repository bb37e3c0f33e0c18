import {z} from 'zod';
import {instantSchema} from '../http/schemas.js';

export const ticketKindSchema = z.enum(['season', 'single', 'tailgate']);

export const ticketStatusSchema = z.enum([
  'valid',
  'used',
  'voided',
  'refunded',
]);

export const ticketSchema = z
  .object({
    id: z.string(),
    number: z.string().meta({description: '10 digits, unique per school.'}),
    eventId: z.string(),
    typeId: z.string(),
    orderId: z.string(),
    kind: ticketKindSchema,
    typeName: z.string(),
    gate: z.string().nullable().meta({description: 'Null for any gate.'}),
    seat: z.string().nullable().meta({description: 'Display text.'}),
    lot: z.string().nullable().meta({description: 'Display text.'}),
    status: ticketStatusSchema,
    qrPayload: z.string(),
    walletAdded: z.boolean(),
    usedAt: instantSchema.nullable(),
    usedGate: z.string().nullable(),
    voidReason: z
      .string()
      .nullable()
      .meta({description: "`transferred`, or the school's own text."}),
    seasonTicketId: z
      .string()
      .nullable()
      .meta({description: 'Shared by the passes of one season ticket.'}),
    transferredAt: instantSchema.nullable().meta({
      description:
        'When the ticket left its owner if `voidReason` is `transferred`; otherwise when the owner received it.',
    }),
    paymentDue: z
      .boolean()
      .meta({description: "The ticket's payment plan is past due."}),
  })
  .meta({id: 'Ticket'});

export type TicketKind = z.output<typeof ticketKindSchema>;
export type TicketStatus = z.output<typeof ticketStatusSchema>;
export type Ticket = z.output<typeof ticketSchema>;
