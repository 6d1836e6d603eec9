import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { IconButton } from '../button/icon-button.component';

interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title and the Settings button. The others go back. */
  variant?: 'tab' | 'back' | 'close';
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  action,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isTab = variant === 'tab';
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {!isTab && (
          <IconButton
            icon={variant === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${variant}`)}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'header'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
        {isTab && (
          <IconButton
            icon="settings-outline"
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  tabTitle: { marginLeft: spacing.md },
  action: { marginHorizontal: spacing.sm },
}));
