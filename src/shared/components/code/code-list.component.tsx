import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon } from '../base/icon.component';
import { Touchable } from '../button/touchable.component';
import { ListGroup } from '../list/list-group.component';
import { spellCode } from './code.util';
import { useCopyCode } from './copy-code.hook';

interface CodeListProps {
  codes: readonly { label: string; code: string }[];
}

/** The extra codes of a detail screen. Each row copies its code. */
export function CodeList({ codes }: CodeListProps): ReactNode {
  const { t } = useTranslation();
  const copyCode = useCopyCode();
  if (codes.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {codes.map(({ label, code }, index) => {
        const displayLabel = label || t('common.otherCode');
        return (
          <Touchable
            key={index}
            aria-label={t('common.copyCode', {
              label: displayLabel,
              code: spellCode(code),
            })}
            onPress={() => copyCode(code)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <AppText style={styles.text}>{displayLabel}</AppText>
              <AppText
                variant="code"
                maxFontSizeMultiplier={1.5}
                style={[styles.text, styles.code]}
              >
                {code}
              </AppText>
            </View>
            <Icon name="copy-outline" />
          </Touchable>
        );
      })}
    </ListGroup>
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
  code: { fontSize: 22, lineHeight: 28 },
});
