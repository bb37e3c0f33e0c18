import {ApiError} from '../apiError.js';
import {getRequiredValue, groupItemsBy} from '../collections.js';
import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {createId} from '../ids.js';
import type {IssuedTicket} from '../tickets/insertion.js';
import {issueTickets} from '../tickets/issuing.js';
import {reserveCapacity, sumQuantities} from '../ticketTypes/capacity.js';
import {getTicketTypes, type TicketType} from '../ticketTypes/queries.js';
import {findOrCreateUsers} from '../users/queries.js';
import {createOrders, getItemsTotalCents, type NewOrder} from './orders.js';
import {createPlans, type PlanTerms} from './plans.js';

/** Tickets that a fan bought outside the box office. */
export interface Purchase {
  /** Random by default. A caller can derive it, to recognise a repeated purchase. */
  orderId?: string;
  email: string;
  tickets: {ticketTypeId: string; seat?: string | null; lot?: string | null}[];
  plan?: PlanTerms;
}

export interface RecordedPurchase {
  orderId: string;
  userId: string;
  planId: string | null;
  tickets: IssuedTicket[];
}

async function getSchoolTicketTypes(
  transaction: Transaction,
  schoolId: string,
  purchases: Purchase[],
): Promise<Map<string, TicketType>> {
  const typeById = await getTicketTypes(
    transaction,
    purchases.flatMap(({tickets}) =>
      tickets.map(({ticketTypeId}) => ticketTypeId),
    ),
  );
  const foreignType = [...typeById.values()].find(
    type => type.schoolId !== schoolId,
  );
  if (foreignType) {
    throw new ApiError(
      422,
      'invalid_ticket_type',
      `Ticket type ${foreignType.id} does not belong to school ${schoolId}`,
    );
  }
  return typeById;
}

function describeOrderContents(
  {tickets, plan}: Purchase,
  typeById: Map<string, TicketType>,
): Pick<NewOrder, 'items' | 'method' | 'totalCents'> {
  const items = sumQuantities(
    tickets.map(({ticketTypeId}) => ({ticketTypeId, quantity: 1})),
  ).map(item => ({
    ...item,
    unitPriceCents: getRequiredValue(typeById, item.ticketTypeId).priceCents,
  }));
  return plan
    ? {items, method: 'plan', totalCents: plan.totalCents}
    : {items, method: 'card', totalCents: getItemsTotalCents(items)};
}

/**
 * Records each purchase as a completed order with its buyer, tickets and plan,
 * without taking the capacity. The result has the order of `purchases`.
 */
export async function insertPurchases(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  schoolId: string,
  purchases: Purchase[],
): Promise<RecordedPurchase[]> {
  const now = dependencies.clock.now();
  const typeById = await getSchoolTicketTypes(transaction, schoolId, purchases);
  const userIdByEmail = await findOrCreateUsers(
    transaction,
    purchases.map(({email}) => email),
  );
  const records = purchases.map(purchase => ({
    ...purchase,
    orderId: purchase.orderId ?? createId(),
    userId: getRequiredValue(userIdByEmail, purchase.email),
  }));

  const orders = records.map((record): NewOrder => ({
    ...describeOrderContents(record, typeById),
    id: record.orderId,
    schoolId,
    userId: record.userId,
    channel: 'app',
    status: 'completed',
    createdAt: now,
  }));
  await createOrders(transaction, orders);
  const plans = await createPlans(
    transaction,
    records.flatMap(({plan, orderId, userId}) =>
      plan ? [{...plan, schoolId, orderId, userId}] : [],
    ),
    now,
  );
  const tickets = await issueTickets(
    transaction,
    dependencies,
    records.flatMap(record =>
      record.tickets.map(({ticketTypeId, seat, lot}) => ({
        type: getRequiredValue(typeById, ticketTypeId),
        orderId: record.orderId,
        ownerUserId: record.userId,
        seat,
        lot,
      })),
    ),
  );

  const planIdByOrderId = new Map(plans.map(plan => [plan.orderId, plan.id]));
  const ticketsByOrderId = groupItemsBy(tickets, ticket => ticket.orderId);
  return records.map(({orderId, userId}) => ({
    orderId,
    userId,
    planId: planIdByOrderId.get(orderId) ?? null,
    tickets: ticketsByOrderId.get(orderId) ?? [],
  }));
}

/** Calls `insertPurchases`, and takes the capacity. */
export async function recordPurchases(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  schoolId: string,
  purchases: Purchase[],
): Promise<RecordedPurchase[]> {
  const records = await insertPurchases(
    transaction,
    dependencies,
    schoolId,
    purchases,
  );
  await reserveCapacity(
    transaction,
    purchases.flatMap(({tickets}) =>
      tickets.map(({ticketTypeId}) => ({ticketTypeId, quantity: 1})),
    ),
  );
  return records;
}
