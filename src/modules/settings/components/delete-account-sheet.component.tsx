import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ErrorNotice } from '../../../shared/components';
import { useRuntime } from '../../../store/runtime.context';

export function DeleteAccountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const request = useMutation({ mutationFn: session.deleteAccount });
  return (
    <ConfirmSheet
      isVisible
      icon="trash-outline"
      tone="danger"
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isLoading={request.isPending}
      onConfirm={request.mutate}
      onClose={onClose}
    >
      <ErrorNotice error={request.error} />
    </ConfirmSheet>
  );
}
