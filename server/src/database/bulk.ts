export const BATCH_SIZE = 2000;
const MAXIMUM_NUMBER_ATTEMPTS = 20;

/** Splits `rows` so that no statement or synchronous step grows with the input. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({length: Math.ceil(rows.length / BATCH_SIZE)}, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/**
 * Gives each row a random number and inserts it, retrying the rows whose number
 * was taken. `insertRows` skips those with `ON CONFLICT DO NOTHING` and returns
 * the ids that it inserted. The result has the order of `rows`.
 */
export async function insertWithUniqueNumbers<Row extends {id: string}>(
  rows: Row[],
  createNumber: () => string,
  insertRows: (rows: (Row & {number: string})[]) => Promise<{id: string}[]>,
): Promise<(Row & {number: string})[]> {
  const numberedRows = rows.map(row => ({...row, number: createNumber()}));
  let pendingRows = numberedRows;
  for (let attempt = 0; attempt < MAXIMUM_NUMBER_ATTEMPTS; attempt++) {
    const insertedRows = await insertRows(pendingRows);
    const insertedIds = new Set(insertedRows.map(row => row.id));
    pendingRows = pendingRows.filter(row => !insertedIds.has(row.id));
    if (pendingRows.length === 0) {
      return numberedRows;
    }
    for (const row of pendingRows) {
      row.number = createNumber();
    }
  }
  throw new Error(
    `No unused number was found for ${pendingRows.length} rows in ${MAXIMUM_NUMBER_ATTEMPTS} attempts`,
  );
}
