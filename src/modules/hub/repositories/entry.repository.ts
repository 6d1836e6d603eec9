import type { AxiosInstance } from 'axios';
import type { SharedEntry } from '../../../core/api/api.types';
import type { components } from '../../../core/api/schema.generated';
import type { Coordinates } from '../../../shared/geo';

export const MIN_QUERY_LENGTH = 2;
export const MAX_ENTRY_COUNT = 50;
export const MAX_RADIUS_MI = 10;

export type ReportReason = components['schemas']['ReportCreate']['reason'];

export interface SearchArea extends Coordinates {
  radiusMi: number;
}

/** `position` ranks nearer entries first among equal matches. */
export async function searchEntries(
  apiClient: AxiosInstance,
  query: string,
  position: Coordinates | null,
  signal: AbortSignal,
): Promise<SharedEntry[]> {
  const response = await apiClient.get<SharedEntry[]>('/entries', {
    params: {
      q: query,
      limit: MAX_ENTRY_COUNT,
      lat: position?.lat,
      lng: position?.lng,
    },
    signal,
  });
  return response.data;
}

export async function fetchNearbyEntries(
  apiClient: AxiosInstance,
  { lat, lng, radiusMi }: SearchArea,
  signal: AbortSignal,
): Promise<SharedEntry[]> {
  const response = await apiClient.get<SharedEntry[]>('/entries/nearby', {
    params: { lat, lng, radiusMi },
    signal,
  });
  return response.data;
}

export async function fetchEntry(
  apiClient: AxiosInstance,
  entryId: string,
  signal: AbortSignal,
): Promise<SharedEntry> {
  const response = await apiClient.get<SharedEntry>(`/entries/${entryId}`, {
    signal,
  });
  return response.data;
}

export async function confirmEntry(
  apiClient: AxiosInstance,
  entryId: string,
): Promise<SharedEntry> {
  const response = await apiClient.post<SharedEntry>(
    `/entries/${entryId}/confirm`,
  );
  return response.data;
}

export async function reportEntry(
  apiClient: AxiosInstance,
  entryId: string,
  reason: ReportReason,
): Promise<void> {
  await apiClient.post(`/entries/${entryId}/report`, { reason });
}
