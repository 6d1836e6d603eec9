import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { selectUnsyncedCount } from '../../sync/store/sync.selector';
import { retrySync } from '../../sync/store/sync.thunk';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session } = useRuntime();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const signOut = useMutation({ mutationFn: session.signOut });
  const hasUnsynced = unsyncedCount > 0;
  return (
    <ConfirmSheet
      isVisible
      icon="log-out-outline"
      tone={hasUnsynced ? 'danger' : 'info'}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t(
        hasUnsynced ? 'settings.signOut.discard' : 'settings.signOut.label',
      )}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {hasUnsynced && (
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
    </ConfirmSheet>
  );
}
