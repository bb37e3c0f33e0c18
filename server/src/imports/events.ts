import {isDeepStrictEqual} from 'node:util';
import {DAY_MS} from '../clock.js';
import {getFirstItem, groupItemsBy} from '../collections.js';
import type {Transaction} from '../database/transaction.js';
import {findOrCreateSeason} from '../events/seasons.js';
import {createEvents, updateEvent} from '../events/service.js';
import {
  lockSchool,
  reportIgnoredColumns,
  saveInBatches,
  type ImportContext,
} from './context.js';
import {formatLocalTime} from './dates.js';
import {
  createEventRowSchema,
  EVENT_COLUMN_NAMES,
  type EventRow,
} from './eventRows.js';
import {findHeaderLayout} from './header.js';
import {assertNoProblems, type RowProblem} from './importError.js';
import {listSchoolEvents, type SchoolEvent} from './queries.js';
import {parseRows} from './rows.js';
import {createMatchKey} from './values.js';

/** Long enough for a postponement, and shorter than the gap between seasons. */
const RESCHEDULE_WINDOW_MS = 120 * DAY_MS;

export interface EventImportOptions {
  schoolId: string;
  /** Adds a row even if it resembles a stored event that the file lacks. */
  allowSimilar?: boolean;
}

type Game = Pick<EventRow, 'sport' | 'opponent' | 'home' | 'startsAt'>;

function getGameKey({sport, opponent, startsAt}: Game): string {
  return [createMatchKey(sport), createMatchKey(opponent), startsAt].join();
}

function getMatchupKey({sport, opponent, home}: Game): string {
  return [createMatchKey(sport), createMatchKey(opponent), home].join();
}

function getStartKey({sport, startsAt}: Game): string {
  return [createMatchKey(sport), startsAt].join();
}

/** Maps each name to its first spelling, so that "football" joins "Football". */
function createSpellingLookup(names: string[]): (name: string) => string {
  const namesByKey = groupItemsBy(names, createMatchKey);
  return name => namesByKey.get(createMatchKey(name))?.[0] ?? name;
}

function listDuplicateRows(rows: EventRow[]): RowProblem[] {
  return [...groupItemsBy(rows, getGameKey).values()].flatMap(group =>
    group.slice(1).map(({line}) => ({
      line,
      message: `Repeats the sport, opponent and start of line ${getFirstItem(group).line}.`,
    })),
  );
}

/** Finds new rows that could be a stored event with another time or opponent. */
function listSimilarityProblems(
  newRows: EventRow[],
  absentEvents: SchoolEvent[],
  timezone: string,
): RowProblem[] {
  const eventsByMatchup = groupItemsBy(absentEvents, getMatchupKey);
  const eventsByStart = groupItemsBy(absentEvents, getStartKey);
  return newRows.flatMap(row => {
    const event =
      eventsByStart.get(getStartKey(row))?.[0] ??
      eventsByMatchup
        .get(getMatchupKey(row))
        ?.find(
          ({startsAt}) =>
            Math.abs(Date.parse(startsAt) - Date.parse(row.startsAt)) <
            RESCHEDULE_WINDOW_MS,
        );
    return event
      ? {
          line: row.line,
          message: `Resembles event ${event.id} (${event.opponent}, ${formatLocalTime(event.startsAt, timezone)}), which is not in the file. If it is the same game, make them agree by editing the row or with "events update". If it is another game, pass --allow-similar.`,
        }
      : [];
  });
}

function listConflicts(row: EventRow, event: SchoolEvent): RowProblem[] {
  const problems: RowProblem[] = [];
  if (row.home !== event.home) {
    problems.push({
      line: row.line,
      column: 'home',
      message: `Event ${event.id} is ${event.home ? 'a home' : 'an away'} game, which cannot change.`,
    });
  }
  if (
    row.season &&
    event.season &&
    createMatchKey(row.season) !== createMatchKey(event.season)
  ) {
    problems.push({
      line: row.line,
      column: 'season',
      message: `Event ${event.id} belongs to season "${event.season}", which cannot change.`,
    });
  }
  return problems;
}

/** Creates the rows' seasons, and returns the season ids by the rows' names. */
async function findOrCreateSeasons(
  transaction: Transaction,
  schoolId: string,
  rows: EventRow[],
  storedEvents: SchoolEvent[],
): Promise<Map<string | undefined, string>> {
  const getSpelling = createSpellingLookup(
    [...storedEvents, ...rows].flatMap(({season}) => season ?? []),
  );
  const seasonIdByName = new Map<string, string>();
  for (const name of new Set(rows.flatMap(({season}) => season ?? []))) {
    const season = await findOrCreateSeason(
      transaction,
      schoolId,
      getSpelling(name),
    );
    seasonIdByName.set(name, season.id);
  }
  return seasonIdByName;
}

/** Returns whether the row changed the event. An empty cell changes nothing. */
async function applyRowToEvent(
  context: ImportContext,
  row: EventRow,
  event: SchoolEvent,
  seasonId: string | undefined,
): Promise<boolean> {
  const changes = {
    venue: row.venue,
    gates: row.gates ?? event.gates,
    seasonId: seasonId ?? event.seasonId,
  };
  if (isDeepStrictEqual({...event, ...changes}, event)) {
    return false;
  }
  await updateEvent(context.transaction, context, event.id, changes);
  return true;
}

/** A row is a stored event if their sport, opponent and start are the same. */
export async function importEvents(
  context: ImportContext,
  text: string,
  {schoolId, allowSimilar = false}: EventImportOptions,
) {
  const {transaction} = context;
  const {timezone} = await lockSchool(transaction, schoolId);
  const layout = findHeaderLayout(text, EVENT_COLUMN_NAMES);
  reportIgnoredColumns(context, layout);
  const {rows, problems} = await parseRows(
    text,
    layout,
    createEventRowSchema(timezone),
  );
  assertNoProblems([...problems, ...listDuplicateRows(rows)]);

  const storedEvents = await listSchoolEvents(transaction, schoolId);
  const absentEventByKey = new Map(
    storedEvents.map(event => [getGameKey(event), event]),
  );
  const newRows: EventRow[] = [];
  const matches: {row: EventRow; event: SchoolEvent}[] = [];
  for (const row of rows) {
    const event = absentEventByKey.get(getGameKey(row));
    if (event) {
      matches.push({row, event});
      absentEventByKey.delete(getGameKey(row));
    } else {
      newRows.push(row);
    }
  }
  const absentEvents = allowSimilar ? [] : [...absentEventByKey.values()];
  assertNoProblems([
    ...matches.flatMap(({row, event}) => listConflicts(row, event)),
    ...listSimilarityProblems(newRows, absentEvents, timezone),
  ]);

  const seasonIdByName = await findOrCreateSeasons(
    transaction,
    schoolId,
    rows,
    storedEvents,
  );
  const getSportSpelling = createSpellingLookup(
    [...storedEvents, ...rows].map(({sport}) => sport),
  );
  await saveInBatches(context, 'events', newRows, batch =>
    createEvents(
      transaction,
      context,
      schoolId,
      batch.map(row => ({
        ...row,
        sport: getSportSpelling(row.sport),
        seasonId: seasonIdByName.get(row.season),
      })),
    ),
  );
  let updatedCount = 0;
  for (const {row, event} of matches) {
    const seasonId = seasonIdByName.get(row.season);
    if (await applyRowToEvent(context, row, event, seasonId)) {
      updatedCount += 1;
    }
  }
  return {
    createdCount: newRows.length,
    updatedCount,
    unchangedCount: matches.length - updatedCount,
  };
}
