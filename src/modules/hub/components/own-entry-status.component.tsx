import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectAddresses } from '../../address/store/address.selector';
import { useEntry } from '../hooks/entry-queries.hook';
import { formatConfirmationAge } from '../utils/confirmation-date.util';

/** Renders nothing until the entry is loaded: the address around it must stay usable offline. */
export function OwnEntryStatus({ entryId }: { entryId: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { data: entry, refetch } = useEntry(entryId);
  const sourceAddress = useAppSelector(selectAddresses).find(
    address => address.sharedEntryId === entryId,
  );
  const syncedVersion =
    sourceAddress?.syncState === 'synced' ? sourceAddress.updatedAt : null;
  // The server clears the confirmations when an edit changes a code.
  useEffect(() => {
    if (syncedVersion !== null) {
      refetch({ cancelRefetch: false });
    }
  }, [syncedVersion, refetch]);

  if (!entry) {
    return null;
  }
  if (entry.status === 'hidden') {
    return (
      <Notice
        icon="eye-off-outline"
        tone="warning"
        message={t('hub.ownEntry.hidden')}
      />
    );
  }
  if (entry.lastConfirmedAt === null) {
    return (
      <Notice icon="people-outline" message={t('hub.ownEntry.unconfirmed')} />
    );
  }
  return (
    <Notice
      icon="checkmark-circle-outline"
      tone="success"
      message={t('hub.ownEntry.confirmed', {
        count: entry.confirmations,
        age: formatConfirmationAge(entry.lastConfirmedAt, new Date(), i18n),
      })}
    />
  );
}
