import { createFakeServices } from '../../../test/fakes';
import {
  addImportDraft,
  delayNextResponse,
  flushPromises,
  getAddresses,
  getSessionStatus,
  restoreNetwork,
  runSync,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import {
  createTestRuntime,
  restartTestRuntime,
  TEST_EMAIL,
  type TestRuntime,
} from '../../../test/test-runtime';
import { selectIsMonitoring } from '../alert/store/alert.selector';
import { selectPendingDrafts } from '../import-export/store/import-draft.selector';
import { selectUser } from './store/session.selector';

const OTHER_EMAIL = 'omar@example.com';

function getStoredKeys(phone: TestRuntime) {
  return [...phone.services.storage.values.keys()];
}

async function signIn(phone: TestRuntime, email: string) {
  await phone.runtime.session.start(phone.api.createSession(email));
  await runSync(phone);
}

async function createPhoneWithPendingEdit() {
  const phone = await createTestRuntime();
  phone.services.network.setOnline(false);
  await saveAddressAndSync(phone, { gateCode: '0482*' });
  return phone;
}

async function expireSession(phone: TestRuntime) {
  phone.api.revokeSessions(phone.userId);
  await restoreNetwork(phone);
  await flushPromises();
}

describe('401', () => {
  it('signs out and clears the token', async () => {
    const phone = await createTestRuntime();

    await expireSession(phone);

    expect(getSessionStatus(phone)).toBe('signedOut');
    expect(phone.services.tokenStore.token).toBeNull();
  });

  it('stops monitoring with a notification', async () => {
    const phone = await createTestRuntime();
    await phone.runtime.alertMonitor.startMonitoring();

    await expireSession(phone);
    await signIn(phone, TEST_EMAIL);

    expect(selectIsMonitoring(phone.store.getState())).toBe(false);
    expect(phone.services.notifier.notifications).toHaveLength(1);
  });

  it('keeps pending edits for the same user, also across a restart', async () => {
    const phone = await createPhoneWithPendingEdit();
    await expireSession(phone);

    await signIn(await restartTestRuntime(phone), TEST_EMAIL);

    expect(phone.api.getAddresses(phone.userId)).toMatchObject([
      { gateCode: '0482*' },
    ]);
  });

  it('neither shows nor uploads pending edits for another user', async () => {
    const phone = await createPhoneWithPendingEdit();
    await expireSession(phone);

    await signIn(phone, OTHER_EMAIL);

    expect(getAddresses(phone)).toEqual([]);
    expect(phone.api.state.addressRows.size).toBe(0);
  });

  it('with account_deleted clears the stored data', async () => {
    const phone = await createPhoneWithPendingEdit();
    const otherPhone = await createTestRuntime({ api: phone.api });
    await otherPhone.runtime.session.deleteAccount();

    await restoreNetwork(phone);
    await flushPromises();

    expect(getStoredKeys(phone)).toEqual([]);
  });

  it('for a replaced token does not end the new session', async () => {
    const phone = await createTestRuntime();
    phone.api.revokeSessions(phone.userId);
    const releaseResponse = delayNextResponse(phone, 'GET');
    const whenSynchronized = runSync(phone);
    await flushPromises();
    await phone.runtime.session.start(phone.api.createSession(TEST_EMAIL));

    releaseResponse();
    await whenSynchronized;
    await flushPromises();

    expect(getSessionStatus(phone)).toBe('signedIn');
  });
});

describe('sign-out', () => {
  it('clears the stored data and the token, also offline', async () => {
    const phone = await createPhoneWithPendingEdit();

    await phone.runtime.session.signOut();
    await flushPromises();

    expect(getStoredKeys(phone)).toEqual([]);
    expect(phone.services.tokenStore.token).toBeNull();
  });

  it('revokes the session on the server', async () => {
    const phone = await createTestRuntime();

    await phone.runtime.session.signOut();
    await flushPromises();

    expect(phone.api.state.userIdsByToken.size).toBe(0);
  });

  it('clears the query cache', async () => {
    const { queryClient, session } = (await createTestRuntime()).runtime;
    queryClient.setQueryData(['entries'], []);

    await session.signOut();

    expect(queryClient.getQueryData(['entries'])).toBeUndefined();
  });

  it("discards a late pull of the previous user's addresses", async () => {
    const phone = await createTestRuntime();
    phone.api.putAddress(phone.userId, {});
    const releaseResponse = delayNextResponse(phone, 'GET');
    runSync(phone);
    await flushPromises();
    await phone.runtime.session.signOut();
    await phone.runtime.session.start(phone.api.createSession(OTHER_EMAIL));

    releaseResponse();
    await runSync(phone);

    expect(getAddresses(phone)).toEqual([]);
  });
});

it('clears the stored data when the account is deleted', async () => {
  const phone = await createTestRuntime();
  await saveAddressAndSync(phone);

  await phone.runtime.session.deleteAccount();

  expect(getStoredKeys(phone)).toEqual([]);
});

describe('keychain', () => {
  it('stays signed in after a read error, and syncs once it is readable', async () => {
    const phone = await createPhoneWithPendingEdit();
    phone.services.tokenStore.failsReads = true;
    const restarted = await restartTestRuntime(phone);
    await restoreNetwork(restarted);
    expect(getSessionStatus(restarted)).toBe('signedIn');

    phone.services.tokenStore.failsReads = false;
    await runSync(restarted);

    expect(phone.api.getAddresses(phone.userId)).toHaveLength(1);
  });

  it('clears a token that survived a reinstall', async () => {
    const services = createFakeServices();
    services.tokenStore.token = 'token of the previous installation';

    await createTestRuntime({ services, email: null });

    expect(services.tokenStore.token).toBeNull();
  });

  it('holds the only copy of the token', async () => {
    const { storage, tokenStore } = (await createTestRuntime()).services;

    expect([...storage.values.values()].join()).not.toContain(tokenStore.token);
  });
});

describe('magic link', () => {
  function openLink(phone: TestRuntime, email: string, isAccepted: boolean) {
    const linkToken = phone.api.createLinkToken(email);
    return phone.runtime.session.signInWithLink(
      linkToken,
      async () => isAccepted,
    );
  }

  it('keeps the session when verification revokes its token', async () => {
    const phone = await createTestRuntime();
    await phone.runtime.alertMonitor.startMonitoring();
    const releaseResponse = delayNextResponse(phone, 'POST');
    const whenSignedIn = openLink(phone, TEST_EMAIL, false);
    await flushPromises();
    await runSync(phone);

    releaseResponse();
    await whenSignedIn;
    await flushPromises();

    expect(selectIsMonitoring(phone.store.getState())).toBe(true);
  });

  it('keeps the current user when the switch is declined', async () => {
    const phone = await createTestRuntime();

    await openLink(phone, OTHER_EMAIL, false);
    await flushPromises();

    expect(selectUser(phone.store.getState())?.email).toBe(TEST_EMAIL);
    expect([...phone.api.state.userIdsByToken.values()]).toEqual([
      phone.userId,
    ]);
  });

  it("removes the previous user's synced data in a switch", async () => {
    const phone = await createTestRuntime();
    await saveAddressAndSync(phone);

    await openLink(phone, OTHER_EMAIL, true);

    expect(getStoredKeys(phone).join()).not.toContain(phone.userId);
  });

  it("keeps the previous user's import drafts through a switch", async () => {
    const phone = await createTestRuntime();
    const draft = addImportDraft(phone);
    await openLink(phone, OTHER_EMAIL, true);

    await signIn(phone, TEST_EMAIL);

    expect(selectPendingDrafts(phone.store.getState())).toEqual([draft]);
  });

  it("keeps the previous user's pending edits through a switch", async () => {
    const phone = await createPhoneWithPendingEdit();
    phone.services.network.isOnline = true;
    await openLink(phone, OTHER_EMAIL, true);
    await runSync(phone);
    expect(phone.api.state.addressRows.size).toBe(0);

    await signIn(phone, TEST_EMAIL);

    expect(phone.api.getAddresses(phone.userId)).toHaveLength(1);
  });
});
