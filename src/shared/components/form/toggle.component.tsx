import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';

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
