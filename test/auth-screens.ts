import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from './render-app';
import { createTestRuntime, type TestRuntime } from './test-runtime';

export async function renderSignedOut() {
  const phone = await createTestRuntime({ email: null });
  await renderApp(phone);
  return phone;
}

export async function submitSignIn(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function openLink(phone: TestRuntime, token: string) {
  return act(async () =>
    phone.services.links.emitUrl(`gatecue://auth/verify?token=${token}`),
  );
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
