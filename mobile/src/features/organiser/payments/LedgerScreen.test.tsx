import { buildLedger, buildPayment } from '@dev/api/fixtures/operations';
import { pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

import type { Payment } from '@/lib/api/generated';

const ACCOUNT = { name: 'Ayesha Khan', paidAmount: 20_000, balanceAmount: 17_000 };
const VOIDED_PAYMENT = buildPayment({
  voidedAt: '2027-03-02T10:00:00+05:00',
  voidedByName: 'Hina Shah',
});

function openLedger(results: Payment[] = [buildPayment()]) {
  return renderAsOrganiser('/organiser/tours/tour-1/payments', {
    getOrganiserLedger: ({ userId }) => buildLedger({ results, account: userId ? ACCOUNT : null }),
    voidPayment: () => VOIDED_PAYMENT,
  });
}

test('an entry shows its date, method and who recorded it', async () => {
  await openLedger();

  expect(screen.getByText('1 Mar · JazzCash · by Kamran')).toBeOnTheScreen();
});

test('a refund is shown as a negative amount', async () => {
  await openLedger([buildPayment({ kind: 'refund', amount: 5000 })]);

  expect(screen.getByText('−5,000')).toBeOnTheScreen();
});

test('an entry is voided only after a confirmation that names the effect', async () => {
  const app = await openLedger();

  await pressControl(/Ayesha Khan/);
  await pressControl('Void this payment');
  expect(screen.getByText(/^Ayesha Khan’s balance goes up by PKR 20,000/)).toBeOnTheScreen();
  expect(app.api.getRequests('voidPayment')).toEqual([]);
  await pressControl('Yes, void it');

  expect(app.api.getRequests('voidPayment')).toEqual([{ paymentId: 'payment-1' }]);
});

test('a voided entry shows who voided it instead of the action', async () => {
  await openLedger([VOIDED_PAYMENT]);

  await pressControl(/Ayesha Khan/);

  expect(screen.getByText('Hina Shah')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void this payment' })).toBeNull();
});

test('an entry leads to its golfer’s balance', async () => {
  await openLedger();

  await pressControl(/Ayesha Khan/);
  await pressControl('This golfer’s payments');

  expect(screen.getByText('PKR 17,000')).toBeOnTheScreen();
});

test('an entry that two pages hold is listed once', async () => {
  const app = await renderAsOrganiser('/organiser/tours/tour-1/payments', {
    getOrganiserLedger: ({ page }) =>
      buildLedger({ results: [buildPayment()], nextPage: Number(page) === 1 ? 2 : null }),
  });

  await pressControl('Show more');

  expect(app.api.getRequests('getOrganiserLedger')).toHaveLength(2);
  expect(screen.getAllByText('Ayesha Khan')).toHaveLength(1);
});

test('an empty ledger leads to the unpaid golfers', async () => {
  const app = await openLedger([]);
  expect(screen.getByText('No payments yet')).toBeOnTheScreen();

  await pressControl('See who has to pay');

  expect(app.api.getRequests('listOrganiserRegistrations')).toMatchObject([{ filter: 'unpaid' }]);
});
