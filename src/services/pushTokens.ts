import type {ApiClient} from './apiClient';

export async function savePushToken(
  api: ApiClient,
  token: string,
): Promise<void> {
  await api.put('/me/push-token', {token});
}

export async function deletePushToken(
  api: ApiClient,
  token: string,
): Promise<void> {
  await api.delete('/me/push-token', {data: {token}});
}
