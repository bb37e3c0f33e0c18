import type {ApiSchemas} from './models';

export type TicketType = ApiSchemas['TicketType'];

/** The API's limit for one order. */
export const MAX_TICKET_COUNT = 50;

/** Quantities by ticket type id. */
export type Quantities = Record<string, number>;

export type CartLine = ApiSchemas['Order']['items'][number];

export interface Cart {
  lines: CartLine[];
  ticketCount: number;
  totalCents: number;
}

export function getRemainingCount({capacity, sold}: TicketType): number {
  return capacity - sold;
}

export function getLineTotalCents(line: CartLine): number {
  return line.quantity * line.unitPriceCents;
}

/** Lists the chosen types in the order of ticketTypes, at their current prices. */
export function createCart(
  ticketTypes: TicketType[],
  quantities: Quantities,
): Cart {
  const lines = ticketTypes
    .map(({id, name, priceCents}) => ({
      ticketTypeId: id,
      name,
      quantity: quantities[id] ?? 0,
      unitPriceCents: priceCents,
    }))
    .filter(line => line.quantity > 0);
  return {
    lines,
    ticketCount: lines.reduce((count, line) => count + line.quantity, 0),
    totalCents: lines.reduce((sum, line) => sum + getLineTotalCents(line), 0),
  };
}
