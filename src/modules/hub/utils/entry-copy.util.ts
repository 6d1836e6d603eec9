import type { SharedEntry } from '../../../core/api/api.types';
import { ADDRESS_LIMITS } from '../../address/address.constant';
import type { AddressFields } from '../../address/store/address.types';
import { getEntryTitle } from './entry-title.util';

export function copyEntryToFields(entry: SharedEntry): AddressFields {
  return {
    label: truncateLabel(entry.unitInfo.trim() || getEntryTitle(entry)),
    street: entry.street,
    lat: entry.lat,
    lng: entry.lng,
    unitInfo: entry.unitInfo,
    gateCode: entry.gateCode,
    extraCodes: entry.extraCodes,
    instructions: entry.instructions,
    privateNotes: '',
    alertEnabled: true,
    alertDistanceFt: null,
  };
}

/** An entry whose code differs from the saved one is not a copy: it may be the newer code. */
export function findSavedCopy<
  Address extends Pick<AddressFields, 'lat' | 'lng' | 'unitInfo' | 'gateCode'>,
>(entry: SharedEntry, addresses: Address[]): Address | undefined {
  return addresses.find(
    address =>
      address.lat === entry.lat &&
      address.lng === entry.lng &&
      address.unitInfo === entry.unitInfo &&
      address.gateCode === entry.gateCode,
  );
}

function truncateLabel(text: string): string {
  // The server rejects the half of a surrogate pair that a cut can leave.
  return text
    .slice(0, ADDRESS_LIMITS.label)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}
