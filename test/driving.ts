import { addAddresses } from '../src/modules/address/store/address.thunk';
import type { AddressFields } from '../src/modules/address/store/address.types';
import { type Coordinates, getDistanceFt } from '../src/shared/geo';
import { buildAddressFields } from './builders';
import { createTestRuntime, type TestRuntime } from './test-runtime';

const { lat, lng } = buildAddressFields();
const ORIGIN = { lat, lng };
const FEET_PER_LAT_DEGREE = getDistanceFt(ORIGIN, { lat: lat + 1, lng });
const FEET_PER_LNG_DEGREE =
  FEET_PER_LAT_DEGREE * Math.cos(lat * (Math.PI / 180));

/** Offsets from the default position of `buildAddressFields`. */
export function getOffsetPosition(northFt: number, eastFt = 0): Coordinates {
  return {
    lat: lat + northFt / FEET_PER_LAT_DEGREE,
    lng: lng + eastFt / FEET_PER_LNG_DEGREE,
  };
}

/** Emits one fix for each distance north of the default position. */
export async function driveThrough(
  { services }: Pick<TestRuntime, 'services'>,
  distancesFt: number[],
  accuracyFt = 30,
) {
  for (const distanceFt of distancesFt) {
    await services.location.emitFix({
      ...getOffsetPosition(distanceFt),
      accuracyFt,
    });
  }
}

/** A signed-in runtime that monitors `stops`. */
export async function createMonitoringRuntime(
  stops: Partial<AddressFields>[] = [{}],
) {
  const app = await createTestRuntime();
  const addressIds = await app.store.dispatch(
    addAddresses(stops.map(buildAddressFields)),
  );
  await app.runtime.syncEngine.synchronize();
  await app.runtime.alertMonitor.startMonitoring();
  return { ...app, addressIds };
}

export function getNotificationTitles({
  services,
}: Pick<TestRuntime, 'services'>) {
  return services.notifier.notifications.map(({ title }) => title);
}

export function getSpokenTexts({ services }: Pick<TestRuntime, 'services'>) {
  return services.speech.utterances.map(({ text }) => text);
}
