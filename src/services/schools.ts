import {z} from 'zod';
import type {School} from '../domain/models';
import type {Coordinates} from '../platform/location';
import type {ApiClient} from './apiClient';
import {schoolSchema} from './responseSchemas';

interface SchoolSearchParams extends Partial<Coordinates> {
  query?: string;
  cursor?: string;
}

export interface SchoolPage {
  schools: School[];
  nextCursor: string | null;
}

const schoolPageSchema = z.object({
  schools: z.array(schoolSchema),
  nextCursor: z.string().nullable(),
});

export async function searchSchools(
  api: ApiClient,
  params: SchoolSearchParams,
  signal: AbortSignal,
): Promise<SchoolPage> {
  const response = await api.get('/schools', {params, signal});
  return schoolPageSchema.parse(response.data);
}
