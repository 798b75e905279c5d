import { combineReducers } from '@reduxjs/toolkit';

import {
  deferredInviteSlice,
  storedDeferredInviteSchema,
} from '@/features/groups/invite/deferredInviteSlice';
import {
  announcementDraftsSlice,
  storedAnnouncementDraftsSchema,
} from '@/features/organiser/announcements/announcementDraftsSlice';
import { firstSignInSlice, storedFirstSignInSchema } from '@/features/tours/notes/firstSignInSlice';
import { pushSlice, storedPushSchema } from '@/lib/push/pushSlice';
import { sessionSlice, storedSessionSchema } from '@/lib/session/sessionSlice';
import { queueSlice } from '@/lib/sync/queueSlice';
import { storedQueueSchema } from '@/lib/sync/storedQueue';

import { createApiCacheReducer } from './apiCache';
import { freshnessSlice } from './freshnessSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice, storedPreferencesSchema } from './preferencesSlice';

/** A persisted reducer holds its own storage writer, so each store needs new ones. */
export function createRootReducer() {
  return combineReducers({
    announcementDrafts: persistSlice(
      { key: 'announcementDrafts', version: 1, schema: storedAnnouncementDraftsSchema },
      announcementDraftsSlice.reducer,
    ),
    api: createApiCacheReducer(),
    deferredInvite: persistSlice(
      { key: 'deferredInvite', version: 1, schema: storedDeferredInviteSchema },
      deferredInviteSlice.reducer,
    ),
    firstSignIn: persistSlice(
      { key: 'firstSignIn', version: 1, schema: storedFirstSignInSchema },
      firstSignInSlice.reducer,
    ),
    freshness: freshnessSlice.reducer,
    preferences: persistSlice(
      { key: 'preferences', version: 1, schema: storedPreferencesSchema },
      preferencesSlice.reducer,
    ),
    push: persistSlice({ key: 'push', version: 1, schema: storedPushSchema }, pushSlice.reducer),
    queue: persistSlice(
      {
        key: 'queue',
        version: 1,
        schema: storedQueueSchema,
        whitelist: ['edits', 'refusals', 'sequenceNumber'],
      },
      queueSlice.reducer,
    ),
    session: persistSlice(
      { key: 'session', version: 1, schema: storedSessionSchema },
      sessionSlice.reducer,
    ),
  });
}
