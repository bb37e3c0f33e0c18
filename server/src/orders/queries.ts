import {createNotFoundError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import {EVENT_COLUMNS} from '../events/queries.js';
import type {Event} from '../events/schemas.js';
import {CHARGE_COLUMNS} from '../payments/queries.js';
import type {Order} from './schemas.js';

export interface OrderRecord {
  order: Order;
  schoolId: string;
  /** Null once the buyer's account is deleted. */
  userId: string | null;
}

/** Returns a box-office order. An order of another channel is a 404. */
export async function getOrder(
  database: Queryable,
  orderId: string,
): Promise<OrderRecord> {
  const {rows} = await database.query<Order & Omit<OrderRecord, 'order'>>({
    name: 'get-order',
    text: `SELECT orders.id, orders.number, orders.event_id AS "eventId",
                  users.email AS "buyerEmail", orders.method, orders.status,
                  orders.total_cents AS "totalCents",
                  orders.tendered_cents AS "tenderedCents",
                  (SELECT json_agg(json_build_object(
                            'ticketTypeId', ticket_types.id,
                            'name', ticket_types.name,
                            'quantity', order_items.quantity,
                            'unitPriceCents', order_items.unit_price_cents)
                          ORDER BY ticket_types.kind = 'season', ticket_types.sort_index)
                   FROM order_items
                   JOIN ticket_types ON ticket_types.id = order_items.ticket_type_id
                   WHERE order_items.order_id = orders.id) AS items,
                  format_instant(orders.created_at) AS "createdAt",
                  orders.school_id AS "schoolId", orders.user_id AS "userId",
                  ${CHARGE_COLUMNS}
           FROM orders
           LEFT JOIN users ON users.id = orders.user_id
           LEFT JOIN charges ON charges.kind = 'order' AND charges.request_id = orders.id
           WHERE orders.id = $1 AND orders.channel = 'boxoffice'`,
    values: [orderId],
  });
  const [row] = rows;
  if (!row) {
    throw createNotFoundError('Order', orderId);
  }
  const {schoolId, userId, ...order} = row;
  return {order, schoolId, userId};
}

export async function listOrderEvents(
  database: Queryable,
  orderId: string,
): Promise<Event[]> {
  const {rows} = await database.query<Event>({
    name: 'list-order-events',
    text: `SELECT ${EVENT_COLUMNS} FROM events
           WHERE id = ANY(ARRAY(SELECT event_id FROM tickets WHERE order_id = $1))
           ORDER BY starts_at, id`,
    values: [orderId],
  });
  return rows;
}

/** Waits for a running deletion of the buyer's account, and delays a later one. */
export async function lockBuyer(
  transaction: Transaction,
  orderId: string,
): Promise<void> {
  await transaction.query(
    `SELECT FROM users
     WHERE id = (SELECT user_id FROM orders WHERE id = $1) FOR KEY SHARE`,
    [orderId],
  );
}

export async function setOrderStatus(
  transaction: Transaction,
  orderId: string,
  status: Order['status'],
): Promise<void> {
  await transaction.query('UPDATE orders SET status = $2 WHERE id = $1', [
    orderId,
    status,
  ]);
}
