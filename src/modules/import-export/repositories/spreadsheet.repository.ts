import type { AxiosInstance } from 'axios';
import type { ImportJob } from '../../../core/api/api.types';
import type { PickedFile } from '../../../core/services';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Long enough for `MAX_FILE_BYTES` at about 250 kbit/s. */
const TRANSFER_TIMEOUT_MS = 180_000;

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Resolves to the id of the import job. */
export async function uploadSpreadsheet(
  apiClient: AxiosInstance,
  file: PickedFile,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const response = await apiClient.postForm<Pick<ImportJob, 'id'>>(
    '/imports',
    { file: file.formDataValue },
    {
      signal,
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    },
  );
  return response.data.id;
}

export async function fetchImportJob(
  apiClient: AxiosInstance,
  jobId: string,
  signal: AbortSignal,
): Promise<ImportJob> {
  // The response for a finished job holds every row of the file.
  const response = await apiClient.get<ImportJob>(`/imports/${jobId}`, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

export async function downloadSpreadsheet(
  apiClient: AxiosInstance,
): Promise<ArrayBuffer> {
  const response = await apiClient.get<ArrayBuffer>('/addresses/export', {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}
