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
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createLongTour } from './tourScenarios';

async function openTour(page: Page, tour: { id: string }, expectedText: string): Promise<void> {
  await openApp(page, await createGolfer(), `/tours/${tour.id}`);
  await expect(page.getByText(expectedText)).toBeVisible();
}

test('an open tour and its notes', async ({ page }) => {
  const tour = await createTour({ stops: [{}, {}, {}], capacity: 14 });
  await openTour(page, tour, 'register by');
  await captureScreen(page, 'tour');
  await page
    .getByText('Caddies and trolleys')
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'tour-fees');
  await captureScreen(page, 'tour-end', { scrollToEnd: true });

  await page.getByRole('button', { name: 'Register' }).click();
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureScreen(page, 'notes');
  await page.getByRole('checkbox').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'notes-offline');
  await page.context().setOffline(false);

  await captureQueryStates(page, await createGolfer(), `/tours/${tour.id}`, 'tour');
});

test('a tour that is full, then closed, then cancelled', async ({ page }) => {
  const tour = await createTour({ title: 'Islamabad Day Out', stops: [{}], capacity: 1 });
  await submitRegistration(await createGolfer(), tour);
  await openTour(page, tour, 'Every place is taken');
  await captureScreen(page, 'tour-full');

  await expireDeadline(tour);
  await openTour(page, tour, 'Only the organiser can add');
  await captureScreen(page, 'tour-closed');

  await callApi(await createOrganiser(), 'cancelTour', { tourId: tour.id });
  await openTour(page, tour, 'Tour cancelled');
  await captureScreen(page, 'tour-cancelled');
});

test('a tour with a draft', async ({ page }) => {
  const tour = await createTour();
  const golfer = await createGolfer();
  await startRegistration(golfer, tour, { currentStep: 2 });
  await openApp(page, golfer, `/tours/${tour.id}`);
  await page.getByRole('button', { name: 'Discard draft' }).click();
  await captureScreen(page, 'tour-discard-draft-sheet');
});

test('an unknown tour', async ({ page }) => {
  await openTour(page, { id: crypto.randomUUID() }, 'Tour not available');
  await captureScreen(page, 'tour-not-found');
});

test('a tour with long names and large fees', async ({ page }) => {
  await openTour(page, await createLongTour(), 'register by');
  await captureScreen(page, 'tour-long');
  await page.getByText('Course fees').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'tour-long-fees');
});
