import { Banner } from '@/components';
import { formatDateTime } from '@/lib/formatting';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/types';
import { useIsOnline } from '@/lib/store/useIsOnline';
import { selectSaveStatus } from '@/lib/sync/selectors';

import type { QueryResult } from './types';

/** The endpoints whose responses show a registration's choices or its estimate. */
const REGISTRATION_ENDPOINT_NAMES = ['getSummary', 'getInvoice'];

/** Returns whether the edit queue holds changes that the data of `query` does not show yet. */
function selectLacksEdits(
  state: RootState,
  { endpointName = '', originalArgs }: QueryResult,
): boolean {
  if (!REGISTRATION_ENDPOINT_NAMES.includes(endpointName)) return false;
  return selectSaveStatus(state, (originalArgs as { tourId: string }).tourId) !== 'saved';
}

/** Says why the cached data of `query` could not be updated, and how old it is. */
export function QueryStatusBanner({ query }: { query: QueryResult }) {
  const isOnline = useIsOnline();
  const { fulfilledTimeStamp, refetch } = query;
  const lastUpdate = fulfilledTimeStamp
    ? ` Last updated ${formatDateTime(new Date(fulfilledTimeStamp))}.`
    : '';
  const editsNote = useAppSelector((state) => selectLacksEdits(state, query))
    ? ' Your latest changes are saved on this phone. They and the estimate update here when you reconnect.'
    : '';

  if (!isOnline) {
    return (
      <Banner icon="cloud-offline-outline" message={`You are offline.${lastUpdate}${editsNote}`} />
    );
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`We cannot reach Karwan.${lastUpdate}${editsNote}`}
      action={{ label: 'Retry', onPress: async () => refetch() }}
    />
  );
}
