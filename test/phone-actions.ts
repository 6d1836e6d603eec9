import {
  selectAddressById,
  selectAddresses,
} from '../src/modules/address/store/address.selector';
import { saveAddress } from '../src/modules/address/store/address.thunk';
import type { AddressFields } from '../src/modules/address/store/address.types';
import { selectSessionStatus } from '../src/modules/auth/store/session.selector';
import { addImportDrafts } from '../src/modules/import-export/store/import-draft.slice';
import { buildAddressFields } from './builders';
import type { TestRuntime } from './test-runtime';

interface SaveOptions {
  id: string;
  shared: boolean;
}

export function runSync(phone: TestRuntime) {
  return phone.runtime.syncEngine.synchronize();
}

/** Saves a new address, or replaces the fields of `id`, and waits for the sync attempt. */
export async function saveAddressAndSync(
  phone: TestRuntime,
  { id, shared, ...fields }: Partial<AddressFields & SaveOptions> = {},
) {
  const savedId = await phone.store.dispatch(
    saveAddress({ id, shared, fields: buildAddressFields(fields) }),
  );
  await runSync(phone);
  return savedId;
}

/** Sets the phone online and waits for the sync run. */
export function restoreNetwork(phone: TestRuntime) {
  phone.services.network.setOnline(true);
  return runSync(phone);
}

/** Adds an imported row that has no pin, which exists only on the phone. */
export function addImportDraft(phone: TestRuntime) {
  const draft = { id: 'draft-1', fields: buildAddressFields() };
  phone.store.dispatch(addImportDrafts([draft]));
  return draft;
}

export function getAddress(phone: TestRuntime, id: string) {
  return selectAddressById(phone.store.getState(), id);
}

export function getAddresses(phone: TestRuntime) {
  return selectAddresses(phone.store.getState());
}

export function getSessionStatus(phone: TestRuntime) {
  return selectSessionStatus(phone.store.getState());
}

export function getRequests(phone: TestRuntime, method: string) {
  return phone.connection.requests.filter(request => request.method === method);
}

/** Resolves after every promise chain that needs no timer has settled. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

/** Delays the response to the next request with `method` until the returned function is called. */
export function delayNextResponse(phone: TestRuntime, method: string) {
  let releaseResponse = () => {};
  const whenReleased = new Promise<void>(
    resolve => (releaseResponse = resolve),
  );
  phone.connection.intercept = async (request, forward) => {
    const response = forward();
    if (request.method === method) {
      phone.connection.intercept = (_request, forwardNext) => forwardNext();
      await whenReleased;
    }
    return response;
  };
  return releaseResponse;
}
