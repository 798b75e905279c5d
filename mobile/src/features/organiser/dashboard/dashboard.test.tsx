import { createApiError } from '@dev/api/errors';
import { buildDashboard } from '@dev/api/fixtures/operations';
import { buildOrganiserTour } from '@dev/api/fixtures/organiser';
import { buildTourTeeSheets } from '@dev/api/fixtures/teeSheets';
import type { Handlers } from '@dev/api/types';
import { pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

import type { Dashboard } from '@/lib/api/generated';

const HUB_PATH = '/organiser/tours/tour-1';
const COUNTS = buildDashboard().counts;

function openHub(overrides: Partial<Dashboard> = {}, handlers: Handlers = {}) {
  return renderAsOrganiser(HUB_PATH, {
    getOrganiserDashboard: () => buildDashboard(overrides),
    ...handlers,
  });
}

test('the dashboard is requested without waiting for the tour', async () => {
  const app = await openHub({}, { getOrganiserTour: () => new Promise(() => undefined) });

  expect(app.api.getRequests('getOrganiserDashboard')).toEqual([{ tourId: 'tour-1' }]);
});

test.each<[string, string, Partial<Dashboard>]>([
  ['2 unfinished drafts', 'draft', { counts: { ...COUNTS, draft: 2 } }],
  ['3 waiting for a place', 'waitlisted', { counts: { ...COUNTS, waitlisted: 3 }, placesLeft: 1 }],
  ['1 still needs a seat', 'needsSeat', { needsSeatCount: 1 }],
  ['5 still need a room-mate', 'needsRoomMate', { needsRoomMateCount: 5 }],
  ['4 unpaid balances', 'unpaid', { unpaidCount: 4 }],
  ['1 refund due', 'refundDue', { refundDueCount: 1 }],
])('"%s" opens the list with the filter %s', async (title, filter, overrides) => {
  const app = await openHub(overrides);

  await pressControl(new RegExp(title));

  expect(app.api.getRequests('listOrganiserRegistrations')).toMatchObject([{ filter }]);
});

test('golfers without a flight lead to the tee sheets', async () => {
  await openHub({ needsFlightCount: 18 }, { getOrganiserTeeSheets: () => buildTourTeeSheets() });

  await pressControl(/18 without a flight/);

  expect(screen).toHavePathname(`${HUB_PATH}/tee-sheets`);
});

test('the waitlist of a full tour needs no attention', async () => {
  await openHub({ counts: { ...COUNTS, waitlisted: 3 }, placesLeft: 0 });

  expect(screen.getByText('Nothing to chase')).toBeOnTheScreen();
});

test('a completed tour asks only about money', async () => {
  await openHub(
    { needsSeatCount: 2, unpaidCount: 1 },
    { getOrganiserTour: () => buildOrganiserTour({ status: 'completed' }) },
  );

  expect(screen.getByText('1 unpaid balance')).toBeOnTheScreen();
  expect(screen.queryByText(/need a seat/)).toBeNull();
});

test('a cancelled tour on which nobody paid has nothing to settle', async () => {
  await openHub(
    { paidAmount: 0 },
    { getOrganiserTour: () => buildOrganiserTour({ status: 'cancelled' }) },
  );

  expect(screen.getByText('Every balance is settled')).toBeOnTheScreen();
  expect(screen.queryByText('Collected')).toBeNull();
});

test('shows the amounts collected and outstanding', async () => {
  await openHub({ paidAmount: 120_000, unpaidAmount: 45_000 });

  expect(screen.getByText('PKR 120,000')).toBeOnTheScreen();
  expect(screen.getByText('PKR 45,000')).toBeOnTheScreen();
});

test('the course order follows the chosen stop', async () => {
  await openHub();

  await pressControl('2 · Rawalpindi', 'radio');

  expect(screen.getByText('Rawalpindi Golf Club')).toBeOnTheScreen();
  expect(screen.getByText('8')).toBeOnTheScreen();
});

test('figures that could not be refreshed are marked as out of date', async () => {
  const app = await openHub();
  app.api.setHandlers({ getOrganiserDashboard: () => Promise.reject(createApiError(500)) });

  await app.setOnline(false);
  await app.setOnline(true);

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
});

test('the menu stays usable when the dashboard fails', async () => {
  await openHub({}, { getOrganiserDashboard: () => Promise.reject(createApiError(500)) });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Registrations/ })).toBeEnabled();
});
