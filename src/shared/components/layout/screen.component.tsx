import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main actions, kept above the keyboard and the safe area. */
  footer?: ReactNode;
}

/** A screen whose children scroll by themselves, such as a list or a map. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Height to keep visible between the focused field and the footer or keyboard. */
  focusMargin?: number;
}

/** A padded, scrolling screen that keeps the focused field visible. */
export function ScrollScreen({
  header,
  footer,
  focusMargin = 48,
  children,
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + focusMargin}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <Footer onHeightChange={setFooterHeight}>{footer}</Footer>}
    </View>
  );
}

interface FooterProps extends PropsWithChildren {
  /** Reports the height without the bottom inset, which the keyboard covers. */
  onHeightChange?: (height: number) => void;
}

function Footer({ onHeightChange, children }: FooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
        style={styles.footerContent}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
