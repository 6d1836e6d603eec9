import type { SharedEntry } from '../../../core/api/api.types';
import type { Coordinates } from '../../../shared/geo';
import type { SavedAddress } from '../../address/store/address.types';
import { findSavedCopy } from '../../hub/utils/entry-copy.util';
import { getEntryTitle } from '../../hub/utils/entry-title.util';

interface MapStopBase extends Coordinates {
  id: string;
  title: string;
}

export type MapStop =
  | (MapStopBase & { kind: 'own'; address: SavedAddress })
  | (MapStopBase & { kind: 'shared'; entry: SharedEntry });

export function createOwnStops(addresses: SavedAddress[]): MapStop[] {
  return addresses.map(address => ({
    kind: 'own',
    id: `own:${address.id}`,
    title: address.label,
    lat: address.lat,
    lng: address.lng,
    address,
  }));
}

/** Omits the entries that one of `addresses` already puts on the map. */
export function createSharedStops(
  entries: SharedEntry[],
  addresses: SavedAddress[],
): MapStop[] {
  return entries
    .filter(entry => !entry.isOwn && !findSavedCopy(entry, addresses))
    .map(entry => ({
      kind: 'shared',
      id: `shared:${entry.id}`,
      title: getEntryTitle(entry),
      lat: entry.lat,
      lng: entry.lng,
      entry,
    }));
}
