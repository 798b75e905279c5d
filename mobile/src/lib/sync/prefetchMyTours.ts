import { api } from '@/lib/api/generated';
import type { AppThunk } from '@/lib/store/types';

const PAST_TOUR_COUNT = 3;
const PAST_TOUR_MAX_AGE_SECONDS = 24 * 60 * 60;

const { getGroup, getHome, getInvoice, getMyTours, getSummary, getTour } = api.endpoints;

/** Makes a query fetch only when its entry is absent or at least `maxAgeSeconds` old. */
function getQueryOptions(maxAgeSeconds: number) {
  return { subscribe: false, forceRefetch: maxAgeSeconds };
}

function prefetchTour(tourId: string, maxAgeSeconds: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const options = getQueryOptions(maxAgeSeconds);
    const summary = await dispatch(getSummary.initiate({ tourId }, options));
    if (summary.error) return;
    await Promise.all([
      dispatch(getTour.initiate({ tourId }, options)),
      dispatch(getInvoice.initiate({ tourId }, options)),
      summary.data?.group && dispatch(getGroup.initiate({ tourId }, options)),
    ]);
  };
}

/**
 * Fetches what the user needs offline, other than responses received since the timestamp
 * `changedAt`. Tours load one after another, which leaves a weak connection to the open screen.
 */
export function prefetchMyTours(changedAt: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const getMaxAgeSeconds = () => (Date.now() - changedAt) / 1000;
    const options = getQueryOptions(getMaxAgeSeconds());
    const [{ data: myTours, error }] = await Promise.all([
      dispatch(getMyTours.initiate(undefined, options)),
      dispatch(getHome.initiate(undefined, options)),
    ]);
    if (error || !myTours) return;

    for (const tour of [...myTours.upcoming, ...myTours.drafts]) {
      await dispatch(prefetchTour(tour.id, getMaxAgeSeconds()));
    }
    for (const tour of myTours.past.slice(0, PAST_TOUR_COUNT)) {
      await dispatch(prefetchTour(tour.id, PAST_TOUR_MAX_AGE_SECONDS));
    }
  };
}
