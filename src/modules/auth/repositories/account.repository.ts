import type { AxiosInstance } from 'axios';
import type { AccountSettings, User } from '../../../core/api/api.types';

export async function fetchAccount(
  apiClient: AxiosInstance,
  signal: AbortSignal,
): Promise<User> {
  return (await apiClient.get<User>('/account', { signal })).data;
}

export async function updateAccount(
  apiClient: AxiosInstance,
  body: { displayName?: string; settings?: Partial<AccountSettings> },
  signal?: AbortSignal,
): Promise<User> {
  return (await apiClient.patch<User>('/account', body, { signal })).data;
}

export async function updatePassword(
  apiClient: AxiosInstance,
  body: { password: string; currentPassword?: string },
): Promise<void> {
  await apiClient.put('/account/password', body);
}

export async function deleteAccount(apiClient: AxiosInstance): Promise<void> {
  await apiClient.delete('/account');
}
