import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { GeocodeCandidate } from '../../../../core/api/api.types';
import { showToast } from '../../../../shared/components';
import { type Coordinates, formatCoordinates } from '../../../../shared/geo';
import { useRuntime } from '../../../../store/runtime.context';
import { useLocationAccess } from '../../../location/hooks/location-access.hook';
import { selectPosition } from '../../../location/store/location.selector';
import { ADDRESS_LIMITS } from '../../address.constant';
import {
  fetchCandidates,
  fetchNearestCandidate,
} from '../../repositories/geocode.repository';
import type { AddressForm } from './address-form.schema';

const MIN_QUERY_LENGTH = 3;
const DEBOUNCE_MS = 250;
const TYPED_UNIT_PATTERN =
  /(#\s*|\b(apt|apartment|unit|suite|ste|bldg|depto)\b[\s.#]*)[\w-]+/i;
const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

export interface StreetLookup {
  /** Null until the driver types a street, and again once the pin moves. */
  candidates: UseQueryResult<GeocodeCandidate[]> | null;
  isLocating: boolean;
  setQuery: (query: string) => void;
  selectCandidate: (candidate: GeocodeCandidate) => void;
  selectCurrentPosition: () => Promise<void>;
  movePin: (coordinates: Coordinates) => void;
}

export function useStreetLookup(
  form: AddressForm,
  initialQuery: string,
): StreetLookup {
  const { t } = useTranslation();
  const { apiClient, store } = useRuntime();
  const { getCurrentPosition } = useLocationAccess();
  const [isLocating, setIsLocating] = useState(false);
  const pinMoveCountRef = useRef(0);
  const suggestedLabelRef = useRef('');
  const [query, setQuery] = useState(initialQuery);
  const [debouncedQuery] = useDebounce(query.trim(), DEBOUNCE_MS);
  const isSearching =
    isSearchable(query.trim()) && isSearchable(debouncedQuery);

  const candidates = useQuery({
    queryKey: ['geocode', debouncedQuery],
    queryFn: ({ signal }) =>
      fetchCandidates(
        apiClient,
        debouncedQuery,
        selectPosition(store.getState()),
        signal,
      ),
    enabled: isSearching,
    placeholderData: keepPreviousData,
    retry: false,
  });

  function movePin({ lat, lng }: Coordinates): void {
    pinMoveCountRef.current += 1;
    form.setValue('coordinates', { lat, lng }, AS_USER_EDIT);
    setQuery('');
  }

  function fillEmptyField(name: 'street' | 'unitInfo', text: string): void {
    if (form.getValues(name).trim() === '') {
      form.setValue(name, text, AS_USER_EDIT);
    }
  }

  /** Replaces an empty label or an earlier suggestion, never the driver's own text. */
  function suggestLabel(text: string): void {
    const label = form.getValues('label');
    if (label.trim() === '' || label === suggestedLabelRef.current) {
      suggestedLabelRef.current = text.slice(0, ADDRESS_LIMITS.label);
      form.setValue('label', suggestedLabelRef.current, AS_USER_EDIT);
    }
  }

  function selectCandidate(candidate: GeocodeCandidate): void {
    // The candidate names the building only, so a typed unit moves to its own field.
    fillEmptyField('unitInfo', TYPED_UNIT_PATTERN.exec(query)?.[0] ?? '');
    suggestLabel(candidate.street);
    form.setValue('street', candidate.street, AS_USER_EDIT);
    movePin(candidate);
    // The keyboard would cover the pin.
    Keyboard.dismiss();
  }

  async function selectCurrentPosition(): Promise<void> {
    setIsLocating(true);
    const pinMoveCount = pinMoveCountRef.current;
    const position = await getCurrentPosition();
    setIsLocating(false);
    // A fix can take seconds, and must not replace a pin that the driver set meanwhile.
    if (pinMoveCount !== pinMoveCountRef.current) {
      return;
    }
    if (!position) {
      showToast(t('address.editor.noPosition'), 'error');
      return;
    }
    movePin(position);
    // The address can be saved with this label while the lookup is slow or fails.
    const fallbackLabel = formatCoordinates(position);
    suggestLabel(fallbackLabel);

    const nearest = await fetchNearestCandidate(apiClient, position).catch(
      () => undefined,
    );
    if (nearest) {
      fillEmptyField('street', nearest.street);
      if (form.getValues('label') === fallbackLabel) {
        suggestLabel(nearest.street);
      }
    }
  }

  return {
    candidates: isSearching ? candidates : null,
    isLocating,
    setQuery,
    selectCandidate,
    selectCurrentPosition,
    movePin,
  };
}

function isSearchable(query: string): boolean {
  return (
    query.length >= MIN_QUERY_LENGTH && query.length <= ADDRESS_LIMITS.street
  );
}
