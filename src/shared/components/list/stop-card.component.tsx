import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { BadgeRow } from '../base/badge.component';
import { Card } from '../base/card.component';
import { Touchable } from '../button/touchable.component';
import { CodeChip } from '../code/code-chip.component';

interface StopCardProps extends PropsWithChildren {
  title: string;
  /** Parts that are empty or repeat `title` are omitted. */
  subtitleParts: string[];
  code: string;
  distanceText: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An address or a shared entry in a list or on the map. `children` are its badges. */
export function StopCard({
  title,
  subtitleParts,
  code,
  distanceText,
  onPress,
  style,
  children,
}: StopCardProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = subtitleParts
    .filter(part => part !== '' && part !== title)
    .join(' · ');
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={style}>
        <View style={styles.header}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {distanceText !== null && (
            <AppText variant="distance" color="link">
              {distanceText}
            </AppText>
          )}
        </View>
        {subtitle !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.footer}>
          {code === '' ? (
            <AppText variant="secondary" color="textMuted">
              {t('common.noGateCode')}
            </AppText>
          ) : (
            <CodeChip code={code} />
          )}
          <BadgeRow>{children}</BadgeRow>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, marginBottom: 2 },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 30,
    marginTop: spacing.sm,
  },
});
