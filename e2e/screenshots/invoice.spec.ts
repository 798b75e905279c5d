import { createGolfer, submitRegistration } from '../support/api';
import { expect, openApp, test } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createArrangedRegistration, createLongTour } from './tourScenarios';

test('an invoice with a carpool share', async ({ page }) => {
  const { tour, golfer } = await createArrangedRegistration();
  const invoicePath = `/tours/${tour.id}/invoice`;
  await openApp(page, golfer, invoicePath);
  await expect(page.getByText('Due to the driver')).toBeVisible();
  await captureScreen(page, 'invoice');
  await captureScreen(page, 'invoice-end', { scrollToEnd: true });

  await captureQueryStates(page, golfer, invoicePath, 'invoice');
});

test('long names and a large total', async ({ page }) => {
  const tour = await createLongTour();
  const golfer = await createGolfer();
  await submitRegistration(golfer, tour);
  await openApp(page, golfer, `/tours/${tour.id}/invoice`);
  await expect(page.getByText('Due to the organiser')).toBeVisible();
  await captureScreen(page, 'invoice-long', { scrollToEnd: true });
});
