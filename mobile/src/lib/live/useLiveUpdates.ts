import { useEffect } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { selectToken } from '@/lib/session/sessionSlice';
import { serverDataChanged } from '@/lib/store/freshnessSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { connectLiveUpdates } from './connectLiveUpdates';
import { useIsForeground } from './useIsForeground';

/** Refetches the open screen when the server reports a change, while online and in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { apiUrl, createSocket } = useServices();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return undefined;
    const onInvalidate = () => dispatch(serverDataChanged());
    return connectLiveUpdates({ apiUrl, token, createSocket, onInvalidate });
  }, [apiUrl, createSocket, dispatch, isForeground, isOnline, token]);
}
