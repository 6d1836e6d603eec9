import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectFirstPullStatus,
  selectPendingCount,
  selectRejectedCount,
  selectSyncStatus,
} from '../store/sync.selector';
import { retrySync } from '../store/sync.thunk';

/** A smaller upload ends so soon that a banner would only shift the list. */
const MIN_VISIBLE_UPLOAD_COUNT = 10;

/** Renders nothing while sync needs no attention. */
export function SyncStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isSyncing, lastErrorCode, hasMorePages, hasWriteFailed } =
    useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const firstPullStatus = useAppSelector(selectFirstPullStatus);
  const isPullIncomplete = firstPullStatus !== 'complete' || hasMorePages;
  const retryAction = {
    label: t('common.retry'),
    onPress: () => dispatch(retrySync()),
  };

  if (hasWriteFailed || rejectedCount > 0) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={
          hasWriteFailed
            ? t('sync.banner.writeFailed')
            : t('sync.banner.rejected', { count: rejectedCount })
        }
        action={retryAction}
      />
    );
  }
  const isUploadVisible =
    pendingCount >= (lastErrorCode ? 1 : MIN_VISIBLE_UPLOAD_COUNT);
  if (isSyncing && isUploadVisible) {
    return (
      <Notice
        icon="sync-outline"
        message={t('sync.banner.syncing', { count: pendingCount })}
      />
    );
  }
  if (lastErrorCode && (pendingCount > 0 || isPullIncomplete)) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={
          pendingCount > 0
            ? t('sync.banner.pending', { count: pendingCount })
            : t('sync.banner.pullFailed')
        }
        action={retryAction}
      />
    );
  }
  return null;
}
