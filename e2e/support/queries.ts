import { expect } from '@playwright/test';
import type { DriverSession } from '../../dev/demo/demo-api';
import type { Address, AddressChanges } from '../../src/core/api/api.types';
import type { Backend } from './backend';

export async function fetchAddresses({
  client,
}: DriverSession): Promise<Address[]> {
  const { data } = await client.get<AddressChanges>('/addresses');
  return data.addresses.toSorted((first, second) =>
    first.label.localeCompare(second.label),
  );
}

async function fetchMail(
  { inboxUrl }: Backend,
  email: string,
): Promise<{ text: string }[]> {
  const response = await fetch(`${inboxUrl}/email?headers.to=${email}`);
  return response.json();
}

export async function waitForMailText(
  backend: Backend,
  email: string,
): Promise<string> {
  await expect.poll(() => fetchMail(backend, email)).toHaveLength(1);
  const [mail] = await fetchMail(backend, email);
  return mail!.text;
}
