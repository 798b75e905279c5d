/** Arranges a test's data on the real server. */
import type {
  OrganiserTour,
  PatchedRegistrationChangeRequest,
  Registration,
  Session,
  User,
} from '../../mobile/src/lib/api/generated';
import { callApi, readResult, sendRequest } from './http';
import { buildTourInput, type TourOverrides } from './tourInput';

export { callApi, requestApi } from './http';
export type { Session };

type Profile = Partial<Pick<User, 'phone' | 'name' | 'gender' | 'role' | 'handicap' | 'clubName'>>;

/** Creates a signed-in golfer, with a random number unless `profile` has one. */
export async function createGolfer(profile: Profile = {}): Promise<Session> {
  return readResult(await sendRequest('POST', '/dev/sessions', profile));
}

export function createOrganiser(profile: Profile = {}): Promise<Session> {
  return createGolfer({ name: 'Kamran Siddiqui', ...profile, role: 'organiser' });
}

/** Creates and publishes a tour. */
export async function createTour(
  overrides: TourOverrides = {},
  organiser?: Session,
): Promise<OrganiserTour> {
  const session = organiser ?? (await createOrganiser());
  const draft = await callApi(session, 'createTour', { body: buildTourInput(overrides) });
  return callApi(session, 'publishTour', { tourId: draft.id });
}

/** Accepts the tour's notes and saves `choices` as a draft. */
export async function startRegistration(
  golfer: Session,
  { id: tourId }: { id: string },
  choices: PatchedRegistrationChangeRequest = {},
): Promise<Registration> {
  await callApi(golfer, 'startRegistration', { tourId, body: { notesAccepted: true } });
  return callApi(golfer, 'updateRegistration', { tourId, body: choices });
}

/** Registers `golfer`: by default from Lahore, in their own car, for 18 holes and a single room. */
export async function submitRegistration(
  golfer: Session,
  tour: Pick<OrganiserTour, 'id' | 'stops'>,
  choices: PatchedRegistrationChangeRequest = {},
): Promise<Registration> {
  await startRegistration(golfer, tour, {
    currentStep: 5,
    departureCity: 'Lahore',
    transportMode: 'ownCar',
    roomType: 'single',
    stopChoices: tour.stops.map(({ id }) => ({ stopId: id, holes: 18 })),
    ...choices,
  });
  return callApi(golfer, 'submitRegistration', { tourId: tour.id });
}

export async function expireDeadline(tour: { id: string }): Promise<void> {
  await readResult(await sendRequest('POST', `/dev/tours/${tour.id}/expire-deadline`));
}
