import type { Page } from '@playwright/test';

import { callApi, createTour, requestApi } from './support/api';
import { expect, openApp, test as baseTest } from './support/app';
import { createCarpool, createFlight, createParticipant, createRoomShare } from './support/matches';

const BOARD_PAGE_SIZE = 20;

/** `otherPage` is a second golfer's phone. */
const test = baseTest.extend<{ otherPage: Page }>({
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

test('check 7: a second passenger brings each share of 12,000 to 4,000', async ({
  page,
  otherPage,
}) => {
  const tour = await createTour({ title: 'Carpool Split Tour' });
  const driver = await createParticipant(tour, { name: 'Ayesha Khan' });
  const firstPassenger = await createParticipant(tour, { name: 'Sana Malik' });
  const secondPassenger = await createParticipant(tour, { name: 'Omar Raza' });
  await createCarpool(tour, driver, [firstPassenger]);
  await openApp(page, driver, '/connect');
  await expect(page.getByText('PKR 6,000', { exact: true })).toBeVisible();

  await openApp(otherPage, secondPassenger, '/connect');
  await otherPage.getByRole('button', { name: 'Request a seat from Ayesha Khan' }).click();
  await otherPage.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('drops from PKR 6,000 to PKR 4,000')).toBeVisible();
  await page.getByRole('button', { name: 'Accept Omar Raza' }).click();

  await expect(page.getByRole('button', { name: 'Call Omar Raza' })).toBeVisible();
  await expect(page.getByText('PKR 4,000', { exact: true })).toBeVisible();
  await expect(otherPage.getByRole('heading', { name: 'Your seat' })).toBeVisible();
  await expect(otherPage.getByText('PKR 4,000', { exact: true })).toBeVisible();
  const invoice = await callApi(firstPassenger, 'getInvoice', { tourId: tour.id });
  expect(invoice.lines).toContainEqual(
    expect.objectContaining({ title: 'Carpool share', amount: 4000 }),
  );
});

test('check 8: cancelling a room share puts both on the single rate and tells the other', async ({
  page,
  otherPage,
}) => {
  const tour = await createTour({ title: 'Room Cancel Tour' });
  const ayesha = await createParticipant(tour, { name: 'Ayesha Khan', gender: 'female' });
  const sana = await createParticipant(tour, { name: 'Sana Malik', gender: 'female' });
  await createRoomShare(tour, ayesha, sana);
  await openApp(otherPage, sana, `/tours/${tour.id}/invoice`);
  await expect(otherPage.getByText('Shared room')).toBeVisible();

  await openApp(page, ayesha, '/connect?tab=rooms');
  await page.getByRole('button', { name: 'Room options' }).click();
  await page.getByRole('button', { name: 'Cancel room share' }).click();
  await expect(
    page.getByRole('img', { name: 'rises from PKR 10,000 to PKR 18,000' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Cancel room share' }).click();

  await expect(otherPage.getByText('Room, single rate')).toBeVisible();
  await expect(otherPage.getByText('18,000', { exact: true })).toBeVisible();
  await otherPage.goto('/notifications');
  await expect(otherPage.getByText(/Ayesha Khan.*single rate/)).toBeVisible();
  await page.goto(`/tours/${tour.id}/invoice`);
  await expect(page.getByText('Room, single rate')).toBeVisible();
  await expect(page.getByText('18,000', { exact: true })).toBeVisible();
});

test('check 10: a request to join a flight of four cannot be accepted', async ({
  page,
  otherPage,
}) => {
  const tour = await createTour({ title: 'Flight Capacity Tour' });
  const creator = await createParticipant(tour, { name: 'Ayesha Khan' });
  const second = await createParticipant(tour, { name: 'Sana Malik' });
  const third = await createParticipant(tour, { name: 'Bilal Ahmed' });
  const fourth = await createParticipant(tour, { name: 'Omar Raza' });
  const fifth = await createParticipant(tour, { name: 'Hamza Sheikh' });
  const flightId = await createFlight(tour, creator, [second, third]);
  await callApi(fourth, 'createFlightMember', { flightId, body: {} });
  const fifthRequest = await callApi(fifth, 'createFlightMember', { flightId, body: {} });
  await openApp(otherPage, second, '/connect?tab=flights');
  await expect(otherPage.getByText('3 of 4 players')).toBeVisible();

  await openApp(page, creator, '/connect?tab=flights');
  await page.getByRole('button', { name: 'Accept Omar Raza' }).click();

  await expect(otherPage.getByText('4 of 4 players')).toBeVisible();
  await expect(page.getByText('This flight is full.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept Hamza Sheikh' })).toBeDisabled();
  const response = await requestApi(creator, 'acceptFlightMember', { requestId: fifthRequest.id });
  expect(response.status).toBe(409);
  expect(await response.json()).toMatchObject({ code: 'flight_full' });
});

test('a car listed in the form is suggested on the Home of a golfer who needs a seat', async ({
  page,
  otherPage,
}) => {
  const tour = await createTour({ title: 'Suggestion Tour' });
  const driver = await createParticipant(
    tour,
    { name: 'Bilal Ahmed' },
    { transportMode: 'ownCar' },
  );
  const passenger = await createParticipant(tour, { name: 'Omar Raza' });

  await openApp(page, driver, '/connect');
  await page.getByRole('button', { name: 'List my car' }).click();
  await page.getByRole('textbox', { name: 'Total cost' }).fill('Rs 12,000');
  await expect(page.getByText('PKR 3,000 each when every seat is taken')).toBeVisible();
  await page.getByRole('button', { name: 'List car' }).click();
  await expect(page.getByText('PKR 12,000 in total · 3 seats free')).toBeVisible();

  await openApp(otherPage, passenger);
  await otherPage.getByRole('button', { name: 'Request a seat from Bilal Ahmed' }).click();
  await expect(page.getByRole('button', { name: 'Accept Omar Raza' })).toBeVisible();
});

test('what a leader arranges appears on the member’s boards', async ({ page }) => {
  const tour = await createTour({ title: 'Group Assignment Tour' });
  const leader = await createParticipant(tour, { name: 'Ayesha Khan', gender: 'female' });
  const member = await createParticipant(tour, { name: 'Sana Malik', gender: 'female' });
  const group = await callApi(leader, 'createGroup', { tourId: tour.id });
  await callApi(member, 'joinGroup', { code: group.inviteCode });
  await createCarpool(tour, leader, []);

  await openApp(page, leader, `/tours/${tour.id}/group`);
  await page.getByRole('button', { name: 'Play together at every stop' }).click();
  await page.getByRole('button', { name: 'Play together', exact: true }).click();
  await expect(page.getByText('One flight at every stop')).toBeVisible();
  await page.getByRole('tab', { name: 'Cars' }).click();
  await page.getByRole('button', { name: 'Assign a seat to Sana Malik' }).click();
  await page.getByRole('button', { name: 'Assign seat' }).click();
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await page.getByRole('button', { name: 'Assign a room-mate to Sana Malik' }).click();
  await page.getByRole('button', { name: 'Assign room' }).click();
  await expect(page.getByText('Ayesha and Sana')).toBeVisible();

  await openApp(page, member, '/connect');
  await expect(page.getByRole('heading', { name: 'Your seat' })).toBeVisible();
  await page.getByRole('tab', { name: 'Flights' }).click();
  await expect(page.getByText('2 of 4 players')).toHaveCount(tour.stops.length);
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await expect(page.getByText('Sharing with Ayesha')).toBeVisible();
});

test('scrolling a board loads the golfers beyond its first page', async ({ page }) => {
  const tour = await createTour({ title: 'Paging Tour' });
  const driver = await createParticipant(tour, { name: 'Ayesha Khan' });
  await createCarpool(tour, driver, []);
  for (let index = 0; index < BOARD_PAGE_SIZE; index += 1) await createParticipant(tour, {});
  // Golfers from another city are ranked last.
  await createParticipant(tour, { name: 'Zain Abbas' }, { departureCity: 'Quetta' });
  await openApp(page, driver, '/connect');
  await page.getByRole('heading', { name: 'Need a seat' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Zain Abbas')).toBeVisible({ timeout: 1000 });
  }).toPass();
});
