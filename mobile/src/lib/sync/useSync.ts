import { useEffect, useRef } from 'react';

import { selectRevision } from '@/lib/store/freshnessSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { prefetchMyTours } from './prefetchMyTours';
import { MIN_PREFETCH_INTERVAL_MS, PREFETCH_DELAY_MS } from './prefetchTiming';
import { replayRequested } from './queueSlice';

function usePrefetch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const revision = useAppSelector(selectRevision);
  const lastPrefetchAt = useRef(0);

  useEffect(() => {
    if (!isOnline) return undefined;
    const changedAt = Date.now();
    const throttleDelay = lastPrefetchAt.current + MIN_PREFETCH_INTERVAL_MS - changedAt;
    const timeoutId = setTimeout(
      () => {
        lastPrefetchAt.current = Date.now();
        void dispatch(prefetchMyTours(changedAt));
      },
      Math.max(PREFETCH_DELAY_MS, throttleDelay),
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, isOnline, revision]);
}

/** Replays the stored queue at start and after sign-in, and keeps the user's tours cached. */
export function useSync(): void {
  const dispatch = useAppDispatch();
  usePrefetch();

  useEffect(() => {
    dispatch(replayRequested());
  }, [dispatch]);
}
