import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, Switch, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from '../button/touchable.component';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.switchTrack, true: colors.primary }}
      ios_backgroundColor={colors.switchTrack}
    />
  );
}

interface ToggleLabelProps extends Omit<ToggleProps, 'label'> {
  style: StyleProp<ViewStyle>;
}

/** Extends a Toggle's touch target, which is too small alone. Screen readers use the Toggle. */
export function ToggleLabel({
  value,
  onChange,
  style,
  children,
}: PropsWithChildren<ToggleLabelProps>): ReactNode {
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
