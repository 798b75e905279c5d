import {
  callApi,
  createGolfer,
  createTour,
  expireDeadline,
  requestApi,
  submitRegistration,
} from './support/api';
import { expect, openApp, restartApp, test } from './support/app';
import { openTourFromHome } from './support/home';
import { expectStep } from './support/wizard';

test('check 9: after the deadline the summary has no Edit and the server rejects an edit', async ({
  page,
}) => {
  const tour = await createTour({ title: 'Deadline Cup' });
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  await submitRegistration(golfer, tour);
  const summaryPath = `/tours/${tour.id}/summary`;
  const editButton = page.getByRole('button', { name: 'Edit', exact: true });
  await openApp(page, golfer, summaryPath);
  await expect(editButton).toBeVisible();

  await expireDeadline(tour);
  await restartApp(page, summaryPath);

  await expect(page.getByText('Registration closed').filter({ visible: true })).toBeVisible();
  await expect(editButton).toBeHidden();
  const response = await requestApi(golfer, 'updateRegistration', {
    tourId: tour.id,
    body: { roomType: 'shared' },
  });
  expect(response.status).toBe(409);
  expect(await response.json()).toMatchObject({ message: 'Registration closed' });
});

test('check 12: two rounds with a caddy and a shared room total 29,000', async ({ page }) => {
  const tour = await createTour({
    title: 'Invoice Trophy',
    stops: [{ fee18: 8_000 }, { fee18: 8_000 }],
    caddyCategories: [{ name: 'Standard', feePerRound: 1_500 }],
    sharedRoomFee: 10_000,
  });
  const golfer = await createGolfer({ name: 'Ayesha Khan', gender: 'female' });
  const roomMate = await createGolfer({ name: 'Sana Malik', gender: 'female' });
  await submitRegistration(roomMate, tour, { roomType: 'shared' });
  await submitRegistration(golfer, tour, {
    roomType: 'shared',
    stopChoices: tour.stops.map(({ id }) => ({
      stopId: id,
      holes: 18,
      caddyCategoryId: tour.caddyCategories[0]?.id,
    })),
  });
  const roomShare = await callApi(golfer, 'createRoomShare', {
    tourId: tour.id,
    body: { partnerId: roomMate.user.id },
  });
  await callApi(roomMate, 'acceptRoomShare', { requestId: roomShare.id });

  await openApp(page, golfer, `/tours/${tour.id}/summary`);
  await page.getByRole('button', { name: 'View invoice' }).click();

  await expect(page.getByRole('heading', { name: 'Invoice', exact: true })).toBeVisible();
  await expect(
    page.getByText(/^Estimated total\s*PKR 29,000$/).filter({ visible: true }),
  ).toBeVisible();
});

test('a prompt on the summary opens its tab of Match & Connect', async ({ page }) => {
  const tour = await createTour({ title: 'Prompt Classic' });
  const golfer = await createGolfer({ name: 'Ayesha Khan', gender: 'female' });
  await submitRegistration(golfer, tour, { roomType: 'shared' });
  await openApp(page, golfer);
  await openTourFromHome(page, tour.title);

  await page.getByRole('button', { name: 'No room-mate yet' }).click();

  await expect(page.getByRole('tab', { name: 'Rooms', selected: true })).toBeVisible();
});

test('a golfer changes the room from the summary, cancels and registers again', async ({
  page,
}) => {
  const tour = await createTour({ title: 'Second Thoughts Cup' });
  const golfer = await createGolfer();
  await submitRegistration(golfer, tour);
  await openApp(page, golfer, `/tours/${tour.id}/summary`);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Accommodation' }).click();
  await page.getByRole('radio', { name: 'Shared room' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'No room-mate yet' })).toBeVisible();

  await page.getByRole('button', { name: 'Cancel registration' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByRole('button', { name: 'Register again' }).click();
  await page.getByRole('checkbox', { name: 'I have read' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expectStep(page, 1);
});
