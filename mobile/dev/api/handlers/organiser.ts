import {
  buildOrganiserRegistration,
  buildOrganiserTour,
  buildOrganiserTourCard,
  buildRegistrationPage,
  buildRegistrationRow,
} from '../fixtures/organiser';
import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = () => ({
  listOrganiserTours: () => ({ results: [buildOrganiserTourCard()], nextPage: null }),
  getOrganiserTour: ({ tourId }) => buildOrganiserTour({ id: tourId }),
  listOrganiserRegistrations: () => buildRegistrationPage([buildRegistrationRow()]),
  getOrganiserRegistration: ({ registrationId }) =>
    buildOrganiserRegistration({ id: registrationId }),
});
