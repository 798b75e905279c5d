import { screen } from '@testing-library/react-native';

import type { TourDetails } from '@/lib/api/generated';
import { createApiError } from '@dev/api/errors';
import {
  buildRegistration,
  buildRegistrationState,
  buildStop,
  buildTour,
} from '@dev/api/fixtures/tours';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const path = '/tours/tour-1';
const draft = buildRegistrationState({ status: 'draft' });

function renderTour(overrides: Partial<TourDetails> = {}) {
  return renderApp({ path, handlers: { getTour: () => buildTour(overrides) } });
}

test('shows the deadline in Pakistan time', async () => {
  await renderTour({ registrationClosesAt: '2027-03-05T13:00:00Z' });

  expect(await screen.findByText('12–13 Mar 2027 · register by 5 Mar, 6:00 pm')).toBeOnTheScreen();
});

test('lists the fees of each stop', async () => {
  await renderTour();

  expect(await screen.findByLabelText('Fees at Islamabad Golf Club')).toHaveTextContent(
    /9 holes5,000.*18 holes8,000.*Cart3,000$/,
  );
});

test('shows a lunch note only where lunch is included', async () => {
  await renderTour({ stops: [buildStop(), buildStop({ id: 'stop-2', lunchIncluded: false })] });

  expect(await screen.findAllByText('Lunch: barbecue, 1 pm')).toHaveLength(1);
});

test.each([
  ['Register', {}, '/tours/tour-1/notes'],
  ['Join waitlist', { placesLeft: 0 }, '/tours/tour-1/notes'],
  ['Continue', { registration: draft }, '/tours/tour-1/register'],
  ['View tour summary', { registration: buildRegistrationState() }, '/tours/tour-1/summary'],
])('offers "%s" for a tour with %j', async (name, overrides, expectedPath) => {
  await renderTour(overrides);

  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
});

test('explains the waitlist of a full tour', async () => {
  await renderTour({ capacity: 80, placesLeft: 0 });

  expect(await screen.findByText(/Every place is taken/)).toBeOnTheScreen();
});

test.each([
  ['closed', 'Registration closed'],
  ['cancelled', 'Tour cancelled'],
] as const)('a %s tour has the contact number instead of Register', async (status, notice) => {
  await renderTour({ status });

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.getByText('+92 321 555 0142')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('discards a draft after confirmation', async () => {
  const app = await renderTour({ registration: draft });
  app.api.setHandlers({ cancelRegistration: () => buildRegistration({ status: 'cancelled' }) });

  await pressButton('Discard draft');
  await pressButton('Yes, discard it');

  expect(await screen.findByText('Draft discarded')).toBeOnTheScreen();
  expect(app.api.getRequests('cancelRegistration')).toEqual([{ tourId: 'tour-1' }]);
});

test('says that an unknown tour is not available', async () => {
  await renderApp({ path, handlers: { getTour: () => Promise.reject(createApiError(404)) } });

  expect(await screen.findByText('Tour not available')).toBeOnTheScreen();
});

test('Back leads to Home after a cold deep link', async () => {
  await renderTour();

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

test('shows a registered golfer their status instead of the deadline to register', async () => {
  await renderTour({ registration: buildRegistrationState() });

  expect(await screen.findByText('Registered')).toBeOnTheScreen();
  expect(screen.queryByText(/register by/)).toBeNull();
});
