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

export interface SchoolRecord extends Omit<DirectoryEntry, 'aliases'> {
  /** Used only if the school is new. */
  id: string;
  sortName: string;
  searchTerms: string;
}

export interface UpsertedSchool {
  id: string;
  sourceId: string;
  isNew: boolean;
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

export function createSchoolRecord(entry: DirectoryEntry): SchoolRecord {
  return {
    id: createId(),
    sourceId: entry.sourceId,
    name: entry.name,
    city: entry.city,
    state: entry.state,
    lat: entry.lat,
    lng: entry.lng,
    timezone: entry.timezone,
    sortName: createSortName(entry.name),
    searchTerms: createSearchTerms(entry),
  };
}

/**
 * Inserts schools, or updates them by `sourceId`, which must be unique within
 * `records`. An update keeps what activation set, including the time zone.
 * Returns only the schools that were inserted or changed.
 */
export async function upsertSchoolRecords(
  database: Queryable,
  records: SchoolRecord[],
): Promise<UpsertedSchool[]> {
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
  const newIds = new Set(records.map(record => record.id));
  return rows.map(({id, sourceId}) => ({id, sourceId, isNew: newIds.has(id)}));
}

/** Calls `upsertSchoolRecords` in batches, for any number of entries. */
export async function upsertSchools(
  database: Queryable,
  entries: DirectoryEntry[],
): Promise<UpsertedSchool[]> {
  const results = [];
  for (const batch of splitIntoBatches(entries)) {
    results.push(
      ...(await upsertSchoolRecords(database, batch.map(createSchoolRecord))),
    );
  }
  return results;
}
