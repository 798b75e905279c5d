import { configureStore } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { api } from '@/lib/api/generated';
import { createHttpClient } from '@/lib/api/httpClient';
import type { Services } from '@/lib/services/types';
import { cacheRegistrationResponses } from '@/lib/sync/registrationCache';
import { createReplayScheduler } from '@/lib/sync/replayScheduler';

import { resetCacheOnSessionChange } from './apiCache';
import { createRootReducer } from './rootReducer';
import type { ThunkExtra } from './types';

export function createAppStore(services: Services) {
  const extraArgument: ThunkExtra = {
    services,
    httpClient: createHttpClient(services),
    flushStorage: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        resetCacheOnSessionChange,
        cacheRegistrationResponses,
        createReplayScheduler(),
      ),
  });
  const persistor: Persistor = persistStore(store);

  return { store, persistor };
}
