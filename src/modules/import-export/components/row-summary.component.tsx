import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CodeChip } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import type { DraftFields } from '../store/import-draft.slice';

interface RowSummaryProps {
  fields: DraftFields;
  /** Shown when the row has no label. */
  fallbackTitle?: string;
}

/** The label, address and gate code of an imported row. */
export function RowSummary({
  fields,
  fallbackTitle,
}: RowSummaryProps): ReactNode {
  const { label, street, unitInfo, gateCode } = fields;
  const subtitle = [street === label ? '' : street, unitInfo]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {label || fallbackTitle}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {gateCode !== '' && (
        <View style={styles.code}>
          <CodeChip code={gateCode} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  code: { maxWidth: '45%' },
});
