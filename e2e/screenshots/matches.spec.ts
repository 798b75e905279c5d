import type { Page } from '@playwright/test';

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
import { captureQueryStates, captureScreen } from '../support/screenshots';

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

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function captureWhenShown(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('a driver', async ({ page }) => {
  const { tour, ayesha, sana, omar, bilal } = await createTourWithGolfers('Lahore Classic');
  await submitRegistration(ayesha, await createTour({ title: 'Bhurban Pines Weekend' }));
  const carId = await createCarpool(tour, ayesha, [sana]);
  await callApi(omar, 'createCarSeat', { carId, body: {} });
  await callApi(ayesha, 'createCarSeat', { carId, body: { userId: bilal.user.id } });
  const path = `/connect?tourId=${tour.id}`;

  await openApp(page, ayesha, path);
  await captureWhenShown(page, 'Waiting for your answer', 'carpool-driver');
  await captureScreen(page, 'carpool-driver-end', { scrollToEnd: true });
  await openApp(page, ayesha, path);
  await pressButton(page, 'Change tour');
  await captureScreen(page, 'tour-switcher');
  await pressButton(page, 'Close');
  await pressButton(page, 'Car options');
  await captureScreen(page, 'car-menu');
  await pressButton(page, 'Remove Sana Malik');
  await captureScreen(page, 'remove-passenger');
  await openApp(page, ayesha, `/tours/${tour.id}/car`);
  await captureWhenShown(page, 'when every seat is taken', 'car-form');
  await openApp(page, sana, path);
  await captureWhenShown(page, 'Your seat', 'carpool-passenger');
  await captureQueryStates(page, ayesha, path, 'connect');
  await expireDeadline(tour);
  await openApp(page, ayesha, path);
  await captureWhenShown(page, 'Registration closed', 'connect-closed');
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
  await pressButton(page, 'See all');
  await captureWhenShown(page, 'Cars with a free seat', 'carpool-cars');
  await pressButton(page, 'Request a seat from Bilal Ahmed');
  await captureScreen(page, 'request-seat');
  await openApp(page, ayesha, '/connect?tab=flights');
  await captureWhenShown(page, 'Flights with an open spot', 'flights-open');
  await page.getByRole('radio', { name: 'Bhurban' }).click();
  await captureWhenShown(page, 'No open flights at this stop', 'flights-empty');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await captureWhenShown(page, LONG_NAME, 'rooms-open');
  await pressButton(page, 'Search');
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
  await captureWhenShown(page, 'Waiting for your answer', 'flights-creator');
  await captureScreen(page, 'flights-creator-end', { scrollToEnd: true });
  await openApp(page, ayesha, '/connect?tab=rooms');
  await captureWhenShown(page, 'Sharing with Sana', 'rooms-shared');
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
  await captureWhenShown(page, 'Tee off as a group', 'group-play-together');
  await page.getByRole('tab', { name: 'Cars' }).click();
  await captureWhenShown(page, 'Not in a group car', 'group-cars');
  await pressButton(page, 'Assign a seat to Omar Raza');
  await captureScreen(page, 'group-assign-seat');
  await openApp(page, ayesha, `${path}?tab=rooms`);
  await captureWhenShown(page, 'Omar and Bilal', 'group-rooms');
  await openApp(page, sana, `${path}?tab=rooms`);
  await captureWhenShown(page, 'Ask to share', 'group-rooms-member');
});

test('empty states', async ({ page }) => {
  await openApp(page, await createGolfer({ name: 'Hamza Sheikh' }), '/connect');
  await captureWhenShown(page, 'Travel in good company', 'connect-no-tour');
  const tour = await createTour({ title: 'Karachi Coast Tour', capacity: 1 });
  const golfer = await createParticipant(tour, { name: 'Noor Baig', gender: 'unspecified' });
  await openApp(page, golfer, '/connect?tab=rooms');
  await captureWhenShown(page, 'Share within your group', 'rooms-group-only');
  await openApp(page, await createParticipant(tour, { name: 'Zara Qureshi' }), '/connect');
  await captureWhenShown(page, 'You are on the waitlist', 'connect-waitlisted');
});
