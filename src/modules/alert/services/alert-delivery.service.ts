import type { i18n as I18n } from 'i18next';
import type { CoreServices } from '../../../core/services';
import type { AppStore } from '../../../store/store';
import { selectSettings } from '../../settings/store/settings.selector';
import {
  getAlertTitle,
  getNotificationBody,
  getSpeechText,
} from '../utils/alert-text.util';
import type { Alert, StopReason } from '../alert.types';
import { createSpeechQueue } from './speech-queue.service';
import {
  deliveryStatusRead,
  inAppAlertShown,
  speechEnded,
} from '../store/alert-delivery.slice';
import {
  selectAlertDelivery,
  selectIsSpeechMuted,
} from '../store/alert.selector';

/** No method rejects: a failure of one output must not block the others. */
export interface AlertDelivery {
  /** Reads the notification permission and the ringer state into the store. */
  refreshStatus(): Promise<void>;
  /** Notifies, then speaks. Resolves when the speech has ended. */
  deliverAlerts(alerts: Alert[]): Promise<void>;
  deliverTestAlert(): Promise<void>;
  /** Speaks on the user's request, also when voice alerts are off. */
  repeatAlert(alert: Alert): Promise<void>;
  notifyMonitoringStopped(reason: StopReason): Promise<void>;
  cancelSpeech(): Promise<void>;
}

export function createAlertDelivery(
  store: AppStore,
  { notifier, speech }: CoreServices,
  { t }: I18n,
): AlertDelivery {
  const speechQueue = createSpeechQueue({
    speakAlert,
    stopSpeaking: () => speech.stop().catch(() => undefined),
  });

  async function refreshStatus(): Promise<void> {
    const lastStatus = selectAlertDelivery(store.getState());
    const [notificationPermission, isSilenced] = await Promise.all([
      notifier.getPermission().catch(() => lastStatus.notificationPermission),
      speech.isSilenced().catch(() => lastStatus.isSilenced),
    ]);
    store.dispatch(deliveryStatusRead({ notificationPermission, isSilenced }));
  }

  async function speakAlert(alert: Alert): Promise<boolean> {
    if (selectIsSpeechMuted(store.getState())) {
      return false;
    }
    const { units, language } = selectSettings(store.getState());
    try {
      await speech.speak(getSpeechText(alert, units, t), language);
      store.dispatch(speechEnded({ hasFailed: false }));
      return true;
    } catch {
      store.dispatch(speechEnded({ hasFailed: true }));
      return false;
    }
  }

  /** Resolves to whether the notification was posted. */
  async function postNotification(
    title: string,
    body: string,
    addressId?: string,
  ): Promise<boolean> {
    const { notificationPermission } = selectAlertDelivery(store.getState());
    if (notificationPermission !== 'granted') {
      return false;
    }
    try {
      const channelName = t('alert.notification.channelName');
      await notifier.notify(title, body, { channelName, addressId });
      return true;
    } catch {
      return false;
    }
  }

  async function displayAlerts(alerts: Alert[]): Promise<void> {
    await refreshStatus();
    const { units } = selectSettings(store.getState());
    const postResults = await Promise.all(
      alerts.map(alert =>
        postNotification(
          getAlertTitle(alert, t),
          getNotificationBody(alert, units, t),
          alert.addressId ?? undefined,
        ),
      ),
    );
    const unpostedAlert = alerts.find((_, index) => !postResults[index]);
    if (unpostedAlert) {
      store.dispatch(
        inAppAlertShown({ ...unpostedAlert, firedAt: Date.now() }),
      );
    }
  }

  function isVoiceEnabled(): boolean {
    return selectSettings(store.getState()).voiceEnabled;
  }

  async function deliverAlerts(alerts: Alert[]): Promise<void> {
    await displayAlerts(alerts);
    if (isVoiceEnabled()) {
      await speechQueue.enqueue(alerts);
    }
  }

  async function deliverTestAlert(): Promise<void> {
    await refreshStatus();
    const { notificationPermission } = selectAlertDelivery(store.getState());
    if (notificationPermission === 'notAsked') {
      await notifier.requestPermission().catch(() => undefined);
    }
    const alert: Alert = {
      type: 'approach',
      addressId: null,
      label: t('alert.test.label'),
      gateCode: t('alert.test.gateCode'),
      distanceFt: selectSettings(store.getState()).defaultAlertFt,
    };
    await displayAlerts([alert]);
    if (isVoiceEnabled()) {
      await speechQueue.speakImmediately(alert);
    }
  }

  async function notifyMonitoringStopped(reason: StopReason): Promise<void> {
    await refreshStatus();
    await postNotification(
      t('alert.stopped.title'),
      t(`alert.stopped.${reason}`),
    );
  }

  return {
    refreshStatus,
    deliverAlerts,
    deliverTestAlert,
    repeatAlert: speechQueue.speakImmediately,
    notifyMonitoringStopped,
    cancelSpeech: speechQueue.clear,
  };
}
