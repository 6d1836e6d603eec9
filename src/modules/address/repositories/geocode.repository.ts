import type { AxiosInstance } from 'axios';
import type { GeocodeCandidate } from '../../../core/api/api.types';
import type { Coordinates } from '../../../shared/geo';

export async function fetchCandidates(
  apiClient: AxiosInstance,
  query: string,
  position: Coordinates | null,
  signal: AbortSignal,
): Promise<GeocodeCandidate[]> {
  const response = await apiClient.get<GeocodeCandidate[]>('/geocode', {
    params: { q: query, lat: position?.lat, lng: position?.lng },
    signal,
  });
  return response.data;
}

export async function fetchNearestCandidate(
  apiClient: AxiosInstance,
  { lat, lng }: Coordinates,
): Promise<GeocodeCandidate | undefined> {
  const response = await apiClient.get<GeocodeCandidate[]>('/geocode/reverse', {
    params: { lat, lng },
  });
  return response.data[0];
}
