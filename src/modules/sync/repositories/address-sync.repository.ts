import type { AxiosInstance } from 'axios';
import type {
  Address,
  AddressChanges,
  AddressWrite,
} from '../../../core/api/api.types';
import type { AddressRecord } from '../../address/store/address.types';
import { pickAddressFields } from '../../address/utils/address.util';

/** Resolves to the version that won. */
export async function putAddress(
  apiClient: AxiosInstance,
  record: AddressRecord,
  signal: AbortSignal,
): Promise<Address> {
  const body: AddressWrite = {
    ...pickAddressFields(record),
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    // Otherwise a stale phone would publish a code again by editing a note.
    ...(record.hasShareChange && { shared: record.shared }),
  };
  const path = `/addresses/${record.id}`;
  return (await apiClient.put<Address>(path, body, { signal })).data;
}

export async function deleteAddress(
  apiClient: AxiosInstance,
  { id, updatedAt }: AddressRecord,
  signal: AbortSignal,
): Promise<void> {
  await apiClient.delete(`/addresses/${id}`, { params: { updatedAt }, signal });
}

export async function fetchAddressChanges(
  apiClient: AxiosInstance,
  cursor: string | null,
  signal: AbortSignal,
): Promise<AddressChanges> {
  const params = { since: cursor ?? undefined };
  return (await apiClient.get<AddressChanges>('/addresses', { params, signal }))
    .data;
}
