import type {User} from '../domain/models';
import type {ApiClient} from './apiClient';
import {userSchema} from './responseSchemas';

type UserChanges = Partial<Pick<User, 'schoolId' | 'pushEnabled'>>;

export async function fetchUser(
  api: ApiClient,
  signal: AbortSignal,
): Promise<User> {
  const response = await api.get('/me', {signal});
  return userSchema.parse(response.data);
}

export async function updateUser(
  api: ApiClient,
  changes: UserChanges,
): Promise<User> {
  const response = await api.patch('/me', changes);
  return userSchema.parse(response.data);
}

export async function deleteUser(api: ApiClient): Promise<void> {
  await api.delete('/me');
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.delete('/auth/session');
}
