import {z} from 'zod';
import type {TicketType} from '../domain/cart';
import type {ApiSchemas} from '../domain/models';
import type {Payment, Sale, SaleDetails} from '../domain/sale';
import type {ApiClient} from './apiClient';
import type {ApiError} from './ApiError';
import type {PaymentEndpoint} from './paymentRequests';
import {eventSchema, ticketSchema} from './responseSchemas';

const saleSchema: z.ZodType<Sale> = z.object({
  order: z.object({
    id: z.string(),
    number: z.string(),
    eventId: z.string(),
    buyerEmail: z.string().nullable(),
    method: z.enum(['cash', 'card']),
    status: z.enum(['pending', 'completed', 'declined']),
    totalCents: z.number(),
    tenderedCents: z.number().nullable(),
    items: z.array(
      z.object({
        ticketTypeId: z.string(),
        name: z.string(),
        quantity: z.number(),
        unitPriceCents: z.number(),
      }),
    ),
    createdAt: z.string(),
    reference: z.string().nullable(),
    cardBrand: z.string().nullable(),
    cardLastFour: z.string().nullable(),
    declineMessage: z.string().nullable(),
  }),
  tickets: z.array(ticketSchema),
  events: z.array(eventSchema),
  changeCents: z.number().optional(),
});

const shortagesSchema = z
  .array(z.object({name: z.string(), remainingCount: z.number()}))
  .catch([]);

export const orderEndpoint: PaymentEndpoint<SaleDetails, Sale> = {
  resultSchema: saleSchema,
  getSubmitPath: () => '/orders',
  getResolvePath: id => `/orders/${id}/resolve`,
};

export function createOrderRequest(
  {event, cart, buyerEmail}: SaleDetails,
  payment: Payment,
): Omit<ApiSchemas['OrderRequest'], 'id'> {
  return {
    eventId: event.id,
    buyerEmail,
    items: cart.lines.map(({ticketTypeId, quantity}) => ({
      ticketTypeId,
      quantity,
    })),
    expectedTotalCents: cart.totalCents,
    ...payment,
  };
}

/** The types that a sold_out error names, with how many of each are left. */
export function getShortages(error: ApiError) {
  return shortagesSchema.parse(error.details.shortages);
}

export async function fetchTicketTypes(
  api: ApiClient,
  eventId: string,
  signal: AbortSignal,
): Promise<TicketType[]> {
  const response = await api.get<{ticketTypes: TicketType[]}>(
    `/events/${eventId}/ticket-types`,
    {signal},
  );
  return response.data.ticketTypes;
}
