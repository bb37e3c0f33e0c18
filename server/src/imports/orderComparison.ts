import type {Transaction} from '../database/transaction.js';
import type {FileOrder} from './fileOrders.js';
import {
  filterOpenOrders,
  listImportedOrders,
  type ImportedOrder,
  type OpenOrder,
} from './importedOrders.js';
import {ImportError, type RowProblem} from './importError.js';

export interface OrderComparison {
  /** In the file only. */
  newOrders: FileOrder[];
  /** In the file and in an earlier import. */
  repeatedOrders: ImportedOrder[];
  /** In an earlier import only, and not yet voided. */
  absentOrders: OpenOrder[];
}

export async function compareOrders(
  transaction: Transaction,
  schoolId: string,
  fileOrders: FileOrder[],
): Promise<OrderComparison> {
  const importedOrders = await listImportedOrders(transaction, schoolId);
  const fileFingerprints = new Set(fileOrders.map(order => order.fingerprint));
  const importedFingerprints = new Set(
    importedOrders.map(order => order.fingerprint),
  );
  return {
    newOrders: fileOrders.filter(
      order => !importedFingerprints.has(order.fingerprint),
    ),
    repeatedOrders: importedOrders.filter(order =>
      fileFingerprints.has(order.fingerprint),
    ),
    absentOrders: await filterOpenOrders(
      transaction,
      importedOrders.filter(order => !fileFingerprints.has(order.fingerprint)),
    ),
  };
}

function describeOrder({number, email}: OpenOrder): string {
  return `order ${number} (${email ?? 'deleted account'})`;
}

/** Reports new orders whose `order` value was imported with other rows. */
export function listChangedOrders({
  newOrders,
  absentOrders,
}: OrderComparison): RowProblem[] {
  const absentOrderByReference = new Map(
    absentOrders.map(order => [order.reference, order]),
  );
  return newOrders.flatMap(({line, reference}) => {
    const order = reference && absentOrderByReference.get(reference);
    return order
      ? {
          line,
          column: 'order',
          message: `"${reference}" was imported with other values, as ${describeOrder(order)}. To replace that, void its tickets and cancel its plan first. To keep it, or if a ticket is used, restore or remove its rows.`,
        }
      : [];
  });
}

/** A key for each ticket type that each order's buyer takes. */
function createPurchaseKeys(orders: FileOrder[]): Set<string> {
  return new Set(
    orders.flatMap(({email, rows}) =>
      rows.map(({type}) => `${email} ${type.id}`),
    ),
  );
}

/**
 * Without `order` values, a correction looks like a further purchase, and a
 * wrong guess would double or lose a ticket. An absent order may have been
 * corrected if the file repeats other rows of its import, or if a new row has
 * its buyer and ticket type.
 */
export function assertNoReplacedOrders({
  newOrders,
  repeatedOrders,
  absentOrders,
}: OrderComparison): void {
  const repeatedImportIds = new Set(
    repeatedOrders.map(({importId}) => importId),
  );
  const newKeys = createPurchaseKeys(newOrders);
  const unreferencedKeys = createPurchaseKeys(
    newOrders.filter(order => order.reference === undefined),
  );
  const replacedOrders = absentOrders.filter(order => {
    const keys = order.ticketTypeIds.map(id => `${order.email} ${id}`);
    return order.reference === null
      ? repeatedImportIds.has(order.importId) ||
          keys.some(key => newKeys.has(key))
      : keys.some(key => unreferencedKeys.has(key));
  });
  if (replacedOrders.length > 0) {
    throw new ImportError(
      [
        'The new rows could be corrections of these imported orders, which the file lacks:',
        ...replacedOrders.map(order => `  ${describeOrder(order)}`),
        'If they are, void the tickets and cancel the plans of those orders first.',
        'If they are further purchases, pass --allow-similar. A row that equals an imported one is still skipped, unless it has a new order value.',
      ].join('\n'),
    );
  }
}
