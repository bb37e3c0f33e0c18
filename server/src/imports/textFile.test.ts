import {mkdtemp, rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import iconv from 'iconv-lite';
import {afterAll, expect, it} from 'vitest';
import {
  MAXIMUM_FILE_MEGABYTES,
  MAXIMUM_LINE_COUNT,
  readTextFile,
} from './textFile.js';

const TEXT = 'name\nSt. Mary’s – Peña\n';

const directory = await mkdtemp(join(tmpdir(), 'homestand-text-'));
const path = join(directory, 'file.csv');
afterAll(() => rm(directory, {recursive: true}));

it.each([
  ['utf-8', true],
  ['utf-16', true],
  ['windows-1252', false],
])('decodes %s', async (encoding, addBOM) => {
  await writeFile(path, iconv.encode(TEXT, encoding, {addBOM}));

  expect(await readTextFile(path, encoding)).toBe(TEXT);
});

it('converts mixed line ends', async () => {
  await writeFile(path, 'a\r\nb\rc\n');

  expect(await readTextFile(path, 'utf-8')).toBe('a\nb\nc\n');
});

it.each([
  ['windows-1252', /^line 2: .*--encoding windows-1252/],
  ['utf-16le', /^line 1: .*--encoding utf-16/],
])('names the option that reads a %s file', async (encoding, pattern) => {
  await writeFile(path, iconv.encode(TEXT, encoding));

  await expect(readTextFile(path, 'utf-8')).rejects.toThrow(pattern);
});

it('refuses an unknown encoding', async () => {
  await expect(readTextFile(path, 'ansi')).rejects.toThrow(
    'Unknown --encoding "ansi"',
  );
});

it('refuses a file over the size limit', async () => {
  await writeFile(path, '');
  await truncate(path, MAXIMUM_FILE_MEGABYTES * 1_000_000 + 1);

  await expect(readTextFile(path, 'utf-8')).rejects.toThrow(
    'exceed the limit of 50 MB',
  );
});

it('refuses a file over the line limit', async () => {
  await writeFile(path, 'a\n'.repeat(MAXIMUM_LINE_COUNT + 1));

  await expect(readTextFile(path, 'utf-8')).rejects.toThrow(
    '250001 lines exceed',
  );
});

it('refuses a directory', async () => {
  await expect(readTextFile(directory, 'utf-8')).rejects.toThrow(
    'not a regular file',
  );
});
