import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { AppText, Icon, Toggle, ToggleLabel } from '../../../shared/components';
import {
  createStyleHook,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../shared/theme';

interface SharedToggleProps {
  value: boolean;
  isLoading: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function SharedToggle({
  value,
  isLoading,
  onChange,
  style,
}: SharedToggleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.pill, style]}>
      <ToggleLabel value={value} onChange={onChange} style={styles.labelArea}>
        {isLoading ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
          />
        ) : (
          <Icon name="people-outline" color="text" />
        )}
        <AppText
          variant="action"
          aria-hidden
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {t('map.shared')}
        </AppText>
      </ToggleLabel>
      <Toggle label={t('map.showShared')} value={value} onChange={onChange} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  labelArea: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
