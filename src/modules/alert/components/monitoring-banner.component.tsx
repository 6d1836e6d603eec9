import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Icon,
  IconCircle,
  Touchable,
} from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { useDistanceText } from '../../location/hooks/distance-text.hook';
import {
  selectHasLocationAccess,
  selectLastFix,
} from '../../location/store/location.selector';
import { useMonitoringControls } from '../hooks/monitoring-controls.hook';
import {
  selectIsMonitoring,
  selectNearestStops,
  selectStopReason,
} from '../store/alert.selector';
import { selectBackgroundIssue } from '../store/monitoring-issue.selector';
import { useStyles } from './monitoring-banner.style';

/** Below this window width, times the font scale, the icon is omitted, to widen the stop's label. */
const MIN_WIDTH_WITH_ICON = 360;

/** Starts and stops monitoring, and opens the Drive screen. */
export function MonitoringBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMonitoring = useAppSelector(selectIsMonitoring);
  const { startMonitoring, stopMonitoring } = useMonitoringControls();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width >= MIN_WIDTH_WITH_ICON * fontScale;
  const action = isMonitoring ? 'stop' : 'start';
  return (
    <View style={[styles.banner, isMonitoring && styles.activeBanner]}>
      <Touchable
        accessibilityHint={t('alert.banner.openDrive')}
        onPress={() => navigation.navigate('Drive')}
        style={styles.summary}
      >
        {hasIcon && <BannerIcon isMonitoring={isMonitoring} />}
        <View style={styles.texts}>
          {isMonitoring ? <ActiveSummary /> : <InactiveSummary />}
        </View>
      </Touchable>
      <Touchable
        aria-label={t(`alert.banner.${action}Label`)}
        onPress={isMonitoring ? stopMonitoring : startMonitoring}
        style={[styles.toggle, isMonitoring && styles.activeToggle]}
      >
        <BannerText
          variant="action"
          color={isMonitoring ? 'banner' : 'onPrimary'}
        >
          {t(`alert.banner.${action}`)}
        </BannerText>
      </Touchable>
    </View>
  );
}

/** Limits font scaling, because the banner does not scroll away with the list. */
function BannerText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText maxFontSizeMultiplier={1.4} {...props} />;
}

function BannerIcon({ isMonitoring }: { isMonitoring: boolean }): ReactNode {
  const styles = useStyles();
  return isMonitoring ? (
    <View style={styles.activeIcon}>
      <View style={styles.activeIconBackground} />
      <Icon name="navigate" color="onBanner" />
    </View>
  ) : (
    <IconCircle name="navigate-outline" />
  );
}

function InactiveSummary(): ReactNode {
  const { t } = useTranslation();
  const stopReason = useAppSelector(selectStopReason);
  return (
    <>
      <BannerText variant="rowTitle">{t('alert.banner.off')}</BannerText>
      <BannerText variant="secondary" color="textSecondary">
        {t(`alert.banner.offHint.${stopReason ?? 'default'}`)}
      </BannerText>
    </>
  );
}

function ActiveSummary(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasAccess = useAppSelector(selectHasLocationAccess);
  const hasPosition = useAppSelector(state => selectLastFix(state) !== null);
  const isForegroundOnly = useAppSelector(selectBackgroundIssue) !== null;
  const nearestStop = useAppSelector(state => selectNearestStops(state)[0]);
  const distanceText = useDistanceText(nearestStop);

  function getCaption(): string {
    if (!hasAccess) {
      return t('alert.banner.paused');
    }
    if (isForegroundOnly) {
      return t('alert.banner.foregroundOnly');
    }
    return t(nearestStop ? 'alert.banner.nearestStop' : 'alert.banner.on');
  }

  function getPlaceholder(): string {
    if (!hasAccess) {
      return t('alert.banner.noLocation');
    }
    return t(hasPosition ? 'alert.banner.noStops' : 'alert.banner.searching');
  }

  return (
    <>
      <BannerText variant="fieldLabel" color="onBanner">
        {getCaption()}
      </BannerText>
      {hasAccess && nearestStop ? (
        <View style={styles.stop}>
          <BannerText
            variant="rowTitle"
            color="onBanner"
            numberOfLines={1}
            style={styles.stopLabel}
          >
            {nearestStop.label}
          </BannerText>
          <BannerText
            variant="rowTitle"
            color="onBanner"
            style={styles.distance}
          >
            {`· ${distanceText}`}
          </BannerText>
          <Icon name="chevron-forward" size={14} color="onBanner" />
        </View>
      ) : (
        <BannerText variant="rowTitle" color="onBanner">
          {getPlaceholder()}
        </BannerText>
      )}
    </>
  );
}
