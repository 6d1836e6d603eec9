import {
  createMonitoringRuntime,
  driveThrough,
  getNotificationTitles,
  getOffsetPosition,
  getSpokenTexts,
} from '../../../../test/driving';
import { createTestRuntime } from '../../../../test/test-runtime';
import { updateSettings } from '../../settings/store/settings.thunk';
import { selectAlertDelivery } from '../store/alert.selector';

const APPROACH_SPEECH =
  'Approaching Maple Court, 500 feet. Gate code: pound, 4, 8, 2, 1';

it('speaks the gate code with the approach and with the arrival', async () => {
  const app = await createMonitoringRuntime();

  await driveThrough(app, [1056, 500, 90]);

  expect(getSpokenTexts(app)).toEqual([
    APPROACH_SPEECH,
    'Arrived at Maple Court. Gate code: pound, 4, 8, 2, 1',
  ]);
});

it('speaks in the language and units of the app', async () => {
  const app = await createMonitoringRuntime();
  app.store.dispatch(updateSettings({ language: 'es', units: 'metric' }));

  await driveThrough(app, [500]);

  expect(app.services.speech.utterances).toEqual([
    {
      language: 'es',
      text: 'Te acercas a Maple Court, a 152 metros. Código de acceso: numeral, 4, 8, 2, 1',
    },
  ]);
});

it('speaks one approach for ten stops behind one gate with one code', async () => {
  const stops = Array.from({ length: 10 }, (_, index) =>
    getOffsetPosition(-20 * index),
  );
  const app = await createMonitoringRuntime(stops);

  await driveThrough(app, [500, 450, 400, 350, 300]);

  expect(getNotificationTitles(app)).toHaveLength(10);
  expect(getSpokenTexts(app)).toEqual([APPROACH_SPEECH]);
});

it('skips speech when voice alerts are off', async () => {
  const app = await createMonitoringRuntime();
  app.store.dispatch(updateSettings({ voiceEnabled: false }));

  await driveThrough(app, [500]);

  expect(getSpokenTexts(app)).toEqual([]);
});

it('notifies without speech when the device is silenced', async () => {
  const app = await createMonitoringRuntime();
  app.services.speech.isDeviceSilenced = true;

  await driveThrough(app, [500]);

  expect(getNotificationTitles(app)).toHaveLength(1);
  expect(getSpokenTexts(app)).toEqual([]);
});

it('speaks on a silenced device when speakWhenSilenced is on', async () => {
  const app = await createMonitoringRuntime();
  app.services.speech.isDeviceSilenced = true;
  app.store.dispatch(updateSettings({ speakWhenSilenced: true }));

  await driveThrough(app, [500]);

  expect(getSpokenTexts(app)).toEqual([APPROACH_SPEECH]);
});

it('speaks when notifications are denied', async () => {
  const app = await createMonitoringRuntime();
  app.services.notifier.permission = 'denied';

  await driveThrough(app, [500]);

  expect(getSpokenTexts(app)).toEqual([APPROACH_SPEECH]);
});

it('falls back to the in-app alert when notify rejects', async () => {
  const app = await createMonitoringRuntime();
  jest.spyOn(app.services.notifier, 'notify').mockRejectedValue(new Error());

  await driveThrough(app, [500]);

  expect(selectAlertDelivery(app.store.getState()).inAppAlert).toMatchObject({
    label: 'Maple Court',
  });
});

it('speaks the next alert after speak rejects', async () => {
  const app = await createMonitoringRuntime();
  jest.spyOn(app.services.speech, 'speak').mockRejectedValueOnce(new Error());

  await driveThrough(app, [500, 90]);

  expect(getSpokenTexts(app)).toEqual([expect.stringContaining('Arrived')]);
});

it('interrupts speech when monitoring stops', async () => {
  const app = await createMonitoringRuntime();
  const speechStart = new Promise<void>(resolve => {
    app.services.speech.speak = () => new Promise(() => resolve());
  });
  driveThrough(app, [500]);
  await speechStart;

  await app.runtime.alertMonitor.stopMonitoring();

  expect(app.services.speech.stopCount).toBe(1);
});

it('delivers an alert when storage is full', async () => {
  const app = await createMonitoringRuntime();
  app.services.storage.remainingWriteCount = 0;

  await driveThrough(app, [500]);

  expect(getSpokenTexts(app)).toEqual([APPROACH_SPEECH]);
});

it('delivers an alert while timers are paused', async () => {
  const app = await createMonitoringRuntime();
  jest.useFakeTimers();

  await driveThrough(app, [500]);

  expect(getSpokenTexts(app)).toEqual([APPROACH_SPEECH]);
});

it('sends each test alert as a notification and as speech', async () => {
  const app = await createTestRuntime();

  await app.runtime.alertMonitor.sendTestAlert();
  await app.runtime.alertMonitor.sendTestAlert();

  expect(getNotificationTitles(app)).toHaveLength(2);
  expect(getSpokenTexts(app)).toHaveLength(2);
});

it('requests the notification permission before the first test alert', async () => {
  const app = await createTestRuntime();
  app.services.notifier.permission = 'notAsked';

  await app.runtime.alertMonitor.sendTestAlert();

  expect(getNotificationTitles(app)).toEqual(['Approaching your test stop']);
});
