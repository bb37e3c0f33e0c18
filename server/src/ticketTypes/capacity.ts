import {ApiError} from '../apiError.js';
import {getRequiredValue} from '../collections.js';
import type {Transaction} from '../database/transaction.js';
import {getTicketTypes, type TicketType} from './queries.js';

export interface TicketQuantity {
  ticketTypeId: string;
  quantity: number;
}

/** Adds up the quantities of repeated types. */
export function sumQuantities(items: TicketQuantity[]): TicketQuantity[] {
  const quantityByTypeId = new Map<string, number>();
  for (const {ticketTypeId, quantity} of items) {
    const previousQuantity = quantityByTypeId.get(ticketTypeId) ?? 0;
    quantityByTypeId.set(ticketTypeId, previousQuantity + quantity);
  }
  return [...quantityByTypeId].map(([ticketTypeId, quantity]) => ({
    ticketTypeId,
    quantity,
  }));
}

function lockTicketTypes(
  transaction: Transaction,
  items: TicketQuantity[],
): Promise<Map<string, TicketType>> {
  const ticketTypeIds = items.map(item => item.ticketTypeId);
  return getTicketTypes(transaction, ticketTypeIds, {lock: true});
}

async function changeSoldCounts(
  transaction: Transaction,
  items: TicketQuantity[],
  sign: 1 | -1,
): Promise<void> {
  await transaction.query(
    `UPDATE ticket_types SET sold = sold + changes.quantity
     FROM unnest($1::text[], $2::integer[]) AS changes (id, quantity)
     WHERE ticket_types.id = changes.id`,
    [
      items.map(item => item.ticketTypeId),
      items.map(item => sign * item.quantity),
    ],
  );
}

/**
 * Reserves every item or none. Throws 409 `sold_out`, whose `shortages` lists
 * `{ticketTypeId, name, quantity, remainingCount}` for each type with too few left.
 * The types stay locked until the transaction ends, so call it late.
 */
export async function reserveCapacity(
  transaction: Transaction,
  items: TicketQuantity[],
): Promise<void> {
  const totals = sumQuantities(items);
  const typeById = await lockTicketTypes(transaction, totals);
  const shortages = totals.flatMap(({ticketTypeId, quantity}) => {
    const {name, capacity, sold} = getRequiredValue(typeById, ticketTypeId);
    const remainingCount = capacity - sold;
    return quantity > remainingCount
      ? [{ticketTypeId, name, quantity, remainingCount}]
      : [];
  });
  if (shortages.length > 0) {
    const descriptions = shortages.map(
      ({name, quantity, remainingCount}) =>
        `quantity ${quantity} of "${name}" exceeds remainingCount ${remainingCount}`,
    );
    throw new ApiError(
      409,
      'sold_out',
      `Sold out: ${descriptions.join('; ')}`,
      {
        shortages,
      },
    );
  }
  await changeSoldCounts(transaction, totals, 1);
}

export async function releaseCapacity(
  transaction: Transaction,
  items: TicketQuantity[],
): Promise<void> {
  const totals = sumQuantities(items);
  await lockTicketTypes(transaction, totals);
  await changeSoldCounts(transaction, totals, -1);
}
