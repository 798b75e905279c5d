import { callApi, createGolfer, submitRegistration } from '../support/api';
import { expect, openApp, test } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { getDateFromToday } from '../support/tourInput';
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

test('payments, and the refund due after a cancellation', async ({ page }) => {
  const { organiser, tour, golfer } = await createArrangedRegistration();
  const tourId = tour.id;
  const voidedPaymentId = crypto.randomUUID();
  const payment = { userId: golfer.user.id, kind: 'payment', date: getDateFromToday(-1) } as const;
  await callApi(organiser, 'recordPayment', {
    tourId,
    body: {
      ...payment,
      id: crypto.randomUUID(),
      amount: 20_000,
      method: 'jazzCash',
      reference: 'TX-4821',
    },
  });
  await callApi(organiser, 'recordPayment', {
    tourId,
    body: { ...payment, id: voidedPaymentId, amount: 2_000, method: 'cash' },
  });
  await callApi(organiser, 'voidPayment', { paymentId: voidedPaymentId });
  await openApp(page, golfer, `/tours/${tourId}/invoice`);
  await expect(page.getByText('Voided')).toBeVisible();
  await captureScreen(page, 'invoice-payments', { scrollToEnd: true });

  await callApi(golfer, 'cancelRegistration', { tourId });
  await openApp(page, golfer, `/tours/${tourId}/invoice`);
  await expect(page.getByText('Refund due')).toBeVisible();
  await captureScreen(page, 'invoice-refund-due');
});

test('long names and a large total', async ({ page }) => {
  const tour = await createLongTour();
  const golfer = await createGolfer();
  await submitRegistration(golfer, tour);
  await openApp(page, golfer, `/tours/${tour.id}/invoice`);
  await expect(page.getByText('Due to the organiser')).toBeVisible();
  await captureScreen(page, 'invoice-long', { scrollToEnd: true });
});
