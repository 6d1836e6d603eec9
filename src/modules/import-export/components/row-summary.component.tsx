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
        <AppText variant="rowTitle" numberOfLines={2}>
          {label || fallbackTitle}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {gateCode !== '' && <CodeChip code={gateCode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A code wider than the rest of the row wraps below the texts.
  texts: { flexGrow: 1, flexBasis: '65%', gap: 2 },
});
