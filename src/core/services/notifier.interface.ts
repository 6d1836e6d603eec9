import type { Unsubscribe } from './subscription.interface';

export type NotificationPermission = 'notAsked' | 'granted' | 'denied';

export interface NotificationOptions {
  /** Translated name of the Android notification channel. */
  channelName: string;
  /** Passed to `onPress` listeners when the notification is pressed. */
  addressId?: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  notify(
    title: string,
    body: string,
    options: NotificationOptions,
  ): Promise<void>;
  /** A press that precedes the first listener, as on a cold start, is delivered to it once. */
  onPress(listener: (addressId: string) => void): Unsubscribe;
}
