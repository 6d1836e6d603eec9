import type { AndroidChannel, Notification } from '@notifee/react-native';
import type { PhoneProcess } from './phone-process';

const EVENT_NAME = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;
const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;

/** Follows NotifeeApiModule (Java and Objective-C) and NotifeeEventSubscriber.java. */
export function installNotifeeDouble(phone: PhoneProcess) {
  let authorizationStatus = phone.os === 'ios' ? NOT_DETERMINED : DENIED;

  const double = {
    /** The user's answer to the permission prompt. */
    allowsNotifications: true,
    isChannelBlocked: false,
    channels: new Map<string, AndroidChannel>(),
    displayed: [] as Notification[],
    initialNotification: null as Notification | null,

    async press(notification: Notification) {
      const event = { type: PRESS_EVENT_TYPE, detail: { notification } };
      const isBackground =
        phone.reactNative.AppState.currentState === 'background';
      if (phone.os === 'android' && isBackground) {
        await phone.runHeadlessTask(EVENT_NAME, event);
      } else {
        phone.emitNativeEvent(EVENT_NAME, event);
      }
    },
  };

  phone.registerNativeModule('NotifeeApiModule', {
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: async () => ({ authorizationStatus }),
    async requestPermission() {
      authorizationStatus = double.allowsNotifications ? AUTHORIZED : DENIED;
      return { authorizationStatus };
    },
    isChannelBlocked: async () => double.isChannelBlocked,
    async createChannel(channel: AndroidChannel) {
      double.channels.set(channel.id, channel);
    },
    async displayNotification(notification: Notification) {
      // Android drops a notification whose channel does not exist.
      const channelId = notification.android?.channelId ?? '';
      if (phone.os === 'ios' || double.channels.has(channelId)) {
        double.displayed.push(notification);
      }
    },
    getInitialNotification: async () =>
      double.initialNotification && {
        notification: double.initialNotification,
      },
  });

  return double;
}
