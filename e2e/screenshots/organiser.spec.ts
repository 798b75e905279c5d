import type { Page } from '@playwright/test';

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
import { captureQueryStates, captureScreen, failRequests } from '../support/screenshots';
import { pickDate, pressButton, startStop } from '../support/tourEditor';
import { getDateFromToday } from '../support/tourInput';

async function captureAfter(page: Page, text: string | RegExp, name: string, scrollToEnd = false) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, { scrollToEnd });
}

/** A full tour with two room-mates, a long name, an Urdu name, a waitlist and a draft. */
async function createBusyTour() {
  const organiser = await createOrganiser();
  const tour = await createTour({ capacity: 4, stops: [{}, {}, {}] }, organiser);
  const ayesha = await createGolfer({
    name: 'Ayesha Khan',
    gender: 'female',
    handicap: 12.4,
    clubName: 'Lahore Gymkhana',
  });
  const sana = await createGolfer({ name: 'Sana Malik', gender: 'female' });
  await callApi(ayesha, 'updateMe', {
    body: {
      email: 'ayesha@example.com',
      emergencyContactName: 'Bilal Khan',
      emergencyContactPhone: '0321 5550188',
    },
  });
  const registration = await submitRegistration(ayesha, tour, {
    roomType: 'shared',
    transportMode: 'needSeat',
    stopChoices: tour.stops.map(({ id }, index) => ({
      stopId: id,
      caddyCategoryId: tour.caddyCategories[0]?.id,
      equipment: 'trolley',
      instructions: index === 0 ? 'Left-handed hire clubs, please.' : '',
    })),
  });
  await submitRegistration(sana, tour, { roomType: 'shared', departureCity: 'Karachi' });
  for (const name of ['Sahibzada Muhammad Ibrahim Khan Tareen', 'محمد علی', 'Omar Raza']) {
    await submitRegistration(await createGolfer({ name }), tour);
  }
  await startRegistration(await createGolfer({ name: 'Hamza Sheikh' }), tour, { currentStep: 2 });
  return { organiser, tour, registration, hubPath: `/organiser/tours/${tour.id}` };
}

test('a new tour', async ({ page }) => {
  await page.route('**/organiser/tours?*', (route) =>
    route.fulfill({ json: { results: [], nextPage: null } }),
  );
  await openApp(page, await createOrganiser(), '/organise');
  await captureAfter(page, 'No tours yet', 'organise-empty');
  await pressButton(page, 'New tour');
  await page.getByLabel('Tour name').fill('Pines & Peaks');
  await captureScreen(page, 'editor-details');

  await pressButton(page, 'Next');
  await pickDate(page, 'First day', getDateFromToday(60));
  await captureScreen(page, 'editor-dates');

  await pressButton(page, 'Next');
  await captureAfter(page, 'No stops yet', 'editor-stops-empty');
  await pressButton(page, 'Add a stop');
  await captureScreen(page, 'editor-courses');
  await pressButton(page, /^Islamabad Golf Club/);
  await page.getByLabel('18-hole fee').fill('8,000');
  await page.getByLabel('9-hole fee').fill('50.5');
  await pressButton(page, 'Done');
  await captureScreen(page, 'editor-stop-invalid');
  await page.getByLabel('9-hole fee').fill('5,000');
  await page.getByRole('switch', { name: 'Lunch included' }).click();
  await pressButton(page, 'Done');
  for (const courseName of ['Bahria Garden City Golf Club', 'Chinar Golf Club']) {
    await startStop(page, courseName);
    await pressButton(page, 'Done');
  }
  await captureScreen(page, 'editor-stops');
  await pressButton(page, 'Options for stop 3');
  await captureScreen(page, 'editor-stop-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next');
  await pressButton(page, 'Add a caddy category');
  await page.getByLabel('Fee per round').fill('1,500');
  await page.getByLabel('Single rate').fill('18,000');
  await page.getByLabel('Shared rate, each').fill('20,000');
  await pressButton(page, 'Save draft');
  await captureAfter(page, 'cannot be above the single rate', 'editor-fees-invalid');

  await page.getByLabel('Shared rate, each').fill('10,000');
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Tour saved')).toBeVisible();
  await expect(page.getByText('Tour saved')).toBeHidden({ timeout: 10_000 });
  await captureAfter(page, 'Before you publish', 'hub-draft');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'hub-publish');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Preview as a golfer');
  await captureAfter(page, 'once you publish', 'preview');
});

test('editing a tour that has golfers', async ({ page }) => {
  const { organiser, tour, hubPath } = await createBusyTour();
  await openApp(page, organiser, hubPath);
  await pressButton(page, /^Edit tour/);
  await page.getByRole('tab', { name: 'Stops' }).click();
  await pressButton(page, 'Options for stop 3');
  await pressButton(page, 'Remove stop');
  await captureScreen(page, 'editor-remove-stop');
  await pressButton(page, 'Remove stop');
  await pressButton(page, 'Save changes');
  await captureAfter(page, /^This affects/, 'editor-impact');

  await callApi(organiser, 'updateTour', {
    tourId: tour.id,
    body: { version: tour.version, capacity: 5, stops: tour.stops.slice(1) },
  });
  await pressButton(page, 'Save and notify');
  await captureAfter(page, 'Someone else saved first', 'editor-conflict');
  await pressButton(page, 'Combine with my changes');

  await failRequests(page);
  await pressButton(page, 'Save changes');
  await captureAfter(page, 'Karwan has a problem', 'editor-save-failed');
  await page.context().setOffline(true);
  await captureAfter(page, 'save when you reconnect', 'editor-offline');
  await pressButton(page, 'Back');
  await captureAfter(page, 'Discard your changes?', 'editor-discard');
});

test('the hub', async ({ page }) => {
  const { organiser, tour, hubPath } = await createBusyTour();
  await openApp(page, organiser, hubPath);
  await captureAfter(page, 'Run the tour', 'hub');
  await captureScreen(page, 'hub-end', { scrollToEnd: true });
  for (const [label, name] of [
    ['Export', 'export'],
    ['Duplicate to new dates', 'hub-duplicate'],
    ['Cancel tour', 'hub-cancel'],
  ] as const) {
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, 'Close');
  }

  await expireDeadline(tour);
  await page.reload();
  await pressButton(page, 'Reopen registration');
  await pressButton(page, 'Reopen now');
  await captureAfter(page, 'Edit the dates', 'hub-reopen-refused');
  await captureQueryStates(page, organiser, hubPath, 'hub');
});

test('registrations', async ({ page }) => {
  const { organiser, registration, hubPath } = await createBusyTour();
  await openApp(page, organiser, `${hubPath}/registrations`);
  await captureAfter(page, 'Ayesha Khan', 'registrations');
  await page.getByLabel('Search by name or number').fill('Zara');
  await captureAfter(page, 'No match', 'registrations-no-match');
  await captureQueryStates(page, organiser, `${hubPath}/registrations`, 'registrations');

  await openApp(page, organiser, `${hubPath}/registrations/${registration.id}`);
  await captureAfter(page, 'Travel and room', 'registration');
  await captureScreen(page, 'registration-end', { scrollToEnd: true });
});

test('the Organise tab', async ({ page }) => {
  const { organiser } = await createBusyTour();
  const cancelledTour = await createTour({ title: 'Monsoon Cup' }, organiser);
  await callApi(organiser, 'cancelTour', { tourId: cancelledTour.id });
  await openApp(page, organiser, '/organise');
  await captureAfter(page, 'Margalla Spring Tour', 'organise');
  await captureScreen(page, 'organise-end', { scrollToEnd: true });
  await captureQueryStates(page, organiser, '/organise', 'organise');
});
