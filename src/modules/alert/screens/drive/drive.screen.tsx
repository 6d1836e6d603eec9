import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Badge,
  Button,
  IconButton,
  type IconName,
  StateView,
  Touchable,
} from '../../../../shared/components';
import type { Tone } from '../../../../shared/theme';
import type { GpsSignal } from '../../../location/hooks/gps-signal.hook';
import { MonitoringNotices } from '../../components/monitoring-notices.component';
import { DriveStopDetails } from './drive-stop-details.component';
import { useStyles } from './drive.style';
import {
  type DriveContent,
  type DriveStop,
  useDriveViewModel,
} from './drive.view-model';

const SIGNAL_BADGES: Record<GpsSignal, { icon: IconName; tone: Tone }> = {
  searching: { icon: 'locate-outline', tone: 'info' },
  good: { icon: 'locate', tone: 'success' },
  weak: { icon: 'warning-outline', tone: 'warning' },
  lost: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function DriveScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const viewModel = useDriveViewModel();
  const { content, gpsSignal } = viewModel;
  const hasAccess = content.kind !== 'noAccess';
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          icon="chevron-down"
          iconSize={28}
          label={t('common.close')}
          onPress={viewModel.closeScreen}
          style={styles.close}
        />
        {hasAccess && (
          <Badge
            {...SIGNAL_BADGES[gpsSignal]}
            label={t(`location.signal.${gpsSignal}`)}
          />
        )}
      </View>

      <ScrollView contentContainerStyle={styles.content}>
        {content.kind === 'stop' ? (
          <DriveStopDetails stop={content.stop} />
        ) : (
          <DrivePlaceholder content={content} />
        )}
        {hasAccess && <MonitoringNotices />}
        {content.kind === 'stop' && content.nextStop && (
          <NextStopRow
            stop={content.nextStop}
            onPress={viewModel.openAddress}
          />
        )}
      </ScrollView>

      {/* Outside the scroll view, so that long instructions cannot hide that alerts are off. */}
      {hasAccess && !viewModel.isMonitoring && (
        <Button
          icon="navigate-outline"
          variant="secondary"
          label={t('alert.drive.startAlerts')}
          onPress={viewModel.startMonitoring}
          style={styles.start}
        />
      )}
      <View style={styles.footer}>
        {content.kind === 'stop' && (
          <Button
            icon="volume-high-outline"
            variant="secondary"
            label={t('alert.drive.repeat')}
            onPress={() => viewModel.repeatAlert(content.stop)}
            style={styles.footerControl}
          />
        )}
        {hasAccess ? (
          <Button
            icon="add"
            label={t('alert.drive.saveHere')}
            onPress={viewModel.saveCurrentPosition}
            style={styles.footerControl}
          />
        ) : (
          <Button
            icon="location-outline"
            label={t('alert.drive.enableLocation')}
            onPress={viewModel.requestAccess}
            style={styles.footerControl}
          />
        )}
      </View>
    </View>
  );
}

interface DrivePlaceholderProps {
  content: Exclude<DriveContent, { kind: 'stop' }>;
}

const PLACEHOLDER_ICONS = {
  noAccess: 'location-outline',
  noPosition: 'locate-outline',
  noStopsNearby: 'navigate-outline',
} as const;

function DrivePlaceholder({ content }: DrivePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const distantStop = content.kind === 'noStopsNearby' && content.distantStop;
  return (
    <StateView
      icon={PLACEHOLDER_ICONS[content.kind]}
      title={t(`alert.drive.${content.kind}.title`)}
      message={
        distantStop
          ? t('alert.drive.distantStop', {
              label: distantStop.address.label,
              distance: distantStop.distanceText,
            })
          : t(`alert.drive.${content.kind}.message`)
      }
    />
  );
}

interface NextStopRowProps {
  stop: DriveStop;
  onPress: (stop: DriveStop) => void;
}

function NextStopRow({ stop, onPress }: NextStopRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress(stop)} style={styles.nextStop}>
      <View style={styles.nextStopTexts}>
        <AppText variant="sectionLabel" color="textMuted">
          {t('alert.drive.alsoNear')}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={1}>
          {stop.address.label}
        </AppText>
      </View>
      <AppText variant="distance" color="link">
        {stop.distanceText}
      </AppText>
    </Touchable>
  );
}
