import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedEntry } from '../../../core/api/api.types';
import { Badge, StopCard } from '../../../shared/components';
import { useDistanceText } from '../../location/hooks/distance-text.hook';
import { getEntryTitle } from '../utils/entry-title.util';
import { ConfirmationBadge } from './confirmation-badge.component';

export function EntryCard({ entry }: { entry: SharedEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distanceText = useDistanceText(entry);
  return (
    <StopCard
      title={getEntryTitle(entry)}
      subtitleParts={[entry.unitInfo]}
      code={entry.gateCode}
      distanceText={distanceText}
      onPress={() => navigation.navigate('SharedDetail', { entryId: entry.id })}
    >
      {entry.isOwn && <Badge icon="person" label={t('hub.yours')} />}
      <ConfirmationBadge entry={entry} variant="summary" />
    </StopCard>
  );
}
