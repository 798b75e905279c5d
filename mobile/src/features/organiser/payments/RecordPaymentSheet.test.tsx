import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildInvoice } from '@dev/api/fixtures/invoices';
import { buildPayment } from '@dev/api/fixtures/operations';
import { buildOrganiserRegistration } from '@dev/api/fixtures/organiser';
import {
  fillField,
  pickDate,
  pressControl,
  renderAsOrganiser,
} from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

import type { Invoice } from '@/lib/api/generated';

async function openSheet(invoice: Partial<Invoice> = {}) {
  const app = await renderAsOrganiser('/organiser/tours/tour-1/registrations/registration-1', {
    getOrganiserRegistration: () => buildOrganiserRegistration({ invoice: buildInvoice(invoice) }),
    recordPayment: () => buildPayment(),
  });
  await pressControl(/^Record a/);
  return app;
}

async function saveCashEntry(): Promise<void> {
  await pressControl('Cash', 'radio');
  await pressControl(/^Save/);
}

test('the amount starts as the balance', async () => {
  await openSheet({ paidAmount: 20_000, balanceAmount: 17_000 });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('17,000');
});

test('sends the amount, method, date and reference', async () => {
  const app = await openSheet();

  await fillField('Amount', 'Rs 1,20,000');
  await pressControl('JazzCash', 'radio');
  await pickDate('Received on', '2020-03-01');
  await fillField('Reference (optional)', ' TX-42 ');
  await pressControl('Save payment');

  expect(app.api.getRequests('recordPayment')).toEqual([
    {
      tourId: 'tour-1',
      body: {
        id: expect.any(String),
        userId: buildUser().id,
        kind: 'payment',
        amount: 120_000,
        method: 'jazzCash',
        date: '2020-03-01',
        reference: 'TX-42',
      },
    },
  ]);
});

test('a negative balance starts as a refund of it', async () => {
  const app = await openSheet({ paidAmount: 20_000, balanceAmount: -5000 });

  await saveCashEntry();

  expect(app.api.getRequests('recordPayment')).toMatchObject([
    { body: { kind: 'refund', amount: 5000 } },
  ]);
});

test('switching to a refund clears the prefilled balance', async () => {
  await openSheet({ paidAmount: 20_000, balanceAmount: 17_000 });

  await pressControl('Refund', 'tab');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test.each([
  ['0', 'Enter an amount above zero'],
  ['12.5', 'Enter whole rupees, without a decimal point'],
  ['-500', 'An amount cannot be negative'],
])('refuses the amount %s', async (amountText, expectedMessage) => {
  await openSheet();

  await fillField('Amount', amountText);
  await saveCashEntry();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses a future date', async () => {
  await openSheet();

  await pickDate('Received on', '2099-01-01');
  await saveCashEntry();

  expect(screen.getByText('Choose today or an earlier day')).toBeOnTheScreen();
});

test('requires a method', async () => {
  await openSheet();

  await pressControl('Save payment');

  expect(screen.getByText('Choose a method')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the request, although the balance changed', async () => {
  const app = await openSheet();
  const invoice = buildInvoice({ paidAmount: 37_000, balanceAmount: 0 });
  app.api.setHandlers({
    recordPayment: () => Promise.reject(createTimeoutError()),
    getOrganiserRegistration: () => buildOrganiserRegistration({ invoice }),
  });

  await saveCashEntry();
  await pressControl('Save payment');

  const [firstRequest, secondRequest] = app.api.getRequests('recordPayment');
  expect(secondRequest).toEqual(firstRequest);
  expect(secondRequest?.body.amount).toBe(37_000);
});

test('the next payment gets a new id', async () => {
  const app = await openSheet();

  await saveCashEntry();
  await pressControl('Record a payment');
  await saveCashEntry();

  const ids = app.api.getRequests('recordPayment').map(({ body }) => body.id);
  expect(new Set(ids).size).toBe(2);
});

test('shows the server’s refusal of an amount', async () => {
  const app = await openSheet();
  const fieldErrors = [{ field: 'amount', message: 'That is more than was paid.' }];
  app.api.setHandlers({
    recordPayment: () => Promise.reject(createApiError(400, { fieldErrors })),
  });

  await saveCashEntry();

  expect(screen.getByText('That is more than was paid.')).toBeOnTheScreen();
});

test('closing the sheet asks before it discards typed text', async () => {
  await openSheet();
  await fillField('Reference (optional)', 'TX-42');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Reference (optional)')).toHaveDisplayValue('TX-42');
});

test('cannot be saved while offline', async () => {
  const app = await openSheet();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Save payment' })).toBeDisabled();
});
