import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ScrollScreen,
  StateView,
  TextButton,
} from '../../../../shared/components';
import { useStorageErrorViewModel } from './storage-error.view-model';

export function StorageErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const viewModel = useStorageErrorViewModel();
  return (
    <ScrollScreen>
      <StateView
        icon="warning-outline"
        tone="warning"
        title={t('auth.storageError.title')}
        message={t('auth.storageError.message')}
      >
        <Button
          label={t('common.retry')}
          icon="refresh-outline"
          isLoading={viewModel.isLoading}
          onPress={viewModel.retryRead}
        />
        <TextButton
          label={t('auth.storageError.reset')}
          onPress={() => viewModel.setResetSheetVisible(true)}
        />
      </StateView>
      <ConfirmSheet
        isVisible={viewModel.isResetSheetVisible}
        icon="cloud-download-outline"
        tone="danger"
        title={t('auth.storageError.resetTitle')}
        message={t('auth.storageError.resetMessage')}
        confirmLabel={t('auth.storageError.resetConfirm')}
        onConfirm={viewModel.resetData}
        onClose={() => viewModel.setResetSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
