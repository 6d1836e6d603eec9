import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import type { SyncState } from '../../address/store/address.types';

const BADGE_PROPS = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge {...BADGE_PROPS[syncState]} label={t(`sync.state.${syncState}`)} />
  );
}
