// Must precede uuid, which requires crypto.getRandomValues.
import 'react-native-get-random-values';
import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { name as appName } from './app.json';
import { App } from './src/app';
import { loadConfig } from './src/config';
import { createPhoneServices } from './src/platform';
import { createRuntime } from './src/runtime';

// Android evaluates this file once per process, with or without an activity,
// so the screens and the headless tasks share one store.
const config = loadConfig(__DEV__);
const services = createPhoneServices(config);
const runtime = createRuntime(services, config);

function Root() {
  return <App runtime={runtime} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

BackgroundGeolocation.registerHeadlessTask(async event => {
  await runtime.whenReady;
  await services.location.handleHeadlessEvent(event);
});

notifee.onBackgroundEvent(services.notifier.handleEvent);
