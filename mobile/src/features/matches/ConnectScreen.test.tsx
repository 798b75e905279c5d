import { screen, userEvent } from '@testing-library/react-native';

import type { Home } from '@/lib/api/generated';
import { createApiError } from '@dev/api/errors';
import {
  buildCarpoolBoard,
  buildMatchOption,
  buildRegisteredHome,
  openTour,
} from '@dev/api/fixtures/matches';
import { buildHome, buildRegistrationState, buildTourCard } from '@dev/api/fixtures/tours';
import { pressButton } from '@dev/testing/pressButton';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const submitted = buildRegistrationState({ status: 'submitted' });
const twoTourHome = buildHome({
  tours: [
    buildTourCard({ ...openTour, registration: submitted }),
    buildTourCard({ id: 'tour-lahore', title: 'Lahore Classic', registration: submitted }),
  ],
  pendingRequests: [
    { tourId: openTour.id, matchType: 'rooms' },
    { tourId: 'tour-lahore', matchType: 'carpool' },
    { tourId: 'tour-lahore', matchType: 'flights' },
  ],
});

function renderConnect(home: Home, { path = '/connect', handlers = {} } = {}) {
  return renderApp({ path, handlers: { getHome: () => home, ...handlers } });
}

test('sends a golfer without a tour to Home', async () => {
  await renderConnect(buildHome());

  await pressButton('Browse tours');

  expect(screen).toHavePathname('/');
});

test.each([
  ['draft', 'Finish registering first'],
  ['waitlisted', 'You are on the waitlist'],
] as const)(
  'tells a golfer with a %s registration why there are no matches',
  async (status, title) => {
    const registration = buildRegistrationState({ status });
    await renderConnect(buildHome({ tours: [buildTourCard({ registration })] }));

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('counts the requests of the selected tour on its tabs', async () => {
  await renderConnect(twoTourHome);

  expect(await screen.findByRole('tab', { name: 'Rooms, 1 waiting' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Carpool, 1 waiting' })).toBeNull();
});

test('loads the board of the tour chosen in the switcher', async () => {
  const app = await renderConnect(twoTourHome);

  await pressButton(/Change tour/);
  await userEvent.press(screen.getByRole('radio', { name: /Lahore Classic.*2 requests waiting/ }));
  await advanceTime();

  expect(app.api.getRequests('getCarpoolBoard').at(-1)).toMatchObject({ tourId: 'tour-lahore' });
});

test('opens the tour and tab of a link', async () => {
  const app = await renderConnect(twoTourHome, { path: '/connect?tourId=tour-lahore&tab=rooms' });

  expect(await screen.findByText('No room-mate')).toBeOnTheScreen();
  expect(app.api.getRequests('getRoomBoard').at(-1)).toMatchObject({ tourId: 'tour-lahore' });
});

test('says so when a link names a tour without a place', async () => {
  await renderConnect(buildRegisteredHome(), { path: '/connect?tourId=tour-cancelled' });

  expect(await screen.findByText(/That tour is over, or you have no place/)).toBeOnTheScreen();
});

test('says so when a link names a tour and the user has no other', async () => {
  await renderConnect(buildHome(), { path: '/connect?tourId=tour-cancelled' });

  expect(await screen.findByText(/That tour is over, or you have no place/)).toBeOnTheScreen();
});

test('loads the board on Retry after an error', async () => {
  const getCarpoolBoard = () => {
    throw createApiError(500, { message: 'Karwan has a problem.' });
  };
  const app = await renderConnect(buildRegisteredHome(), { handlers: { getCarpoolBoard } });
  await screen.findByText('Karwan has a problem.');
  app.api.setHandlers({ getCarpoolBoard: () => buildCarpoolBoard() });

  await pressButton('Retry');

  expect(screen.getByText('No free seats right now')).toBeOnTheScreen();
});

test('shows the stored board with disabled actions after an offline restart', async () => {
  const getCarpoolBoard = () => buildCarpoolBoard({ results: [buildMatchOption()] });
  const app = await renderConnect(buildRegisteredHome(), { handlers: { getCarpoolBoard } });
  await screen.findByText('Omar Raza');

  await app.setOnline(false);
  await app.restart('/connect');

  expect(
    await screen.findByRole('button', { name: 'Request a seat from Omar Raza' }),
  ).toBeDisabled();
  expect(screen.getByText('Reconnect to send, answer or cancel.')).toBeOnTheScreen();
});
