import {createNotFoundError} from '../apiError.js';
import {getFirstItem} from '../collections.js';
import type {Queryable} from '../database/pool.js';
import {EVENT_COLUMNS} from '../events/queries.js';
import {SCHOOL_COLUMNS} from '../schools/queries.js';
import type {Ticket} from './schemas.js';

export interface TicketOwnership {
  userId: string;
  ticketId: string;
}

/**
 * Selects the API's `Ticket`; `$1` is the current instant. `paymentDue` reads only
 * the plans of the tickets' owner, so it does not follow a transferred ticket.
 */
function createTicketSelect(ownerIdSql: string): string {
  return `
  SELECT tickets.id, tickets.number, tickets.event_id AS "eventId",
         tickets.type_id AS "typeId", tickets.order_id AS "orderId",
         ticket_types.kind, ticket_types.name AS "typeName", ticket_types.gate,
         tickets.seat, tickets.lot, tickets.status,
         tickets.qr_payload AS "qrPayload", tickets.wallet_added AS "walletAdded",
         format_instant(tickets.used_at) AS "usedAt",
         tickets.used_gate AS "usedGate", tickets.void_reason AS "voidReason",
         tickets.season_ticket_id AS "seasonTicketId",
         format_instant(tickets.transferred_at) AS "transferredAt",
         tickets.order_id = ANY(ARRAY(
           SELECT order_id FROM payment_plans
           JOIN schools ON schools.id = payment_plans.school_id
           WHERE payment_plans.user_id = ${ownerIdSql}
             AND get_plan_status(payment_plans, schools.timezone, $1) = 'past_due'
         )) AS "paymentDue"
  FROM tickets
  JOIN ticket_types ON ticket_types.id = tickets.type_id`;
}

/**
 * Returns the body of `GET /me/tickets`. One statement gives one snapshot, so a
 * ticket never lacks its event, and its order is fixed, so the ETag is stable.
 */
export async function getOwnedTicketsJson(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const {rows} = await database.query<{json: string}>({
    name: 'get-owned-tickets',
    text: `
      WITH owned_tickets AS (
        ${createTicketSelect('$2')}
        WHERE tickets.owner_user_id = $2 ORDER BY tickets.id
      ), owned_events AS (
        SELECT ${EVENT_COLUMNS} FROM events
        WHERE id = ANY(ARRAY(SELECT "eventId" FROM owned_tickets))
        ORDER BY starts_at, id
      ), owned_schools AS (
        SELECT ${SCHOOL_COLUMNS} FROM schools
        WHERE id = ANY(ARRAY(
          SELECT "schoolId" FROM owned_events
          UNION ALL SELECT school_id FROM users WHERE id = $2))
        ORDER BY id
      )
      SELECT row_to_json(body)::text AS json FROM (
        SELECT ARRAY(SELECT owned_tickets FROM owned_tickets) AS tickets,
               ARRAY(SELECT owned_events FROM owned_events) AS events,
               ARRAY(SELECT owned_schools FROM owned_schools) AS schools
      ) AS body`,
    values: [now, userId],
  });
  return getFirstItem(rows).json;
}

/** Another user's ticket is a 404. */
export async function getOwnedTicket(
  database: Queryable,
  {userId, ticketId}: TicketOwnership,
  now: Date,
): Promise<Ticket> {
  const {rows} = await database.query<Ticket>(
    `${createTicketSelect('$3')}
     WHERE tickets.id = $2 AND tickets.owner_user_id = $3`,
    [now, ticketId, userId],
  );
  const [ticket] = rows;
  if (!ticket) {
    throw createNotFoundError('Ticket', ticketId);
  }
  return ticket;
}

/** Lists the tickets that the order's buyer holds, never a transfer recipient's. */
export async function listOrderTickets(
  database: Queryable,
  orderId: string,
  now: Date,
): Promise<Ticket[]> {
  const {rows} = await database.query<Ticket>({
    name: 'list-order-tickets',
    text: `${createTicketSelect('orders.user_id')}
           JOIN orders ON orders.id = tickets.order_id
           JOIN events ON events.id = tickets.event_id
           WHERE tickets.order_id = $2
             AND tickets.owner_user_id IS NOT DISTINCT FROM orders.user_id
           ORDER BY events.starts_at, ticket_types.sort_index, tickets.id`,
    values: [now, orderId],
  });
  return rows;
}
