import { combineReducers } from '@reduxjs/toolkit';

import { sessionSlice, storedSessionSchema } from '@/lib/session/sessionSlice';

import { createApiCacheReducer } from './apiCache';
import { freshnessSlice } from './freshnessSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice, storedPreferencesSchema } from './preferencesSlice';

/** A persisted reducer holds its own storage writer, so each store needs new ones. */
export function createRootReducer() {
  return combineReducers({
    api: createApiCacheReducer(),
    freshness: freshnessSlice.reducer,
    preferences: persistSlice(
      { key: 'preferences', version: 1, schema: storedPreferencesSchema },
      preferencesSlice.reducer,
    ),
    session: persistSlice(
      { key: 'session', version: 1, schema: storedSessionSchema },
      sessionSlice.reducer,
    ),
  });
}
