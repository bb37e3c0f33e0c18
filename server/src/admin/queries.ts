import {ApiError, createNotFoundError} from '../apiError.js';
import {getRequiredValue} from '../collections.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import {getEvent} from '../events/queries.js';
import {SCHOOL_COLUMNS} from '../schools/queries.js';
import type {School} from '../schools/schemas.js';
import {getTicketTypes} from '../ticketTypes/queries.js';

export interface OrderFilter {
  email?: string;
  /** An order number, such as "1042-7731". */
  order?: string;
}

export interface TicketFilter extends OrderFilter {
  event?: string;
  number?: string;
}

interface TicketListing {
  id: string;
  number: string | null;
  email: string | null;
  type: string;
  eventId: string | null;
  opponent: string | null;
  seat: string | null;
  lot: string | null;
  status: string;
  voidReason: string | null;
  order: string;
  seasonTicketId: string | null;
}

interface PlanListing {
  id: string;
  email: string | null;
  name: string;
  order: string;
  status: string;
  totalCents: number;
  paidCents: number;
  nextDueDate: string | null;
  nextDueCents: number | null;
}

/** Keeps a mistyped `--event` from giving an empty list. */
export async function assertEventFilter(
  database: Queryable,
  schoolId: string,
  eventId: string | undefined,
): Promise<void> {
  if (eventId === undefined) {
    return;
  }
  const event = await getEvent(database, eventId);
  if (event.schoolId !== schoolId) {
    throw createNotFoundError('Event', eventId);
  }
}

export async function listActiveSchools(
  database: Queryable,
): Promise<School[]> {
  const {rows} = await database.query<School>(
    `SELECT ${SCHOOL_COLUMNS} FROM schools WHERE active ORDER BY sort_name`,
  );
  return rows;
}

export async function listRoles(database: Queryable, schoolId: string) {
  const {rows} = await database.query<{email: string; role: string}>(
    `SELECT email, role FROM staff_roles JOIN users ON users.id = user_id
     WHERE staff_roles.school_id = $1 ORDER BY email, role`,
    [schoolId],
  );
  return rows;
}

/** A season ticket has a row of its own, with no number or event, before its passes. */
export async function listTickets(
  database: Queryable,
  schoolId: string,
  {email, order, event, number}: TicketFilter,
): Promise<TicketListing[]> {
  const {rows} = await database.query<TicketListing>(
    `SELECT items.id, items.number, users.email, ticket_types.name AS type,
            items.event_id AS "eventId", events.opponent, items.seat, items.lot,
            items.status, items.void_reason AS "voidReason",
            orders.number AS "order", items.season_ticket_id AS "seasonTicketId"
     FROM (
       SELECT id, type_id, order_id, owner_user_id, seat, lot, status,
              number, event_id, void_reason, season_ticket_id
       FROM tickets
       UNION ALL
       SELECT id, type_id, order_id, owner_user_id, seat, lot, status,
              NULL, NULL, NULL, id
       FROM season_tickets
     ) AS items
     JOIN orders ON orders.id = items.order_id
     JOIN ticket_types ON ticket_types.id = items.type_id
     LEFT JOIN events ON events.id = items.event_id
     LEFT JOIN users ON users.id = items.owner_user_id
     WHERE orders.school_id = $1
       AND ($2::text IS NULL OR users.email = $2)
       AND ($3::text IS NULL OR orders.number = $3)
       AND ($4::text IS NULL OR items.event_id = $4)
       AND ($5::text IS NULL OR items.number = $5)
     ORDER BY users.email, items.season_ticket_id, events.starts_at NULLS FIRST,
              ticket_types.sort_index, items.seat, items.lot, items.id`,
    [schoolId, email, order, event, number],
  );
  return rows;
}

export async function isSeasonTicket(
  database: Queryable,
  id: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'SELECT 1 FROM season_tickets WHERE id = $1',
    [id],
  );
  return rowCount === 1;
}

export async function listPlans(
  database: Queryable,
  school: School,
  {email, order}: OrderFilter,
  now: Date,
): Promise<PlanListing[]> {
  const {rows} = await database.query<PlanListing>(
    `SELECT plans.id, users.email, plans.name, orders.number AS "order",
            get_plan_status(plans, $2, $3) AS status,
            plans.total_cents AS "totalCents", plans.paid_cents AS "paidCents",
            get_plan_next_due_date(plans) AS "nextDueDate",
            get_plan_next_due_cents(plans) AS "nextDueCents"
     FROM payment_plans AS plans
     JOIN orders ON orders.id = plans.order_id
     LEFT JOIN users ON users.id = plans.user_id
     WHERE plans.school_id = $1
       AND ($4::text IS NULL OR users.email = $4)
       AND ($5::text IS NULL OR orders.number = $5)
     ORDER BY users.email, plans.name, plans.id`,
    [school.id, school.timezone, now, email, order],
  );
  return rows;
}

export async function cancelPlan(
  database: Queryable,
  planId: string,
  now: Date,
): Promise<void> {
  const {rowCount} = await database.query(
    'UPDATE payment_plans SET cancelled_at = coalesce(cancelled_at, $2) WHERE id = $1',
    [planId, now],
  );
  if (rowCount === 0) {
    throw createNotFoundError('Plan', planId);
  }
}

export async function updateTicketType(
  transaction: Transaction,
  typeId: string,
  {priceCents, capacity}: {priceCents?: number; capacity?: number},
): Promise<void> {
  const {sold} = getRequiredValue(
    await getTicketTypes(transaction, [typeId], {lock: true}),
    typeId,
  );
  if (capacity !== undefined && capacity < sold) {
    throw new ApiError(
      409,
      'capacity_below_sold',
      `capacity ${capacity} is less than sold ${sold}`,
    );
  }
  await transaction.query(
    `UPDATE ticket_types
     SET price_cents = coalesce($2, price_cents), capacity = coalesce($3, capacity)
     WHERE id = $1`,
    [typeId, priceCents, capacity],
  );
}
