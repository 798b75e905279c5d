import {
  callApi,
  createGolfer,
  createTour,
  expireDeadline,
  submitRegistration,
} from '../support/api';
import { expect, openApp, test } from '../support/app';
import {
  createCarpool,
  createFlight,
  createParticipant,
  createRoomShare,
} from '../support/matches';
import { captureQueryStates, captureScreen, captureWhenVisible } from '../support/screenshots';
import { pressButton } from '../support/tourEditor';
import { createLongTour } from './tourScenarios';

const LONG_NAME = 'Sahibzadi Mehr-un-Nisa Khan Yousafzai';

async function createTourWithGolfers(title: string) {
  const tour = await createTour({ title, stops: [{}, {}, {}] });
  const clubName = 'Lahore Gymkhana';
  const ayesha = await createParticipant(tour, {
    name: 'Ayesha Khan',
    gender: 'female',
    handicap: 12.4,
    clubName,
  });
  const sana = await createParticipant(tour, {
    name: 'Sana Malik',
    gender: 'female',
    handicap: 14,
    clubName,
  });
  const omar = await createParticipant(tour, {
    name: 'Omar Raza',
    gender: 'male',
    handicap: 8,
    clubName: 'Islamabad Club',
  });
  const bilal = await createParticipant(tour, {
    name: 'Bilal Ahmed',
    gender: 'male',
    handicap: -2,
  });
  const mehr = await createParticipant(
    tour,
    { name: LONG_NAME, gender: 'female', handicap: 28 },
    { departureCity: 'Peshawar' },
  );
  const ali = await createParticipant(
    tour,
    { name: 'محمد علی', gender: 'male' },
    { departureCity: 'Multan' },
  );
  return { tour, ayesha, sana, omar, bilal, mehr, ali };
}

test('a driver', async ({ page }) => {
  const { tour, ayesha, sana, omar, bilal } = await createTourWithGolfers('Lahore Classic');
  await submitRegistration(ayesha, await createTour({ title: 'Bhurban Pines Weekend' }));
  const carId = await createCarpool(tour, ayesha, [sana]);
  await callApi(omar, 'createCarSeat', { carId, body: {} });
  await callApi(ayesha, 'createCarSeat', { carId, body: { userId: bilal.user.id } });
  const path = `/connect?tourId=${tour.id}`;

  await openApp(page, ayesha, path);
  await captureWhenVisible(page, 'Waiting for your answer', 'carpool-driver');
  await captureScreen(page, 'carpool-driver-end', { scrollToEnd: true });
  await openApp(page, ayesha, path);
  await pressButton(page, /Change tour/);
  await captureScreen(page, 'tour-switcher');
  await pressButton(page, 'Close');
  await pressButton(page, 'Car options');
  await captureScreen(page, 'car-menu');
  await pressButton(page, 'Remove Sana Malik');
  await captureScreen(page, 'remove-passenger');
  await openApp(page, ayesha, `/tours/${tour.id}/car`);
  await captureWhenVisible(page, 'when every seat is taken', 'car-form');
  await openApp(page, sana, path);
  await captureWhenVisible(page, 'Your seat', 'carpool-passenger');
  await captureQueryStates(page, ayesha, path, 'connect');
  await expireDeadline(tour);
  await openApp(page, ayesha, path);
  await captureWhenVisible(page, 'Registration closed', 'connect-closed');
});

test('a golfer with nothing arranged', async ({ page }) => {
  const { tour, ayesha, sana, omar, bilal, mehr } =
    await createTourWithGolfers('Margalla Spring Tour');
  await createCarpool(tour, bilal, [omar], { note: 'Liberty Chowk at 6 am. One golf bag each.' });
  await createCarpool(tour, mehr, [], { departureCity: 'Peshawar', totalCost: 15_000 });
  await createFlight(tour, omar, [bilal, sana]);

  await openApp(page, ayesha);
  await page
    .getByText('Bilal is driving')
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'home-suggestions');
  await page
    .getByText('Play with Omar')
    .evaluate((card) => card.scrollIntoView({ block: 'center', inline: 'center' }));
  await captureScreen(page, 'home-suggestions-end');
  await pressButton(page, /See all/);
  await captureWhenVisible(page, 'Cars with a free seat', 'carpool-cars');
  await pressButton(page, 'Request a seat from Bilal Ahmed');
  await captureScreen(page, 'request-seat');
  await openApp(page, ayesha, '/connect?tab=flights');
  await captureWhenVisible(page, 'Flights with an open spot', 'flights-open');
  await page.getByRole('radio', { name: 'Bhurban' }).click();
  await captureWhenVisible(page, 'No open flights at this stop', 'flights-empty');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await captureWhenVisible(page, LONG_NAME, 'rooms-open');
  await pressButton(page, /Search/);
  await page.getByRole('textbox', { name: 'Search by name' }).fill('sana');
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeHidden();
  await captureScreen(page, 'search');
});

test('a golfer with a flight and a room', async ({ page }) => {
  const { tour, ayesha, sana, omar, mehr } = await createTourWithGolfers('Potohar Open');
  const flightId = await createFlight(tour, ayesha, [sana, mehr]);
  await callApi(omar, 'createFlightMember', { flightId, body: {} });
  await createRoomShare(tour, ayesha, sana);

  await openApp(page, ayesha, '/connect?tab=flights');
  await captureWhenVisible(page, 'Waiting for your answer', 'flights-creator');
  await captureScreen(page, 'flights-creator-end', { scrollToEnd: true });
  await openApp(page, ayesha, '/connect?tab=rooms');
  await captureWhenVisible(page, 'Sharing with Sana', 'rooms-shared');
  await pressButton(page, 'Room options');
  await pressButton(page, 'Cancel room share');
  await captureScreen(page, 'cancel-room');
});

test('a group', async ({ page }) => {
  const { tour, ayesha, sana, omar, bilal } = await createTourWithGolfers('Salt Range Cup');
  const { inviteCode: code } = await callApi(ayesha, 'createGroup', { tourId: tour.id });
  for (const member of [sana, omar, bilal]) await callApi(member, 'joinGroup', { code });
  await createCarpool(tour, ayesha, [sana]);
  await createRoomShare(tour, omar, bilal);
  const path = `/tours/${tour.id}/group`;

  await openApp(page, ayesha, path);
  await captureWhenVisible(page, 'Tee off as a group', 'group-play-together');
  await page.getByRole('tab', { name: 'Cars' }).click();
  await captureWhenVisible(page, 'Not in a group car', 'group-cars');
  await pressButton(page, 'Assign a seat to Omar Raza');
  await captureScreen(page, 'group-assign-seat');
  await openApp(page, ayesha, `${path}?tab=rooms`);
  await captureWhenVisible(page, 'Omar and Bilal', 'group-rooms');
  await openApp(page, sana, `${path}?tab=rooms`);
  await captureWhenVisible(page, 'A leader can pair', 'group-rooms-member');
  await callApi(ayesha, 'assignGroupFlights', { tourId: tour.id });
  await openApp(page, sana, path);
  await captureWhenVisible(page, 'One flight at every stop', 'group-plays-together');
});

test('long names, twelve stops and seven-digit amounts', async ({ page }) => {
  const tour = await createLongTour();
  const tourId = tour.id;
  const mehr = await createParticipant(tour, { name: LONG_NAME, gender: 'female' });
  const ali = await createParticipant(tour, {
    name: 'صاحبزادہ محمد علی خان یوسفزئی',
    gender: 'male',
  });
  const omar = await createParticipant(tour, { name: 'Omar Raza', gender: 'male' });
  const sana = await createParticipant(tour, { name: 'Sana Malik', gender: 'female' });
  const { inviteCode: code } = await callApi(mehr, 'createGroup', { tourId });
  for (const member of [ali, omar]) await callApi(member, 'joinGroup', { code });
  await createCarpool(tour, mehr, [ali], {
    seatsTotal: 6,
    totalCost: 9_999_999,
    departureCity: 'Dera Ghazi Khan',
  });
  await callApi(mehr, 'assignGroupFlights', { tourId });
  await callApi(sana, 'createRoomShare', { tourId, body: { partnerId: mehr.user.id } });

  await openApp(page, ali, '/connect');
  await captureWhenVisible(page, 'Your seat', 'long-carpool');
  await openApp(page, mehr, `/connect?tab=flights&stopId=${tour.stops.at(-2)?.id}`);
  await captureWhenVisible(page, 'Golfers without a flight', 'long-flights');
  await openApp(page, mehr, `/tours/${tourId}/group?tab=rooms`);
  await captureWhenVisible(page, 'Waiting for your answer', 'long-group-rooms');
  await captureScreen(page, 'long-group-rooms-end', { scrollToEnd: true });
  await openApp(page, sana, '/connect');
  await pressButton(page, `Request a seat from ${LONG_NAME}`);
  await captureScreen(page, 'long-request-seat');
  await openApp(page, omar);
  await page.getByText('is driving').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'long-home-suggestions');
});

test('empty states', async ({ page }) => {
  await openApp(page, await createGolfer({ name: 'Hamza Sheikh' }), '/connect');
  await captureWhenVisible(page, 'Travel in good company', 'connect-no-tour');
  const tour = await createTour({ title: 'Karachi Coast Tour', capacity: 1 });
  const golfer = await createParticipant(tour, { name: 'Noor Baig', gender: 'unspecified' });
  await openApp(page, golfer, '/connect?tab=rooms');
  await captureWhenVisible(page, 'Share within your group', 'rooms-group-only');
  await openApp(page, await createParticipant(tour, { name: 'Zara Qureshi' }), '/connect');
  await captureWhenVisible(page, 'You are on the waitlist', 'connect-waitlisted');
});
