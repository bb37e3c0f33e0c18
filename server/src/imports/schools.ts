import {find as findTimezones} from 'geo-tz';
import {getFirstItem} from '../collections.js';
import {
  createSchoolRecord,
  upsertSchoolRecords,
  type SchoolRecord,
} from '../schools/queries.js';
import {PROGRESS_INTERVAL_ROW_COUNT, type ImportContext} from './context.js';
import {assertNoProblems, type RowProblem} from './importError.js';
import {readSchoolRows} from './schoolRows.js';

const BATCH_SIZE = 1000;

/**
 * Yields batches until a row is bad. It then reads on, and throws an
 * `ImportError` that lists every bad row. Returns the count of skipped rows.
 */
async function* readSchoolBatches(
  text: string,
): AsyncGenerator<SchoolRecord[], number> {
  const problems: RowProblem[] = [];
  const lineBySourceId = new Map<string, number>();
  let skippedCount = 0;
  let batch: SchoolRecord[] = [];
  for await (const row of readSchoolRows(text, problems)) {
    const firstLine = lineBySourceId.get(row.sourceId);
    if (firstLine !== undefined) {
      problems.push({
        line: row.line,
        message: `Repeats the id of line ${firstLine}.`,
      });
    }
    lineBySourceId.set(row.sourceId, row.line);
    if (!row.isListed) {
      skippedCount += 1;
    } else if (problems.length === 0) {
      const timezone = getFirstItem(findTimezones(row.lat, row.lng));
      batch.push(createSchoolRecord(Object.assign(row, {timezone})));
    }
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  assertNoProblems(problems);
  yield batch;
  return skippedCount;
}

export async function importSchools(
  {transaction, report}: ImportContext,
  text: string,
) {
  const counts = {createdCount: 0, updatedCount: 0, unchangedCount: 0};
  let savedCount = 0;

  async function saveBatch(batch: SchoolRecord[]): Promise<void> {
    const changes = await upsertSchoolRecords(transaction, batch);
    const createdCount = changes.filter(({isNew}) => isNew).length;
    counts.createdCount += createdCount;
    counts.updatedCount += changes.length - createdCount;
    counts.unchangedCount += batch.length - changes.length;
    savedCount += batch.length;
    if (batch.length > 0 && savedCount % PROGRESS_INTERVAL_ROW_COUNT === 0) {
      report(`Processed ${savedCount} schools`);
    }
  }

  const batches = readSchoolBatches(text);
  let next = await batches.next();
  while (!next.done) {
    // Reading the next batch while PostgreSQL indexes this one halves the time.
    [, next] = await Promise.all([saveBatch(next.value), batches.next()]);
  }
  return {...counts, skippedCount: next.value};
}
