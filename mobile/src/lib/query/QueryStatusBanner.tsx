import { Banner } from '@/components';
import { formatDateTime } from '@/lib/formatting';
import { useIsOnline } from '@/lib/store/useIsOnline';

import type { QueryResult } from './types';

/** Says why the cached data of `query` could not be updated, and how old it is. */
export function QueryStatusBanner({ query }: { query: QueryResult }) {
  const isOnline = useIsOnline();
  const { fulfilledTimeStamp, refetch } = query;
  const lastUpdate = fulfilledTimeStamp
    ? ` Last updated ${formatDateTime(new Date(fulfilledTimeStamp))}.`
    : '';

  if (!isOnline) {
    return <Banner icon="cloud-offline-outline" message={`You are offline.${lastUpdate}`} />;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`We cannot reach Karwan.${lastUpdate}`}
      action={{ label: 'Retry', onPress: async () => refetch() }}
    />
  );
}
