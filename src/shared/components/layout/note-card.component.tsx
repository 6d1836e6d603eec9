import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Card } from '../base/card.component';
import { Icon, type IconName } from '../base/icon.component';

interface NoteCardProps {
  icon: IconName;
  title: string;
  text: string;
}

/** Renders nothing for empty `text`. */
export function NoteCard({ icon, title, text }: NoteCardProps): ReactNode {
  if (text === '') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={16} />
        <AppText variant="sectionLabel" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
