import {stringify} from 'csv-stringify/sync';

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv<Row extends object>(
  rows: Row[],
  columns: (keyof Row & string)[],
): string {
  return stringify(rows, {
    header: true,
    columns: columns.map(key => ({key, header: convertToSnakeCase(key)})),
    cast: {boolean: value => (value ? 'yes' : 'no')},
    escape_formulas: true,
  });
}
