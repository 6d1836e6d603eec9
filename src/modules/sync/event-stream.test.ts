import { getAddresses, getSessionStatus } from '../../../test/phone-actions';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../test/test-runtime';

function getSocket(phone: TestRuntime) {
  return phone.connection.sockets.at(-1)!;
}

beforeEach(() => jest.useFakeTimers());

it('sends the token in the first message', async () => {
  const phone = await createTestRuntime();

  getSocket(phone).onOpen();
  await jest.advanceTimersByTimeAsync(0);

  const { token } = phone.services.tokenStore;
  expect(getSocket(phone).sentMessages).toEqual([JSON.stringify({ token })]);
});

it('pulls on a hint', async () => {
  const phone = await createTestRuntime();
  phone.api.putAddress(phone.userId, {});

  getSocket(phone).onMessage('{"type": "addresses_changed"}');
  await jest.advanceTimersByTimeAsync(0);

  expect(getAddresses(phone)).toHaveLength(1);
});

it('reconnects after the server closes the socket', async () => {
  const phone = await createTestRuntime();

  getSocket(phone).onClose(1012);
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.connection.sockets).toHaveLength(2);
});

it('signs out when the socket of a revoked session closes', async () => {
  const phone = await createTestRuntime();
  phone.api.revokeSessions(phone.userId);

  getSocket(phone).onClose(4401);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSessionStatus(phone)).toBe('signedOut');
});

it('stays closed in the background', async () => {
  const phone = await createTestRuntime();

  phone.services.lifecycle.setForeground(false);
  getSocket(phone).onClose(1000);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.connection.sockets).toMatchObject([{ isClosed: true }]);
});

it('closes on sign-out', async () => {
  const phone = await createTestRuntime();

  await phone.runtime.session.signOut();

  expect(getSocket(phone).isClosed).toBe(true);
});
