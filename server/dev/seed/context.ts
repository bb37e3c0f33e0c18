import moment from 'moment-timezone';
import {getFirstItem} from '../../src/collections.js';
import type {Transaction} from '../../src/database/transaction.js';
import type {TicketingDependencies} from '../../src/dependencies.js';
import {upsertSchools, type DirectoryEntry} from '../../src/schools/queries.js';
import type {School} from '../../src/schools/schemas.js';
import {activateSchool, type SchoolProfile} from '../../src/schools/service.js';

export interface SeedContext {
  transaction: Transaction;
  dependencies: TicketingDependencies;
  /** Distinguishes a copy of the scenario. Undefined for the seed itself. */
  tag?: string;
}

export function createEmail({tag}: SeedContext, name: string): string {
  return tag ? `${name}-${tag}@example.com` : `${name}@example.com`;
}

/** The start of the day that is `dayOffset` days from today at the school. */
export function getSchoolDay(
  {dependencies}: SeedContext,
  school: School,
  dayOffset: number,
): moment.Moment {
  return moment
    .tz(dependencies.clock.now(), school.timezone)
    .startOf('day')
    .add(dayOffset, 'days');
}

/** Returns dependencies whose clock stands at `instant`, to seed the past. */
export function backdateDependencies(
  {dependencies}: SeedContext,
  instant: moment.Moment,
): TicketingDependencies {
  return {...dependencies, clock: {now: () => instant.toDate()}};
}

export async function createActiveSchool(
  {transaction, dependencies, tag}: SeedContext,
  entry: Omit<DirectoryEntry, 'sourceId'>,
  profile: SchoolProfile,
): Promise<School> {
  const sourceId = `seed:${entry.name}:${tag ?? ''}`;
  const {id} = getFirstItem(
    await upsertSchools(transaction, [{...entry, sourceId}]),
  );
  return activateSchool(transaction, dependencies, id, profile);
}

/** Maps each value of a record in turn: a transaction runs one query at a time. */
export async function mapRecordValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  mapValue: (value: Input) => Promise<Output>,
): Promise<Record<Key, Output>> {
  const entries = [];
  for (const [key, value] of Object.entries<Input>(record)) {
    entries.push([key, await mapValue(value)]);
  }
  return Object.fromEntries(entries);
}
