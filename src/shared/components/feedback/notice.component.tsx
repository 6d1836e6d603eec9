import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  radius,
  sizes,
  spacing,
  type Tone,
  toneColors,
  useTheme,
} from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { TextButton } from '../button/text-button.component';

/** An action that would leave less width than this, times the font scale, wraps below the message. */
const MIN_CONTENT_WIDTH = 165;

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline, tinted message with an optional action. */
export function Notice({
  icon,
  message,
  tone = 'info',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: colors.border },
      ]}
    >
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon name={icon} color={foreground} />
        <AppText variant="secondary" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <TextButton {...action} color={foreground} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  action: { maxWidth: '100%' },
});
