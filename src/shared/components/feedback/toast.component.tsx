import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyleHook, radius, shadows, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';

type ToastType = 'success' | 'info' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = {
  success: 2500,
  info: 6000,
  error: 6000,
};

/** Keeps the toast above a footer of two buttons. */
const BOTTOM_OFFSET = 152;

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="checkmark-circle" message={text1} />,
  info: ({ text1 }) => <ToastBody icon="information-circle" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

interface ToastBodyProps {
  icon: IconName;
  message: string | undefined;
}

function ToastBody({ icon, message }: ToastBodyProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon name={icon} color="onToast" />
      <AppText variant="action" color="onToast" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
