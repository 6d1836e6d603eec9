import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radius, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { spellCode } from './code.util';

export function CodeChip({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <AppText
        variant="code"
        color="onCodeChip"
        numberOfLines={1}
        aria-label={spellCode(code)}
      >
        {code}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.codeChip,
  },
}));
