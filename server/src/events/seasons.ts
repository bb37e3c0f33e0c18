import {createNotFoundError} from '../apiError.js';
import {getFirstItem} from '../collections.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import {createId} from '../ids.js';
import {getActiveSchool} from '../schools/queries.js';
import {createDisplayTextSchema, parseInput} from '../validation.js';

/** The events that one season ticket covers, such as "Football 2027". */
export interface Season {
  id: string;
  schoolId: string;
  name: string;
}

const SEASON_COLUMNS = 'id, school_id AS "schoolId", name';

export const seasonNameSchema = createDisplayTextSchema(100);

export async function findOrCreateSeason(
  database: Queryable,
  schoolId: string,
  name: string,
): Promise<Season> {
  await getActiveSchool(database, schoolId);
  const seasonName = parseInput('season', seasonNameSchema, name);
  await database.query(
    `INSERT INTO seasons (id, school_id, name) VALUES ($1, $2, $3)
     ON CONFLICT (school_id, name) DO NOTHING`,
    [createId(), schoolId, seasonName],
  );
  const {rows} = await database.query<Season>(
    `SELECT ${SEASON_COLUMNS} FROM seasons WHERE school_id = $1 AND name = $2`,
    [schoolId, seasonName],
  );
  return getFirstItem(rows);
}

export async function getSeason(
  database: Queryable,
  seasonId: string,
): Promise<Season> {
  const {rows} = await database.query<Season>(
    `SELECT ${SEASON_COLUMNS} FROM seasons WHERE id = $1`,
    [seasonId],
  );
  const [season] = rows;
  if (!season) {
    throw createNotFoundError('Season', seasonId);
  }
  return season;
}

/**
 * Serialises changes to a season's events (`exclusive`) against changes to its
 * season tickets (`shared`), so that neither misses a pass for the other.
 */
export async function lockSeasons(
  transaction: Transaction,
  seasonIds: string[],
  mode: 'shared' | 'exclusive',
): Promise<void> {
  await transaction.query(
    `SELECT 1 FROM seasons WHERE id = ANY($1) ORDER BY id
     FOR ${mode === 'shared' ? 'SHARE' : 'NO KEY UPDATE'}`,
    [seasonIds],
  );
}
