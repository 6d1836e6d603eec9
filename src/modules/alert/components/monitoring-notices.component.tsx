import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { type IconName, Notice, showToast } from '../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { useGpsSignal } from '../../location/hooks/gps-signal.hook';
import { useLocationAccess } from '../../location/hooks/location-access.hook';
import { updateSettings } from '../../settings/store/settings.thunk';
import { useMonitoringControls } from '../hooks/monitoring-controls.hook';
import {
  type MonitoringIssue,
  selectMonitoringIssues,
} from '../store/monitoring-issue.selector';

const ISSUE_ICONS: Record<MonitoringIssue, IconName> = {
  notAsked: 'location-outline',
  denied: 'location-outline',
  blocked: 'location-outline',
  switchedOff: 'location-outline',
  approximate: 'locate-outline',
  trackingFailed: 'alert-circle-outline',
  noSignal: 'locate-outline',
  backgroundOff: 'phone-portrait-outline',
  backgroundDenied: 'phone-portrait-outline',
  notificationsOff: 'notifications-off-outline',
  silenced: 'volume-mute-outline',
  speechFailed: 'volume-mute-outline',
};

/** One notice for each condition that limits alerts, with the action that resolves it. */
export function MonitoringNotices(): ReactNode {
  const { t } = useTranslation();
  const isSignalLost = useGpsSignal() === 'lost';
  const issues = useAppSelector(
    state => selectMonitoringIssues(state, isSignalLost),
    shallowEqual,
  );
  const issueActions = useIssueActions();
  return issues.map(issue => (
    <Notice
      key={issue}
      icon={ISSUE_ICONS[issue]}
      tone={issue === 'notAsked' ? 'info' : 'warning'}
      message={t(`alert.issue.${issue}.message`)}
      action={{
        label: t(`alert.issue.${issue}.action`),
        onPress: issueActions[issue],
      }}
    />
  ));
}

function useIssueActions(): Record<MonitoringIssue, () => void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { alertMonitor } = useRuntime();
  const { requestAccess, getCurrentPosition } = useLocationAccess();
  const { requestBackgroundPermission, requestNotificationPermission } =
    useMonitoringControls();
  return {
    notAsked: requestAccess,
    denied: requestAccess,
    blocked: requestAccess,
    switchedOff: requestAccess,
    approximate: requestAccess,
    trackingFailed: alertMonitor.refreshStatus,
    noSignal: async () => {
      if (!(await getCurrentPosition())) {
        showToast(t('alert.stillNoSignal'), 'error');
      }
    },
    backgroundOff: () => {
      dispatch(updateSettings({ backgroundAlerts: true }));
      requestBackgroundPermission();
    },
    backgroundDenied: requestBackgroundPermission,
    notificationsOff: requestNotificationPermission,
    silenced: () => dispatch(updateSettings({ speakWhenSilenced: true })),
    speechFailed: alertMonitor.sendTestAlert,
  };
}
