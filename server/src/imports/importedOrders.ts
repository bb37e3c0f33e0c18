import type {Transaction} from '../database/transaction.js';

export interface ImportedOrder {
  orderId: string;
  fingerprint: string;
  reference: string | null;
  importId: string;
}

export interface OpenOrder extends ImportedOrder {
  number: string;
  /** Null if the buyer deleted the account. */
  email: string | null;
  ticketTypeIds: string[];
}

export async function listImportedOrders(
  transaction: Transaction,
  schoolId: string,
): Promise<ImportedOrder[]> {
  const {rows} = await transaction.query<ImportedOrder>(
    `SELECT order_id AS "orderId", fingerprint, reference, import_id AS "importId"
     FROM imported_orders WHERE school_id = $1`,
    [schoolId],
  );
  return rows;
}

/**
 * Returns those of `orders` that a replacement would double: those with a valid
 * ticket, a used ticket or an unpaid plan. A used pass does not count once its
 * season ticket is voided.
 */
export async function filterOpenOrders(
  transaction: Transaction,
  orders: ImportedOrder[],
): Promise<OpenOrder[]> {
  const {rows} = await transaction.query<
    Pick<OpenOrder, 'orderId' | 'number' | 'email' | 'ticketTypeIds'>
  >(
    `SELECT orders.id AS "orderId", orders.number, users.email,
            ARRAY(SELECT ticket_type_id FROM order_items
                  WHERE order_id = orders.id) AS "ticketTypeIds"
     FROM orders LEFT JOIN users ON users.id = orders.user_id
     WHERE orders.id = ANY($1) AND (
       EXISTS (SELECT 1 FROM tickets
               WHERE order_id = orders.id AND status = 'valid')
       OR EXISTS (SELECT 1 FROM tickets JOIN ticket_types ON ticket_types.id = type_id
         WHERE order_id = orders.id AND status = 'used' AND kind <> 'season')
       OR EXISTS (SELECT 1 FROM season_tickets
                  WHERE order_id = orders.id AND status = 'valid')
       OR EXISTS (SELECT 1 FROM payment_plans
                  WHERE order_id = orders.id AND cancelled_at IS NULL
                    AND paid_cents < total_cents))`,
    [orders.map(order => order.orderId)],
  );
  const rowByOrderId = new Map(rows.map(row => [row.orderId, row]));
  return orders.flatMap(order => {
    const row = rowByOrderId.get(order.orderId);
    return row ? {...order, ...row} : [];
  });
}

/** Inserts the orders, or moves those that exist to their new `importId`. */
export async function saveImportedOrders(
  transaction: Transaction,
  schoolId: string,
  orders: ImportedOrder[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO imported_orders (school_id, order_id, fingerprint, reference, import_id)
     SELECT $1, * FROM json_to_recordset($2) AS records (
       "orderId" text, fingerprint text, reference text, "importId" text)
     ON CONFLICT (order_id) DO UPDATE SET import_id = excluded.import_id`,
    [schoolId, JSON.stringify(orders)],
  );
}
