import type { AddressFields } from '../store/address.types';

export function pickAddressFields(source: AddressFields): AddressFields {
  return {
    label: source.label,
    street: source.street,
    lat: source.lat,
    lng: source.lng,
    unitInfo: source.unitInfo,
    gateCode: source.gateCode,
    extraCodes: source.extraCodes.map(({ label, code }) => ({ label, code })),
    instructions: source.instructions,
    privateNotes: source.privateNotes,
    alertEnabled: source.alertEnabled,
    alertDistanceFt: source.alertDistanceFt,
  };
}

/** Surrounding whitespace is ignored because the server trims text. */
export function hasSameFields(
  first: AddressFields,
  second: AddressFields,
): boolean {
  return serializeTrimmed(first) === serializeTrimmed(second);
}

function serializeTrimmed(fields: AddressFields): string {
  return JSON.stringify(pickAddressFields(fields), (_key, value) =>
    typeof value === 'string' ? value.trim() : value,
  );
}

/** A write must be later than the version it replaces, whatever the phone's clock says. */
export function getNextUpdatedAt(
  serverNowMs: number,
  previousUpdatedAt: string | undefined,
): string {
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(serverNowMs, minimumMs)).toISOString();
}
