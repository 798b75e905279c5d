import { create, type AxiosInstance } from 'axios';

import type { Services } from '@/lib/services/types';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient({ apiUrl, httpAdapter }: Services): AxiosInstance {
  return create({
    baseURL: `${apiUrl}/api/v1`,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Django reads a list as a repeated key (`id=1&id=2`), without brackets.
    paramsSerializer: { indexes: null },
    // Gives a timeout the code ETIMEDOUT, which tells it apart from an aborted request.
    transitional: { clarifyTimeoutError: true },
  });
}
