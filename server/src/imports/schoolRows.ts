import {z} from 'zod';
import type {DirectoryEntry} from '../schools/queries.js';
import {createDisplayTextSchema} from '../validation.js';
import {findHeaderLayout, type Layout} from './header.js';
import type {RowProblem} from './importError.js';
import {readRows, type Row} from './rows.js';
import {countSchema} from './values.js';

type SchoolValues = Omit<DirectoryEntry, 'timezone'> & {isListed: boolean};

const CLOSED_CYACTIVE = 3;
const ADMINISTRATIVE_UNIT_SECTOR = 0;
/** Colleges separate their aliases as they please. */
const ALIAS_SEPARATOR_PATTERN = /[|;,/„\n]| {2,}/;
/** An EDGE row starts with the ids of a school and of its district. */
const EDGE_ROW_PATTERN = /^"?\d{11,12}"? *(?<delimiter>[|,;\t]) *"?\d{6,7}\b/m;

const nameSchema = createDisplayTextSchema(200);
const stateSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Expected a two-letter postal code');

function createDegreesSchema(limit: number) {
  return z
    .string()
    .transform(Number)
    .pipe(
      z
        .number('Expected decimal degrees such as -86.5685')
        .min(-limit)
        .max(limit),
    );
}

const ipedsFieldsSchema = z.object({
  UNITID: z.string().regex(/^\d{6}$/, 'Expected 6 digits'),
  INSTNM: nameSchema,
  IALIAS: z.string().max(2000).optional(),
  CITY: nameSchema,
  STABBR: stateSchema,
  LATITUDE: createDegreesSchema(90),
  LONGITUD: createDegreesSchema(180),
  CYACTIVE: countSchema,
  SECTOR: countSchema,
});

const ipedsRowSchema = ipedsFieldsSchema.transform((row): SchoolValues => ({
  sourceId: `ipeds:${row.UNITID}`,
  name: row.INSTNM,
  aliases: row.IALIAS?.split(ALIAS_SEPARATOR_PATTERN).filter(alias =>
    alias.trim(),
  ),
  city: row.CITY,
  state: row.STABBR,
  lat: row.LATITUDE,
  lng: row.LONGITUD,
  isListed:
    row.CYACTIVE !== CLOSED_CYACTIVE &&
    row.SECTOR !== ADMINISTRATIVE_UNIT_SECTOR,
}));

const edgeRowSchema = z
  .object({
    NCESSCH: z
      .string()
      .regex(/^\d{12}$/, 'Expected 12 digits, with any leading zero'),
    NAME: nameSchema,
    CITY: nameSchema,
    STATE: stateSchema,
    LAT: createDegreesSchema(90),
    LON: createDegreesSchema(180),
  })
  .transform((row): SchoolValues => ({
    sourceId: `nces:${row.NCESSCH}`,
    name: row.NAME,
    city: row.CITY,
    state: row.STATE,
    lat: row.LAT,
    lng: row.LON,
    isListed: true,
  }));

/** The EDGE file has no header. */
const EDGE_LAYOUT: Omit<Layout, 'delimiter'> = {
  firstRowLine: 1,
  fieldCount: 23,
  indexByColumn: new Map([
    ['NCESSCH', 0],
    ['NAME', 2],
    ['CITY', 5],
    ['STATE', 6],
    ['LAT', 12],
    ['LON', 13],
  ]),
  ignoredHeadings: [],
};

/** Reads an EDGE public-school file, or else an IPEDS HD file. */
export function readSchoolRows(
  text: string,
  problems: RowProblem[],
): AsyncGenerator<Row<SchoolValues>> {
  const delimiter = EDGE_ROW_PATTERN.exec(text)?.groups?.delimiter;
  if (delimiter !== undefined) {
    return readRows(text, {...EDGE_LAYOUT, delimiter}, edgeRowSchema, problems);
  }
  const layout = findHeaderLayout(text, {
    required: Object.keys(ipedsFieldsSchema.shape),
    optional: [],
  });
  return readRows(text, layout, ipedsRowSchema, problems);
}
