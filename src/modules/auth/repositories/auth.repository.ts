import type { AxiosInstance } from 'axios';
import { getAuthorizationHeader } from '../../../core/api/api-client';
import type {
  AuthResponse,
  LinkAuthResponse,
} from '../../../core/api/api.types';
import type { Language } from '../../../shared/i18n';

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  apiClient: AxiosInstance,
  body: Credentials & { displayName: string; language: Language },
): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>('/auth/signup', body)).data;
}

export async function signIn(
  apiClient: AxiosInstance,
  body: Credentials,
): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>('/auth/signin', body)).data;
}

export async function requestMagicLink(
  apiClient: AxiosInstance,
  body: { email: string; language: Language },
): Promise<void> {
  await apiClient.post('/auth/magic', body);
}

export async function verifyMagicLink(
  apiClient: AxiosInstance,
  token: string,
): Promise<LinkAuthResponse> {
  return (await apiClient.post<LinkAuthResponse>('/auth/verify', { token }))
    .data;
}

export async function revokeSession(
  apiClient: AxiosInstance,
  token: string,
): Promise<void> {
  await apiClient.post('/auth/signout', undefined, {
    headers: getAuthorizationHeader(token),
  });
}
