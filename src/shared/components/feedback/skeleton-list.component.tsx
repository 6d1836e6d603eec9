import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radius, spacing } from '../../theme';
import { Card } from '../base/card.component';

export function SkeletonList({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.bar, styles.title]} />
          <View style={[styles.bar, styles.subtitle]} />
          <View style={[styles.bar, styles.code]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  list: { gap: spacing.md },
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  bar: { borderRadius: radius.chip, backgroundColor: colors.border },
  title: { width: '45%', height: 16 },
  subtitle: { width: '70%', height: 12 },
  code: { width: 72, height: 28 },
}));
