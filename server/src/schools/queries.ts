import {ApiError, createNotFoundError} from '../apiError.js';
import {splitIntoBatches} from '../database/bulk.js';
import type {Queryable} from '../database/pool.js';
import {createId} from '../ids.js';
import type {School} from './schemas.js';
import {createSearchTerms, createSortName} from './searchTerms.js';

/** The API's `School`, selected from `schools`. */
export const SCHOOL_COLUMNS = `
  schools.id, schools.name, schools.city, schools.state,
  schools.logo_url AS "logoUrl", schools.lat, schools.lng, schools.active,
  schools.timezone, schools.mascot, schools.color`;

export interface DirectoryEntry {
  /** The school's key in its directory, such as `ipeds:110662`. */
  sourceId: string;
  name: string;
  aliases?: string[];
  city: string;
  state: string;
  lat: number;
  lng: number;
  timezone: string;
}

export async function getSchool(
  database: Queryable,
  schoolId: string,
): Promise<School> {
  const {rows} = await database.query<School>({
    name: 'get-school',
    text: `SELECT ${SCHOOL_COLUMNS} FROM schools WHERE id = $1`,
    values: [schoolId],
  });
  const [school] = rows;
  if (!school) {
    throw createNotFoundError('School', schoolId);
  }
  return school;
}

export async function getActiveSchool(
  database: Queryable,
  schoolId: string,
): Promise<School> {
  const school = await getSchool(database, schoolId);
  if (!school.active) {
    throw new ApiError(
      422,
      'school_inactive',
      `School ${schoolId} is not active`,
    );
  }
  return school;
}

/**
 * Inserts schools, or updates them by `sourceId`, which must be unique within
 * `entries`. An update keeps what activation set, including the time zone.
 * Returns only the schools that were inserted or changed.
 */
export async function upsertSchools(
  database: Queryable,
  entries: DirectoryEntry[],
): Promise<{id: string; sourceId: string; isNew: boolean}[]> {
  const results = [];
  for (const batch of splitIntoBatches(entries)) {
    const records = batch.map(entry => ({
      ...entry,
      id: createId(),
      sortName: createSortName(entry.name),
      searchTerms: createSearchTerms(entry),
    }));
    const newIds = new Set(records.map(record => record.id));
    const {rows} = await database.query<{id: string; sourceId: string}>(
      `INSERT INTO schools (id, source_id, name, city, state, lat, lng, timezone,
                            sort_name, search_terms)
       SELECT * FROM json_to_recordset($1) AS entries (
         id text, "sourceId" text, name text, city text, state text, lat float8,
         lng float8, timezone text, "sortName" text, "searchTerms" tsvector)
       ON CONFLICT (source_id) DO UPDATE
       SET name = excluded.name, city = excluded.city, state = excluded.state,
           lat = excluded.lat, lng = excluded.lng,
           timezone = CASE WHEN schools.active THEN schools.timezone
                           ELSE excluded.timezone END,
           sort_name = excluded.sort_name, search_terms = excluded.search_terms
       WHERE (schools.name, schools.city, schools.state, schools.lat,
              schools.lng, schools.search_terms)
          <> (excluded.name, excluded.city, excluded.state, excluded.lat,
              excluded.lng, excluded.search_terms)
       RETURNING id, source_id AS "sourceId"`,
      [JSON.stringify(records)],
    );
    results.push(...rows.map(row => ({...row, isNew: newIds.has(row.id)})));
  }
  return results;
}
