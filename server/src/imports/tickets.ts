import {groupItemsBy} from '../collections.js';
import {createId} from '../ids.js';
import {insertPurchases} from '../purchases/service.js';
import {reserveCapacity} from '../ticketTypes/capacity.js';
import {
  lockSchool,
  reportIgnoredColumns,
  saveInBatches,
  type ImportContext,
} from './context.js';
import {
  groupRowsIntoOrders,
  listOrderProblems,
  type FileOrder,
} from './fileOrders.js';
import {findHeaderLayout} from './header.js';
import {saveImportedOrders} from './importedOrders.js';
import {assertNoProblems, ImportError, type RowProblem} from './importError.js';
import {
  assertNoReplacedOrders,
  compareOrders,
  listChangedOrders,
} from './orderComparison.js';
import {listSchoolTicketTypes} from './queries.js';
import {parseRows} from './rows.js';
import {listSeatProblems} from './seats.js';
import {MAXIMUM_LINE_COUNT} from './textFile.js';
import {
  createTicketRowSchema,
  TICKET_COLUMN_NAMES,
  type TicketRow,
} from './ticketRows.js';

export interface TicketImportOptions {
  schoolId: string;
  /** Adds the new rows even if they could be corrections of imported ones. */
  allowSimilar?: boolean;
}

function countTickets(rows: TicketRow[]): number {
  return rows.reduce((count, row) => count + row.quantity, 0);
}

async function readOrders(
  context: ImportContext,
  text: string,
  schoolId: string,
): Promise<FileOrder[]> {
  const {timezone} = await lockSchool(context.transaction, schoolId);
  const types = await listSchoolTicketTypes(context.transaction, schoolId);
  const layout = findHeaderLayout(text, TICKET_COLUMN_NAMES);
  reportIgnoredColumns(context, layout);
  const {rows, problems} = await parseRows(
    text,
    layout,
    createTicketRowSchema(types, timezone),
  );
  if (countTickets(rows) > MAXIMUM_LINE_COUNT) {
    throw new ImportError(
      `The file's ${countTickets(rows)} tickets exceed the limit of ${MAXIMUM_LINE_COUNT}. Split it.`,
    );
  }
  const orders = groupRowsIntoOrders(rows, context.serverSecret);
  assertNoProblems([...problems, ...listOrderProblems(orders)]);
  return orders;
}

/** Reports, for each type with too few left, the first row that does not fit. */
function listCapacityProblems(newRows: TicketRow[]): RowProblem[] {
  const rowsByType = groupItemsBy(newRows, row => row.type);
  return [...rowsByType].flatMap(([{name, capacity, sold}, rows]) => {
    let remainingCount = capacity - sold;
    for (const {line, quantity} of rows) {
      remainingCount -= quantity;
      if (remainingCount < 0) {
        return {
          line,
          column: 'type',
          message: `The file adds ${countTickets(rows)} tickets of "${name}", which has ${capacity - sold} left. Raise its capacity with "ticket-types update".`,
        };
      }
    }
    return [];
  });
}

async function issueOrders(
  context: ImportContext,
  schoolId: string,
  importId: string,
  fileOrders: FileOrder[],
): Promise<void> {
  const orders = fileOrders.map(order => ({...order, orderId: createId()}));
  await insertPurchases(
    context.transaction,
    context,
    schoolId,
    orders.map(({orderId, email, plan, rows}) => ({
      orderId,
      email,
      plan,
      tickets: rows.flatMap(({type, seat, lot, quantity}) =>
        Array.from({length: quantity}, () => ({
          ticketTypeId: type.id,
          seat,
          lot,
        })),
      ),
    })),
  );
  await saveImportedOrders(
    context.transaction,
    schoolId,
    orders.map(({orderId, fingerprint, reference = null}) => ({
      orderId,
      fingerprint,
      reference,
      importId,
    })),
  );
}

/** Issues the file's orders that no earlier import has. It changes no issued ticket. */
export async function importTickets(
  context: ImportContext,
  text: string,
  {schoolId, allowSimilar = false}: TicketImportOptions,
) {
  const {transaction} = context;
  const fileOrders = await readOrders(context, text, schoolId);
  const comparison = await compareOrders(transaction, schoolId, fileOrders);
  const {newOrders, repeatedOrders} = comparison;
  const newRows = newOrders.flatMap(order => order.rows);

  if (newOrders.length > 0) {
    assertNoProblems([
      ...listChangedOrders(comparison),
      ...listCapacityProblems(newRows),
    ]);
    if (!allowSimilar) {
      assertNoReplacedOrders(comparison);
    }
    assertNoProblems(await listSeatProblems(transaction, schoolId, newRows));
    const importId = createId();
    await saveImportedOrders(
      transaction,
      schoolId,
      repeatedOrders.map(order => ({...order, importId})),
    );
    await saveInBatches(context, 'orders', newOrders, batch =>
      issueOrders(context, schoolId, importId, batch),
    );
    // Last, because sales of these types wait from here until the commit.
    await reserveCapacity(
      transaction,
      newRows.map(({type, quantity}) => ({ticketTypeId: type.id, quantity})),
    );
  }
  const issuedCount = countTickets(newRows);
  return {
    issuedCount,
    planCount: newOrders.filter(order => order.plan).length,
    skippedCount:
      countTickets(fileOrders.flatMap(order => order.rows)) - issuedCount,
  };
}
