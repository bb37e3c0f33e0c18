import {insertWithUniqueNumbers, splitIntoBatches} from '../database/bulk.js';
import type {Transaction} from '../database/transaction.js';
import {createDigits} from '../ids.js';
import type {TicketQuantity} from '../ticketTypes/capacity.js';

export interface OrderItem extends TicketQuantity {
  unitPriceCents: number;
}

export interface NewOrder {
  /** A repeated id fails with a unique violation of `orders_pkey`. */
  id: string;
  schoolId: string;
  eventId?: string | null;
  userId: string;
  staffUserId?: string | null;
  channel: 'app' | 'boxoffice';
  method: 'card' | 'cash' | 'plan';
  status: 'pending' | 'completed' | 'declined';
  totalCents: number;
  tenderedCents?: number | null;
  createdAt: Date;
  /** At most one item per ticket type. */
  items: OrderItem[];
}

export interface CreatedOrder extends NewOrder {
  /** Such as "1042-7731"; unique per school. */
  number: string;
}

function createOrderNumber(): string {
  return `${createDigits(4)}-${createDigits(4)}`;
}

export function getItemsTotalCents(items: OrderItem[]): number {
  return items.reduce(
    (totalCents, item) => totalCents + item.quantity * item.unitPriceCents,
    0,
  );
}

async function insertOrders(
  transaction: Transaction,
  orders: CreatedOrder[],
): Promise<{id: string}[]> {
  const {rows} = await transaction.query<{id: string}>({
    name: 'insert-orders',
    text: `INSERT INTO orders (id, school_id, number, event_id, user_id,
                               staff_user_id, channel, method, status, total_cents,
                               tendered_cents, created_at)
           SELECT * FROM json_to_recordset($1) AS records (
             id text, "schoolId" text, number text, "eventId" text, "userId" text,
             "staffUserId" text, channel text, method text, status text,
             "totalCents" integer, "tenderedCents" integer, "createdAt" timestamptz)
           ON CONFLICT (school_id, number) DO NOTHING
           RETURNING id`,
    values: [JSON.stringify(orders)],
  });
  return rows;
}

async function insertOrderItems(
  transaction: Transaction,
  orders: NewOrder[],
): Promise<void> {
  const items = orders.flatMap(order =>
    order.items.map(item => ({...item, orderId: order.id})),
  );
  await transaction.query({
    name: 'insert-order-items',
    text: `INSERT INTO order_items (order_id, ticket_type_id, quantity, unit_price_cents)
           SELECT * FROM json_to_recordset($1) AS records (
             "orderId" text, "ticketTypeId" text, quantity integer,
             "unitPriceCents" integer)`,
    values: [JSON.stringify(items)],
  });
}

/** Stores orders with their items. It neither reserves capacity nor issues tickets. */
export async function createOrders(
  transaction: Transaction,
  newOrders: NewOrder[],
): Promise<CreatedOrder[]> {
  const createdOrders: CreatedOrder[] = [];
  for (const batch of splitIntoBatches(newOrders)) {
    const insertedOrders = await insertWithUniqueNumbers(
      batch,
      createOrderNumber,
      orders => insertOrders(transaction, orders),
    );
    await insertOrderItems(transaction, batch);
    createdOrders.push(...insertedOrders);
  }
  return createdOrders;
}
