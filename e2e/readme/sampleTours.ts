/** The data behind the README's picture. */
import type { OrganiserTour } from '../../mobile/src/lib/api/generated';
import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  startRegistration,
  type Session,
} from '../support/api';
import {
  createCarpool,
  createFlight,
  createParticipant,
  createRoomShare,
} from '../support/matches';
import { registerSampleGolfers } from '../support/sampleGolfers';
import { getDateFromToday } from '../support/tourInput';

const AYESHA = {
  name: 'Ayesha Khan',
  gender: 'female',
  handicap: 12.4,
  clubName: 'Lahore Gymkhana',
} as const;

function listStopChoices(tour: OrganiserTour) {
  const caddyCategoryId = tour.caddyCategories[0]?.id;
  return tour.stops.map(({ id }) => ({
    stopId: id,
    caddyCategoryId,
    equipment: 'trolley' as const,
  }));
}

/** Registers 60 golfers, of whom 45 have paid, and starts three drafts. */
async function fillTour(tour: OrganiserTour, organiser: Session): Promise<void> {
  await registerSampleGolfers(tour, 60);
  const { results } = await callApi(organiser, 'listOrganiserRegistrations', { tourId: tour.id });
  for (const { user, balanceAmount } of results.slice(0, 45)) {
    await callApi(organiser, 'recordPayment', {
      tourId: tour.id,
      body: {
        id: crypto.randomUUID(),
        userId: user.id,
        date: getDateFromToday(-1),
        kind: 'payment',
        method: 'bank',
        amount: balanceAmount,
      },
    });
  }
  for (const name of ['Zara Baig', 'Tariq Niazi', 'Usman Gill']) {
    await startRegistration(await createGolfer({ name }), tour);
  }
}

function createDriver(tour: OrganiserTour, name: string, handicap: number): Promise<Session> {
  return createParticipant(tour, { name, handicap }, { transportMode: 'ownCar' });
}

/** A busy tour on which Ayesha has arranged nothing yet, and `arrangeMatches`, which does so. */
export async function createSampleTour() {
  const organiser = await createOrganiser();
  const tour = await createTour({ capacity: 80, stops: [{}, {}, {}] }, organiser);
  await fillTour(tour, organiser);

  const golfer = await createParticipant(tour, AYESHA, { stopChoices: listStopChoices(tour) });
  const roomMate = await createParticipant(tour, { ...AYESHA, name: 'Sana Malik', handicap: 14 });
  const passenger = await createParticipant(tour, { name: 'Omar Raza', handicap: 8 });
  const driver = await createDriver(tour, 'Bilal Ahmed', 11);
  const carId = await createCarpool(tour, driver, [passenger]);
  await createCarpool(tour, await createDriver(tour, 'Hamza Sheikh', 18), [], {
    totalCost: 10_000,
  });
  await createCarpool(tour, await createDriver(tour, 'Faisal Qureshi', 6), [], {
    totalCost: 14_000,
  });

  async function arrangeMatches(): Promise<void> {
    const seat = await callApi(golfer, 'createCarSeat', { carId, body: {} });
    await callApi(driver, 'acceptCarSeat', { requestId: seat.id });
    await createRoomShare(tour, golfer, roomMate);
    await createFlight(tour, golfer, [roomMate, driver, passenger]);
    const { inviteCode } = await callApi(golfer, 'createGroup', { tourId: tour.id });
    for (const member of [roomMate, driver])
      await callApi(member, 'joinGroup', { code: inviteCode });
  }

  return { organiser, tour, golfer, arrangeMatches };
}

export async function createLaterTour(): Promise<void> {
  const stops = ['Lahore Gymkhana', 'Royal Palm Golf Club'].map((courseName, index) => ({
    courseName,
    city: 'Lahore',
    date: getDateFromToday(45 + index),
  }));
  const registrationClosesAt = `${getDateFromToday(35)}T18:00:00+05:00`;
  await createTour({ title: 'Lahore Classic', stops, registrationClosesAt });
}

/** Returns a golfer whose draft for `tour` is at the play options. */
export async function createDraftingGolfer(tour: OrganiserTour): Promise<Session> {
  const golfer = await createGolfer({ name: 'Hina Shah', gender: 'female' });
  await startRegistration(golfer, tour, { currentStep: 3, stopChoices: listStopChoices(tour) });
  return golfer;
}
