import {ApiError} from '../apiError.js';
import {getItemsTotalCents, type OrderItem} from '../purchases/orders.js';
import {sumQuantities} from '../ticketTypes/capacity.js';
import type {TicketType} from '../ticketTypes/queries.js';
import {centsSchema, parseInput} from '../validation.js';
import type {OrderRequest} from './schemas.js';

export interface PricedOrder {
  items: OrderItem[];
  totalCents: number;
  /** Null unless the method is cash. */
  tenderedCents: number | null;
}

function priceItems(
  request: OrderRequest,
  typeById: Map<string, TicketType>,
): OrderItem[] {
  return sumQuantities(request.items).map(item => {
    const type = typeById.get(item.ticketTypeId);
    if (!type) {
      throw new ApiError(
        422,
        'invalid_ticket_type',
        `Ticket type ${item.ticketTypeId} is not sold for event ${request.eventId}`,
      );
    }
    return {...item, unitPriceCents: type.priceCents};
  });
}

/** Prices `request` from its event's types, and checks its amounts against the total. */
export function priceOrder(
  request: OrderRequest,
  typeById: Map<string, TicketType>,
): PricedOrder {
  const items = priceItems(request, typeById);
  const totalCents = parseInput(
    'totalCents',
    centsSchema,
    getItemsTotalCents(items),
  );
  const {method, tenderedCents = 0, expectedTotalCents = totalCents} = request;
  if (expectedTotalCents !== totalCents) {
    throw new ApiError(
      409,
      'price_changed',
      `expectedTotalCents ${expectedTotalCents} differs from totalCents ${totalCents}`,
      {totalCents},
    );
  }
  if (method === 'card') {
    return {items, totalCents, tenderedCents: null};
  }
  if (tenderedCents < totalCents) {
    throw new ApiError(
      422,
      'insufficient_cash',
      `tenderedCents ${tenderedCents} is less than totalCents ${totalCents}`,
      {totalCents},
    );
  }
  return {items, totalCents, tenderedCents};
}
