import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {z} from 'zod';
import {findHeaderLayout} from './header.js';
import {parseRows} from './rows.js';
import {countSchema} from './values.js';

const COLUMN_NAMES = {
  required: ['name', 'seat_count'],
  optional: [],
  aliases: {seat_count: ['qty']},
};
const rowSchema = z.object({name: z.string(), seat_count: countSchema});

async function parseLines(...lines: string[]) {
  const text = lines.join('\n');
  return parseRows(text, findHeaderLayout(text, COLUMN_NAMES), rowSchema);
}

describe('a table', () => {
  it.each([
    ['semicolons', ['name;seat_count', 'Peña, Jo;2']],
    ['tabs', ['name\tseat_count', 'Peña, Jo\t2']],
    ['headings in words', [' NAME ,Seat Count', '"Peña, Jo",2']],
    ['an alias for a heading', ['name,Qty', '"Peña, Jo",2']],
    ['columns in another order', ['seat_count,note,name', '2,x,"Peña, Jo"']],
    [
      'a title',
      ['"Fall" sales, by name', '', 'name,seat_count', '"Peña, Jo",2'],
    ],
    ["Excel's separator line", ['sep=;', 'name;seat_count', 'Peña, Jo;2']],
    ['empty rows', ['name,seat_count', '', ',', '"Peña, Jo",2', '  ', ',,,']],
    ['spaces around fields', ['name, seat_count', ' "Peña, Jo" , 2 ']],
    ['pasted characters', ['name,seat_count', '"Pen\u0303a,\u00A0Jo\u200B",2']],
  ])('with %s gives the same row', async (_description, lines) => {
    expect(await parseLines(...lines)).toMatchObject({
      rows: [{name: 'Peña, Jo', seat_count: 2}],
      problems: [],
    });
  });

  it('reads back any text that a CSV writer quotes', async () => {
    const nameArbitrary = fc.stringMatching(
      /^[a-z][a-z ,;|"'=\n]{0,12}[a-z"]$/,
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(nameArbitrary, {minLength: 1}),
        fc.constantFrom(',', ';', '\t', '|'),
        async (names, delimiter) => {
          const records = [
            ['name', 'seat_count'],
            ...names.map(name => [name, 1]),
          ];
          const {rows} = await parseLines(stringify(records, {delimiter}));
          expect(rows.map(row => row.name)).toEqual(names);
        },
      ),
      {seed: 1},
    );
  });

  it('reports each bad cell by the line on which its row starts', async () => {
    const {problems} = await parseLines(
      'Title',
      'name,seat_count',
      '"Jo',
      'Peña",x',
      '',
      ',1',
    );

    expect(problems).toEqual([
      {
        line: 3,
        column: 'seat_count',
        message: 'Expected a whole number; found "x".',
      },
      {line: 6, column: 'name', message: 'A value is required.'},
    ]);
  });

  it('refuses a row that an unquoted comma shifts', async () => {
    const {problems} = await parseLines('name,seat_count', 'Jo,1,200');

    expect(problems).toEqual([
      {line: 2, message: expect.stringMatching(/2 fields; found 3/)},
    ]);
  });

  it.each(['"Pat,1', 'Pat,"1', 'Pat "Al",1'])(
    'names the line of the stray quote in %s',
    async row => {
      const goodRows = Array(3000).fill('"Peña",1');

      await expect(
        parseLines('name,seat_count', ...goodRows, row, ...goodRows),
      ).rejects.toThrow(/^line 3002: Has an unmatched quotation mark/);
    },
  );

  it.each([
    [[''], 'The file is empty.'],
    [['name,seat_count'], 'The file has a header but no rows.'],
    [['Jo,2'], 'is a header with the columns name, seat_count'],
    [
      ['name,seats', 'Jo,2'],
      'line 1: The header lacks the required columns: seat_count',
    ],
    [
      ['name,qty,seat count', 'Jo,1,2'],
      '"qty" and "seat count" both mean column seat_count',
    ],
  ])('refuses %j', async (lines, message) => {
    await expect(parseLines(...lines)).rejects.toThrow(message);
  });
});
