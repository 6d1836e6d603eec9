import type { SharedEntry } from '../../../core/api/api.types';
import type { Coordinates } from '../../../shared/geo';
import type { SavedAddress } from '../../address/store/address.types';
import { getAlertDistanceFt } from '../../alert/utils/stop-index.util';
import { findSavedCopy } from '../../hub/utils/entry-copy.util';
import { getEntryTitle } from '../../hub/utils/entry-title.util';

/** The values of an address or a shared entry that the map displays. */
export interface MapStop extends Coordinates {
  kind: 'own' | 'shared';
  /** The id of the address or of the entry. */
  id: string;
  title: string;
  /** Empty for a shared stop, whose title is its street. */
  street: string;
  unitInfo: string;
  gateCode: string;
  alertRadiusFt: number | null;
}

export function createOwnStops(
  addresses: SavedAddress[],
  defaultAlertFt: number,
): MapStop[] {
  return addresses.map(address => ({
    kind: 'own',
    id: address.id,
    lat: address.lat,
    lng: address.lng,
    title: address.label,
    street: address.street,
    unitInfo: address.unitInfo,
    gateCode: address.gateCode,
    alertRadiusFt: address.alertEnabled
      ? getAlertDistanceFt(address, defaultAlertFt)
      : null,
  }));
}

/** Omits the entries that one of `ownStops` already puts on the map. */
export function createSharedStops(
  entries: SharedEntry[],
  ownStops: MapStop[],
): MapStop[] {
  return entries
    .filter(entry => !entry.isOwn && !findSavedCopy(entry, ownStops))
    .map(entry => ({
      kind: 'shared',
      id: entry.id,
      lat: entry.lat,
      lng: entry.lng,
      title: getEntryTitle(entry),
      street: '',
      unitInfo: entry.unitInfo,
      gateCode: entry.gateCode,
      alertRadiusFt: null,
    }));
}
