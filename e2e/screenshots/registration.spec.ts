import type { Page } from '@playwright/test';

import {
  callApi,
  createGolfer,
  createTour,
  expireDeadline,
  startRegistration,
  submitRegistration,
  type Session,
} from '../support/api';
import { expect, openApp, test } from '../support/app';
import { captureQueryStates, captureScreen, failRequests } from '../support/screenshots';
import type { TourOverrides } from '../support/tourInput';
import { expectSaved, expectStep, getStopCard, goToNextStep } from '../support/wizard';

const CHOICES = { departureCity: 'Lahore', transportMode: 'needSeat', roomType: 'shared' } as const;

function getWizardPath(tour: { id: string }): string {
  return `/tours/${tour.id}/register`;
}

async function openDraft(page: Page, currentStep: number, tourOverrides: TourOverrides = {}) {
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  const tour = await createTour(tourOverrides);
  await startRegistration(golfer, tour, { ...CHOICES, currentStep });
  await openApp(page, golfer, getWizardPath(tour));
  await expectStep(page, currentStep);
  return { golfer, tour };
}

async function shareRoom(tourId: string, golfer: Session, roomMate: Session): Promise<void> {
  const body = { partnerId: roomMate.user.id };
  const { id: requestId } = await callApi(golfer, 'createRoomShare', { tourId, body });
  await callApi(roomMate, 'acceptRoomShare', { requestId });
}

test('the five steps', async ({ page }) => {
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  const tour = await createTour({ stops: [{}, {}, {}] });
  await startRegistration(golfer, tour);
  await openApp(page, golfer, getWizardPath(tour));
  await expectStep(page, 1);
  await captureScreen(page, '1-mode');

  await page.getByRole('radio', { name: 'Create a group' }).click();
  await expect(page.getByRole('button', { name: 'Invite friends' })).toBeVisible();
  await captureScreen(page, '1-mode-group');

  await goToNextStep(page);
  await goToNextStep(page);
  await captureScreen(page, '2-travel-missing');

  await page.getByRole('button', { name: 'Departure city' }).click();
  await page.getByRole('button', { name: 'Lahore', exact: true }).click();
  await page.getByRole('radio', { name: 'Seat needed' }).click();
  await captureScreen(page, '2-travel');

  await goToNextStep(page);
  await getStopCard(page, 1).getByRole('radio', { name: 'Standard' }).click();
  await getStopCard(page, 1).getByRole('radio', { name: 'Trolley' }).click();
  await expectSaved(page);
  await captureScreen(page, '3-play');

  await goToNextStep(page);
  await page.getByRole('radio', { name: 'Shared room' }).click();
  await captureScreen(page, '4-room');

  await goToNextStep(page);
  await captureScreen(page, '5-review');
  await captureScreen(page, '5-review-end', { scrollToEnd: true });

  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('You are going')).toBeVisible();
  await captureScreen(page, '6-confirmation');
});

test('an invitee', async ({ page }) => {
  const tour = await createTour();
  const leader = await createGolfer({ name: 'Sahibzada Muhammad Jahangir Khan Tareen' });
  const golfer = await createGolfer({ name: 'محمد علی' });
  await startRegistration(leader, tour);
  const { inviteCode } = await callApi(leader, 'createGroup', { tourId: tour.id });
  await callApi(golfer, 'joinGroup', { code: inviteCode });
  await startRegistration(golfer, tour);
  await openApp(page, golfer, getWizardPath(tour));
  await expectStep(page, 1);
  await captureScreen(page, 'invitee');

  await page.getByRole('radio', { name: 'Individual' }).click();
  await captureScreen(page, 'invitee-leave');
  await captureQueryStates(page, golfer, getWizardPath(tour), 'mode');
});

test('twelve stops and a seven-digit total', async ({ page }) => {
  const stop = { courseName: 'Defence Authority Country and Golf Club', fee18: 125_000 };
  await openDraft(page, 3, {
    stops: Array.from({ length: 12 }, () => stop),
    caddyCategories: ['Professional', 'Senior', 'Junior'].map((name) => ({
      name,
      feePerRound: 12_500,
    })),
  });
  await captureScreen(page, 'long-play');

  const instructions = 'Please keep left-handed hire clubs ready. '.repeat(8);
  await getStopCard(page, 12).getByLabel('Special instructions').fill(instructions);
  await goToNextStep(page);
  await captureScreen(page, 'long-instructions', { scrollToEnd: true });
});

test('offline, then refused', async ({ page }) => {
  const { tour } = await openDraft(page, 3);
  await page.context().setOffline(true);
  await getStopCard(page, 1).getByRole('radio', { name: '9 holes' }).click();
  await getStopCard(page, 1).getByRole('radio', { name: 'Cart' }).click();
  await captureScreen(page, 'offline-play');

  await goToNextStep(page);
  await goToNextStep(page);
  await captureScreen(page, 'offline-review');

  await expireDeadline(tour);
  await page.context().setOffline(false);
  await expect(page.getByText('2 changes were not saved')).toBeVisible();
  await captureScreen(page, 'refused');

  await page.getByRole('button', { name: 'OK' }).click();
  await captureScreen(page, 'closed-review');

  await page.getByRole('button', { name: 'Golf' }).click();
  await captureScreen(page, 'closed-play');
});

test('an unreachable server', async ({ page }) => {
  await openDraft(page, 4, { stops: [{}] });
  await failRequests(page);
  await goToNextStep(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'unreachable');

  await page.getByRole('button', { name: 'Finish later' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'unsynced-sign-out');
});

test('the waitlist', async ({ page }) => {
  const { tour } = await openDraft(page, 5, { capacity: 1 });
  await submitRegistration(await createGolfer(), tour);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText(/on the waitlist/)).toBeVisible();
  await captureScreen(page, 'waitlisted');
});

test('an edit that cancels a room share', async ({ page }) => {
  const tour = await createTour();
  const golfer = await createGolfer({ name: 'Ayesha Khan', gender: 'female' });
  const roomMate = await createGolfer({ name: 'Sana Malik', gender: 'female' });
  await submitRegistration(golfer, tour, CHOICES);
  await submitRegistration(roomMate, tour, CHOICES);
  await openApp(page, golfer, `${getWizardPath(tour)}?step=4`);
  await expect(page.getByRole('heading', { name: 'Choose your room' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Single room' }).click();
  await shareRoom(tour.id, golfer, roomMate);
  await page.context().setOffline(false);
  await expect(page.getByText('Confirm this change')).toBeVisible();
  await captureScreen(page, 'conflict-on-replay');

  await page.getByRole('button', { name: 'Keep it as it is' }).click();
  await page.getByRole('radio', { name: 'Single room' }).click();
  await captureScreen(page, 'conflict');
});

test('no registration', async ({ page }) => {
  await openApp(page, await createGolfer(), getWizardPath(await createTour()));
  await expect(page.getByText('You are not registered')).toBeVisible();
  await captureScreen(page, 'not-registered');
});
