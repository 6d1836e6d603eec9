import {
  flushPromises,
  startPhoneProcess,
  type OperatingSystem,
} from '../../test/doubles/phone-process';
import type { PhoneLinks } from './links';

const LINK = 'gatecue://auth/verify?token=first';
const DESTINATION = { lat: 51.4779, lng: -0.0000001 };

function launchApp(os: OperatingSystem, launchUrl: string | null = null) {
  const system = jest.mocked(startPhoneProcess(os).reactNative.Linking);
  system.getInitialURL.mockResolvedValue(launchUrl);
  const links: PhoneLinks = require('./links').createLinks();
  return { system, links, onOpen: jest.fn() };
}

it('delivers the launch URL once', async () => {
  const { links, onOpen } = launchApp('ios', LINK);
  links.onOpen(onOpen);
  links.onOpen(onOpen);
  await flushPromises();
  expect(onOpen.mock.calls).toEqual([[LINK]]);
});

it('keeps the launch URL when the first listener unsubscribes at once', async () => {
  const { links, onOpen } = launchApp('ios', LINK);
  const unsubscribe = links.onOpen(jest.fn());
  unsubscribe();
  links.onOpen(onOpen);
  await flushPromises();
  expect(onOpen.mock.calls).toEqual([[LINK]]);
});

it('delivers the launch URL of a later Android activity', async () => {
  const { system, links, onOpen } = launchApp('android');
  const unsubscribe = links.onOpen(jest.fn());
  await flushPromises();
  unsubscribe();
  system.getInitialURL.mockResolvedValue(LINK);
  links.onOpen(onOpen);
  await flushPromises();
  expect(onOpen.mock.calls).toEqual([[LINK]]);
});

it('delivers a URL opened while the app runs', () => {
  const { system, links, onOpen } = launchApp('ios');
  links.onOpen(onOpen);
  system.addEventListener.mock.calls[0]![1]({ url: LINK });
  expect(onOpen.mock.calls).toEqual([[LINK]]);
});

it('does not repeat an opened URL that Android then reports as the launch URL', async () => {
  const { system, links, onOpen } = launchApp('android', LINK);
  links.onOpen(onOpen);
  system.addEventListener.mock.calls[0]![1]({ url: LINK });
  await flushPromises();
  expect(onOpen.mock.calls).toEqual([[LINK]]);
});

it('delivers the launch URL of an iOS scene', async () => {
  const { links, onOpen } = launchApp('ios');
  links.setSceneLaunchUrl(LINK);
  links.onOpen(onOpen);
  await flushPromises();
  expect(onOpen.mock.calls).toEqual([[LINK]]);
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=51.477900,-0.000000&dirflg=d'],
  ['android', 'geo:51.477900,-0.000000?q=51.477900,-0.000000'],
] as const)('opens directions on %s in decimal notation', async (os, url) => {
  const { system, links } = launchApp(os);
  await links.openDirections(DESTINATION);
  expect(system.openURL).toHaveBeenCalledWith(url);
});

it('rejects when no map app is installed', async () => {
  const { system, links } = launchApp('android');
  system.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(links.openDirections(DESTINATION)).rejects.toThrow();
});
