import type { AppErrorCode } from '../../../core/api/api-error';
import type { Address } from '../../../core/api/api.types';

export type SyncState = 'synced' | 'pending' | 'error';

export type AddressFields = Pick<
  Address,
  | 'label'
  | 'street'
  | 'lat'
  | 'lng'
  | 'unitInfo'
  | 'gateCode'
  | 'extraCodes'
  | 'instructions'
  | 'privateNotes'
  | 'alertEnabled'
  | 'alertDistanceFt'
>;

export interface SavedAddress extends AddressFields {
  id: string;
  shared: boolean;
  sharedEntryId: string | null;
  createdAt: string;
  updatedAt: string;
  syncState: SyncState;
  syncErrorCode: AppErrorCode | null;
}

export interface AddressRecord extends SavedAddress {
  /** A tombstone keeps its fields until the server accepts the delete, which can lose to a later edit. */
  isDeleted: boolean;
  /** The driver changed `shared` and the server has not applied the change. */
  hasShareChange: boolean;
}
