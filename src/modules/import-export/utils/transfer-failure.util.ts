import { type AppErrorCode, getErrorCode } from '../../../core/api/api-error';

/** Failures that only a different file can fix. */
const FILE_FAILURES = [
  'file_too_large',
  'too_many_rows',
  'too_many_columns',
  'unsupported_file',
  'unreadable_file',
  'missing_header',
  'empty_file',
] as const;

type FileFailure = (typeof FILE_FAILURES)[number];

export type TransferFailure =
  FileFailure | 'offline' | 'rate_limited' | 'sync_incomplete' | 'unknown';

/** A failure that the phone detects before it sends the request. */
export class TransferError extends Error {
  constructor(readonly failure: TransferFailure) {
    super(`Transfer not started: ${failure}`);
  }
}

export function isFileFailure(code: string): code is FileFailure {
  return FILE_FAILURES.some(failure => failure === code);
}

export function getTransferFailure(error: unknown): TransferFailure {
  return error instanceof TransferError
    ? error.failure
    : convertToTransferFailure(getErrorCode(error));
}

export function convertToTransferFailure(
  code: AppErrorCode | null,
): TransferFailure {
  if (code === 'request_too_large') {
    return 'file_too_large';
  }
  if (
    code === 'offline' ||
    code === 'rate_limited' ||
    (code !== null && isFileFailure(code))
  ) {
    return code;
  }
  return 'unknown';
}
