import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../button/touchable.component';
import {
  Toggle,
  ToggleLabel,
  type ToggleProps,
} from '../form/toggle.component';

interface RowTextProps {
  icon?: IconName;
  label: string;
  description?: string;
  /** Follows the label, or wraps below it when the two do not fit on one line. */
  value?: string;
  /** Applies to the icon and the label. */
  color?: ColorName;
}

interface ListRowProps extends RowTextProps {
  onPress: () => void;
  hasChevron?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  onPress,
  hasChevron = true,
  isLoading = false,
  ...textProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={[textProps.label, textProps.description, textProps.value]
        .filter(Boolean)
        .join(', ')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      <RowLayout {...textProps}>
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
}: Omit<RowTextProps, 'value'> & ToggleProps): ReactNode {
  return (
    <View style={styles.switchRow}>
      <ToggleLabel value={value} onChange={onChange} style={styles.switchLabel}>
        <RowLayout {...textProps} />
      </ToggleLabel>
      <Toggle label={textProps.label} value={value} onChange={onChange} />
    </View>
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
  value,
  color,
  children,
}: PropsWithChildren<RowTextProps>): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'link'} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText color={color} style={styles.text}>
            {label}
          </AppText>
          {value && (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.text}
            >
              {value}
            </AppText>
          )}
        </View>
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
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switchLabel: { flex: 1 },
});
