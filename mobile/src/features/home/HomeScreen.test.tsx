import { screen, userEvent } from '@testing-library/react-native';

import type { Home } from '@/lib/api/generated';
import { createApiError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildHome, buildRegistrationState, buildTourCard } from '@dev/api/fixtures/tours';
import { renderApp } from '@dev/testing/renderApp';

const draft = buildRegistrationState({ status: 'draft', currentStep: 3 });

function renderHome(overrides: Partial<Home> = {}) {
  return renderApp({ handlers: { getHome: () => buildHome(overrides) } });
}

async function pressTourCard() {
  await userEvent.press(await screen.findByRole('button', { name: /Margalla Spring Tour/ }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-24T10:00:00+05:00') }));

test.each([
  ['2027-02-24T09:00:00+05:00', 'Welcome,'],
  ['2027-02-23T09:00:00+05:00', 'Welcome back,'],
])('greets an account created at %s with "%s"', async (createdAt, expected) => {
  await renderApp({ user: buildUser({ createdAt }) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('says so when there are no tours', async () => {
  await renderHome();

  expect(await screen.findByText('No upcoming tours')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await renderApp({ handlers: { getHome: () => new Promise(() => undefined) } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the tours after a server error', async () => {
  const app = await renderApp({ handlers: { getHome: () => Promise.reject(createApiError(500)) } });
  app.api.setHandlers({ getHome: () => buildHome({ tours: [buildTourCard()] }) });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Margalla Spring Tour')).toBeOnTheScreen();
});

test('keeps the tours under a banner while offline', async () => {
  const app = await renderHome({ tours: [buildTourCard()] });

  await app.setOnline(false);

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('Margalla Spring Tour')).toBeOnTheScreen();
});

test('the bell names the unread count and opens Notifications', async () => {
  await renderHome({ unreadNotificationCount: 3 });

  await userEvent.press(await screen.findByRole('button', { name: 'Notifications, 3 unread' }));

  expect(screen).toHavePathname('/notifications');
});

test('lists the golfer’s own tours before earlier ones', async () => {
  const ownTour = buildTourCard({ id: 'tour-2', title: 'Lahore Classic', registration: draft });
  await renderHome({ tours: [buildTourCard(), ownTour] });

  const texts = await screen.findAllByText(/^(Lahore Classic|More tours|Margalla Spring Tour)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Lahore Classic',
    'More tours',
    'Margalla Spring Tour',
  ]);
});

test('lists an open tour before an earlier closed one', async () => {
  const closedTour = buildTourCard({ id: 'tour-2', title: 'Lahore Classic', status: 'closed' });
  await renderHome({ tours: [closedTour, buildTourCard()] });

  const texts = await screen.findAllByText(/^(Lahore Classic|Margalla Spring Tour)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Margalla Spring Tour',
    'Lahore Classic',
  ]);
});

test('offers the invite code above the first tour', async () => {
  await renderHome({ tours: [buildTourCard()] });

  const texts = await screen.findAllByText(/^(I have an invite code|Margalla Spring Tour)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'I have an invite code',
    'Margalla Spring Tour',
  ]);
});

test('keeps Continue on a draft that follows another own tour', async () => {
  const registeredTour = buildTourCard({ registration: buildRegistrationState() });
  await renderHome({
    tours: [registeredTour, buildTourCard({ id: 'tour-2', registration: draft })],
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(screen).toHavePathname('/tours/tour-2/register');
});

describe('a tour card', () => {
  test.each([
    ['12–13 Mar · Islamabad, Rawalpindi', buildTourCard()],
    ['Open · closes in 9 days', buildTourCard()],
    ['1 place left', buildTourCard({ placesLeft: 1 })],
    ['Full · waitlist open', buildTourCard({ placesLeft: 0 })],
    ['Registration closed', buildTourCard({ status: 'closed' })],
    ['Starts in 16 days', buildTourCard({ registration: buildRegistrationState() })],
    [
      'Waitlisted',
      buildTourCard({ registration: buildRegistrationState({ status: 'waitlisted' }) }),
    ],
    ['Step 3 of 5', buildTourCard({ registration: draft })],
  ])('shows "%s"', async (expected, tour) => {
    await renderHome({ tours: [tour] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['/tours/tour-1', null],
    ['/tours/tour-1/summary', buildRegistrationState()],
    ['/tours/tour-1/notes', buildRegistrationState({ notesAcceptedAt: null })],
  ])('opens %s for the registration %j', async (expectedPath, registration) => {
    await renderHome({ tours: [buildTourCard({ registration })] });

    await pressTourCard();

    expect(screen).toHavePathname(expectedPath);
  });

  test('resumes a draft with Continue', async () => {
    await renderHome({ tours: [buildTourCard({ registration: draft })] });

    await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));

    expect(screen).toHavePathname('/tours/tour-1/register');
  });

  test('has no Continue after the deadline', async () => {
    await renderHome({ tours: [buildTourCard({ status: 'closed', registration: draft })] });

    await screen.findByText('Registration closed');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});
