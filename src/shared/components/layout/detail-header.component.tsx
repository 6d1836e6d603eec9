import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { BadgeRow } from '../base/badge.component';

interface DetailHeaderProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** `children` are the badges. */
export function DetailHeader({
  title,
  subtitle,
  children,
}: DetailHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== '' && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
      <BadgeRow>{children}</BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
