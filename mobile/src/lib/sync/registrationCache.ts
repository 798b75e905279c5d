import { isAnyOf, type Middleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { api, type Registration, type Summary, type TourCard } from '@/lib/api/generated';
import { selectUser } from '@/lib/session/sessionSlice';
import { serverDataChanged } from '@/lib/store/freshnessSlice';
import type { AppThunk, RootState, ThunkExtra } from '@/lib/store/types';

const {
  getHome,
  getMyTours,
  getSummary,
  getTour,
  startRegistration,
  submitRegistration,
  updateRegistration,
} = api.endpoints;

const isRegistrationResponse = isAnyOf(
  startRegistration.matchFulfilled,
  updateRegistration.matchFulfilled,
  submitRegistration.matchFulfilled,
);

/** Returns the summary around `registration`, or undefined when the cache lacks its other parts. */
function selectSummaryWith(state: RootState, registration: Registration): Summary | undefined {
  const { tourId } = registration;
  const summary = getSummary.select({ tourId })(state).data;
  if (summary?.registration.id === registration.id) return { ...summary, registration };

  // A new draft has no arrangements, so the wizard can open without another request.
  const tour = getTour.select({ tourId })(state).data;
  if (!tour || registration.status !== 'draft') return undefined;
  return {
    tour,
    registration,
    willBeWaitlisted: tour.placesLeft === 0,
    group: null,
    car: null,
    room: null,
    flights: [],
    announcements: [],
  };
}

/** Writes the wizard's step to the cached tour cards, which an autosave does not refetch. */
function cacheCurrentStep({ tourId, currentStep }: Registration): AppThunk {
  function setCurrentStep(tours: TourCard[]): void {
    const registration = tours.find((tour) => tour.id === tourId)?.registration;
    if (registration) registration.currentStep = currentStep;
  }

  return (dispatch, getState) => {
    dispatch(api.util.updateQueryData('getHome', undefined, ({ tours }) => setCurrentStep(tours)));
    dispatch(
      api.util.updateQueryData('getMyTours', undefined, ({ drafts }) => setCurrentStep(drafts)),
    );
    // A running request may predate the write, and would then restore the older step.
    const isLoading =
      getHome.select()(getState()).isLoading || getMyTours.select()(getState()).isLoading;
    if (isLoading) dispatch(serverDataChanged());
  };
}

function cacheRegistration(registration: Registration): AppThunk {
  return (dispatch, getState) => {
    // The response can arrive after its user has signed out.
    if (registration.userId !== selectUser(getState())?.id) return;
    dispatch(cacheCurrentStep(registration));
    const arg = { tourId: registration.tourId };
    const summary = selectSummaryWith(getState(), registration);
    const isSummaryLoading = getSummary.select(arg)(getState()).isLoading;

    // A running request may predate the write, so its data is ignored.
    const invoiceEntry = { endpointName: 'getInvoice', arg, value: registration.invoice } as const;
    dispatch(api.util.upsertQueryEntries([invoiceEntry], { ignoreEarlierFetches: true }));
    if (!summary) return;
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'getSummary', arg, value: summary }], {
        ignoreEarlierFetches: true,
        keepRequestState: isSummaryLoading,
      }),
    );
    // The ignored response held the rest of the summary too, which is therefore fetched again.
    if (isSummaryLoading) dispatch(serverDataChanged());
  };
}

/** Copies the response of each write to a registration into the cached cards, summary and invoice. */
export const cacheRegistrationResponses: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  const dispatch = store.dispatch as ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
  if (isRegistrationResponse(action)) dispatch(cacheRegistration(action.payload));
  return result;
};
