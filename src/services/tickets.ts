import {z} from 'zod';
import type {TicketWallet} from '../domain/models';
import type {ApiClient} from './apiClient';
import {
  fetchIfChanged,
  type ConditionalOptions,
  type ConditionalResult,
} from './conditionalRequest';
import {eventSchema, schoolSchema, ticketSchema} from './responseSchemas';

function hasAllReferences({tickets, events, schools}: TicketWallet): boolean {
  const eventIds = new Set(events.map(event => event.id));
  const schoolIds = new Set(schools.map(school => school.id));
  return (
    tickets.every(ticket => eventIds.has(ticket.eventId)) &&
    events.every(event => schoolIds.has(event.schoolId))
  );
}

const ticketWalletSchema = z
  .object({
    tickets: z.array(ticketSchema),
    events: z.array(eventSchema),
    schools: z.array(schoolSchema),
  })
  .refine(hasAllReferences, 'a ticket lacks its event, or an event its school');

export function fetchTicketWallet(
  api: ApiClient,
  options: ConditionalOptions,
): Promise<ConditionalResult<TicketWallet>> {
  return fetchIfChanged(api, '/me/tickets', ticketWalletSchema, options);
}
