import {parse} from 'csv-parse/sync';
import {ImportError} from './importError.js';
import {createMatchKey} from './values.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_LINE_COUNT = 30;

export interface ColumnNames {
  required: string[];
  optional: string[];
  /** Other headings that mean a column. */
  aliases?: Record<string, string[]>;
}

/** Where a file's rows start, and which field holds each column. */
export interface Layout {
  delimiter: string;
  firstRowLine: number;
  fieldCount: number;
  indexByColumn: Map<string, number>;
  ignoredHeadings: string[];
}

interface Candidate {
  line: number;
  delimiter: string;
  headings: string[];
  /** The column of each heading, or undefined for an unknown heading. */
  columns: (string | undefined)[];
}

function splitLine(lineText: string, delimiter: string): string[] {
  const records = parse(lineText, {
    delimiter,
    ltrim: true,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  return records[0] ?? [];
}

function listCandidates(text: string, names: ColumnNames): Candidate[] {
  const columnByKey = new Map(
    [...names.required, ...names.optional].flatMap(column =>
      [column, ...(names.aliases?.[column] ?? [])].map(
        heading => [createMatchKey(heading), column] as const,
      ),
    ),
  );
  return text.split('\n', SEARCHED_LINE_COUNT).flatMap((lineText, index) =>
    DELIMITERS.map(delimiter => {
      const headings = splitLine(lineText, delimiter);
      const columns = headings.map(heading =>
        columnByKey.get(createMatchKey(heading)),
      );
      return {line: index + 1, delimiter, headings, columns};
    }),
  );
}

function createLayout({line, delimiter, headings, columns}: Candidate): Layout {
  const indexByColumn = new Map<string, number>();
  for (const [index, column] of columns.entries()) {
    if (column === undefined) {
      continue;
    }
    const previousIndex = indexByColumn.get(column);
    if (previousIndex !== undefined) {
      throw new ImportError(
        `line ${line}: Headings "${headings[previousIndex]}" and "${headings[index]}" both mean column ${column}. Rename or remove one.`,
      );
    }
    indexByColumn.set(column, index);
  }
  return {
    delimiter,
    firstRowLine: line + 1,
    fieldCount: headings.length,
    indexByColumn,
    ignoredHeadings: headings
      .filter((_, index) => columns[index] === undefined)
      .map(heading => heading.trim())
      .filter(heading => heading !== ''),
  };
}

/** Finds the header: the first line that names every required column. */
export function findHeaderLayout(text: string, names: ColumnNames): Layout {
  const listMissingColumns = ({columns}: Candidate) =>
    names.required.filter(column => !columns.includes(column));
  const [candidate] = listCandidates(text, names)
    .filter(({columns}) => columns.some(column => column !== undefined))
    .sort(
      (first, second) =>
        listMissingColumns(first).length - listMissingColumns(second).length,
    );
  if (!candidate) {
    throw new ImportError(
      text.trim() === ''
        ? 'The file is empty.'
        : `None of the first ${SEARCHED_LINE_COUNT} lines is a header with the columns ${names.required.join(', ')}.`,
    );
  }
  const missingColumns = listMissingColumns(candidate);
  if (missingColumns.length > 0) {
    throw new ImportError(
      `line ${candidate.line}: The header lacks the required columns: ${missingColumns.join(', ')}.`,
    );
  }
  return createLayout(candidate);
}
