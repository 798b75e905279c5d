import { AxiosError, isAxiosError } from 'axios';

import type { ApiError } from './generated';

/** Any failed request, in the server's error format. `message` is written for the user. */
export interface RequestError extends ApiError {
  kind: 'response' | 'timeout' | 'unreachable' | 'unexpected';
  /** The HTTP status, when `kind` is `response`. */
  status?: number;
}

const MESSAGES: Record<RequestError['kind'], string> = {
  response: 'Karwan has a problem at the moment. Please try again shortly.',
  timeout: 'Karwan is taking too long to answer. Please try again.',
  unreachable: 'We cannot reach Karwan. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
};

const REFUSAL_STATUSES = [400, 403, 404, 409, 422];

function createRequestError(kind: RequestError['kind']): RequestError {
  return { kind, code: kind, message: MESSAGES[kind], fieldErrors: [] };
}

function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

function isRequestError(value: unknown): value is RequestError {
  return isApiError(value) && 'kind' in value;
}

/** Converts an axios error, or the `error` of a query or mutation, to a `RequestError`. */
export function toRequestError(error: unknown): RequestError {
  if (isRequestError(error)) return error;
  if (!isAxiosError(error)) return createRequestError('unexpected');
  if (!error.response) {
    return createRequestError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
  }
  // A proxy in front of the server can answer with a body in another format.
  const { status, data } = error.response;
  return { ...createRequestError('response'), ...(isApiError(data) && data), status };
}

/** Returns the status of an answer from the API itself, and undefined for one from a proxy. */
export function getApiStatus(error: unknown): number | undefined {
  const { code, kind, status } = toRequestError(error);
  // Only a body in the API's error format replaces the default `code`, which equals `kind`.
  return code === kind ? undefined : status;
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const status = getApiStatus(error);
  return status !== undefined && REFUSAL_STATUSES.includes(status);
}
