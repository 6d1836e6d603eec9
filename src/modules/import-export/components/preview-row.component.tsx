import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportRow } from '../../../core/api/api.types';
import { AppText, Card, Icon } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { RowSummary } from './row-summary.component';

export const PreviewRow = memo(({ row }: { row: ImportRow }): ReactNode => {
  const { t } = useTranslation();
  const { rowNumber, sheetName, errorCode } = row;
  const position =
    sheetName === ''
      ? t('importExport.preview.row', { rowNumber })
      : t('importExport.preview.sheetRow', { rowNumber, sheetName });
  return (
    <Card style={styles.card}>
      <AppText variant="badge" color="textMuted" numberOfLines={1}>
        {position}
      </AppText>
      <RowSummary
        fields={row}
        fallbackTitle={t('importExport.preview.untitled')}
      />
      {errorCode !== null && (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <AppText variant="secondary" color="danger" style={styles.errorText}>
            {t(`importExport.rowError.${errorCode}`, {
              field: getFieldName(row, t),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
});

function getFieldName({ errorField }: ImportRow, t: TFunction): string {
  return errorField === null ? '' : t(`importExport.field.${errorField}`);
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  error: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  errorText: { flex: 1 },
});
