import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../button/touchable.component';
import { Toggle, type ToggleProps } from '../form/toggle.component';

interface RowTextProps {
  icon?: IconName;
  label: string;
  description?: string;
  /** Applies to the icon and the label. */
  color?: ColorName;
}

interface ListRowProps extends RowTextProps {
  value?: string;
  onPress: () => void;
  hasChevron?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  value,
  onPress,
  hasChevron = true,
  isLoading = false,
  ...textProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={[textProps.label, textProps.description, value]
        .filter(Boolean)
        .join(', ')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      <RowLayout {...textProps}>
        {value && (
          <AppText
            variant="secondary"
            color="textSecondary"
            align="right"
            style={styles.value}
          >
            {value}
          </AppText>
        )}
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          hasChevron && <Icon name="chevron-forward" size={18} />
        )}
      </RowLayout>
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...textProps
}: RowTextProps & ToggleProps): ReactNode {
  return (
    <RowLayout {...textProps}>
      <Toggle label={textProps.label} value={value} onChange={onChange} />
    </RowLayout>
  );
}

interface RadioRowProps extends RowTextProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  onPress,
  ...textProps
}: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <RowLayout {...textProps}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'switchTrack'}
        />
      </RowLayout>
    </Touchable>
  );
}

/** A row that is not pressable. `children` follow the text. */
export function RowLayout({
  icon,
  label,
  description,
  color,
  children,
}: PropsWithChildren<RowTextProps>): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'link'} />}
      <View style={styles.texts}>
        <AppText color={color}>{label}</AppText>
        {description && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
