import {z} from 'zod';
import type {School, SchoolEvent, Ticket, User} from '../domain/models';

// Responses are validated before they replace stored data. Each annotation
// makes the compiler check the schema against the generated API type.

export const instantSchema = z.iso.datetime({offset: true});

export const schoolSchema: z.ZodType<School> = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  state: z.string(),
  logoUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  active: z.boolean(),
  timezone: z.string(),
  mascot: z.string().nullable(),
  color: z.string().nullable(),
});

export const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  schoolId: z.string(),
  roles: z.array(z.enum(['fan', 'gate', 'boxoffice'])),
  pushEnabled: z.boolean(),
  createdAt: instantSchema,
});

export const eventSchema: z.ZodType<SchoolEvent> = z.object({
  id: z.string(),
  schoolId: z.string(),
  sport: z.string(),
  opponent: z.string(),
  home: z.boolean(),
  venue: z.string(),
  startsAt: instantSchema,
  status: z.enum(['scheduled', 'live', 'final', 'postponed', 'cancelled']),
  scoreUs: z.number().nullable(),
  scoreThem: z.number().nullable(),
  gates: z.array(z.string()),
});

export const ticketSchema: z.ZodType<Ticket> = z.object({
  id: z.string(),
  number: z.string(),
  eventId: z.string(),
  typeId: z.string(),
  orderId: z.string(),
  kind: z.enum(['season', 'single', 'tailgate']),
  typeName: z.string(),
  gate: z.string().nullable(),
  seat: z.string().nullable(),
  lot: z.string().nullable(),
  status: z.enum(['valid', 'used', 'voided', 'refunded']),
  qrPayload: z.string().min(1),
  walletAdded: z.boolean(),
  usedAt: instantSchema.nullable(),
  usedGate: z.string().nullable(),
  voidReason: z.string().nullable(),
  seasonTicketId: z.string().nullable(),
  transferredAt: instantSchema.nullable(),
  paymentDue: z.boolean(),
});
