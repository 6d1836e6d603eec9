import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../store/runtime.context';
import { useLocationAccess } from '../../location/hooks/location-access.hook';
import { usePermissionRequest } from '../../location/hooks/permission-request.hook';
import { selectLocationStatus } from '../../location/store/location.selector';
import { selectSettings } from '../../settings/store/settings.selector';
import {
  selectAlertDelivery,
  selectHasRequestedBackgroundPermission,
} from '../store/alert.selector';
import { backgroundPermissionRequested } from '../store/alert.slice';

export interface MonitoringControls {
  /** Requests, one at a time, each permission that the system has not yet prompted for. */
  startMonitoring(): Promise<void>;
  stopMonitoring(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
}

export function useMonitoringControls(): MonitoringControls {
  const { t } = useTranslation();
  const { store, services, alertMonitor } = useRuntime();
  const { requestAccess } = useLocationAccess();
  const requestPermission = usePermissionRequest();

  function canPromptForNotifications(): boolean {
    const { notificationPermission } = selectAlertDelivery(store.getState());
    return notificationPermission === 'notAsked';
  }

  function canPromptForBackground(): boolean {
    return !selectHasRequestedBackgroundPermission(store.getState());
  }

  async function requestNotificationPermission(): Promise<void> {
    await requestPermission({
      icon: 'notifications-outline',
      title: t('alert.sheet.notifications.title'),
      message: t('alert.sheet.notifications.message'),
      showSystemPrompt: canPromptForNotifications()
        ? () => services.notifier.requestPermission()
        : undefined,
    });
  }

  async function showBackgroundPrompt(): Promise<void> {
    store.dispatch(backgroundPermissionRequested());
    await services.location.requestBackgroundPermission({
      title: t('alert.sheet.background.title'),
      message: t('alert.sheet.background.rationale'),
      confirmLabel: t('location.continue'),
      cancelLabel: t('location.notNow'),
    });
  }

  async function requestBackgroundPermission(): Promise<void> {
    if (selectLocationStatus(store.getState())?.permission !== 'foreground') {
      return;
    }
    await requestPermission({
      icon: 'navigate-outline',
      title: t('alert.sheet.background.title'),
      message: t('alert.sheet.background.message'),
      showSystemPrompt: canPromptForBackground()
        ? showBackgroundPrompt
        : undefined,
    });
  }

  async function startMonitoring(): Promise<void> {
    if (!(await requestAccess())) {
      return;
    }
    await alertMonitor.startMonitoring();
    if (canPromptForNotifications()) {
      await requestNotificationPermission();
    }
    const { backgroundAlerts } = selectSettings(store.getState());
    if (backgroundAlerts && canPromptForBackground()) {
      await requestBackgroundPermission();
    }
  }

  return {
    startMonitoring,
    stopMonitoring: () => alertMonitor.stopMonitoring(),
    requestNotificationPermission,
    requestBackgroundPermission,
  };
}
