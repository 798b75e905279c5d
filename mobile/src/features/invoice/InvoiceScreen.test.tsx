import { screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import type { Invoice } from '@/lib/api/generated';
import { buildInvoice, buildInvoicePayment } from '@dev/api/fixtures/invoices';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderInvoice(overrides: Partial<Invoice> = {}) {
  const getInvoice = () => buildInvoice(overrides);
  return renderApp({ path: '/tours/tour-1/invoice', handlers: { getInvoice } });
}

/** Returns the accessible row that holds `label` and its value. */
async function findRow(label: string) {
  let element = (await screen.findByText(label)).parent;
  while (element && !element.props.accessible) element = element.parent;
  return element;
}

test('labels the server’s total as estimated', async () => {
  await renderInvoice({ totalAmount: 29000 });

  expect(await findRow('Estimated total')).toHaveTextContent(/PKR 29,000$/);
});

test('shows the amount of each stop', async () => {
  await renderInvoice();

  expect(await findRow('Rawalpindi Golf Club')).toHaveTextContent(/9,500$/);
});

test('separates what is due to the organiser and to the driver', async () => {
  await renderInvoice({ organiserAmount: 33000, carpoolAmount: 4000, carpoolDriverName: 'Bilal' });

  expect(await findRow('Due to the organiser')).toHaveTextContent(/PKR 33,000$/);
  expect(await findRow('Due to the driver')).toHaveTextContent(/PKR 4,000$/);
});

test.each([
  [17000, 'Balance', /PKR 17,000$/],
  [0, 'Balance', /Nothing to pay$/],
  [-3000, 'Refund due', /PKR 3,000$/],
])('shows a balance of %d under "%s"', async (balanceAmount, label, expected) => {
  await renderInvoice({ balanceAmount });

  expect(await findRow(label)).toHaveTextContent(expected);
});

test('lists a payment with its date, method and reference', async () => {
  await renderInvoice({ payments: [buildInvoicePayment({ reference: 'TX-88' })] });

  expect(await screen.findByText('Mon 1 Mar · JazzCash · TX-88')).toBeOnTheScreen();
});

test('marks a voided payment', async () => {
  await renderInvoice({ payments: [buildInvoicePayment({ voidedAt: '2027-03-02T09:00:00Z' })] });

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
});

test('copies the payment instructions', async () => {
  await renderInvoice({ paymentInstructions: 'JazzCash 0300 5550100' });

  await userEvent.press(await screen.findByRole('button', { name: 'Copy payment details' }));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('JazzCash 0300 5550100');
});

test('asks for no payment from a golfer without a place', async () => {
  await renderInvoice({ isPayable: false, balanceAmount: 0 });

  expect(await screen.findByText(/nothing to pay until you have a place/)).toBeOnTheScreen();
  expect(screen.queryByText('How to pay')).toBeNull();
});

test('keeps the payments of a cancelled registration', async () => {
  await renderInvoice({ lines: [], isPayable: false, payments: [buildInvoicePayment()] });

  expect(await screen.findByText('PKR 20,000 paid')).toBeOnTheScreen();
  expect(screen.queryByText('Estimated total')).toBeNull();
});

test('refers to the organiser when a balance has no payment instructions', async () => {
  await renderInvoice({ balanceAmount: 17000, paymentInstructions: '' });

  expect(await screen.findByText(/^Ask the organiser how to pay/)).toBeOnTheScreen();
});
