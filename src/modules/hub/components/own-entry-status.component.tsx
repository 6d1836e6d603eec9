import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useEntry } from '../hooks/entry-queries.hook';
import { formatConfirmationAge } from '../utils/confirmation-date.util';

/** Renders nothing until the entry is loaded: the address around it must stay usable offline. */
export function OwnEntryStatus({ entryId }: { entryId: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { data: entry } = useEntry(entryId);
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
