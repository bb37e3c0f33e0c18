import type {components} from '../services/generated/api';

export type ApiSchemas = components['schemas'];

export type School = ApiSchemas['School'];
export type User = ApiSchemas['User'];
export type SchoolEvent = ApiSchemas['Event'];
export type Ticket = ApiSchemas['Ticket'];
export type TicketKind = Ticket['kind'];

/** A fan's tickets at every school, with the events and schools they refer to. */
export interface TicketWallet {
  tickets: Ticket[];
  events: SchoolEvent[];
  schools: School[];
}
