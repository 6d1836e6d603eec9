import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone, toneColors, useTheme } from '../../theme';
import { Icon, type IconName } from './icon.component';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  name,
  tone = 'info',
  size = 42,
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
