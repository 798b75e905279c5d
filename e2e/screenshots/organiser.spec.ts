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
import {
  captureOnceShown,
  captureQueryStates,
  captureScreen,
  failRequests,
} from '../support/screenshots';
import { pickDate, pressButton, startStop } from '../support/tourEditor';
import { getDateFromToday } from '../support/tourInput';
import { createLongTour } from './tourScenarios';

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
  await captureOnceShown(page, 'No tours yet', 'organise-empty');
  await pressButton(page, 'New tour');
  await page.getByLabel('Tour name').fill('Pines & Peaks');
  await captureScreen(page, 'editor-details');

  await pressButton(page, 'Next');
  await pickDate(page, 'First day', getDateFromToday(60));
  await captureScreen(page, 'editor-dates');

  await pressButton(page, 'Next');
  await captureOnceShown(page, 'No stops yet', 'editor-stops-empty');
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
  await captureOnceShown(page, 'cannot be above the single rate', 'editor-fees-invalid');

  await page.getByLabel('Shared rate, each').fill('10,000');
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Tour saved')).toBeVisible();
  await expect(page.getByText('Tour saved')).toBeHidden({ timeout: 10_000 });
  await captureOnceShown(page, 'Before you publish', 'hub-draft');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'hub-publish');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Preview as a golfer');
  await captureOnceShown(page, 'once you publish', 'preview');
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
  await captureOnceShown(page, /^This affects/, 'editor-impact');

  await callApi(organiser, 'updateTour', {
    tourId: tour.id,
    body: { version: tour.version, capacity: 5, stops: tour.stops.slice(1) },
  });
  await pressButton(page, 'Save and notify');
  await captureOnceShown(page, 'Someone else saved first', 'editor-conflict');
  await pressButton(page, 'Combine with my changes');

  await failRequests(page);
  await pressButton(page, 'Save changes');
  await captureOnceShown(page, 'Karwan has a problem', 'editor-save-failed');
  await page.context().setOffline(true);
  await captureOnceShown(page, 'save when you reconnect', 'editor-offline');
  await pressButton(page, 'Back');
  await captureOnceShown(page, 'Discard your changes?', 'editor-discard');
});

test('twelve stops, long names and seven-digit totals', async ({ page }) => {
  const [organiser, tour] = [await createOrganiser(), await createLongTour()];
  const golfer = await createGolfer({ name: 'Sahibzada Muhammad Ibrahim Khan Tareen' });
  await submitRegistration(golfer, tour);
  await openApp(page, organiser, `/organiser/tours/${tour.id}`);
  await captureOnceShown(page, 'Needs attention', 'long-hub');

  await pressButton(page, 'Edit tour');
  await page.getByRole('tab', { name: 'Stops' }).click();
  await captureScreen(page, 'long-editor-stops');
  await pressButton(page, 'Back');
  await pressButton(page, 'Supplier lists');
  await captureOnceShown(page, 'Share on WhatsApp', 'long-suppliers');
  await pressButton(page, 'Back');
  await pressButton(page, 'Tee sheets');
  await captureOnceShown(page, 'Draw flights', 'long-tee-sheets');
  await pressButton(page, 'Back');
  await pressButton(page, 'Registrations');
  await pressButton(page, /Sahibzada/);
  await captureOnceShown(page, 'Travel and room', 'long-registration');
  await captureScreen(page, 'long-registration-end', { scrollToEnd: true });
});

test('a one-stop tour that is postponed, then cancelled', async ({ page }) => {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Captain’s Day', stops: [{}] }, organiser);
  await submitRegistration(await createGolfer({ name: 'Omar Raza' }), tour);
  await openApp(page, organiser, `/organiser/tours/${tour.id}`);
  await page.getByText('Collected').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hub-one-stop');

  await pressButton(page, 'Edit tour');
  await page.getByRole('tab', { name: 'Dates' }).click();
  await pickDate(page, 'First day', getDateFromToday(60));
  await captureOnceShown(page, '1 stop is outside these days', 'editor-postponed');
  await pressButton(page, 'Move the stops');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Save and notify');

  await pressButton(page, 'Cancel tour');
  await pressButton(page, 'Cancel this tour');
  await page.getByRole('heading', { name: 'Captain’s Day', exact: true }).scrollIntoViewIfNeeded();
  await captureOnceShown(page, /^Cancelled$/, 'hub-cancelled');
});

test('the hub', async ({ page }) => {
  const { organiser, tour, hubPath } = await createBusyTour();
  await openApp(page, organiser, hubPath);
  await captureOnceShown(page, 'Run the tour', 'hub');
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
  await captureOnceShown(page, 'Edit the dates', 'hub-reopen-refused');
  await captureQueryStates(page, organiser, hubPath, 'hub');
});

test('registrations', async ({ page }) => {
  const { organiser, registration, hubPath } = await createBusyTour();
  await openApp(page, organiser, `${hubPath}/registrations`);
  await captureOnceShown(page, 'Ayesha Khan', 'registrations');
  await page.getByLabel('Search by name or number').fill('Zara');
  await captureOnceShown(page, 'No match', 'registrations-no-match');
  await captureQueryStates(page, organiser, `${hubPath}/registrations`, 'registrations');

  await openApp(page, organiser, `${hubPath}/registrations/${registration.id}`);
  await captureOnceShown(page, 'Travel and room', 'registration');
  await captureScreen(page, 'registration-end', { scrollToEnd: true });
});

test('the editor and a registration before they load', async ({ page }) => {
  const { organiser, registration, hubPath } = await createBusyTour();
  const registrationPath = `${hubPath}/registrations/${registration.id}`;
  await captureQueryStates(page, organiser, `${hubPath}/edit`, 'editor-opening');
  await captureQueryStates(page, organiser, registrationPath, 'registration');
});

test('the Organise tab', async ({ page }) => {
  const { organiser } = await createBusyTour();
  const cancelledTour = await createTour({ title: 'Monsoon Cup' }, organiser);
  await callApi(organiser, 'cancelTour', { tourId: cancelledTour.id });
  await openApp(page, organiser, '/organise');
  await captureOnceShown(page, 'Margalla Spring Tour', 'organise');
  await captureQueryStates(page, organiser, '/organise', 'organise');
});
