import { type Coordinates, getDistanceFt } from '../../../shared/geo';
import type { SavedAddress } from '../store/address.types';

/** Nearest to `origin` first, or most recently updated first when `origin` is null. */
export function sortAddresses(
  addresses: SavedAddress[],
  origin: Coordinates | null,
): SavedAddress[] {
  return addresses
    .map(address => ({
      address,
      sortKey: origin
        ? getDistanceFt(origin, address)
        : -Date.parse(address.updatedAt),
    }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(entry => entry.address);
}
