import type { SharedEntry } from '../../../core/api/api.types';
import { formatCoordinates } from '../../../shared/geo';

/** The street is optional, and labels are not published. */
export function getEntryTitle(entry: SharedEntry): string {
  return entry.street.trim() || formatCoordinates(entry);
}
