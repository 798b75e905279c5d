import { useEffect } from 'react';

import { api } from '@/lib/api/generated';
import { useIsForeground } from '@/lib/live/useIsForeground';
import { useServices } from '@/lib/services/ServicesContext';
import { serverDataChanged } from '@/lib/store/freshnessSlice';
import { useAppDispatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/types';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { pushRegistrationSettled, pushTokenSaved, selectSavedPushToken } from './pushSlice';

function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const pushToken = await services.push.register();
    dispatch(pushRegistrationSettled(pushToken));
    if (pushToken === null || pushToken === selectSavedPushToken(getState())) return;

    const result = await dispatch(api.endpoints.updateMe.initiate({ body: { pushToken } }));
    // After a failure the token stays unsaved, so the next registration sends it again.
    if (!result.error) dispatch(pushTokenSaved(pushToken));
  };
}

/** Saves this device's push token to the user, and refetches when a push message arrives. */
export function usePush(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // The user may have changed the permission in the phone's settings since the last foreground.
  useEffect(() => {
    if (isOnline && isForeground) void dispatch(registerPushToken());
  }, [dispatch, isForeground, isOnline]);

  useEffect(() => push.onReceive(() => dispatch(serverDataChanged())), [dispatch, push]);
}
