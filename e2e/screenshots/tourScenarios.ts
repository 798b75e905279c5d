/** The tours and registrations that the Home, tour, summary and invoice screenshots share. */
import type { OrganiserTour } from '../../mobile/src/lib/api/generated';
import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  submitRegistration,
  type Session,
} from '../support/api';

/** Twelve stops, long and Urdu names, and a seven-digit total. */
export function createLongTour(): Promise<OrganiserTour> {
  return createTour({
    title: 'The Grand Trunk Road Invitational: Karachi to Khyber, کاروان گالف ٹور',
    singleRoomFee: 1_250_000,
    sharedRoomFee: 1_000_000,
    stops: Array.from({ length: 12 }, (_, index) => ({
      courseName:
        index % 2 === 0 ? 'Defence Authority Country and Golf Club, Phase VIII' : 'لاہور جم خانہ',
      city: ['Karachi', 'Bahawalpur', 'Dera Ghazi Khan', 'Lahore'][index % 4],
      fee9: 95_000,
      fee18: 1_120_000,
    })),
  });
}

async function arrangeCar(tourId: string, driver: Session, passengers: Session[]): Promise<void> {
  const car = await callApi(driver, 'createCar', {
    tourId,
    body: { seatsTotal: 3, totalCost: 12_000, departureCity: 'Lahore', note: 'Pick-up at 6 am' },
  });
  for (const passenger of passengers) {
    const seat = await callApi(passenger, 'createCarSeat', { carId: car.id, body: {} });
    await callApi(driver, 'acceptCarSeat', { requestId: seat.id });
  }
}

async function publishFlights(tour: OrganiserTour, organiser: Session): Promise<void> {
  const tourId = tour.id;
  const stopIds = tour.stops.map(({ id }) => id);
  const { seed, fingerprint } = await callApi(organiser, 'getOrganiserDrawPreview', {
    tourId,
    seed: 1,
  });
  await callApi(organiser, 'applyDraw', { tourId, body: { seed, fingerprint } });
  for (const stopId of stopIds) {
    const body = { firstTeeTime: '07:40', intervalMinutes: 10 };
    await callApi(organiser, 'setTeeTimes', { tourId, stopId, body });
  }
  await callApi(organiser, 'publishTeeSheets', { tourId, body: { stopIds } });
}

/** A golfer with a seat, a room-mate, a group, and flights with tee times. */
export async function createArrangedRegistration() {
  const organiser = await createOrganiser();
  const paymentInstructions =
    'Bank transfer to Karwan Tours, account 0123 4567 8901, or JazzCash to 0300 5550100.';
  const tour = await createTour({ stops: [{}, {}, {}], paymentInstructions }, organiser);
  const tourId = tour.id;
  const golfer = await createGolfer({ name: 'Ayesha Khan', gender: 'female' });
  const roomMate = await createGolfer({ name: 'Sana Malik', gender: 'female' });
  const driver = await createGolfer({ name: 'Bilal Ahmed', gender: 'male' });
  const passenger = await createGolfer({ name: 'Omar Raza', gender: 'male' });

  await submitRegistration(golfer, tour, {
    transportMode: 'needSeat',
    roomType: 'shared',
    stopChoices: tour.stops.map(({ id }, index) => ({
      stopId: id,
      caddyCategoryId: tour.caddyCategories[0]?.id,
      equipment: index === 0 ? 'trolley' : 'none',
    })),
  });
  await submitRegistration(roomMate, tour, { roomType: 'shared' });
  await submitRegistration(driver, tour);
  await submitRegistration(passenger, tour, { transportMode: 'needSeat' });

  await arrangeCar(tourId, driver, [golfer, passenger]);
  const body = { partnerId: roomMate.user.id };
  const roomShare = await callApi(golfer, 'createRoomShare', { tourId, body });
  await callApi(roomMate, 'acceptRoomShare', { requestId: roomShare.id });
  const group = await callApi(roomMate, 'createGroup', { tourId });
  await callApi(golfer, 'joinGroup', { code: group.inviteCode });
  await publishFlights(tour, organiser);
  return { organiser, tour, golfer };
}
