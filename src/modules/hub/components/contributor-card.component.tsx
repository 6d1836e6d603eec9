import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedEntry } from '../../../core/api/api.types';
import { AppText, Avatar, Card } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { formatDate } from '../utils/confirmation-date.util';

export function ContributorCard({ entry }: { entry: SharedEntry }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar name={entry.contributorName} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">
          {entry.isOwn
            ? t('hub.detail.sharedByYou')
            : t('hub.detail.sharedBy', { name: entry.contributorName })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {entry.lastConfirmedAt === null
            ? t('hub.detail.updatedOn', {
                date: formatDate(entry.updatedAt, i18n.language),
              })
            : t('hub.detail.lastConfirmed', {
                date: formatDate(entry.lastConfirmedAt, i18n.language),
              })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
