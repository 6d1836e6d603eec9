import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../../shared/components';
import { useRuntime } from '../../../../store/runtime.context';
import { selectSessionStatus } from '../../store/session.selector';

interface StorageErrorViewModel {
  isLoading: boolean;
  isResetSheetVisible: boolean;
  retryRead(): void;
  setResetSheetVisible(isVisible: boolean): void;
  resetData(): void;
}

export function useStorageErrorViewModel(): StorageErrorViewModel {
  const { t } = useTranslation();
  const { session, store } = useRuntime();
  const [isResetSheetVisible, setResetSheetVisible] = useState(false);
  const recovery = useMutation({
    mutationFn: (loadData: () => Promise<void>) => loadData(),
    onSettled() {
      if (selectSessionStatus(store.getState()) === 'storageFailed') {
        showToast(t('auth.storageError.stillFailing'), 'error');
      }
    },
  });

  return {
    isLoading: recovery.isPending,
    isResetSheetVisible,
    retryRead: () => recovery.mutate(session.restore),
    setResetSheetVisible,
    resetData() {
      setResetSheetVisible(false);
      recovery.mutate(session.resetStoredData);
    },
  };
}
