import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { isRetryableError } from '../../../core/api/api-error';
import type { ImportJob, ImportRow } from '../../../core/api/api.types';
import type { PickedFile } from '../../../core/services';
import { useRuntime } from '../../../store/runtime.context';
import {
  fetchImportJob,
  MAX_FILE_BYTES,
  uploadSpreadsheet,
} from '../repositories/spreadsheet.repository';
import { synchronizePendingEdits } from '../utils/pending-edits.util';
import {
  convertToTransferFailure,
  getTransferFailure,
  TransferError,
  type TransferFailure,
} from '../utils/transfer-failure.util';

export const POLL_INTERVAL_MS = 700;

export type ImportProgress =
  | { phase: 'syncing' }
  | { phase: 'uploading'; fraction: number }
  | {
      phase: 'matching';
      processedRowCount: number;
      totalRowCount: number;
      isReconnecting: boolean;
    };

export type ImportJobState =
  | { status: 'idle' }
  | { status: 'running'; file: PickedFile; progress: ImportProgress }
  | { status: 'failed'; file: PickedFile; failure: TransferFailure }
  | { status: 'ready'; file: PickedFile; rows: ImportRow[] };

interface ImportJobControls {
  jobState: ImportJobState;
  startJob: (file: PickedFile) => void;
  /** Aborts a running upload and discards the result. */
  resetJob: () => void;
}

/** Uploads a file and polls its job. Nothing on the phone changes here. */
export function useImportJob(): ImportJobControls {
  const runtime = useRuntime();
  const abortControllerRef = useRef<AbortController>(null);
  const [uploadProgress, setUploadProgress] = useState<ImportProgress>({
    phase: 'syncing',
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadFile(file: PickedFile): Promise<string> {
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new TransferError('file_too_large');
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setUploadProgress({ phase: 'syncing' });
    await synchronizePendingEdits(runtime);
    setUploadProgress({ phase: 'uploading', fraction: 0 });
    return uploadSpreadsheet(runtime.apiClient, file, {
      signal,
      onProgress: fraction =>
        setUploadProgress({ phase: 'uploading', fraction }),
    });
  }

  const upload = useMutation({ mutationFn: uploadFile });
  const jobId = upload.data;
  const {
    data: job,
    error: pollError,
    dataUpdatedAt,
    errorUpdatedAt,
  } = useQuery({
    queryKey: ['imports', jobId],
    queryFn:
      jobId === undefined
        ? skipToken
        : ({ signal }) => fetchImportJob(runtime.apiClient, jobId, signal),
    refetchInterval: ({ state }) =>
      !isJobFinished(state.data) &&
      !isPermanentError(state.error) &&
      POLL_INTERVAL_MS,
    // Only the interval fetches: a finished job does not change.
    staleTime: Infinity,
    gcTime: 0,
  });

  function getJobState(): ImportJobState {
    if (upload.status === 'idle') {
      return { status: 'idle' };
    }
    const file = upload.variables;
    if (upload.status === 'pending') {
      return { status: 'running', file, progress: uploadProgress };
    }
    if (upload.error || isPermanentError(pollError)) {
      return {
        status: 'failed',
        file,
        failure: getTransferFailure(upload.error ?? pollError),
      };
    }
    if (job?.status === 'failed') {
      return {
        status: 'failed',
        file,
        failure: convertToTransferFailure(job.errorCode),
      };
    }
    if (job?.status === 'ready') {
      return { status: 'ready', file, rows: job.rows };
    }
    return {
      status: 'running',
      file,
      progress: {
        phase: 'matching',
        processedRowCount: job?.processedRowCount ?? 0,
        totalRowCount: job?.totalRowCount ?? 0,
        // Until a poll succeeds, each new poll resets `pollError` to null.
        isReconnecting: errorUpdatedAt > dataUpdatedAt,
      },
    };
  }

  function resetJob(): void {
    abortControllerRef.current?.abort();
    upload.reset();
  }

  return {
    jobState: getJobState(),
    startJob: file => upload.mutate(file),
    resetJob,
  };
}

function isJobFinished(job: ImportJob | undefined): boolean {
  return job?.status === 'ready' || job?.status === 'failed';
}

function isPermanentError(error: Error | null): boolean {
  return error !== null && !isRetryableError(error);
}
