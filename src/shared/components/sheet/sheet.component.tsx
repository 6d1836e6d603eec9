import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radius, spacing, type Tone } from '../../theme';
import { AppText } from '../base/app-text.component';
import { IconCircle } from '../base/icon-circle.component';
import type { IconName } from '../base/icon.component';
import { hideToast } from '../feedback/toast.component';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called when the user dismisses the sheet by swipe, backdrop or Android Back. */
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactNode {
  // One modal instance per opening: an instance cannot be presented while it is closing.
  return isVisible && <PresentedSheet {...sheetProps} />;
}

function PresentedSheet({
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    hideToast();
    modalRef.current?.present();
  }, []);
  useAndroidBack(onClose);

  function handleDismiss(): void {
    // The modal also reports the closing animation that follows an unmount.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {icon && <IconCircle name={icon} tone={tone} size={56} />}
          <View style={styles.texts}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText color="textSecondary">{message}</AppText>}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}

// The library's own backdrop, background and handle have English accessibility labels.

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function Background(): ReactNode {
  const styles = useStyles();
  return <View style={styles.background} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyleHook(colors => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
  texts: { gap: 6, marginBottom: spacing.xs },
}));
