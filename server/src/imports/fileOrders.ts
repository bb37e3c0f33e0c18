import {getFirstItem, groupItemsBy} from '../collections.js';
import type {PlanTerms} from '../purchases/plans.js';
import {createKeyedHash} from '../secrets.js';
import type {RowProblem} from './importError.js';
import type {TicketRow} from './ticketRows.js';
import {createMatchKey} from './values.js';

/** The rows that share an `order` value, or one row without it. */
export interface FileOrder {
  /** The same for the same order in any file, wherever its rows are. */
  fingerprint: string;
  line: number;
  reference: string | undefined;
  email: string;
  plan: PlanTerms | undefined;
  rows: TicketRow[];
}

/** Leaves out the name, which defaults to that of the row's ticket type. */
function describePlan(plan: PlanTerms | undefined): string {
  return plan
    ? `${plan.totalCents} ${plan.paidCents} ${plan.installmentCents} ${plan.firstDueDate}`
    : '';
}

function describeTickets(rows: TicketRow[]): string[] {
  return rows
    .flatMap(({type, seat = '', lot = '', quantity}) =>
      Array<string>(quantity).fill(
        [type.id, createMatchKey(seat), createMatchKey(lot)].join(),
      ),
    )
    .sort();
}

export function groupRowsIntoOrders(
  rows: TicketRow[],
  serverSecret: string,
): FileOrder[] {
  const groups = groupItemsBy(rows, row => row.reference ?? row.line);
  const occurrenceCountByContent = new Map<string, number>();
  return [...groups.values()].map(orderRows => {
    const {line, reference, email} = getFirstItem(orderRows);
    const plan = orderRows.find(row => row.plan)?.plan;
    const content = JSON.stringify([
      reference,
      email,
      describePlan(plan),
      describeTickets(orderRows),
    ]);
    // Identical rows are separate orders: the first, the second, and so on.
    const occurrenceCount = (occurrenceCountByContent.get(content) ?? 0) + 1;
    occurrenceCountByContent.set(content, occurrenceCount);
    const fingerprint = createKeyedHash(
      serverSecret,
      'imported-order',
      `${occurrenceCount} ${content}`,
    );
    return {fingerprint, line, reference, email, plan, rows: orderRows};
  });
}

function listRowConflicts(order: FileOrder, row: TicketRow): RowProblem[] {
  const problems: RowProblem[] = [];
  if (row.email !== order.email) {
    problems.push({
      line: row.line,
      column: 'email',
      message: `Order "${order.reference}" has another email on line ${order.line}.`,
    });
  }
  if (row.plan && describePlan(row.plan) !== describePlan(order.plan)) {
    problems.push({
      line: row.line,
      column: 'plan_total',
      message: `Order "${order.reference}" has other plan terms on an earlier line. An order has one plan: give its terms once, or the same on each row.`,
    });
  }
  return problems;
}

/** A fan's rows with equal terms could be one plan, repeated, or several plans. */
function listAmbiguousPlans(orders: FileOrder[]): RowProblem[] {
  const groups = groupItemsBy(
    orders.filter(order => order.plan && order.reference === undefined),
    order => `${order.email} ${describePlan(order.plan)}`,
  );
  return [...groups.values()].flatMap(group =>
    group.slice(1).map(({line}) => ({
      line,
      column: 'order',
      message: `Has the email and plan terms of line ${getFirstItem(group).line}. Give both rows the same order value for one plan, or different values for two plans.`,
    })),
  );
}

export function listOrderProblems(orders: FileOrder[]): RowProblem[] {
  return [
    ...orders.flatMap(order =>
      order.rows.flatMap(row => listRowConflicts(order, row)),
    ),
    ...listAmbiguousPlans(orders),
  ];
}
