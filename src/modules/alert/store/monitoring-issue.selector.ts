import type { RootState } from '../../../store/root-reducer';
import { selectAddresses } from '../../address/store/address.selector';
import type { LocationIssue } from '../../location/utils/location.util';
import {
  selectHasTrackingFailed,
  selectLocationIssue,
  selectLocationStatus,
} from '../../location/store/location.selector';
import { selectSettings } from '../../settings/store/settings.selector';
import {
  selectAlertDelivery,
  selectIsMonitoring,
  selectIsSpeechMuted,
} from './alert.selector';

type BackgroundIssue = 'backgroundOff' | 'backgroundDenied';

export type MonitoringIssue =
  | LocationIssue
  | BackgroundIssue
  | 'trackingFailed'
  | 'noSignal'
  | 'notificationsOff'
  | 'silenced'
  | 'speechFailed';

/** Why alerts fire only while the app is open, or null when they also fire in the background. */
export function selectBackgroundIssue(
  state: RootState,
): BackgroundIssue | null {
  if (!selectSettings(state).backgroundAlerts) {
    return 'backgroundOff';
  }
  return selectLocationStatus(state)?.permission === 'background'
    ? null
    : 'backgroundDenied';
}

/** The conditions that limit alerts, most severe first. */
export function selectMonitoringIssues(
  state: RootState,
  isSignalLost: boolean,
): MonitoringIssue[] {
  const isMonitoring = selectIsMonitoring(state);
  const locationIssue = selectLocationIssue(state);
  if (locationIssue) {
    const isNewAccount =
      locationIssue === 'notAsked' && selectAddresses(state).length === 0;
    return isNewAccount && !isMonitoring ? [] : [locationIssue];
  }
  if (!isMonitoring) {
    return [];
  }
  const { notificationPermission } = selectAlertDelivery(state);
  const issues: (MonitoringIssue | null)[] = [
    selectHasTrackingFailed(state) ? 'trackingFailed' : null,
    isSignalLost ? 'noSignal' : null,
    selectBackgroundIssue(state),
    notificationPermission === 'granted' ? null : 'notificationsOff',
    selectVoiceIssue(state),
  ];
  return issues.filter(issue => issue !== null);
}

function selectVoiceIssue(state: RootState): MonitoringIssue | null {
  if (!selectSettings(state).voiceEnabled) {
    return null;
  }
  if (selectIsSpeechMuted(state)) {
    return 'silenced';
  }
  return selectAlertDelivery(state).hasSpeechFailed ? 'speechFailed' : null;
}
