import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import type {TicketType} from '../ticketTypes/queries.js';
import {insertTickets, type IssuedTicket, type NewTicket} from './insertion.js';
import {issueSeasonTickets, type NewSeasonTicket} from './seasonTickets.js';

/** One unit of a ticket type. */
export interface TicketRequest {
  type: TicketType;
  orderId: string;
  /** Null if the buyer deleted the account while the order was pending. */
  ownerUserId: string | null;
  seat?: string | null;
  lot?: string | null;
}

/**
 * Issues a ticket per request, or for a season type a pass per remaining home
 * event. The caller reserves the capacity with `reserveCapacity`.
 */
export async function issueTickets(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  requests: TicketRequest[],
): Promise<IssuedTicket[]> {
  const tickets: NewTicket[] = [];
  const seasonTickets: NewSeasonTicket[] = [];
  for (const {
    type,
    orderId,
    ownerUserId,
    seat = null,
    lot = null,
  } of requests) {
    const {id: typeId, schoolId, eventId, seasonId} = type;
    const holding = {
      typeId,
      orderId,
      ownerUserId,
      seat,
      lot,
      transferredAt: null,
    };
    if (eventId !== null) {
      tickets.push({...holding, schoolId, eventId, seasonTicketId: null});
    } else if (seasonId !== null) {
      seasonTickets.push({...holding, seasonId});
    }
  }
  return [
    ...(await insertTickets(transaction, dependencies, tickets)),
    ...(await issueSeasonTickets(transaction, dependencies, seasonTickets)),
  ];
}
