import type {Dependencies} from '../dependencies.js';
import {listOrderTickets} from '../tickets/queries.js';
import {listOrderEvents} from './queries.js';
import type {Order, Sale} from './schemas.js';

/** Adds the tickets, their events and the change to `order`. */
export async function getSale(
  {pool, clock}: Dependencies,
  order: Order,
): Promise<Sale> {
  if (order.status !== 'completed') {
    return {order, tickets: [], events: []};
  }
  const tickets = await listOrderTickets(pool, order.id, clock.now());
  return {
    order,
    tickets: [
      ...tickets.filter(ticket => ticket.eventId === order.eventId),
      ...tickets.filter(ticket => ticket.eventId !== order.eventId),
    ],
    events: await listOrderEvents(pool, order.id),
    ...(order.tenderedCents !== null && {
      changeCents: order.tenderedCents - order.totalCents,
    }),
  };
}
