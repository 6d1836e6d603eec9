import type { AndroidChannel, Notification } from '@notifee/react-native';
import type { PhoneProcess } from './phone-process';

const EVENT_NAME = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;
const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;
/** The lowest limit among Android versions and manufacturers. */
const MAX_ANDROID_NOTIFICATION_COUNT = 24;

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
      const isAcceptedByAndroid =
        double.channels.has(notification.android?.channelId ?? '') &&
        double.displayed.length < MAX_ANDROID_NOTIFICATION_COUNT;
      if (phone.os === 'ios' || isAcceptedByAndroid) {
        double.displayed.push(notification);
      }
    },
    getDisplayedNotifications: async () =>
      double.displayed.map((notification, index) => ({
        id: notification.id,
        date: String(index),
        notification,
      })),
    async cancelAllNotificationsWithIds(ids: (string | undefined)[]) {
      double.displayed = double.displayed.filter(({ id }) => !ids.includes(id));
    },
    getInitialNotification: async () =>
      double.initialNotification && {
        notification: double.initialNotification,
      },
  });

  return double;
}
