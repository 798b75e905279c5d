import type { Page } from '@playwright/test';

import type { Home } from '../../mobile/src/lib/api/generated';
import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  startRegistration,
  submitRegistration,
} from '../support/api';
import { expect, openApp, test } from '../support/app';
import { createCarpool, createParticipant } from '../support/matches';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createLongTour } from './tourScenarios';

/** Hides the tours that other tests left in the shared database. */
async function showOnlyTours(page: Page, tours: { id: string }[]): Promise<void> {
  await page.route('**/api/v1/home', async (route) => {
    const home: Home = await (await route.fetch()).json();
    const shownTours = home.tours.filter(({ id }) => tours.some((tour) => tour.id === id));
    await route.fulfill({ json: { ...home, tours: shownTours } });
  });
}

test('no tours', async ({ page }) => {
  await showOnlyTours(page, []);
  await openApp(page, await createGolfer({ name: 'Ayesha Khan' }));
  await expect(page.getByText('No upcoming tours')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await page.getByRole('tab', { name: 'My tours' }).click();
  await expect(page.getByText('No tours yet')).toBeVisible();
  await captureScreen(page, 'my-tours-empty');
});

test('a draft, a registration and other tours', async ({ page }) => {
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  const draftTour = await createTour({ stops: [{}, {}, {}] });
  const registeredTour = await createTour({ title: 'Lahore Classic' });
  const otherTour = await createTour({ title: 'Pines & Peaks #2', capacity: 14 });
  const cancelledTour = await createTour({ title: 'Monsoon Medal' });
  await startRegistration(golfer, draftTour, { currentStep: 3 });
  await submitRegistration(golfer, registeredTour, { transportMode: 'needSeat' });
  await createCarpool(
    registeredTour,
    await createParticipant(registeredTour, { name: 'Bilal Ahmed' }),
    [],
  );
  await submitRegistration(golfer, cancelledTour);
  await callApi(await createOrganiser(), 'cancelTour', { tourId: cancelledTour.id });

  await showOnlyTours(page, [draftTour, registeredTour, otherTour]);
  await openApp(page, golfer);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-end', { scrollToEnd: true });

  await page.getByRole('tab', { name: 'My tours' }).click();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toBeVisible();
  await captureScreen(page, 'my-tours');
  await captureScreen(page, 'my-tours-end', { scrollToEnd: true });

  await captureQueryStates(page, golfer, '/my-tours', 'my-tours');
  await captureQueryStates(page, golfer, '/', 'home');
});

test('long names, for an organiser', async ({ page }) => {
  const organiser = await createOrganiser({ name: 'محمد علی' });
  const tours = [await createLongTour(), await createLongTour()];
  for (const tour of tours) await startRegistration(organiser, tour);
  await showOnlyTours(page, tours);
  await openApp(page, organiser);
  await expect(page.getByText('The Grand Trunk Road')).toHaveCount(2);
  await captureScreen(page, 'home-long');
  await captureScreen(page, 'home-long-end', { scrollToEnd: true });
});
