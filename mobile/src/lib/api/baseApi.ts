import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, ResponseType } from 'axios';

import { sessionExpired } from '@/lib/session/actions';

import { getApiStatus, toRequestError, type RequestError } from './errors';

export interface HttpRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  responseType?: ResponseType;
}

// RootState includes this API's reducer, so naming it here would make the type circular.
function readToken(state: unknown): string | null {
  return (state as { session: { token: string | null } }).session.token;
}

const sendRequest: BaseQueryFn<HttpRequest, unknown, RequestError> = async (
  { body, ...request },
  { dispatch, extra, getState, signal },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const token = readToken(getState());
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await httpClient.request({ ...request, data: body, headers, signal });
    return { data: response.data };
  } catch (cause) {
    const error = toRequestError(cause);
    // A late 401 for an earlier token must not end the current session.
    if (getApiStatus(error) === 401 && token && token === readToken(getState())) {
      dispatch(sessionExpired());
    }
    return { error };
  }
};

/**
 * generated.ts adds the endpoints. They have no cache tags, because invalidating a tag deletes the
 * entries that no screen shows, and those are needed offline. `useFreshQuery` refetches instead.
 */
export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});
