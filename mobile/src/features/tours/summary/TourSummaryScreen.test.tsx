import { screen, userEvent } from '@testing-library/react-native';

import type { Summary } from '@/lib/api/generated';
import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildArrangedSummary } from '@dev/api/fixtures/arrangedSummary';
import { buildRegistration, buildSummary, buildTour } from '@dev/api/fixtures/tours';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const path = '/tours/tour-1/summary';
const unarranged = buildRegistration({ transportMode: 'needSeat', roomType: 'shared' });

function renderSummary(summary: Summary = buildSummary()) {
  return renderApp({ path, handlers: { getSummary: () => summary } });
}

describe('with everything arranged', () => {
  test.each([
    'From Lahore in Bilal’s car',
    'With Omar · PKR 4,000 each',
    'With Sana Malik',
    'With Sana · 2 of 4 players',
    'Islamabad Golf Club · 7:40 am',
    'With Hamza Sheikh',
  ])('shows "%s"', async (expected) => {
    await renderSummary(buildArrangedSummary());

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('has one call button for each number that the server revealed', async () => {
    await renderSummary(buildArrangedSummary());

    const buttons = await screen.findAllByRole('button', { name: /^Call / });

    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Call Bilal Ahmed',
      'Call Omar Raza',
      'Call Sana Malik',
      'Call the organiser',
    ]);
  });

  test('keeps the tee time after an offline restart', async () => {
    const app = await renderSummary(buildArrangedSummary());

    await app.setOnline(false);
    await app.restart(path);

    expect(await screen.findByText('7:40 am')).toBeOnTheScreen();
  });
});

test('shows the choices of each stop', async () => {
  await renderSummary();

  expect(await screen.findAllByText('18 holes · A class caddy')).toHaveLength(2);
});

test.each([
  ['Find a seat', 'tourId=tour-1&tab=carpool'],
  ['No room-mate yet', 'tourId=tour-1&tab=rooms'],
  ['Find a flight at Rawalpindi Golf Club', 'tourId=tour-1&tab=flights&stopId=stop-2'],
])('"%s" opens Connect with %s', async (name, expectedQuery) => {
  await renderSummary(buildSummary({ registration: unarranged }));

  await pressButton(name);

  expect(screen).toHavePathnameWithParams(`/connect?${expectedQuery}`);
});

test.each([
  ['Travel', 2],
  ['Golf', 3],
  ['Accommodation', 4],
])('Edit, then "%s" opens step %d of the wizard', async (topic, expectedStep) => {
  await renderSummary();

  await pressButton('Edit');
  await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${topic}`) }));

  expect(screen).toHavePathnameWithParams(`/tours/tour-1/register?step=${expectedStep}`);
});

test('"View invoice" opens the invoice', async () => {
  await renderSummary();

  await pressButton('View invoice');

  expect(screen).toHavePathname('/tours/tour-1/invoice');
});

test('has neither Edit nor prompts after the deadline', async () => {
  const tour = buildTour({ status: 'closed' });
  await renderSummary(buildSummary({ tour, registration: unarranged }));

  expect(await screen.findByText('Registration closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Find)/ })).toBeNull();
});

test('shows a waitlisted golfer their position instead of prompts', async () => {
  const registration = { ...unarranged, status: 'waitlisted', waitlistPosition: 3 } as const;
  await renderSummary(buildSummary({ registration }));

  expect(await screen.findByText('You are number 3 on the waitlist')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Find/ })).toBeNull();
});

test('shows older announcements on request', async () => {
  const announcements = ['Coach at 6 am', 'Welcome, all'].map((text) => ({
    id: text,
    text,
    createdAt: '2027-03-01T09:00:00+05:00',
  }));
  await renderSummary(buildSummary({ announcements }));
  expect(screen.queryByText('Welcome, all')).toBeNull();

  await pressButton('See all 2');

  expect(screen.getByText('Welcome, all')).toBeOnTheScreen();
});

test('sends a golfer with a draft back to the wizard', async () => {
  await renderSummary(buildSummary({ registration: buildRegistration({ status: 'draft' }) }));

  await pressButton('Continue');

  expect(screen).toHavePathname('/tours/tour-1/register');
});

test('sends a golfer without a registration to the tour', async () => {
  const error = createApiError(404, { code: 'registration_not_found' });
  await renderApp({ path, handlers: { getSummary: () => Promise.reject(error) } });

  await pressButton('View tour');

  expect(screen).toHavePathname('/tours/tour-1');
});

describe('cancelling', () => {
  test('names everyone who is affected', async () => {
    await renderSummary(buildArrangedSummary());

    await pressButton('Cancel registration');

    expect(screen.getByText('Bilal Ahmed and Omar Raza will pay more for the car.')).toBeVisible();
    expect(screen.getByText('Sana Malik will pay the single rate, PKR 18,000.')).toBeVisible();
    expect(screen.getByText('Hamza Sheikh will lose a flightmate.')).toBeVisible();
    expect(screen.getByText('You will leave your group with Sana Malik.')).toBeVisible();
  });

  test('sends nothing when the golfer keeps the registration', async () => {
    const app = await renderSummary();

    await pressButton('Cancel registration');
    await pressButton('Keep my registration');

    expect(app.api.getRequests('cancelRegistration')).toEqual([]);
  });

  test('offers to register again afterwards', async () => {
    const app = await renderSummary();
    const registration = buildRegistration({ status: 'cancelled' });
    app.api.setHandlers({
      cancelRegistration: () => registration,
      getSummary: () => buildSummary({ registration }),
    });

    await pressButton('Cancel registration');
    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('button', { name: 'Register again' })).toBeOnTheScreen();
  });

  test('keeps the confirmation open with the error after a timeout', async () => {
    const app = await renderSummary();
    app.api.setHandlers({ cancelRegistration: () => Promise.reject(createTimeoutError()) });

    await pressButton('Cancel registration');
    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Yes, cancel it' })).toBeEnabled();
  });

  test('is disabled while offline', async () => {
    const app = await renderSummary();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Cancel registration' })).toBeDisabled();
  });

  test('is not offered for a completed tour', async () => {
    await renderSummary(buildSummary({ tour: buildTour({ status: 'completed' }) }));

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel registration' })).toBeNull();
  });
});
