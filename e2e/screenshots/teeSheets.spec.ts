import type { Page } from '@playwright/test';

import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  submitRegistration,
} from '../support/api';
import { expect, openApp, test } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/screenshots';

const NAMES = [
  'Ayesha Khan',
  'Omar Raza',
  'Sana Malik',
  'Hamza Sheikh',
  'Bilal Ahmed',
  'Hina Shah',
  'Zara Ali',
  'Farah Noor',
  'Imran Qureshi',
  'محمد علی',
  'Sahibzada Muhammad Jahangir Khan Tareen',
  'Rehan D’Souza',
  'Nadia Hussain',
  'Usman Tariq',
];
const FIRST_NINE_HOLE_INDEX = 11;

/** Creates a tour whose first golfer has started a flight, and whose last three play 9 holes. */
async function arrangeTour(names = NAMES) {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Margalla Spring Tour' }, organiser);
  for (const [index, name] of names.entries()) {
    const golfer = await createGolfer({ name, handicap: (index * 7) % 24 });
    const holes = index < FIRST_NINE_HOLE_INDEX ? 18 : 9;
    const stopChoices = tour.stops.map(({ id }) => ({ stopId: id, holes }) as const);
    await submitRegistration(golfer, tour, { stopChoices });
    for (const stop of index === 0 ? tour.stops : []) {
      await callApi(golfer, 'createFlight', { tourId: tour.id, body: { stopId: stop.id } });
    }
  }
  return { organiser, tourId: tour.id, path: `/organiser/tours/${tour.id}/tee-sheets` };
}

async function arrangeDrawnTour() {
  const { organiser, tourId, path } = await arrangeTour();
  const preview = await callApi(organiser, 'getOrganiserDrawPreview', { tourId, seed: 1 });
  const body = { seed: preview.seed, fingerprint: preview.fingerprint };
  await callApi(organiser, 'applyDraw', { tourId, body });
  return { organiser, tourId, path };
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first();
}

test('the draw', async ({ page }) => {
  const { organiser, path } = await arrangeTour();
  await openApp(page, organiser, path);
  await expect(getButton(page, 'Draw flights')).toBeVisible();
  await captureScreen(page, 'before-draw');

  await getButton(page, 'Draw flights').click();
  await expect(getButton(page, 'Apply draw')).toBeVisible();
  await captureScreen(page, 'preview');

  await page.route('**/api/**/draw', (route) => route.fulfill({ status: 502 }));
  await getButton(page, 'Apply draw').click();
  await expect(page.getByText(/Karwan has a problem/)).toBeVisible();
  await captureScreen(page, 'preview-not-applied', { scrollToEnd: true });
  await captureQueryStates(page, organiser, `${path}/draw`, 'preview');
});

test('moves', async ({ page }) => {
  const { organiser, path } = await arrangeDrawnTour();
  await openApp(page, organiser, path);
  await expect(getButton(page, 'Publish')).toBeVisible();
  await captureScreen(page, 'drawn');

  await page.context().setOffline(true);
  await captureScreen(page, 'drawn-offline');
  await page.context().setOffline(false);

  await getButton(page, /7:00 am flight/).click();
  await captureScreen(page, 'flight-selected');

  await getButton(page, /Ayesha Khan/).click();
  await captureScreen(page, 'golfer-selected');
  await captureScreen(page, 'golfer-targets', { scrollToEnd: true });

  await getButton(page, 'Other moves').click();
  await captureScreen(page, 'other-moves');
});

test('times and publishing', async ({ page }) => {
  const { organiser, path } = await arrangeDrawnTour();
  await openApp(page, organiser, path);
  await getButton(page, /First tee/).click();
  await captureScreen(page, 'tee-times');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'publish');

  await getButton(page, 'Publish this stop').click();
  await expect(getButton(page, 'Share on WhatsApp')).toBeVisible();
  await captureScreen(page, 'published');
  await captureQueryStates(page, organiser, path, 'sheet');
});

test('nothing to do', async ({ page }) => {
  const empty = await arrangeTour([]);
  await openApp(page, empty.organiser, empty.path);
  await expect(page.getByText('No golfers yet')).toBeVisible();
  await captureScreen(page, 'empty');

  const { organiser, tourId, path } = await arrangeDrawnTour();
  await openApp(page, organiser, `${path}/draw`);
  await expect(page.getByText('Nothing to draw')).toBeVisible();
  await captureScreen(page, 'nothing-to-draw');

  await callApi(organiser, 'cancelTour', { tourId });
  await openApp(page, organiser, path);
  await expect(page.getByText(/This tour was cancelled/)).toBeVisible();
  await captureScreen(page, 'read-only');
});
