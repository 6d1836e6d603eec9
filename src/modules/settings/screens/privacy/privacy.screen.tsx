import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ScreenHeader,
  AppText,
  Card,
  IconCircle,
  ScrollScreen,
} from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';

const TOPICS = [
  { name: 'location', icon: 'location-outline' },
  { name: 'stored', icon: 'server-outline' },
  { name: 'shared', icon: 'people-outline' },
  { name: 'private', icon: 'lock-closed-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={styles.card}>
          <View style={styles.header}>
            <IconCircle name={icon} size={38} />
            <AppText role="heading" variant="rowTitle" style={styles.title}>
              {t(`settings.privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">
            {t(`settings.privacy.${name}.text`)}
          </AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
