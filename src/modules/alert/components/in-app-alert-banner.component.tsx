import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  FittedCode,
  IconButton,
  Touchable,
} from '../../../shared/components';
import { formatDistance } from '../../../shared/geo';
import {
  createStyleHook,
  radius,
  shadows,
  spacing,
} from '../../../shared/theme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useHasElapsed } from '../../location/hooks/has-elapsed.hook';
import { selectSettings } from '../../settings/store/settings.selector';
import { getAlertTitle } from '../utils/alert-text.util';
import {
  type InAppAlert,
  inAppAlertDismissed,
} from '../store/alert-delivery.slice';

const VISIBILITY_MS = 30_000;

interface InAppAlertBannerProps {
  alert: InAppAlert;
  onOpen: (addressId: string) => void;
}

export function InAppAlertBanner({
  alert,
  onOpen,
}: InAppAlertBannerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { units } = useAppSelector(selectSettings);
  const isExpired = useHasElapsed(alert.firedAt, VISIBILITY_MS);
  const title = getAlertTitle(alert, t);

  useEffect(() => {
    if (!isExpired) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title, isExpired]);

  function handlePress(): void {
    dispatch(inAppAlertDismissed());
    if (alert.addressId !== null) {
      onOpen(alert.addressId);
    }
  }

  if (isExpired) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable onPress={handlePress} style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="distance" color="link">
            {formatDistance(alert.distanceFt, units)}
          </AppText>
        </View>
        {alert.gateCode !== '' && (
          <View style={styles.code}>
            <FittedCode code={alert.gateCode} maxFontSize={44} align="center" />
          </View>
        )}
      </Touchable>
      <IconButton
        icon="close"
        label={t('alert.dismissAlert')}
        color="textSecondary"
        onPress={() => dispatch(inAppAlertDismissed())}
        style={styles.dismiss}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderColor: colors.focusBorder,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  texts: { paddingRight: spacing.xxl + spacing.lg },
  code: {
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.codeCard,
  },
  dismiss: { position: 'absolute', top: spacing.sm, right: spacing.xs },
}));
