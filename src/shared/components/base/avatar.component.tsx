import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radius } from '../../theme';
import { AppText } from './app-text.component';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText variant="rowTitle" color="link" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

/** "night route" and "NightRoute" both give "NR". */
function getInitials(name: string): string {
  const words = name
    .trim()
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/\s+/);
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

const useStyles = createStyleHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
