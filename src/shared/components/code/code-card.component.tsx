import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radius, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon } from '../base/icon.component';
import { Touchable } from '../button/touchable.component';
import { spellCode } from './code.util';
import { useCopyCode } from './copy-code.hook';
import { FittedCode } from './fitted-code.component';

/** The main gate code of a detail screen. The whole card copies it. */
export function CodeCard({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const copyCode = useCopyCode();
  return (
    <Touchable
      aria-label={t('common.copyCode', {
        label: t('common.gateCode'),
        code: spellCode(code),
      })}
      onPress={() => copyCode(code)}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="sectionLabel" color="onCodeCard" style={styles.label}>
          {t('common.gateCode')}
        </AppText>
        <Icon name="copy-outline" size={18} color="onCodeCard" />
        <AppText variant="action" color="onCodeCard">
          {t('common.copy')}
        </AppText>
      </View>
      <FittedCode code={code} maxFontSize={56} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.codeCard,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
}));
