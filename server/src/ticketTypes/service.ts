import {z} from 'zod';
import {ApiError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import {getEvent} from '../events/queries.js';
import {getSeason} from '../events/seasons.js';
import {gateNameSchema} from '../events/service.js';
import {createId} from '../ids.js';
import {
  centsSchema,
  createDisplayTextSchema,
  parseInput,
} from '../validation.js';
import {TICKET_TYPE_COLUMNS, type TicketType} from './queries.js';

const commonFields = {
  name: createDisplayTextSchema(80),
  priceCents: centsSchema,
  capacity: z.int().min(0).max(10_000_000),
  gate: gateNameSchema.nullish(),
};

export const newTicketTypeSchema = z.discriminatedUnion('kind', [
  z.object({...commonFields, kind: z.literal('season'), seasonId: z.string()}),
  z.object({
    ...commonFields,
    kind: z.enum(['single', 'tailgate']),
    eventId: z.string(),
  }),
]);

export type NewTicketType = z.input<typeof newTicketTypeSchema>;

async function getScope(
  database: Queryable,
  type: NewTicketType,
): Promise<Pick<TicketType, 'schoolId' | 'eventId' | 'seasonId'>> {
  if (type.kind === 'season') {
    const {id, schoolId} = await getSeason(database, type.seasonId);
    return {schoolId, eventId: null, seasonId: id};
  }
  const {id, schoolId, home} = await getEvent(database, type.eventId);
  if (!home) {
    throw new ApiError(422, 'away_event', `Event ${id} is an away event`);
  }
  return {schoolId, eventId: id, seasonId: null};
}

export async function createTicketType(
  database: Queryable,
  newType: NewTicketType,
): Promise<TicketType> {
  const type = parseInput('ticketType', newTicketTypeSchema, newType);
  const {schoolId, eventId, seasonId} = await getScope(database, type);
  const {rows} = await database.query<TicketType>(
    `INSERT INTO ticket_types (id, school_id, event_id, season_id, kind, name,
                               price_cents, capacity, gate)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING
     RETURNING ${TICKET_TYPE_COLUMNS}`,
    [
      createId(),
      schoolId,
      eventId,
      seasonId,
      type.kind,
      type.name,
      type.priceCents,
      type.capacity,
      type.gate,
    ],
  );
  const [createdType] = rows;
  if (!createdType) {
    throw new ApiError(
      409,
      'ticket_type_exists',
      `${eventId ? `Event ${eventId}` : `Season ${seasonId}`} already has a ticket type named "${type.name}"`,
    );
  }
  return createdType;
}
