import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../core/services/services.context';
import { showToast } from '../../../../shared/components';
import { useAppDispatch } from '../../../../store/hooks';
import { type ImportJobState, useImportJob } from '../../hooks/import-job.hook';
import {
  applyImport,
  type ImportResult,
  undoImport,
} from '../../store/import.thunk';
import type { ImportPlan } from '../../utils/import-plan.util';

export interface ImportViewModel {
  jobState: ImportJobState;
  chooseFile: () => void;
  retryUpload: () => void;
  cancelJob: () => void;
  confirmImport: (plan: ImportPlan) => void;
  isConfirming: boolean;
  /** The last confirmed import, until it is undone. */
  result: ImportResult | undefined;
  undoLastImport: () => void;
  isUndoing: boolean;
}

export function useImportViewModel(): ImportViewModel {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const { jobState, startJob, resetJob } = useImportJob();

  const fileSelection = useMutation({
    mutationFn: () => files.pickSpreadsheet(),
    onSuccess: file => file && startJob(file),
    onError: () => showToast(t('importExport.pickFailed'), 'error'),
  });
  const confirmation = useMutation({
    mutationFn: (plan: ImportPlan) => dispatch(applyImport(plan)),
    onSuccess: resetJob,
    onError: () => showToast(t('importExport.writeFailed'), 'error'),
  });
  const undo = useMutation({
    mutationFn: (result: ImportResult) => dispatch(undoImport(result)),
    onSuccess: () => {
      confirmation.reset();
      showToast(t('importExport.result.undone'));
    },
    onError: () => showToast(t('importExport.writeFailed'), 'error'),
  });

  return {
    jobState,
    chooseFile: fileSelection.mutate,
    retryUpload: () => jobState.status === 'failed' && startJob(jobState.file),
    cancelJob: resetJob,
    confirmImport: confirmation.mutate,
    isConfirming: confirmation.isPending,
    result: confirmation.data,
    undoLastImport: () => confirmation.data && undo.mutate(confirmation.data),
    isUndoing: undo.isPending,
  };
}
