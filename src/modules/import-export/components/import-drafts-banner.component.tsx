import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingDrafts } from '../store/import-draft.selector';

export function ImportDraftsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(state => selectPendingDrafts(state).length);
  return (
    count > 0 && (
      <Notice
        icon="location-outline"
        tone="warning"
        message={t('importExport.drafts.banner', { count })}
        action={{
          label: t('importExport.drafts.review'),
          onPress: () => navigation.navigate('Import'),
        }}
      />
    )
  );
}
