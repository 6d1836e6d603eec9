import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import {
  type FirstPullStatus,
  selectFirstPullStatus,
} from '../../../sync/store/sync.selector';
import { useSortOrigin } from '../../hooks/sort-origin.hook';
import { searchAddresses } from '../../utils/address-search.util';
import { sortAddresses } from '../../utils/address-sort.util';
import { selectAddresses } from '../../store/address.selector';
import type { SavedAddress } from '../../store/address.types';

export interface AddressListViewModel {
  hasAddresses: boolean;
  firstPullStatus: FirstPullStatus;
  visibleAddresses: SavedAddress[];
  query: string;
  setQuery: (query: string) => void;
  setIsTouching: (isTouching: boolean) => void;
  setIsDragging: (isDragging: boolean) => void;
  isRefreshing: boolean;
  refreshAddresses: () => Promise<void>;
  openAddress: (addressId: string) => void;
  openEditor: () => void;
  openImport: () => void;
}

export function useAddressListViewModel(): AddressListViewModel {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { syncEngine } = useRuntime();
  const addresses = useAppSelector(selectAddresses);
  const firstPullStatus = useAppSelector(selectFirstPullStatus);
  const [query, setQuery] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A native scroll cancels the touch, so both states are needed to know that a finger is down.
  const [isTouching, setIsTouching] = useState(false);
  const [isDragging, setIsDragging] = useState(false);

  const sortOrigin = useSortOrigin(isTouching || isDragging || !isFocused);
  const deferredQuery = useDeferredValue(query);
  const sortedAddresses = useMemo(
    () => sortAddresses(addresses, sortOrigin),
    [addresses, sortOrigin],
  );
  const visibleAddresses = useMemo(
    () => searchAddresses(sortedAddresses, deferredQuery),
    [sortedAddresses, deferredQuery],
  );

  const openAddress = useCallback(
    (addressId: string) => navigation.navigate('AddressDetail', { addressId }),
    [navigation],
  );

  async function refreshAddresses(): Promise<void> {
    setIsRefreshing(true);
    await syncEngine.synchronize();
    setIsRefreshing(false);
  }

  return {
    hasAddresses: addresses.length > 0,
    firstPullStatus,
    visibleAddresses,
    query,
    setQuery,
    setIsTouching,
    setIsDragging,
    isRefreshing,
    refreshAddresses,
    openAddress,
    openEditor: () => navigation.navigate('AddressEditor', { mode: 'create' }),
    openImport: () => navigation.navigate('Import'),
  };
}
