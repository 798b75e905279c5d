import type { Page } from '@playwright/test';

import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  expireDeadline,
  submitRegistration,
  type Session,
} from '../support/api';
import { expect, openApp, test } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createArrangedRegistration, createLongTour } from './tourScenarios';

async function openSummary(page: Page, golfer: Session, tour: { id: string }): Promise<void> {
  await openApp(page, golfer, `/tours/${tour.id}/summary`);
  await expect(page.getByRole('button', { name: 'View invoice' })).toBeVisible();
}

test('everything arranged, then cancelled by the golfer', async ({ page }) => {
  const { organiser, tour, golfer } = await createArrangedRegistration();
  for (const text of ['Welcome, everyone.', 'Dinner on the first night is at Monal, at 8 pm.']) {
    const body = { id: crypto.randomUUID(), text };
    await callApi(organiser, 'sendAnnouncement', { tourId: tour.id, body });
  }
  await captureQueryStates(page, golfer, `/tours/${tour.id}/summary`, 'summary');
  await openSummary(page, golfer, tour);
  await captureScreen(page, 'summary');
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'summary-edit-sheet');
  await page.getByRole('button', { name: 'Accommodation' }).click();
  await expect(page.getByRole('heading', { name: 'Choose your room' })).toBeVisible();
  await captureScreen(page, 'summary-edit-room');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'summary-end', { scrollToEnd: true });

  await page.getByRole('button', { name: 'Cancel registration' }).click();
  await captureScreen(page, 'summary-cancel-sheet');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByRole('button', { name: 'Register again' })).toBeVisible();
  await captureScreen(page, 'summary-registration-cancelled');
});

test('nothing arranged, waitlisted, closed and cancelled', async ({ page }) => {
  const tour = await createTour({ capacity: 1 });
  const golfer = await createGolfer();
  const waitlistedGolfer = await createGolfer();
  await submitRegistration(golfer, tour, { transportMode: 'needSeat', roomType: 'shared' });
  await submitRegistration(waitlistedGolfer, tour, { transportMode: 'organiser' });
  await openSummary(page, golfer, tour);
  await captureScreen(page, 'summary-unarranged');
  await openSummary(page, waitlistedGolfer, tour);
  await captureScreen(page, 'summary-waitlisted');

  await expireDeadline(tour);
  await openSummary(page, golfer, tour);
  await captureScreen(page, 'summary-closed');

  await callApi(await createOrganiser(), 'cancelTour', { tourId: tour.id });
  await openApp(page, golfer, `/tours/${tour.id}/summary`);
  await expect(page.getByText('Tour cancelled')).toBeVisible();
  await captureScreen(page, 'summary-tour-cancelled');
});

test('long names and a large total', async ({ page }) => {
  const tour = await createLongTour();
  const golfer = await createGolfer();
  await submitRegistration(golfer, tour);
  await openSummary(page, golfer, tour);
  await captureScreen(page, 'summary-long');
});
