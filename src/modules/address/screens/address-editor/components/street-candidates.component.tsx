import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../../core/api/api-error';
import type { GeocodeCandidate } from '../../../../../core/api/api.types';
import {
  ListGroup,
  ListRow,
  RowLayout,
} from '../../../../../shared/components';
import { useDistanceText } from '../../../../location/hooks/distance-text.hook';
import type { StreetLookup } from '../street-lookup.hook';

export function StreetCandidates({
  lookup,
}: {
  lookup: StreetLookup;
}): ReactNode {
  const { t } = useTranslation();
  const { candidates } = lookup;
  return (
    <ListGroup>
      {candidates?.isPending && (
        <RowLayout
          icon="search-outline"
          color="textMuted"
          label={t('address.editor.searching')}
        />
      )}
      {candidates?.isError && (
        <RowLayout
          icon="cloud-offline-outline"
          color="warning"
          label={t(`errors.${getErrorCode(candidates.error)}`)}
          description={t('address.editor.pinInstead')}
        />
      )}
      {candidates?.isError && (
        <ListRow
          icon="refresh"
          color="link"
          label={t('common.retry')}
          hasChevron={false}
          onPress={candidates.refetch}
        />
      )}
      {candidates?.data?.length === 0 && (
        <RowLayout
          icon="help-circle-outline"
          color="textSecondary"
          label={t('address.editor.noCandidates')}
          description={t('address.editor.pinInstead')}
        />
      )}
      {candidates?.data?.map(candidate => (
        <CandidateRow
          key={`${candidate.label},${candidate.lat},${candidate.lng}`}
          candidate={candidate}
          onPress={() => lookup.selectCandidate(candidate)}
        />
      ))}
      <ListRow
        icon="locate-outline"
        color="link"
        label={t('address.editor.useCurrentLocation')}
        hasChevron={false}
        isLoading={lookup.isLocating}
        onPress={lookup.selectCurrentPosition}
      />
    </ListGroup>
  );
}

interface CandidateRowProps {
  candidate: GeocodeCandidate;
  onPress: () => void;
}

function CandidateRow({ candidate, onPress }: CandidateRowProps): ReactNode {
  const distanceText = useDistanceText(candidate);
  const locality = candidate.label.slice(`${candidate.street}, `.length);
  return (
    <ListRow
      icon="location-outline"
      label={candidate.street}
      description={locality || undefined}
      value={distanceText ?? undefined}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
