import { readFile } from 'node:fs/promises';

import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  submitRegistration,
} from './support/api';
import { expect, openApp, test } from './support/app';
import { pickDate, pressButton, startStop } from './support/tourEditor';
import { getDateFromToday } from './support/tourInput';

test('acceptance check 2: a tour published in the editor appears on a golfer’s Home', async ({
  page,
}) => {
  await openApp(page, await createOrganiser());
  await page.getByRole('tab', { name: 'Organise' }).click();
  await pressButton(page, 'New tour');

  await page.getByLabel('Tour name').fill('Galiyat Hills Tour');
  await page.getByLabel('Important notes').fill('Soft spikes only.');
  await pressButton(page, 'Next');

  await pickDate(page, 'First day', getDateFromToday(10));
  await pressButton(page, 'Next');

  await startStop(page, 'Islamabad Golf Club');
  await page.getByLabel('18-hole fee').fill('Rs 8,000');
  await page.getByLabel('9-hole fee').fill('5000');
  await pressButton(page, 'Done');
  for (const courseName of ['Rawalpindi Golf Club', 'Chinar Golf Club', 'Piffer Golf Club']) {
    await startStop(page, courseName);
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Next');

  await pressButton(page, 'Add a caddy category');
  await page.getByLabel('Fee per round').fill('1,500');
  await page.getByLabel('Single rate').fill('18,000');
  await page.getByLabel('Shared rate, each').fill('10,000');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await expect(page.getByRole('button', { name: 'Close registration' })).toBeVisible();

  await openApp(page, await createGolfer());
  const card = page.getByRole('button', { name: /Galiyat Hills Tour/ });
  await expect(card).toContainText('Islamabad, Rawalpindi, Bhurban, Abbottabad');
  await card.click();
  await expect(page.getByText('PKR 30,000')).toBeVisible();
});

test('a fee change shows whom it affects, and tells them both totals', async ({ page }) => {
  const [tour, golfer] = [await createTour({ title: 'Fee Change Tour' }), await createGolfer()];
  await submitRegistration(golfer, tour);
  await openApp(page, await createOrganiser(), `/organiser/tours/${tour.id}/edit?section=fees`);

  await page.getByLabel('Single rate').fill('20,000');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'This affects 1 golfer' })).toBeVisible();
  await pressButton(page, 'Save and notify');
  await expect(page.getByText('Tour saved')).toBeVisible();

  const { results } = await callApi(golfer, 'listNotifications', {});
  expect(results[0]?.text).toContain('was PKR 34,000 and is now PKR 36,000');
});

test('an edit is combined with one that another organiser saved first', async ({ page }) => {
  const otherOrganiser = await createOrganiser();
  const { id: tourId, version } = await createTour({ title: 'Two Organisers Tour' });
  await openApp(page, await createOrganiser(), `/organiser/tours/${tourId}/edit`);
  await page.getByLabel('Description').fill('Now with a gala dinner.');
  await callApi(otherOrganiser, 'updateTour', { tourId, body: { version, capacity: 40 } });

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Combine with my changes');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Tour saved')).toBeVisible();

  expect(await callApi(otherOrganiser, 'getOrganiserTour', { tourId })).toMatchObject({
    description: 'Now with a gala dinner.',
    capacity: 40,
  });
});

test('a closed tour is duplicated as a draft on new dates', async ({ page }) => {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Yearly Tour' }, organiser);
  await openApp(page, organiser, `/organiser/tours/${tour.id}`);
  await pressButton(page, 'Close registration');
  await pressButton(page, 'Close now');

  await pressButton(page, 'Duplicate to new dates');
  await pickDate(page, 'New first day', getDateFromToday(90));
  await pressButton(page, 'Create the copy');
  await expect(page.getByText('Before you publish')).toBeVisible();

  const copyId = page.url().split('/').at(-1)!;
  expect(await callApi(organiser, 'getOrganiserTour', { tourId: copyId })).toMatchObject({
    status: 'draft',
    stops: [{ date: getDateFromToday(90) }, { date: getDateFromToday(91) }],
  });
});

test('the shared CSV file holds the golfer’s name and total', async ({ page }) => {
  const tour = await createTour({ title: 'Export Tour' });
  await submitRegistration(await createGolfer({ name: 'محمد علی' }), tour);
  await openApp(page, await createOrganiser(), `/organiser/tours/${tour.id}`);

  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/"محمد علی".*,34000,/);
});
