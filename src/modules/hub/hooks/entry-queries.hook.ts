import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { SharedEntry } from '../../../core/api/api.types';
import {
  type Coordinates,
  FEET_PER_MILE,
  getDistanceFt,
} from '../../../shared/geo';
import { useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { useLocationAccess } from '../../location/hooks/location-access.hook';
import { selectPosition } from '../../location/store/location.selector';
import {
  confirmEntry,
  fetchEntry,
  fetchNearbyEntries,
  reportEntry,
  type ReportReason,
  type SearchArea,
  searchEntries,
} from '../repositories/entry.repository';

const NEARBY_RADIUS_MI = 2;
const NEARBY_REFRESH_DISTANCE_FT = FEET_PER_MILE / 4;

const ENTRIES_KEY = ['entries'];
const LISTS_KEY = [...ENTRIES_KEY, 'list'];

// The position is read per request and is not part of a query key, so an
// ordinary GPS fix neither sends a request nor reorders rows.

export function useEntrySearch(
  query: string,
  isEnabled: boolean,
): UseQueryResult<SharedEntry[]> {
  const { apiClient, store } = useRuntime();
  return useQuery({
    queryKey: [...LISTS_KEY, 'search', query],
    queryFn: ({ signal }) =>
      searchEntries(apiClient, query, selectPosition(store.getState()), signal),
    enabled: isEnabled,
  });
}

/**
 * Searches around the tracked position, which the rows' distances also use.
 * The data is null when the phone cannot determine its position.
 */
export function useNearbyEntries(
  isEnabled: boolean,
): UseQueryResult<SharedEntry[] | null> {
  const { apiClient, store } = useRuntime();
  const { getCurrentPosition } = useLocationAccess();
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const query = useQuery({
    queryKey: [...LISTS_KEY, 'nearby'],
    queryFn: async ({ signal }) => {
      const position =
        selectPosition(store.getState()) ?? (await getCurrentPosition());
      setOrigin(position);
      return (
        position &&
        fetchNearbyEntries(
          apiClient,
          { ...position, radiusMi: NEARBY_RADIUS_MI },
          signal,
        )
      );
    },
    // After a failed refetch, the cached entries are those of an earlier origin.
    select: entries => entries && origin && getEntriesNear(origin, entries),
    enabled: isEnabled,
  });

  const isOriginStale = useAppSelector(state => {
    const position = selectPosition(state);
    return (
      position !== null &&
      (origin === null ||
        getDistanceFt(origin, position) > NEARBY_REFRESH_DISTANCE_FT)
    );
  });
  const { isFetching, refetch } = query;
  useEffect(() => {
    if (isEnabled && isOriginStale && !isFetching) {
      refetch();
    }
  }, [isEnabled, isOriginStale, isFetching, refetch]);

  return query;
}

export function useEntriesInArea(
  area: SearchArea,
  isEnabled: boolean,
): UseQueryResult<SharedEntry[]> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: [...LISTS_KEY, 'area', area],
    queryFn: ({ signal }) => fetchNearbyEntries(apiClient, area, signal),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

/** Starts from the listed copy of the entry, which stays readable if the request fails. */
export function useEntry(
  entryId: string,
  isEnabled = true,
): UseQueryResult<SharedEntry> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getEntryKey(entryId),
    queryFn: ({ signal }) => fetchEntry(apiClient, entryId, signal),
    initialData: () => findListedEntry(queryClient, entryId),
    enabled: isEnabled,
  });
}

export function useConfirmEntry(
  entryId: string,
): UseMutationResult<SharedEntry, Error, void> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => confirmEntry(apiClient, entryId),
    onSuccess: entry => queryClient.setQueryData(getEntryKey(entryId), entry),
    onSettled: () => invalidateEntries(queryClient),
  });
}

export function useReportEntry(
  entryId: string,
): UseMutationResult<void, Error, ReportReason> {
  const { apiClient } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reason => reportEntry(apiClient, entryId, reason),
    onSuccess: () =>
      queryClient.setQueryData<SharedEntry>(
        getEntryKey(entryId),
        entry => entry && { ...entry, reportedByMe: true },
      ),
    onSettled: () => invalidateEntries(queryClient),
  });
}

/** Nearest first. */
function getEntriesNear(
  origin: Coordinates,
  entries: SharedEntry[],
): SharedEntry[] {
  return entries
    .filter(
      entry => getDistanceFt(origin, entry) <= NEARBY_RADIUS_MI * FEET_PER_MILE,
    )
    .sort(
      (left, right) =>
        getDistanceFt(origin, left) - getDistanceFt(origin, right),
    );
}

function getEntryKey(entryId: string): string[] {
  return [...ENTRIES_KEY, 'detail', entryId];
}

function findListedEntry(
  queryClient: QueryClient,
  entryId: string,
): SharedEntry | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS_KEY })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(
      query =>
        queryClient.getQueryData<SharedEntry[] | null>(query.queryKey) ?? [],
    )
    .find(entry => entry.id === entryId);
}

/** Not awaited, so that a mutation settles without waiting for the refetch. */
function invalidateEntries(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: ENTRIES_KEY });
}
