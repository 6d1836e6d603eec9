import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { selectPendingDrafts } from '../../import-export/store/import-draft.selector';
import {
  selectHasLocalOnlyData,
  selectUnsyncedCount,
} from '../../sync/store/sync.selector';
import { retrySync } from '../../sync/store/sync.thunk';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session } = useRuntime();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const draftCount = useAppSelector(selectPendingDrafts).length;
  const hasLocalOnlyData = useAppSelector(selectHasLocalOnlyData);
  const signOut = useMutation({ mutationFn: session.signOut });
  return (
    <ConfirmSheet
      isVisible
      icon="log-out-outline"
      tone={hasLocalOnlyData ? 'danger' : 'info'}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t(
        hasLocalOnlyData
          ? 'settings.signOut.discard'
          : 'settings.signOut.label',
      )}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="danger"
          icon="cloud-offline-outline"
          message={t('settings.signOut.unsynced', { count: unsyncedCount })}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(retrySync()),
          }}
        />
      )}
      {draftCount > 0 && (
        <Notice
          tone="danger"
          icon="location-outline"
          message={t('settings.signOut.drafts', { count: draftCount })}
        />
      )}
    </ConfirmSheet>
  );
}
