import { isAxiosError } from 'axios';
import { en } from '../../shared/i18n/locales/en';
import type { ErrorCode, ErrorResponse } from './api.types';

export type AppErrorCode = ErrorCode | 'offline' | 'unknown';

/** A code that a newer server added has no translation, so it becomes `unknown`. */
export function getErrorCode(error: unknown): AppErrorCode {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return 'unknown';
  }
  if (!error.response) {
    return 'offline';
  }
  const code = error.response.data?.code;
  if (code && code in en.errors) {
    return code;
  }
  return error.response.status >= 500 ? 'service_unavailable' : 'unknown';
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** False only when the server rejected the request itself, so that repeating it cannot succeed. */
export function isRetryableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return (
    status === undefined || status === 408 || status === 429 || status >= 500
  );
}

/** Returns 0 when the response has no Retry-After header in seconds. */
export function getRetryAfterMs(error: unknown): number {
  const header = isAxiosError(error) && error.response?.headers['retry-after'];
  return (Number(header) || 0) * 1000;
}
