/** Arranges cars, flights and rooms on the real server. */
import type {
  CarInputRequest,
  OrganiserTour,
  PatchedRegistrationChangeRequest,
  User,
} from '../../mobile/src/lib/api/generated';
import { callApi, createGolfer, submitRegistration, type Session } from './api';

type Profile = Partial<Pick<User, 'name' | 'gender' | 'handicap' | 'clubName'>>;

/** Creates a golfer with a place on `tour`, who by default looks for a seat and a room-mate. */
export async function createParticipant(
  tour: OrganiserTour,
  profile: Profile,
  choices: PatchedRegistrationChangeRequest = {},
): Promise<Session> {
  const golfer = await createGolfer(profile);
  await submitRegistration(golfer, tour, {
    transportMode: 'needSeat',
    roomType: 'shared',
    ...choices,
  });
  return golfer;
}

/** Lists a car, by default of PKR 12,000 with three seats, and seats `passengers`. Returns its id. */
export async function createCarpool(
  tour: OrganiserTour,
  driver: Session,
  passengers: Session[],
  details: Partial<CarInputRequest> = {},
): Promise<string> {
  const body = { seatsTotal: 3, totalCost: 12_000, departureCity: 'Lahore', ...details };
  const { id: carId } = await callApi(driver, 'createCar', { tourId: tour.id, body });
  for (const passenger of passengers) {
    const seat = await callApi(passenger, 'createCarSeat', { carId, body: {} });
    await callApi(driver, 'acceptCarSeat', { requestId: seat.id });
  }
  return carId;
}

/** Starts a flight at the first stop of `tour`, and adds `members`. Returns its id. */
export async function createFlight(
  tour: OrganiserTour,
  creator: Session,
  members: Session[],
): Promise<string> {
  const [stop] = tour.stops;
  if (!stop) throw new Error(`Tour ${tour.id} has no stops.`);
  const { id: flightId } = await callApi(creator, 'createFlight', {
    tourId: tour.id,
    body: { stopId: stop.id },
  });
  for (const member of members) {
    const request = await callApi(member, 'createFlightMember', { flightId, body: {} });
    await callApi(creator, 'acceptFlightMember', { requestId: request.id });
  }
  return flightId;
}

export async function createRoomShare(
  tour: OrganiserTour,
  requester: Session,
  partner: Session,
): Promise<void> {
  const body = { partnerId: partner.user.id };
  const share = await callApi(requester, 'createRoomShare', { tourId: tour.id, body });
  await callApi(partner, 'acceptRoomShare', { requestId: share.id });
}
