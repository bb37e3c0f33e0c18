import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {splitIntoBatches} from '../database/bulk.js';
import {getActiveSchool} from '../schools/queries.js';
import type {School} from '../schools/schemas.js';
import type {Layout} from './header.js';

export const PROGRESS_INTERVAL_ROW_COUNT = 10_000;

export interface ImportContext extends TicketingDependencies {
  /** The whole import runs in it, which makes the import all or nothing. */
  transaction: Transaction;
  serverSecret: string;
  /** Shows progress or a notice to the operator at once. */
  report(message: string): void;
}

/** Returns the active school, and makes its other imports wait for this one. */
export async function lockSchool(
  transaction: Transaction,
  schoolId: string,
): Promise<School> {
  await transaction.query(
    'SELECT 1 FROM schools WHERE id = $1 FOR NO KEY UPDATE',
    [schoolId],
  );
  return getActiveSchool(transaction, schoolId);
}

export function reportIgnoredColumns(
  {report}: ImportContext,
  {ignoredHeadings}: Layout,
): void {
  if (ignoredHeadings.length > 0) {
    report(`Ignoring unknown columns: ${ignoredHeadings.join(', ')}.`);
  }
}

/** Calls `saveBatch` for each part of `items` in turn, and reports the progress. */
export async function saveInBatches<Item>(
  {report}: ImportContext,
  itemName: string,
  items: Item[],
  saveBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  let savedCount = 0;
  let reportedCount = 0;
  for (const batch of splitIntoBatches(items)) {
    await saveBatch(batch);
    savedCount += batch.length;
    if (savedCount - reportedCount >= PROGRESS_INTERVAL_ROW_COUNT) {
      report(`Processed ${savedCount} of ${items.length} ${itemName}`);
      reportedCount = savedCount;
    }
  }
}
