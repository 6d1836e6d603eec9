import { installNotifeeDouble } from '../../test/doubles/notifee.double';
import {
  flushPromises,
  startPhoneProcess,
  type OperatingSystem,
} from '../../test/doubles/phone-process';
import type { PhoneNotifier } from './notifier';

const OPTIONS = { channelName: 'Stop alerts', addressId: 'maple' };
const NOTIFICATION = { id: 'first', data: { addressId: 'maple' } };

function launchApp(os: OperatingSystem, storedValues = new Map()) {
  const phone = startPhoneProcess(os);
  const system = installNotifeeDouble(phone);
  const notifier: PhoneNotifier = require('./notifier').createNotifier({
    getItem: async (key: string) => storedValues.get(key) ?? null,
    setItem: async (key: string, value: string) => storedValues.set(key, value),
  });
  require('@notifee/react-native').default.onBackgroundEvent(
    notifier.handleEvent,
  );
  return { phone, system, notifier, storedValues, onPress: jest.fn() };
}

describe.each(['ios', 'android'] as const)('on %s', os => {
  it('permission is notAsked before the first request', async () => {
    expect(await launchApp(os).notifier.getPermission()).toBe('notAsked');
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('the answer %s gives %s', async (answer, expected) => {
    const { system, notifier } = launchApp(os);
    system.allowsNotifications = answer;
    expect(await notifier.requestPermission()).toBe(expected);
  });

  it('a press delivers the address id of the notification', async () => {
    const { system, notifier, onPress } = launchApp(os);
    notifier.onPress(onPress);
    await notifier.notify('Maple Court', '#4821', OPTIONS);
    await system.press(system.displayed[0]!);
    expect(onPress.mock.calls).toEqual([['maple']]);
  });

  it('a press without an address id is ignored', async () => {
    const { system, notifier, onPress } = launchApp(os);
    notifier.onPress(onPress);
    await notifier.notify('Alerts are off', 'You were signed out.', {
      channelName: 'Stop alerts',
    });
    await system.press(system.displayed[0]!);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('a press before any listener reaches only the first listener', async () => {
    const { system, notifier, onPress } = launchApp(os);
    await system.press(NOTIFICATION);
    const unsubscribe = notifier.onPress(onPress);
    unsubscribe();
    notifier.onPress(onPress);
    expect(onPress.mock.calls).toEqual([['maple']]);
  });
});

describe('on Android only', () => {
  it('a refusal is remembered after a restart', async () => {
    const { system, notifier, storedValues } = launchApp('android');
    system.allowsNotifications = false;
    await notifier.requestPermission();
    const restartedApp = launchApp('android', storedValues);
    expect(await restartedApp.notifier.getPermission()).toBe('denied');
  });

  it('a blocked channel counts as denied', async () => {
    const { system, notifier } = launchApp('android');
    system.isChannelBlocked = true;
    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('creates an audible high-importance channel', async () => {
    const { system, notifier } = launchApp('android');
    await notifier.notify('Maple Court', '#4821', OPTIONS);
    expect([...system.channels.values()]).toMatchObject([
      { name: 'Stop alerts', importance: 4, sound: 'default' },
    ]);
  });

  it('displays the latest alerts when the user dismisses none', async () => {
    const { system, notifier } = launchApp('android');
    for (let stopNumber = 1; stopNumber <= 60; stopNumber += 1) {
      await notifier.notify(`Stop ${stopNumber}`, '#4821', OPTIONS);
    }
    expect(system.displayed.slice(-2)).toMatchObject([
      { title: 'Stop 59' },
      { title: 'Stop 60' },
    ]);
  });

  it('keeps the code private on the lock screen', async () => {
    const { system, notifier } = launchApp('android');
    await notifier.notify('Maple Court', '#4821', OPTIONS);
    expect(system.displayed[0]?.android?.visibility).toBe(0);
  });

  it('escapes text that Notifee would parse as HTML', async () => {
    const { system, notifier } = launchApp('android');
    await notifier.notify('A&B', '<b>12\n34', OPTIONS);
    expect(system.displayed).toMatchObject([
      { title: 'A&amp;B', body: '&lt;b&gt;12<br>34' },
    ]);
  });

  it('delivers the notification that launched the app', async () => {
    const { system, notifier, onPress } = launchApp('android');
    system.initialNotification = NOTIFICATION;
    notifier.onPress(onPress);
    await flushPromises();
    expect(onPress.mock.calls).toEqual([['maple']]);
  });

  it('delivers a press once when a headless event reports it too', async () => {
    const { phone, system, notifier, onPress } = launchApp('android');
    phone.setAppState('background');
    system.initialNotification = NOTIFICATION;
    await system.press(NOTIFICATION);
    notifier.onPress(onPress);
    await flushPromises();
    expect(onPress.mock.calls).toEqual([['maple']]);
  });
});

it('iOS receives unescaped text as a time-sensitive notification', async () => {
  const { system, notifier } = launchApp('ios');
  await notifier.notify('A&B', '<12>', OPTIONS);
  expect(system.displayed).toMatchObject([
    { title: 'A&B', body: '<12>', ios: { interruptionLevel: 'timeSensitive' } },
  ]);
});
