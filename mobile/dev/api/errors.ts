import { AxiosError, AxiosHeaders } from 'axios';

import type { ApiError } from '@/lib/api/generated';

export function createApiError(status: number, body: Partial<ApiError> = {}): AxiosError<ApiError> {
  const data = { code: 'error', message: `Status ${status}`, fieldErrors: [], ...body };
  const config = { headers: new AxiosHeaders() };
  const response = { status, statusText: '', data, headers: {}, config };
  return new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

export function createTimeoutError(): AxiosError {
  return new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
}

export function createUnreachableError(): AxiosError {
  return new AxiosError('Network error', AxiosError.ERR_NETWORK);
}

/** An answer from a proxy in front of the API, whose body is not in the API's error format. */
export function createProxyError(status: number): AxiosError<unknown> {
  const error = createApiError(status);
  return Object.assign(error, { response: { ...error.response, data: '<h1>Blocked</h1>' } });
}
