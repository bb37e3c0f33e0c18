import pg from 'pg';
import type {Queryable} from '../database/pool.js';
import {encodeCursor} from '../http/cursor.js';
import {SCHOOL_COLUMNS} from './queries.js';
import type {School} from './schemas.js';
import {decodeSearchCursor, type SearchCursor} from './searchCursor.js';
import {createTermQueries} from './searchTerms.js';

const PAGE_SIZE = 30;
/** How many schools, in result order, are checked before the term index is used. */
const SCAN_LIMIT = 1000;

interface Coordinates {
  lat: number;
  lng: number;
}

/** Schools of equal relevance. No school is in two tiers of one search. */
interface Tier {
  condition: string;
  /** Whether a common query, such as "high", can match much of the table. */
  canBeLarge: boolean;
}

interface TierSearch {
  condition: string;
  origin: Coordinates | null;
  after: SearchCursor | null;
  limit: number;
}

type SchoolRow = School & {sortKey: SearchCursor['sortKey']};

/** The exclusions are part of the `tsquery`, so that the index evaluates them. */
function createTermCondition(included: string, ...excluded: string[]): string {
  const termQuery = [included, ...excluded.map(query => `!(${query})`)].join(
    ' & ',
  );
  return `search_terms @@ ${pg.escapeLiteral(termQuery)}::tsquery`;
}

function listTiers(query: string): Tier[] {
  if (query.trim() === '') {
    return [{condition: 'true', canBeLarge: true}];
  }
  const queries = createTermQueries(query);
  if (!queries) {
    return [];
  }
  const {exactName, namePrefix, wholeWords, wordPrefixes} = queries;
  const isActiveMatch = `active AND ${createTermCondition(wordPrefixes, exactName)}`;
  const createLaterTier = (condition: string, canBeLarge: boolean) => ({
    condition: `${condition} AND NOT (${isActiveMatch})`,
    canBeLarge,
  });
  return [
    {condition: createTermCondition(exactName), canBeLarge: false},
    {condition: isActiveMatch, canBeLarge: false},
    createLaterTier(createTermCondition(namePrefix, exactName), false),
    createLaterTier(createTermCondition(wholeWords, namePrefix), true),
    createLaterTier(
      createTermCondition(wordPrefixes, wholeWords, namePrefix),
      true,
    ),
  ];
}

/**
 * `scan` reads SCAN_LIMIT schools in result order and filters them,
 * which is fast when most schools match. `index` finds every match and sorts
 * them, which is fast when few do. The planner cannot choose between the two,
 * because matches cluster: no school near Maine matches "texas".
 * `OFFSET 0` keeps it from turning `index` into an unbounded scan.
 */
async function queryTier(
  database: Queryable,
  strategy: 'scan' | 'index',
  {condition, origin, after, limit}: TierSearch,
): Promise<SchoolRow[]> {
  const sortKey = origin
    ? 'sphere_position <-> get_sphere_position($4, $5)'
    : 'sort_name';
  const isAfterCursor = '($2::text IS NULL OR (sort_key, id) > ($3, $2))';
  const schools = `(SELECT *, ${sortKey} AS sort_key FROM schools) AS schools`;
  // The name index starts at the cursor, but the distance index always starts
  // at the origin, so there the limit must count the schools before the cursor.
  const candidates =
    strategy === 'scan'
      ? `(SELECT * FROM ${schools} ${origin ? '' : `WHERE ${isAfterCursor}`}
          ORDER BY sort_key FETCH FIRST ${SCAN_LIMIT} ROWS WITH TIES) AS scanned`
      : schools;
  const matches = `SELECT id, sort_key FROM ${candidates}
                   WHERE ${condition} AND ${isAfterCursor} OFFSET 0`;
  const {rows} = await database.query<SchoolRow>(
    `SELECT ${SCHOOL_COLUMNS}, page.sort_key AS "sortKey"
     FROM (SELECT * FROM (${matches}) AS matches
           ORDER BY sort_key, id LIMIT $1) AS page
     JOIN schools USING (id)
     ORDER BY page.sort_key, id`,
    [
      limit,
      after?.id,
      after?.sortKey,
      ...(origin ? [origin.lat, origin.lng] : []),
    ],
  );
  return rows;
}

async function searchTier(
  database: Queryable,
  tier: Tier,
  search: TierSearch,
): Promise<SchoolRow[]> {
  const scannedRows = tier.canBeLarge
    ? await queryTier(database, 'scan', search)
    : [];
  return scannedRows.length === search.limit
    ? scannedRows
    : queryTier(database, 'index', search);
}

/** Orders by relevance, then by distance from `origin` or by name. */
export async function searchSchools(
  database: Queryable,
  search: {query: string; origin: Coordinates | null; cursor?: string},
): Promise<{schools: School[]; nextCursor: string | null}> {
  const {query, origin} = search;
  const cursor = search.cursor
    ? decodeSearchCursor(search.cursor, origin !== null)
    : null;
  const tiers = listTiers(query);

  // One match beyond the page shows whether a next page exists.
  const matches: {school: School; cursor: SearchCursor}[] = [];
  for (const [tierIndex, tier] of tiers.entries()) {
    if (tierIndex < (cursor?.tierIndex ?? 0) || matches.length > PAGE_SIZE) {
      continue;
    }
    const rows = await searchTier(database, tier, {
      condition: tier.condition,
      origin,
      after: tierIndex === cursor?.tierIndex ? cursor : null,
      limit: PAGE_SIZE + 1 - matches.length,
    });
    for (const {sortKey, ...school} of rows) {
      matches.push({school, cursor: {tierIndex, sortKey, id: school.id}});
    }
  }

  const page = matches.slice(0, PAGE_SIZE);
  const lastMatch = matches.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    schools: page.map(({school}) => school),
    nextCursor: lastMatch ? encodeCursor(lastMatch.cursor) : null,
  };
}
