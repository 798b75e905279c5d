import { isAnyOf, type Middleware, type Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';
import { z } from 'zod';

import { isRefusal } from '@/lib/api/errors';
import { api, API_SCHEMA_VERSION } from '@/lib/api/generated';
import { sessionExpired, sessionStarted, signedOut } from '@/lib/session/actions';

import { persistSlice } from './persistSlice';

type ApiState = ReturnType<typeof api.reducer>;
type Queries = ApiState['queries'];
type QueryEntry = NonNullable<Queries[string]>;

/** Keeps the stored cache well below the 2 MB that Android can read from one AsyncStorage key. */
const MAX_STORED_ENTRY_COUNT = 150;

const storedCacheSchema = z.object({
  queries: z.record(
    z.string(),
    z.object({
      status: z.literal(QueryStatus.fulfilled),
      endpointName: z.string(),
      originalArgs: z.unknown().optional(),
      requestId: z.string(),
      startedTimeStamp: z.number(),
      fulfilledTimeStamp: z.number(),
      data: z.union([z.looseObject({}), z.array(z.unknown()), z.null()]),
    }),
  ),
});

const searchArgumentsSchema = z.object({ search: z.string().min(1) });

function isNeededOffline({ data, endpointName, error, originalArgs }: QueryEntry): boolean {
  const hasUsableData = data !== undefined && data !== '' && !isRefusal(error);
  const isSearch = searchArgumentsSchema.safeParse(originalArgs).success;
  return hasUsableData && !isSearch && !/organiser/i.test(endpointName ?? '');
}

/** Returns the newest responses, as fulfilled even if a later refetch is running or has failed. */
function selectStoredQueries(queries: Queries): Record<string, unknown> {
  const entries = (Object.entries(queries) as [string, QueryEntry][])
    .filter(([, entry]) => isNeededOffline(entry))
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .slice(0, MAX_STORED_ENTRY_COUNT)
    .map(([key, entry]) => [key, { ...entry, status: QueryStatus.fulfilled, error: undefined }]);
  return Object.fromEntries(entries);
}

/** The version follows openapi.yaml, so a build never reads responses of another schema. */
export function createApiCacheReducer(): Reducer<ApiState> {
  return persistSlice(
    {
      key: 'api',
      version: API_SCHEMA_VERSION,
      schema: storedCacheSchema,
      whitelist: ['queries'],
      transforms: [createTransform(selectStoredQueries, null, { whitelist: ['queries'] })],
    },
    api.reducer,
  );
}

const isSessionChange = isAnyOf(sessionStarted, sessionExpired, signedOut);

/** Empties the cache whenever a session starts or ends, because it belongs to one user. */
export const resetCacheOnSessionChange: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isSessionChange(action)) store.dispatch(api.util.resetApiState());
  return result;
};
