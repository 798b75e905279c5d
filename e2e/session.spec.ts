import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  requestApi,
  submitRegistration,
} from './support/api';
import { expect, openApp, restartApp, test, waitForStoredResponse } from './support/app';

test('a restart while offline keeps the user signed in', async ({ page, context }) => {
  await openApp(page, await createGolfer({ name: 'محمد علی' }), '/profile');
  await waitForStoredResponse(page, 'getMe');

  await context.setOffline(true);
  await restartApp(page, '/profile');

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByText('محمد علی')).toBeVisible();
});

test('signing out revokes the token on the server', async ({ page }) => {
  const golfer = await createGolfer();
  await openApp(page, golfer, '/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect((await requestApi(golfer, 'getMe', undefined)).status).toBe(401);
});

test('a revoked token leads to sign-in with an explanation', async ({ page }) => {
  const golfer = await createGolfer();
  await callApi(golfer, 'signOut', undefined);

  await openApp(page, golfer);

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('deleting the account cancels its registration', async ({ page }) => {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Farewell Cup' }, organiser);
  const golfer = await createGolfer();
  await submitRegistration(golfer, tour);
  await openApp(page, golfer, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  const { submittedCount } = await callApi(organiser, 'getOrganiserTour', { tourId: tour.id });
  expect(submittedCount).toBe(0);
});
