import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/app';
import { FakeMapView } from './fakes/map-view.fake';
import type { TestRuntime } from './test-runtime';

/** Renders the whole app, at its first screen, on a runtime from `createTestRuntime`. */
export async function renderApp(
  { runtime, services }: TestRuntime,
  { hasMap = true } = {},
) {
  // Library timers then fire only while a test waits, and never outside `act`.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const appServices = { ...services, MapView: hasMap ? FakeMapView : null };
  render(<App runtime={runtime} services={appServices} />);
  await act(() => runtime.syncEngine.synchronize());
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the field's text. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
