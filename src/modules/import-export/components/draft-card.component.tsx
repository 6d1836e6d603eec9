import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, TextButton } from '../../../shared/components';
import { createStyleHook, spacing } from '../../../shared/theme';
import type { PendingImportDraft } from '../store/import-draft.slice';
import { RowSummary } from './row-summary.component';

interface DraftCardProps {
  draft: PendingImportDraft;
  onDismiss: (draftIds: string[]) => void;
}

export const DraftCard = memo(
  ({ draft, onDismiss }: DraftCardProps): ReactNode => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();

    function openEditor(): void {
      navigation.navigate('AddressEditor', {
        mode: 'importDraft',
        draftId: draft.id,
        fields: draft.fields,
      });
    }

    return (
      <Card style={styles.card}>
        <RowSummary fields={draft.fields} />
        <View style={styles.actions}>
          <TextButton
            label={t('importExport.drafts.dismiss')}
            color="textMuted"
            onPress={() => onDismiss([draft.id])}
          />
          <TextButton
            label={t('importExport.drafts.addPin')}
            icon="location-outline"
            onPress={openEditor}
          />
        </View>
      </Card>
    );
  },
);

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.md, paddingBottom: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
