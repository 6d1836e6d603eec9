// Must precede uuid, which requires crypto.getRandomValues.
import 'react-native-get-random-values';
import notifee from '@notifee/react-native';
import { useLayoutEffect } from 'react';
import { AppRegistry } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { name as appName } from './app.json';
import { App } from './src/app';
import { loadConfig } from './src/config';
import { createPhoneServices } from './src/platform';
import { createRuntime } from './src/runtime';

// This file runs once per process, with or without an Android activity or an
// iOS scene, so the screens and the background alerts share one store.
const config = loadConfig(__DEV__);
const services = createPhoneServices(config);
const runtime = createRuntime(services, config);

// SceneDelegate.swift passes `launchUrl`.
function Root({ launchUrl }) {
  // A layout effect precedes the effects that subscribe to links.
  useLayoutEffect(
    () => services.links.setSceneLaunchUrl(launchUrl),
    [launchUrl],
  );
  return <App runtime={runtime} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

BackgroundGeolocation.registerHeadlessTask(async event => {
  await runtime.whenReady;
  await services.location.handleHeadlessEvent(event);
});

notifee.onBackgroundEvent(services.notifier.handleEvent);
