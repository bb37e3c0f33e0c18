import {readFile, stat} from 'node:fs/promises';
import iconv from 'iconv-lite';
import {ImportError} from './importError.js';

export const MAXIMUM_FILE_MEGABYTES = 50;
export const MAXIMUM_LINE_COUNT = 250_000;

/** The decoder's replacement for an invalid byte, or a NUL, which no text has. */
const UNDECODED_CHARACTER_PATTERN = /[\uFFFD\0]/;

export function countLineBreaks(text: string): number {
  let count = 0;
  let index = text.indexOf('\n');
  while (index !== -1) {
    count += 1;
    index = text.indexOf('\n', index + 1);
  }
  return count;
}

async function readLimitedFile(path: string): Promise<Buffer> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) {
      throw new Error('it is not a regular file');
    }
    if (stats.size > MAXIMUM_FILE_MEGABYTES * 1_000_000) {
      throw new Error(
        `its ${stats.size} bytes exceed the limit of ${MAXIMUM_FILE_MEGABYTES} MB`,
      );
    }
    return await readFile(path);
  } catch (error) {
    throw new ImportError(`Cannot read ${path}: ${(error as Error).message}.`);
  }
}

/** Returns the file's text without a byte-order mark, and with LF line ends. */
export async function readTextFile(
  path: string,
  encoding: string,
): Promise<string> {
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError(
      `Unknown --encoding "${encoding}". Expected a name such as utf-8, windows-1252 or utf-16.`,
    );
  }
  const text = iconv
    .decode(await readLimitedFile(path), encoding)
    .replace(/\r\n?/g, '\n');

  const undecodedIndex = text.search(UNDECODED_CHARACTER_PATTERN);
  if (undecodedIndex !== -1) {
    const line = countLineBreaks(text.slice(0, undecodedIndex)) + 1;
    throw new ImportError(
      `line ${line}: Has a NUL or a byte that is not ${encoding} text. Pass --encoding windows-1252 for Excel's "CSV", or --encoding utf-16 for its "Unicode Text". Save a workbook as CSV, and extract a ZIP archive, first.`,
    );
  }
  const lineCount = countLineBreaks(text.trimEnd()) + 1;
  if (lineCount > MAXIMUM_LINE_COUNT) {
    throw new ImportError(
      `The file's ${lineCount} lines exceed the limit of ${MAXIMUM_LINE_COUNT}. Split it.`,
    );
  }
  return text;
}
