import type {ApiSchemas} from '../domain/models';
import type {WalletPlatform} from '../platform/wallet';
import type {ApiClient} from './apiClient';

export async function createWalletPass(
  api: ApiClient,
  ticketId: string,
  platform: WalletPlatform,
): Promise<ApiSchemas['WalletPass']> {
  const response = await api.post(`/tickets/${ticketId}/wallet-pass`, {
    platform,
  });
  return response.data;
}

export async function recordWalletAdded(
  api: ApiClient,
  ticketId: string,
): Promise<void> {
  await api.put(`/tickets/${ticketId}/wallet-added`);
}
