import {z} from 'zod';
import type {SchoolEvent} from '../domain/models';
import type {ApiClient} from './apiClient';
import {
  fetchIfChanged,
  type ConditionalOptions,
  type ConditionalResult,
} from './conditionalRequest';
import {eventSchema} from './responseSchemas';

const eventListSchema = z
  .object({events: z.array(eventSchema)})
  .transform(body => body.events);

export function fetchEvents(
  api: ApiClient,
  schoolId: string,
  options: ConditionalOptions,
): Promise<ConditionalResult<SchoolEvent[]>> {
  const url = `/events?schoolId=${encodeURIComponent(schoolId)}`;
  return fetchIfChanged(api, url, eventListSchema, options);
}
