import {Readable} from 'node:stream';
import {CsvError, parse} from 'csv-parse';
import type {z} from 'zod';
import {getFirstItem, groupItemsBy} from '../collections.js';
import {splitIntoBatches} from '../database/bulk.js';
import type {Layout} from './header.js';
import {ImportError, type RowProblem} from './importError.js';
import {countLineBreaks} from './textFile.js';

const MAXIMUM_QUOTED_LENGTH = 60;
const PLAIN_TEXT_PATTERN = /^[ -~]*$/;

export type Row<Values> = Values & {line: number};

interface CsvRecord {
  fields: string[];
  line: number;
}

/** Composes accents, and undoes the invisible characters of pasted text. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]/g, ' ');
}

/** Returns undefined for an empty cell. */
function cleanCell(cell = ''): string | undefined {
  const text = (
    PLAIN_TEXT_PATTERN.test(cell) ? cell : normalizeText(cell)
  ).trim();
  return text === '' ? undefined : text;
}

function describeIssue(issue: z.core.$ZodIssue, cell?: string): string {
  if (cell !== undefined) {
    return `${issue.message}; found ${JSON.stringify(cell.slice(0, MAXIMUM_QUOTED_LENGTH))}.`;
  }
  return issue.code === 'invalid_type'
    ? 'A value is required.'
    : `${issue.message}.`;
}

/** Yields the fields and the first line of each row that is not empty. */
async function* readRecords(
  text: string,
  {delimiter, firstRowLine}: Layout,
): AsyncGenerator<CsvRecord> {
  const chunks = splitIntoBatches(text.split('\n').slice(firstRowLine - 1)).map(
    lines => Buffer.from(`${lines.join('\n')}\n`),
  );
  const parser = parse({
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    trim: true,
  });
  const records: AsyncIterable<string[]> = Readable.from(chunks).pipe(parser);
  let line = firstRowLine;
  try {
    for await (const fields of records) {
      if (fields.some(field => field.trim() !== '')) {
        yield {fields, line};
      }
      line += fields.reduce(
        (count, field) => count + countLineBreaks(field),
        1,
      );
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    // The parser runs ahead of `line`. Its `bytes` end where the bad field starts.
    const parsedText = Buffer.concat(chunks, parser.info.bytes).toString();
    throw new ImportError(
      `line ${firstRowLine + countLineBreaks(parsedText)}: Has an unmatched quotation mark. Enclose the field in quotation marks, and double those inside it.`,
    );
  }
}

/** Yields the valid rows, and appends to `problems` what is wrong with the others. */
export async function* readRows<Values extends object>(
  text: string,
  layout: Layout,
  schema: z.ZodType<Values>,
  problems: RowProblem[],
): AsyncGenerator<Row<Values>> {
  let hasRows = false;
  for await (const {fields, line} of readRecords(text, layout)) {
    hasRows = true;
    if (fields.length !== layout.fieldCount) {
      problems.push({
        line,
        message: `Expected ${layout.fieldCount} fields; found ${fields.length}. A value that contains ${JSON.stringify(layout.delimiter)} needs quotation marks.`,
      });
      continue;
    }
    const cells: Record<string, string | undefined> = {};
    for (const [column, index] of layout.indexByColumn) {
      cells[column] = cleanCell(fields[index]);
    }
    const result = schema.safeParse(cells);
    if (result.success) {
      yield Object.assign(result.data, {line});
      continue;
    }
    const issuesByColumn = groupItemsBy(result.error.issues, issue =>
      String(issue.path[0]),
    );
    for (const [column, issues] of issuesByColumn) {
      const message = describeIssue(getFirstItem(issues), cells[column]);
      problems.push({line, column, message});
    }
  }
  if (!hasRows) {
    throw new ImportError('The file has a header but no rows.');
  }
}

/** Validates each row. `schema` is keyed by column name. */
export async function parseRows<Values extends object>(
  text: string,
  layout: Layout,
  schema: z.ZodType<Values>,
): Promise<{rows: Row<Values>[]; problems: RowProblem[]}> {
  const rows: Row<Values>[] = [];
  const problems: RowProblem[] = [];
  for await (const row of readRows(text, layout, schema, problems)) {
    rows.push(row);
  }
  return {rows, problems};
}
