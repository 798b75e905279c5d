import { randomUUID } from 'node:crypto';

import type { PaymentInputRequest } from '../../mobile/src/lib/api/generated';
import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  expireDeadline,
  startRegistration,
  submitRegistration,
} from '../support/api';
import { expect, openApp, test } from '../support/app';
import { registerSampleGolfers } from '../support/sampleGolfers';
import {
  captureOnceShown,
  captureQueryStates,
  captureScreen,
  failRequests,
  restoreRequests,
} from '../support/screenshots';
import { pressButton } from '../support/tourEditor';
import { getDateFromToday } from '../support/tourInput';

const DASHBOARD_REQUESTS = '**/api/v1/organiser/tours/*/dashboard';
const LONG_NAME = 'Sahibzada Muhammad Jahangir Khan Tareen';

async function arrangeEmptyTour(capacity = 80) {
  const organiser = await createOrganiser();
  const tour = await createTour({ capacity, stops: [{}, {}, {}] }, organiser);
  return { organiser, tour, tourId: tour.id, path: `/organiser/tours/${tour.id}` };
}

/** Creates a tour with two drivers, a draft, a golfer who needs a seat and a room, and payments. */
async function arrangeBusyTour() {
  const { organiser, tour, tourId, path } = await arrangeEmptyTour();
  const users = await registerSampleGolfers(tour, 63);
  await startRegistration(await createGolfer({ name: 'Rehan D’Souza' }), tour);

  const golfer = await createGolfer({ name: 'Ayesha Khan', gender: 'female', handicap: 14 });
  const choices = { transportMode: 'needSeat', roomType: 'shared' } as const;
  const registration = await submitRegistration(golfer, tour, choices);
  for (const name of [LONG_NAME, 'محمد علی']) {
    const driver = await createGolfer({ name });
    await submitRegistration(driver, tour);
    const body = { seatsTotal: 3, totalCost: 12_000, departureCity: 'Lahore' };
    await callApi(driver, 'createCar', { tourId, body });
    users.unshift(driver.user);
  }

  function recordEntry(userId: string, entry: Partial<PaymentInputRequest>) {
    const date = getDateFromToday(-1);
    return callApi(organiser, 'recordPayment', {
      tourId,
      body: {
        id: randomUUID(),
        userId,
        date,
        kind: 'payment',
        method: 'bank',
        amount: 42_000,
        ...entry,
      },
    });
  }
  for (const user of users.slice(0, 20).reverse()) await recordEntry(user.id, {});
  await recordEntry(users[2]!.id, { kind: 'refund', amount: 3000, method: 'cash' });
  const { id: paymentId } = await recordEntry(golfer.user.id, { amount: 2000, method: 'cash' });
  await callApi(organiser, 'voidPayment', { paymentId });
  await recordEntry(golfer.user.id, { amount: 20_000, method: 'jazzCash', reference: '8841 2207' });

  return { organiser, tourId, path, detailPath: `${path}/registrations/${registration.id}` };
}

test('the dashboard and supplier lists', async ({ page }) => {
  const { organiser, path } = await arrangeBusyTour();
  await openApp(page, organiser, path);
  await captureOnceShown(page, 'Needs attention', 'dashboard');
  await page.getByText('Collected').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-figures');

  await pressButton(page, 'Full list');
  await captureOnceShown(page, /Special instructions/, 'suppliers-course');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await captureOnceShown(page, 'Rooming list', 'suppliers-rooms');
  await page.getByRole('tab', { name: 'Transport' }).click();
  await captureOnceShown(page, 'Transport manifest', 'suppliers-transport');
  await captureQueryStates(page, organiser, `${path}/suppliers`, 'suppliers');
});

test('a tour without golfers', async ({ page }) => {
  const { organiser, path } = await arrangeEmptyTour();
  await openApp(page, organiser, path);
  await captureOnceShown(page, 'Nothing to chase', 'dashboard-empty');
  for (const [menuTitle, emptyTitle, name] of [
    ['Registrations', 'No registrations yet', 'registrations-empty'],
    ['Supplier lists', 'Nothing to order yet', 'suppliers-empty'],
    ['Payments', 'No payments yet', 'ledger-empty'],
    ['Announce', 'Nothing announced yet', 'announcements-empty'],
  ] as const) {
    await pressButton(page, menuTitle);
    await captureOnceShown(page, emptyTitle, name);
    await pressButton(page, 'Back');
  }
});

test('a dashboard that is slower than its tour', async ({ page }) => {
  const { organiser, path } = await arrangeEmptyTour();
  await page.route(DASHBOARD_REQUESTS, () => undefined);
  await openApp(page, organiser, path);
  await captureOnceShown(page, 'Run the tour', 'dashboard-loading');

  await page.route(DASHBOARD_REQUESTS, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await captureOnceShown(page, 'Retry', 'dashboard-error');
});

test('payments', async ({ page }) => {
  const { organiser, path } = await arrangeBusyTour();
  await openApp(page, organiser, `${path}/payments`);
  await expect(page.getByText('Collected')).toBeVisible();
  await captureOnceShown(page, '+20,000', 'ledger');
  await pressButton(page, /\+20,000/);
  await captureScreen(page, 'ledger-entry');
  await pressButton(page, 'This golfer’s payments');
  await captureOnceShown(page, 'Paid so far', 'ledger-golfer');
  await pressButton(page, /\+20,000/);
  await pressButton(page, 'Void this payment');
  await captureScreen(page, 'ledger-void');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Record a payment');
  await captureScreen(page, 'payment-form');
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.5');
  await pressButton(page, 'Save payment');
  await captureOnceShown(page, 'Choose a method', 'payment-form-invalid');
  await captureQueryStates(page, organiser, `${path}/payments`, 'ledger');
});

test('announcements', async ({ page }) => {
  const { organiser, tourId, path } = await arrangeBusyTour();
  const body = { id: randomUUID(), text: 'Welcome aboard. Please pay by the end of next week.' };
  await callApi(organiser, 'sendAnnouncement', { tourId, body });
  await openApp(page, organiser, `${path}/announcements`);
  await pressButton(page, 'New announcement');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Fog is forecast on the motorway, so the coach now leaves at 7 am.\nشکریہ');
  await captureScreen(page, 'announcement-compose');
  await pressButton(page, 'Review and send');
  await captureScreen(page, 'announcement-confirm');
  await failRequests(page);
  await pressButton(page, 'Send now');
  await captureOnceShown(page, /has a problem/, 'announcement-failed');
  await restoreRequests(page);
  await pressButton(page, 'Send now');
  await captureOnceShown(page, 'Announcement sent', 'announcements');
  await captureQueryStates(page, organiser, `${path}/announcements`, 'announcements');
});

test('arranging for a golfer', async ({ page }) => {
  const { organiser, detailPath } = await arrangeBusyTour();
  await openApp(page, organiser, detailPath);
  await page.getByRole('button', { name: 'Cancel registration' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'golfer-actions');

  await pressButton(page, 'Seat in a car');
  await captureOnceShown(page, LONG_NAME, 'golfer-cars');
  await pressButton(page, new RegExp(LONG_NAME));
  await captureScreen(page, 'golfer-seat-confirm');
  await pressButton(page, 'Give the seat');
  await pressButton(page, 'Pair with a room-mate');
  const firstOption = page.getByRole('dialog').getByRole('button').nth(1);
  await expect(firstOption).toBeVisible();
  await captureScreen(page, 'golfer-room-mates');
  await firstOption.click();
  await captureScreen(page, 'golfer-pair-confirm');
  await pressButton(page, 'Pair them');
  await expect(page.getByRole('button', { name: 'End the room share' })).toBeVisible();
  await pressButton(page, 'Take out of the car');
  await captureScreen(page, 'golfer-unseat');
  await pressButton(page, 'Not now');
  await pressButton(page, 'End the room share');
  await captureScreen(page, 'golfer-unpair');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Cancel registration');
  await captureScreen(page, 'golfer-cancel');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Change choices');
  await page.getByRole('radio', { name: /^Own car/ }).click();
  await captureScreen(page, 'golfer-wizard-travel');
  await pressButton(page, 'Next');
  await captureOnceShown(page, 'Confirm this change', 'golfer-wizard-conflict');
  await pressButton(page, 'Make the change');
  await captureOnceShown(page, 'How will Ayesha play?', 'golfer-wizard-play');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureOnceShown(page, 'Review for Ayesha Khan', 'golfer-wizard-review');
  await captureQueryStates(page, organiser, new URL(page.url()).pathname, 'golfer-wizard');
});

test('adding and promoting a golfer', async ({ page }) => {
  const { organiser, tour, path } = await arrangeEmptyTour(1);
  await openApp(page, organiser, `${path}/add-golfer`);
  await captureOnceShown(page, 'Add a golfer', 'golfer-add');
  await pressButton(page, 'Next');
  await captureOnceShown(page, 'Choose one', 'golfer-add-invalid');

  const first = await submitRegistration(await createGolfer({ name: 'Omar Raza' }), tour);
  await openApp(page, organiser, `${path}/registrations/${first.id}`);
  await pressButton(page, 'Seat in a car');
  await captureOnceShown(page, 'No free seats', 'golfer-cars-empty');

  const { id } = await submitRegistration(await createGolfer({ name: LONG_NAME }), tour);
  await openApp(page, organiser, `${path}/registrations/${id}`);
  await captureOnceShown(page, 'Add more places', 'golfer-waitlisted');
  await expireDeadline(tour);
  await callApi(organiser, 'cancelGolferRegistration', { tourId: tour.id, userId: first.userId });
  await page.reload();
  await pressButton(page, 'Give a place');
  await captureScreen(page, 'golfer-promote');
});
