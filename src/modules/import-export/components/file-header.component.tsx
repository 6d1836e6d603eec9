import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle } from '../../../shared/components';
import { spacing } from '../../../shared/theme';

interface FileHeaderProps {
  name: string;
  description: string;
}

export function FileHeader({ name, description }: FileHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconCircle name="document-text-outline" />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
