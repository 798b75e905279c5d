import {
  createGolfer,
  createOrganiser,
  createTour,
  expireDeadline,
  submitRegistration,
} from './support/api';
import { expect, openApp, restartApp, test } from './support/app';

test('a golfer sees the drawn flight and its published time, also offline', async ({ page }) => {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Potohar Draw Tour', stops: [{}] }, organiser);
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  await submitRegistration(golfer, tour);
  await submitRegistration(await createGolfer({ name: 'Omar Raza' }), tour);
  await expireDeadline(tour);

  await openApp(page, organiser, `/organiser/tours/${tour.id}`);
  await page.getByRole('button', { name: /Flights and tee sheets/ }).click();
  await page.getByRole('button', { name: 'Draw flights', exact: true }).click();
  await page.getByRole('button', { name: 'Apply draw' }).click();
  await page.getByRole('button', { name: /First tee 7:00 am/ }).click();
  await page.getByRole('button', { name: 'First tee time: 7:00 am' }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('08:20');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save tee times' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish this stop' }).click();
  await expect(page.getByRole('button', { name: 'Share on WhatsApp' })).toBeVisible();

  const summaryPath = `/tours/${tour.id}/summary`;
  await openApp(page, golfer, summaryPath);
  await expect(page.getByText(/8:20 am/).first()).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('08:20:00');
  await page.context().setOffline(true);
  await restartApp(page, summaryPath);

  await expect(page.getByText(/8:20 am/).first()).toBeVisible();
  await expect(page.getByText(/Omar/).first()).toBeVisible();
  // Fonts may still be loading through the route that restartApp added.
  await page.unrouteAll({ behavior: 'wait' });
});
