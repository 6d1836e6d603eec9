import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  KeyValueStorage,
  NotificationPermission,
  Notifier,
} from '../core/services';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON } from './notification.style';

export interface PhoneNotifier extends Notifier {
  handleEvent(event: Event): Promise<void>;
}

/** Android freezes a channel's sound and importance; changing them requires a new id. */
const CHANNEL_ID = 'stop-alerts';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const RETAINED_NOTIFICATION_COUNT = 10;

/** Notifee parses Android text as HTML, and a gate code can hold any character. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

/** Android silently drops a notification while the app displays 24 to 50, depending on the device. */
async function cancelOldNotifications(): Promise<void> {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  const oldIds = displayedNotifications
    .filter(
      ({ notification }) => notification.android?.channelId === CHANNEL_ID,
    )
    .sort((left, right) => Number(right.date) - Number(left.date))
    .slice(RETAINED_NOTIFICATION_COUNT)
    .flatMap(({ id }) => id ?? []);
  await notifee.cancelDisplayedNotifications(oldIds);
}

export function createNotifier(deviceStorage: KeyValueStorage): PhoneNotifier {
  const pressListeners = new Set<(addressId: string) => void>();
  const pressedNotificationIds = new Set<string | undefined>();
  let undeliveredAddressId: string | null = null;

  function deliverPress(): void {
    const addressId = undeliveredAddressId;
    if (addressId !== null && pressListeners.size > 0) {
      undeliveredAddressId = null;
      pressListeners.forEach(listener => listener(addressId));
    }
  }

  /** Android can report one press both as an event and as the initial notification. */
  function recordPress({ id, data }: Notification): void {
    if (
      typeof data?.addressId === 'string' &&
      !pressedNotificationIds.has(id)
    ) {
      pressedNotificationIds.add(id);
      undeliveredAddressId = data.addressId;
      deliverPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      recordPress(detail.notification);
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
    }
    // Android reports DENIED before the first request as well.
    const wasRequested =
      Platform.OS === 'android'
        ? (await deviceStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
        : authorizationStatus === AuthorizationStatus.DENIED;
    return wasRequested ? 'denied' : 'notAsked';
  }

  // iOS emits the press of a cold start once, whether or not a screen is mounted.
  notifee.onForegroundEvent(handleEvent);

  return {
    handleEvent,
    getPermission,

    async requestPermission() {
      await notifee.requestPermission({ badge: false });
      await deviceStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    async notify(title, body, { channelName, addressId }) {
      if (Platform.OS === 'android') {
        // A failure must not block the alert.
        await cancelOldNotifications().catch(() => undefined);
      }
      // Idempotent, and renames the channel after a change of language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        title: escapeText(title),
        body: escapeText(body),
        data: addressId ? { addressId } : {},
        android: {
          channelId: CHANNEL_ID,
          category: AndroidCategory.NAVIGATION,
          visibility: AndroidVisibility.PRIVATE,
          smallIcon: NOTIFICATION_ICON,
          color: NOTIFICATION_COLOR,
          style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
          pressAction: { id: 'default' },
          // Android 7 has no channels and reads these two values here.
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
      });
    },

    onPress(listener) {
      pressListeners.add(listener);
      deliverPress();
      if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(initial => {
          if (initial) {
            recordPress(initial.notification);
          }
        });
      }
      return () => pressListeners.delete(listener);
    },
  };
}
