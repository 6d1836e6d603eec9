import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { SharedEntry } from '../../../../core/api/api.types';
import { useAppSelector } from '../../../../store/hooks';
import { useLocationAccess } from '../../../location/hooks/location-access.hook';
import { selectSettings } from '../../../settings/store/settings.selector';
import {
  useEntrySearch,
  useNearbyEntries,
} from '../../hooks/entry-queries.hook';
import { MIN_QUERY_LENGTH } from '../../repositories/entry.repository';

const SEARCH_DEBOUNCE_MS = 300;

export type HubSegment = 'search' | 'nearby';

type HubContent =
  | {
      status:
        | 'noQuery'
        | 'queryTooShort'
        | 'noLocationAccess'
        | 'noPosition'
        | 'loading'
        | 'noResults';
    }
  | { status: 'failed'; error: Error }
  | { status: 'results'; entries: SharedEntry[]; refreshError: Error | null };

export interface HubViewModel {
  segment: HubSegment;
  setSegment: (segment: HubSegment) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  content: HubContent;
  /** The Nearby radius in the driver's units. */
  radiusText: string;
  isRefreshing: boolean;
  refreshEntries: () => Promise<void>;
  retryRequest: () => void;
  requestLocationAccess: () => void;
}

export function useHubViewModel(): HubViewModel {
  const { t } = useTranslation();
  const units = useAppSelector(state => selectSettings(state).units);
  const isFocused = useIsFocused();
  const { hasAccess, requestAccess } = useLocationAccess();
  const [segment, setSegment] = useState<HubSegment>('nearby');
  const [searchText, setSearchText] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);

  const query = searchText.trim();
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const search = useEntrySearch(
    debouncedQuery,
    isFocused && segment === 'search' && hasMinimumLength(debouncedQuery),
  );
  const nearby = useNearbyEntries(
    isFocused && segment === 'nearby' && hasAccess,
  );
  const {
    data: entries,
    error,
    isFetching,
    refetch,
  } = segment === 'search' ? search : nearby;

  function getContent(): HubContent {
    if (segment === 'search' && !hasMinimumLength(query)) {
      return { status: query === '' ? 'noQuery' : 'queryTooShort' };
    }
    if (segment === 'nearby' && !hasAccess) {
      return { status: 'noLocationAccess' };
    }
    if (entries && entries.length > 0) {
      return {
        status: 'results',
        entries,
        refreshError: isFetching ? null : error,
      };
    }
    if (isFetching || (segment === 'search' && query !== debouncedQuery)) {
      return { status: 'loading' };
    }
    if (error) {
      return { status: 'failed', error };
    }
    if (entries === undefined) {
      return { status: 'loading' };
    }
    return { status: entries === null ? 'noPosition' : 'noResults' };
  }

  async function refreshEntries(): Promise<void> {
    setIsRefreshing(true);
    // refetch() ignores the `enabled` option of a query.
    if (segment === 'search' ? hasMinimumLength(debouncedQuery) : hasAccess) {
      await refetch();
    }
    setIsRefreshing(false);
  }

  return {
    segment,
    setSegment,
    searchText,
    setSearchText,
    content: getContent(),
    radiusText: t(`hub.nearby.radius.${units}`),
    isRefreshing,
    refreshEntries,
    retryRequest: refetch,
    requestLocationAccess: requestAccess,
  };
}

function hasMinimumLength(query: string): boolean {
  // The server counts code points, not UTF-16 units.
  return [...query].length >= MIN_QUERY_LENGTH;
}
