import { screen, userEvent } from '@testing-library/react-native';

import type { FlightMember } from '@/lib/api/generated';
import { createApiError } from '@dev/api/errors';
import {
  ayesha,
  bhurbanStop,
  buildFlightBoard,
  buildFlightmate,
  buildFlightOption,
  buildMyFlight,
  buildPendingRequest,
  buildRegisteredHome,
  closedTour,
  islamabadStop,
  omar,
  openTour,
  sana,
} from '@dev/api/fixtures/matches';
import { pressButton } from '@dev/testing/pressButton';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const member: FlightMember = {
  id: 'member-1',
  flightId: 'flight-1',
  userId: omar.id,
  status: 'requested',
};
const joinRequest = buildPendingRequest({
  matchType: 'flights',
  stop: islamabadStop,
  billEffect: null,
});

function renderFlights(board: Parameters<typeof buildFlightBoard>[0]) {
  return renderApp({
    path: '/connect?tab=flights',
    handlers: {
      getHome: () => buildRegisteredHome(),
      getFlightBoard: ({ stopId }) => buildFlightBoard(stopId ? { stopId } : board),
      createFlight: ({ body }) => ({ id: 'flight-1', stopId: body.stopId, creatorId: ayesha.id }),
      createFlightMember: () => member,
      acceptFlightMember: () => member,
      cancelFlightMember: () => member,
    },
  });
}

async function selectBhurban(): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: /Bhurban/ }));
  await advanceTime();
}

test('shows the handicap and holes of each player in an open flight', async () => {
  await renderFlights({ results: [buildFlightOption()] });

  expect(await screen.findByText('Handicap +2 · 18 holes')).toBeOnTheScreen();
});

test('asks to join an open flight', async () => {
  const app = await renderFlights({ results: [buildFlightOption()] });

  await pressButton('Request to play with Omar Raza');
  await pressButton('Send request');

  expect(app.api.getRequests('createFlightMember')).toEqual([
    { flightId: 'flight-omar', body: {} },
  ]);
});

test('invites a golfer to the user’s flight', async () => {
  const seeker = buildFlightOption({ kind: 'flightSeeker', flightId: 'flight-1', players: [] });
  const app = await renderFlights({ myFlight: buildMyFlight(), results: [seeker] });

  await pressButton('Invite Omar Raza to your flight');
  await pressButton('Send invitation');

  expect(app.api.getRequests('createFlightMember')).toEqual([
    { flightId: 'flight-1', body: { userId: omar.id } },
  ]);
});

test('lists only the flights of the selected stop', async () => {
  await renderFlights({ results: [buildFlightOption()] });

  await selectBhurban();

  expect(screen.getByText('No open flights at this stop')).toBeOnTheScreen();
});

test('starts a flight at the selected stop', async () => {
  const app = await renderFlights({});

  await selectBhurban();
  await pressButton('Start a flight');

  expect(app.api.getRequests('createFlight')).toEqual([
    { tourId: openTour.id, body: { stopId: bhurbanStop.id } },
  ]);
});

test('offers no new flight once registration is closed', async () => {
  await renderFlights({ tour: closedTour });

  expect(await screen.findByText('Registration closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start a flight' })).toBeNull();
});

test('accepts a request to join', async () => {
  const app = await renderFlights({ myFlight: buildMyFlight(), incoming: [joinRequest] });

  await pressButton('Accept Omar Raza');

  expect(app.api.getRequests('acceptFlightMember')).toEqual([{ requestId: joinRequest.id }]);
});

test('selects the stop of an accepted request', async () => {
  await renderFlights({ incoming: [{ ...joinRequest, stop: bhurbanStop }] });

  await pressButton('Accept Omar Raza');

  expect(screen.getByRole('radio', { name: /Bhurban/ })).toBeChecked();
});

test('cannot accept a request to join a full flight', async () => {
  await renderFlights({ myFlight: buildMyFlight({ openSpotCount: 0 }), incoming: [joinRequest] });

  expect(await screen.findByText('This flight is full.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept Omar Raza' })).toBeDisabled();
});

test('leaves a flight after naming who stays', async () => {
  const app = await renderFlights({ myFlight: buildMyFlight() });

  await pressButton('Flight options');
  await pressButton('Leave flight');
  expect(screen.getByText(/^Sana Malik will play Islamabad Golf Club/)).toBeOnTheScreen();
  await pressButton('Leave flight');

  expect(app.api.getRequests('cancelFlightMember')).toEqual([{ requestId: 'member-user-ayesha' }]);
});

test('treats leaving a flight that no longer exists as done', async () => {
  const app = await renderFlights({ myFlight: buildMyFlight() });
  const refusal = createApiError(404, { code: 'request_not_found', message: 'No such request.' });
  app.api.setHandlers({ cancelFlightMember: () => Promise.reject(refusal) });

  await pressButton('Flight options');
  await pressButton('Leave flight');
  await pressButton('Leave flight');

  expect(screen.getByText('You have left the flight.')).toBeOnTheScreen();
});

test('has no contact buttons for a flightmate whose number is hidden', async () => {
  const members = [buildFlightmate(ayesha), buildFlightmate(sana, { phone: null })];
  await renderFlights({ myFlight: buildMyFlight({ members }) });

  expect(await screen.findByText('Sana Malik')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call Sana Malik' })).toBeNull();
});
