import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useAppDispatch } from '../../../store/hooks';
import type { SavedAddress } from '../../address/store/address.types';
import { retrySync } from '../store/sync.thunk';

/** Renders nothing unless the server rejected the address. */
export function SyncErrorNotice({
  address,
}: {
  address: SavedAddress;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!address.syncErrorCode) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={t('sync.addressRejected', {
        reason: t(`errors.${address.syncErrorCode}`),
      })}
      action={{
        label: t('common.retry'),
        onPress: () => dispatch(retrySync(address.id)),
      }}
    />
  );
}
