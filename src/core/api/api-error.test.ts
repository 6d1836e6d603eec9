import { AxiosError, type AxiosResponse } from 'axios';
import { getErrorCode, getRetryAfterMs, isRetryableError } from './api-error';

function buildHttpError(response: Partial<AxiosResponse>) {
  const error = new AxiosError('Request failed');
  error.response = { headers: {}, ...response } as AxiosResponse;
  return error;
}

describe('getErrorCode', () => {
  it('returns the code of the response body', () => {
    const error = buildHttpError({
      status: 409,
      data: { code: 'email_taken' },
    });
    expect(getErrorCode(error)).toBe('email_taken');
  });

  it('returns offline for a timeout', () => {
    const error = new AxiosError('timeout', AxiosError.ECONNABORTED);
    expect(getErrorCode(error)).toBe('offline');
  });

  it("returns service_unavailable for a proxy's error page", () => {
    const error = buildHttpError({ status: 502, data: '<html>' });
    expect(getErrorCode(error)).toBe('service_unavailable');
  });

  it('returns unknown for a code that has no translation', () => {
    const error = buildHttpError({ status: 400, data: { code: 'new_code' } });
    expect(getErrorCode(error)).toBe('unknown');
  });
});

describe('isRetryableError', () => {
  it.each([408, 429, 500, 503])('is true for status %i', status => {
    expect(isRetryableError(buildHttpError({ status }))).toBe(true);
  });

  it.each([400, 401, 404, 413, 422])('is false for status %i', status => {
    expect(isRetryableError(buildHttpError({ status }))).toBe(false);
  });
});

describe('getRetryAfterMs', () => {
  it('converts the header to milliseconds', () => {
    const error = buildHttpError({ headers: { 'retry-after': '30' } });
    expect(getRetryAfterMs(error)).toBe(30_000);
  });

  it('returns 0 without the header', () => {
    expect(getRetryAfterMs(buildHttpError({}))).toBe(0);
  });
});
