import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Icon,
  Touchable,
} from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import type { UserProfile } from '../../auth/store/account.slice';

interface ProfileCardProps {
  user: UserProfile;
  onPress: () => void;
}

export function ProfileCard({ user, onPress }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('settings.displayName.edit', {
        name: user.displayName,
        email: user.email,
      })}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <Avatar name={user.displayName} size={52} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{user.displayName}</AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </AppText>
        </View>
        <Icon name="create-outline" color="link" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1 },
});
