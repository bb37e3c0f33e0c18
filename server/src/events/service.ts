import {z} from 'zod';
import {ApiError, createNotFoundError} from '../apiError.js';
import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {instantSchema} from '../http/schemas.js';
import {createId} from '../ids.js';
import {getActiveSchool} from '../schools/queries.js';
import {issueMissingSeasonPasses} from '../tickets/seasonTickets.js';
import {createDisplayTextSchema, parseInput} from '../validation.js';
import {
  getEvent,
  insertEvents,
  saveEvent,
  type EventRecord,
} from './queries.js';
import {eventStatusSchema} from './schemas.js';
import {getSeason} from './seasons.js';

const scoreSchema = z.int().min(0).max(9999).nullable();

export const gateNameSchema = createDisplayTextSchema(40);

const eventFields = {
  opponent: createDisplayTextSchema(120),
  venue: createDisplayTextSchema(120),
  startsAt: instantSchema.transform(text => new Date(text).toISOString()),
  status: eventStatusSchema,
  scoreUs: scoreSchema,
  scoreThem: scoreSchema,
  gates: z.array(gateNameSchema).max(100),
  seasonId: z.string().nullable(),
};

export const eventChangesSchema = z.object(eventFields).partial();

export const newEventSchema = z.object({
  ...eventFields,
  sport: createDisplayTextSchema(60),
  home: z.boolean(),
  status: eventFields.status.default('scheduled'),
  scoreUs: scoreSchema.default(null),
  scoreThem: scoreSchema.default(null),
  gates: eventFields.gates.default([]),
  seasonId: eventFields.seasonId.default(null),
});

export type EventChanges = z.input<typeof eventChangesSchema>;
export type NewEvent = z.input<typeof newEventSchema>;

async function assertSchoolSeasons(
  transaction: Transaction,
  schoolId: string,
  events: EventRecord[],
): Promise<void> {
  for (const seasonId of new Set(
    events.flatMap(event => event.seasonId ?? []),
  )) {
    const season = await getSeason(transaction, seasonId);
    if (season.schoolId !== schoolId) {
      throw createNotFoundError('Season', seasonId);
    }
  }
}

/**
 * Returns the events in the order given. A home event in a season issues a pass
 * to each of that season's tickets.
 */
export async function createEvents(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  schoolId: string,
  newEvents: NewEvent[],
): Promise<EventRecord[]> {
  await getActiveSchool(transaction, schoolId);
  const events = newEvents.map(event => ({
    ...parseInput('event', newEventSchema, event),
    id: createId(),
    schoolId,
  }));
  await assertSchoolSeasons(transaction, schoolId, events);
  await insertEvents(transaction, events);
  await issueMissingSeasonPasses(transaction, dependencies, events);
  return events;
}

/**
 * Issued QR codes do not change. An event that joins a season, or is back on
 * sale, issues the season passes that it lacks.
 */
export async function updateEvent(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  eventId: string,
  changes: EventChanges,
): Promise<EventRecord> {
  const definedChanges = Object.entries(
    parseInput('event', eventChangesSchema, changes),
  ).filter(([, value]) => value !== undefined);
  await transaction.query(
    'SELECT 1 FROM events WHERE id = $1 FOR NO KEY UPDATE',
    [eventId],
  );
  const previous = await getEvent(transaction, eventId);
  const event: EventRecord = {
    ...previous,
    ...Object.fromEntries(definedChanges),
  };
  if (previous.seasonId !== null && event.seasonId !== previous.seasonId) {
    throw new ApiError(
      409,
      'season_conflict',
      `Event ${eventId} already belongs to season ${previous.seasonId}`,
    );
  }
  await assertSchoolSeasons(transaction, event.schoolId, [event]);
  await saveEvent(transaction, event);
  await issueMissingSeasonPasses(transaction, dependencies, [event]);
  return event;
}
