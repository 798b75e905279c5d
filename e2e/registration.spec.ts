import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import {
  callApi,
  createGolfer,
  createOrganiser,
  createTour,
  startRegistration,
  submitRegistration,
} from './support/api';
import { expect, openApp, restartApp, test } from './support/app';
import { openTourFromHome } from './support/home';
import { readSignInCode } from './support/signInCodes';
import { expectSaved, expectStep, getStopCard, goToNextStep } from './support/wizard';

const MAX_TAP_COUNT = 12;

async function openWizardFromHome(page: Page, tourTitle: string): Promise<void> {
  await openTourFromHome(page, tourTitle);
  await page.getByRole('button', { name: 'Register', exact: true }).click();
  await page.getByRole('checkbox', { name: 'I have read' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expectStep(page, 1);
}

async function submitWizard(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('heading', { name: 'You are going' })).toBeVisible();
}

test('a new phone number goes from sign-in to a submitted registration', async ({ page }) => {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Potohar First Timers Tour' }, organiser);
  await openApp(page, null);
  await page.getByLabel('Mobile number').fill('0345 7650021');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(readSignInCode('+923457650021'));
  await page.getByLabel('Full name').fill('Hina Shah');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await openWizardFromHome(page, tour.title);
  await goToNextStep(page);
  await page.getByRole('button', { name: 'Departure city' }).click();
  await page.getByRole('button', { name: 'Lahore', exact: true }).click();
  await page.getByRole('radio', { name: 'Organiser transport' }).click();
  await goToNextStep(page);
  await getStopCard(page, 1).getByRole('radio', { name: 'Standard' }).click();
  await page.getByRole('button', { name: 'Use these choices for every stop' }).click();
  await expectAccessible(page);
  await goToNextStep(page);
  await page.getByRole('radio', { name: 'Single room' }).click();
  await goToNextStep(page);
  await expect(page.getByText('PKR 43,000')).toBeVisible();
  await submitWizard(page);

  const { results } = await callApi(organiser, 'listOrganiserRegistrations', { tourId: tour.id });
  expect(results).toMatchObject([{ status: 'submitted', totalAmount: 43_000 }]);
});

test('a returning golfer submits a four-stop tour in at most 12 taps', async ({ page }) => {
  const golfer = await createGolfer();
  const lastTour = await createTour({ title: 'Salt Range Winter Tour' });
  await submitRegistration(golfer, lastTour, { departureCity: 'Multan' });
  const tour = await createTour({ title: 'Four Courses Tour', stops: [{}, {}, {}, {}] });
  await openApp(page, golfer);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await openWizardFromHome(page, tour.title);
  for (const step of [2, 3, 4, 5]) {
    await goToNextStep(page);
    await expectStep(page, step);
  }
  await submitWizard(page);

  const registration = await callApi(golfer, 'getRegistration', { tourId: tour.id });
  expect(registration).toMatchObject({ status: 'submitted', departureCity: 'Multan' });
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('check 3: a draft reopens at step 3 with its choices', async ({ page }) => {
  const golfer = await createGolfer();
  const tour = await createTour({ title: 'Resumed Tour' });
  await startRegistration(golfer, tour, { currentStep: 2, departureCity: 'Lahore' });
  await openApp(page, golfer, `/tours/${tour.id}/register`);
  await page.getByRole('radio', { name: 'Own car' }).click();
  await goToNextStep(page);
  await getStopCard(page, 1).getByRole('radio', { name: '9 holes' }).click();
  await expectSaved(page);

  await restartApp(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expectStep(page, 3);
  await expect(getStopCard(page, 1).getByRole('radio', { name: '9 holes' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: 'Own car' })).toBeChecked();
});

test('check 4: a stop without lunch shows no lunch text', async ({ page }) => {
  const golfer = await createGolfer();
  const tour = await createTour({ title: 'One Lunch Tour' });
  await startRegistration(golfer, tour, { currentStep: 3 });

  await openApp(page, golfer, `/tours/${tour.id}/register`);

  await expect(getStopCard(page, 1)).toContainText('Lunch included');
  await expect(getStopCard(page, 2)).not.toContainText(/lunch/i);
});

test('a golfer accepts the notes and submits a draft that an organiser started', async ({
  page,
}) => {
  const organiser = await createOrganiser();
  const golfer = await createGolfer();
  await submitRegistration(golfer, await createTour({ title: 'Earlier Tour' }));
  const tour = await createTour({ title: 'Phoned In Tour' }, organiser);
  const { phone, name, gender } = golfer.user;
  await callApi(organiser, 'addGolfer', { tourId: tour.id, body: { phone, name, gender } });
  await openApp(page, golfer, `/tours/${tour.id}/register`);

  await page.getByRole('checkbox', { name: 'I have read' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  for (const step of [1, 2, 3, 4]) {
    await expectStep(page, step);
    await goToNextStep(page);
  }

  await submitWizard(page);
});
