import {z} from 'zod';
import {eventSchema} from '../events/schemas.js';
import {
  clientIdSchema,
  emailSchema,
  idSchema,
  instantSchema,
} from '../http/schemas.js';
import {cardSchema, chargeDetailsShape} from '../payments/schemas.js';
import {ticketKindSchema, ticketSchema} from '../tickets/schemas.js';
import {centsSchema} from '../validation.js';

const MAXIMUM_TICKET_COUNT = 50;

export const ticketTypeSchema = z
  .object({
    id: z.string(),
    eventId: z.string().nullable(),
    seasonId: z.string().nullable(),
    kind: ticketKindSchema,
    name: z.string(),
    priceCents: z.int(),
    capacity: z.int(),
    sold: z.int().meta({description: 'Includes pending card orders.'}),
  })
  .meta({id: 'TicketType'});

const requestItemsSchema = z
  .array(z.object({ticketTypeId: idSchema, quantity: z.int().min(1)}))
  .min(1)
  .refine(
    items =>
      items.reduce((count, item) => count + item.quantity, 0) <=
      MAXIMUM_TICKET_COUNT,
    `The quantities must add up to at most ${MAXIMUM_TICKET_COUNT}`,
  )
  .meta({description: `At most ${MAXIMUM_TICKET_COUNT} tickets in total.`});

export const orderRequestSchema = z
  .object({
    id: clientIdSchema,
    eventId: idSchema,
    buyerEmail: emailSchema,
    items: requestItemsSchema,
    method: z.enum(['cash', 'card']).meta({
      description:
        'Unless the order is free, `cash` needs `tenderedCents` and `card` needs `card`.',
    }),
    tenderedCents: centsSchema.optional(),
    card: cardSchema.optional(),
    expectedTotalCents: centsSchema
      .optional()
      .meta({description: 'The total that the buyer was quoted.'}),
  })
  .meta({id: 'OrderRequest'});

const orderItemSchema = z.object({
  ticketTypeId: z.string(),
  name: z.string(),
  quantity: z.int(),
  unitPriceCents: z.int(),
});

const orderSchema = z
  .object({
    id: z.string(),
    number: z.string().meta({description: 'Unique per school.'}),
    eventId: z.string(),
    buyerEmail: z
      .string()
      .nullable()
      .meta({description: "Null once the buyer's account is deleted."}),
    method: z.enum(['cash', 'card']),
    status: z.enum(['pending', 'completed', 'declined']),
    totalCents: z.int(),
    tenderedCents: z.int().nullable(),
    items: z.array(orderItemSchema),
    createdAt: instantSchema,
    ...chargeDetailsShape,
  })
  .meta({id: 'Order'});

export const saleSchema = z
  .object({
    order: orderSchema,
    tickets: z.array(ticketSchema).meta({
      description:
        "Empty until the order is completed. The order's event comes first.",
    }),
    events: z
      .array(eventSchema)
      .meta({description: 'The events that `tickets` admit to.'}),
    changeCents: z.int().optional().meta({description: 'Sent for cash.'}),
  })
  .meta({id: 'Sale'});

export type OrderRequest = z.output<typeof orderRequestSchema>;
export type Order = z.output<typeof orderSchema>;
export type Sale = z.output<typeof saleSchema>;
