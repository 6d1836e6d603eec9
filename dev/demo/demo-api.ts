import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import type {
  Address,
  AddressWrite,
  AuthResponse,
} from '../../src/core/api/api.types';
import type { Language } from '../../src/shared/i18n';
import { DEMO_PASSWORD, type DemoAddress, type DemoDriver } from './drivers';
import { locateAddress } from './town';

export interface DriverSession {
  email: string;
  client: AxiosInstance;
}

export async function signUpDriver(
  apiUrl: string,
  { email, displayName }: Omit<DemoDriver, 'addresses'>,
  language: Language = 'en',
): Promise<DriverSession> {
  const client = axios.create({ baseURL: apiUrl, proxy: false });
  const { data } = await client.post<AuthResponse>('/auth/signup', {
    email,
    displayName,
    language,
    password: DEMO_PASSWORD,
  });
  client.defaults.headers.Authorization = `Bearer ${data.token}`;
  return { email, client };
}

export async function createAddress(
  { client }: DriverSession,
  address: Omit<DemoAddress, 'confirmationCount'>,
): Promise<Address> {
  const now = new Date().toISOString();
  const body: AddressWrite = {
    ...locateAddress(address.street),
    createdAt: now,
    updatedAt: now,
    ...address,
  };
  const response = await client.put(`/addresses/${randomUUID()}`, body);
  return response.data;
}
