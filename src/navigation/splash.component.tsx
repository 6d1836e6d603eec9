import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../shared/components';
import { createStyleHook } from '../shared/theme';

/** Continues the native launch screen while stored data loads. */
export function Splash(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.splash}>
      <Logo height={120} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
