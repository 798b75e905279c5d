import type { Page } from '@playwright/test';

import {
  callApi,
  createGolfer,
  createTour,
  expireDeadline,
  requestApi,
  startRegistration,
  submitRegistration,
} from './support/api';
import { expect, openApp, restartApp, test } from './support/app';
import { expectSaved, expectStep, getStopCard, goToNextStep } from './support/wizard';

const CHOICES = { departureCity: 'Lahore', transportMode: 'ownCar', roomType: 'single' } as const;

async function openDraftOffline(page: Page, title: string, currentStep: number) {
  const golfer = await createGolfer();
  const tour = await createTour({ title });
  await startRegistration(golfer, tour, { ...CHOICES, currentStep });
  await openApp(page, golfer);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expectStep(page, currentStep);
  await page.context().setOffline(true);
  return { golfer, tour };
}

/** Resolves when the stored state under `key` contains each of `fragments`. */
async function waitUntilStored(page: Page, key: string, fragments: string[]): Promise<void> {
  await page.waitForFunction(
    (stored) => stored.fragments.every((text) => localStorage.getItem(stored.key)?.includes(text)),
    { key, fragments },
  );
}

test('check 11: offline, the review step has a banner and a disabled Submit', async ({ page }) => {
  await openDraftOffline(page, 'Motorway Tour', 4);

  await goToNextStep(page);

  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await expect(page.getByText('You are offline. Your choices are saved')).toBeVisible();
  await expect(page.getByText('Connect to the internet to submit')).toBeVisible();
});

test('check 3 offline: edits survive a restart and sync on reconnect', async ({ page }) => {
  const { golfer, tour } = await openDraftOffline(page, 'Hill Course Tour', 2);
  const nineHoles = getStopCard(page, 1).getByRole('radio', { name: '9 holes' });
  await goToNextStep(page);
  await nineHoles.click();
  await waitUntilStored(page, 'persist:queue', ['9 holes']);

  await restartApp(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expectStep(page, 3);
  await expect(nineHoles).toBeChecked();
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await expectSaved(page);
  const registration = await callApi(golfer, 'getRegistration', { tourId: tour.id });
  expect(registration).toMatchObject({
    currentStep: 3,
    stopChoices: [{ holes: 9 }, { holes: 18 }],
  });
});

test('an edit that missed the deadline is reported on Home', async ({ page }) => {
  const { tour } = await openDraftOffline(page, 'Last Minute Tour', 4);
  await page.getByRole('radio', { name: 'Shared room' }).click();
  await page.getByRole('button', { name: 'Finish later' }).click();
  await expireDeadline(tour);

  await page.context().setOffline(false);

  await expect(page.getByRole('dialog')).toContainText('Accommodation: Shared room');
  await expect(page.getByRole('dialog')).toContainText('Registration closed');
});

test('a cold start in flight mode shows screens that were never opened', async ({ page }) => {
  const tour = await createTour({ title: 'Flight Mode Tour' });
  const golfer = await createGolfer();
  const friend = await createGolfer({ name: 'Sana Malik' });
  await submitRegistration(golfer, tour);
  const { inviteCode } = await callApi(golfer, 'createGroup', { tourId: tour.id });
  await callApi(friend, 'joinGroup', { code: inviteCode });
  await openApp(page, golfer);
  await waitUntilStored(page, 'persist:api', ['getTour(', 'getInvoice(', 'getGroup(']);
  await page.context().setOffline(true);

  const expectedTextByPath = {
    '/': tour.title,
    [`/tours/${tour.id}`]: tour.description,
    [`/tours/${tour.id}/summary`]: 'Islamabad Golf Club',
    [`/tours/${tour.id}/invoice`]: 'PKR 34,000',
    [`/tours/${tour.id}/group`]: 'Sana Malik',
  };
  for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
    await restartApp(page, path);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await expect(page.getByText(/You are offline\. Last updated/).last()).toBeVisible();
  }
});

test('Home for a golfer with three tours is compressed to under 10 KB', async () => {
  const golfer = await createGolfer();
  for (const title of ['First Small Tour', 'Second Small Tour', 'Third Small Tour']) {
    await submitRegistration(golfer, await createTour({ title }));
  }

  const { headers } = await requestApi(golfer, 'getHome', undefined);

  expect(headers.get('content-encoding')).toBe('gzip');
  expect(Number(headers.get('content-length') ?? Infinity)).toBeLessThan(10_000);
});
