import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { baseApi } from '@/lib/api/baseApi';
import { selectRevision } from '@/lib/store/freshnessSlice';
import { useAppStore } from '@/lib/store/hooks';

import type { QueryResult } from './types';

interface RequestedState {
  revision: number;
  /** Null while the cache has no entry for the query, which its own hook then fetches. */
  cacheKey: string | null;
}

/**
 * Refetches `query` when its screen gains focus, and while it has focus whenever its arguments or
 * the store's revision change. Cached data stays visible meanwhile. RTK Query joins a refetch to a
 * request that is already running, so several components can wrap the same query.
 */
export function useFreshQuery<Query extends QueryResult>(query: Query): Query {
  const { endpointName, isFetching, isUninitialized, originalArgs } = query;
  const store = useAppStore();
  const navigation = useNavigation();
  const requested = useRef<RequestedState | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    // Not `query.refetch`: in a child component, this effect runs before the query has subscribed.
    function refetchQuery(): void {
      store.dispatch(
        baseApi.util.prefetch(endpointName as never, originalArgs as never, { force: true }),
      );
    }

    function refetchIfOutdated(): void {
      const previous = requested.current;
      if (isUninitialized || !navigation.isFocused()) {
        requested.current = null;
        return;
      }
      const revision = selectRevision(store.getState());
      const hasNewRevision = previous !== null && previous.revision !== revision;
      // A running request may predate the change, so the refetch waits for it instead of joining it.
      if (hasNewRevision && isFetching) return;

      const cacheKey = endpointName ? JSON.stringify([endpointName, originalArgs]) : null;
      const hasNewArguments = Boolean(previous?.cacheKey) && previous?.cacheKey !== cacheKey;
      requested.current = { revision, cacheKey };
      if (!cacheKey || !(previous === null || hasNewRevision || hasNewArguments)) return;
      // Starting a request renders the screen again, so a new screen draws its cached content first.
      if (isMounted.current) refetchQuery();
      else requestAnimationFrame(refetchQuery);
    }

    // Focus is not held in state, which would render a whole screen again as the user leaves it.
    const unsubscribeFunctions = [
      navigation.addListener('focus', refetchIfOutdated),
      navigation.addListener('blur', refetchIfOutdated),
      store.subscribe(refetchIfOutdated),
    ];
    refetchIfOutdated();
    isMounted.current = true;
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [endpointName, isFetching, isUninitialized, navigation, originalArgs, store]);

  return query;
}
