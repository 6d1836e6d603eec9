import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { SyncBadge } from '../../sync/components/sync-badge.component';
import type { SavedAddress } from '../store/address.types';

export function AddressBadges({
  address,
}: {
  address: SavedAddress;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {address.shared && (
        <Badge icon="people" label={t('address.badge.shared')} />
      )}
      {!address.alertEnabled && (
        <Badge
          icon="notifications-off-outline"
          label={t('address.badge.alertsOff')}
        />
      )}
      <SyncBadge syncState={address.syncState} />
    </>
  );
}
