import {
  ActivityType,
  DesiredAccuracy,
  LocationFilterPolicy,
  PersistMode,
  type Config,
  type CurrentPositionRequest,
  type NotificationConfig,
  type WatchPositionRequest,
} from 'react-native-background-geolocation';
import type {
  BackgroundTrackingOptions,
  SystemPromptText,
} from '../core/services';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON } from './notification.style';

const FIX_INTERVAL_MS = 1000;
/** The largest value that the library accepts. Its default drops fixes above 100 m. */
const MAX_ACCURACY_THRESHOLD_METERS = 500;

export const FOREGROUND_CONFIG = {
  geolocation: {
    desiredAccuracy: DesiredAccuracy.High,
    // The navigation types snap fixes to roads, which misplaces a driveway.
    activityType: ActivityType.Other,
    // Sample by time: a distance filter grows with speed, past the arrival
    // radius, and makes a parked vehicle look like a lost signal.
    distanceFilter: 0,
    disableElasticity: true,
    locationUpdateInterval: FIX_INTERVAL_MS,
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    filter: {
      policy: LocationFilterPolicy.PassThrough,
      trackingAccuracyThreshold: MAX_ACCURACY_THRESHOLD_METERS,
    },
    // The library prompts by itself when this level exceeds the granted one.
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
  },
  // After a detected stop, the library needs 200 m or more to resume.
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
  persistence: {
    persistMode: PersistMode.None,
    disableProviderChangeRecord: true,
  },
} satisfies Config;

export const WATCH_REQUEST: WatchPositionRequest = {
  interval: FIX_INTERVAL_MS,
  desiredAccuracy: DesiredAccuracy.High,
  persist: false,
};

export const CURRENT_POSITION_REQUEST: CurrentPositionRequest = {
  timeout: 15, // seconds
  maximumAge: 5000, // milliseconds
  desiredAccuracy: 20, // meters
  persist: false,
};

export function createNotificationConfig({
  title,
  message,
}: SystemPromptText): NotificationConfig {
  return {
    title,
    text: message,
    channelName: title,
    smallIcon: `drawable/${NOTIFICATION_ICON}`,
    color: NOTIFICATION_COLOR,
  };
}

export function createBackgroundConfig({
  serviceNotification,
  timeoutMinutes,
}: BackgroundTrackingOptions): Config {
  return {
    ...FOREGROUND_CONFIG,
    geolocation: {
      ...FOREGROUND_CONFIG.geolocation,
      locationAuthorizationRequest: 'Always',
      stopAfterElapsedMinutes: timeoutMinutes,
    },
    app: {
      ...FOREGROUND_CONFIG.app,
      notification: createNotificationConfig(serviceNotification),
    },
  };
}
