import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import type { TourTeeSheets } from '@/lib/api/generated';
import { createApiError, createUnreachableError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import {
  buildSheetFlight,
  buildSheetPlayer,
  buildTeeSheet,
  buildTourTeeSheets,
} from '@dev/api/fixtures/teeSheets';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const ROUTE = { path: '/organiser/tours/t1/tee-sheets', user: buildUser({ role: 'organiser' }) };
const STOP = { tourId: 't1', stopId: 'stop-1' };
const SECOND_SHEET = buildTeeSheet({
  stopId: 'stop-2',
  courseName: 'Bhurban Golf Club',
  city: 'Murree',
  flights: [buildSheetFlight(0, ['Farah Noor', 'Omar Raza'])],
});

/** Every edit answers with `editedOverview`, which later reads then return. */
async function renderSheets(
  overrides: Partial<TourTeeSheets> = {},
  editedOverview?: TourTeeSheets,
) {
  let overview = buildTourTeeSheets(overrides);
  const applyEdit = () => (overview = editedOverview ?? overview);
  const app = await renderApp({
    ...ROUTE,
    handlers: {
      getOrganiserTeeSheets: () => overview,
      moveGolfers: applyEdit,
      moveFlight: applyEdit,
      setTeeTimes: applyEdit,
      publishTeeSheets: applyEdit,
    },
  });
  await screen.findByRole('heading', { name: 'Islamabad Club' });
  return app;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

describe('reading', () => {
  test('a stop chip shows that stop’s flights', async () => {
    await renderSheets({ sheets: [buildTeeSheet(), SECOND_SHEET] });

    await userEvent.press(screen.getByRole('radio', { name: '2 · Murree' }));

    expect(screen.getByText('Farah Noor')).toBeOnTheScreen();
    expect(screen.queryByText('Zara Ali')).toBeNull();
  });

  test('a repeated pairing is named', async () => {
    const players = [buildSheetPlayer('Omar Raza', { repeatedFlightmateNames: ['Zara Ali'] })];
    await renderSheets({
      sheets: [buildTeeSheet({ flights: [buildSheetFlight(0, [], { players })] })],
    });

    expect(screen.getByText('Repeat with Zara')).toBeOnTheScreen();
  });

  test('a tour without golfers shows the empty state', async () => {
    await renderSheets({ sheets: [buildTeeSheet({ flights: [] })] });

    expect(screen.getByText('No golfers yet')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const getOrganiserTeeSheets = jest
      .fn(() => buildTourTeeSheets())
      .mockImplementationOnce(() => {
        throw createUnreachableError();
      });
    await renderApp({ ...ROUTE, handlers: { getOrganiserTeeSheets } });

    await pressButtons('Retry');

    expect(await screen.findByText('Omar Raza')).toBeOnTheScreen();
  });

  test('offline, the sheet stays visible and cannot be changed', async () => {
    const app = await renderSheets();

    await app.setOnline(false);

    expect(screen.getByText('Omar Raza')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Omar Raza' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('a completed tour is read-only', async () => {
    await renderSheets({ tourStatus: 'completed' });

    expect(screen.getByText(/This tour is over/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Omar Raza|Publish|First tee/ })).toBeNull();
  });
});

describe('moving', () => {
  test('tapping two golfers swaps them', async () => {
    const app = await renderSheets();

    await pressButtons('Omar Raza', 'Zara Ali');

    expect(await screen.findByText('Swapped Omar Raza and Zara Ali')).toBeOnTheScreen();
    const moves = [
      { userId: 'Omar Raza', fromFlightId: 'flight-0', toFlightId: 'flight-1' },
      { userId: 'Zara Ali', fromFlightId: 'flight-1', toFlightId: 'flight-0' },
    ];
    expect(app.api.getRequests('moveGolfers')).toEqual([{ ...STOP, body: { moves } }]);
  });

  test('tapping a flightmate selects them instead', async () => {
    await renderSheets();

    await pressButtons('Omar Raza', 'Sana Malik');

    expect(screen.getByRole('button', { name: /selected/ })).toHaveAccessibleName(/Sana Malik/);
  });

  test('a golfer without a flight moves into an open spot', async () => {
    const unplacedPlayers = [buildSheetPlayer('Farah Noor')];
    const app = await renderSheets({ sheets: [buildTeeSheet({ unplacedPlayers })] });

    await pressButtons(/Farah Noor/, 'Move here, to 7:10 am');

    await screen.findByText('Moved Farah Noor to 7:10 am');
    expect(app.api.getRequests('moveGolfers')[0]?.body.moves).toEqual([
      { userId: 'Farah Noor', fromFlightId: null, toFlightId: 'flight-1' },
    ]);
  });

  test('a golfer moves into a new flight', async () => {
    const app = await renderSheets();

    await pressButtons('Omar Raza', 'Other moves', /Move to a new flight/);

    await screen.findByText('Moved Omar Raza to a new flight');
    expect(app.api.getRequests('moveGolfers')[0]?.body.moves).toMatchObject([
      { userId: 'Omar Raza', toFlightId: expect.any(String), isNewFlight: true },
    ]);
  });

  test('tapping two tee times swaps the flights', async () => {
    const app = await renderSheets();

    await pressButtons(/7:10 am flight/, /7:00 am flight/);

    await screen.findByText('Swapped the 7:10 am and 7:00 am flights');
    expect(app.api.getRequests('moveFlight')).toEqual([
      { ...STOP, body: { flightId: 'flight-1', slotIndex: 0 } },
    ]);
  });

  test('a refused move says why', async () => {
    const app = await renderSheets();
    app.api.setHandlers({
      moveGolfers: () => {
        throw createApiError(409, { code: 'flight_full', message: 'This flight is full.' });
      },
    });

    await pressButtons('Omar Raza', /Move here/);

    expect(await screen.findByText('This flight is full.')).toBeOnTheScreen();
  });
});

describe('times and publishing', () => {
  test('the picked time and interval are saved', async () => {
    const app = await renderSheets();

    await pressButtons(/First tee 7:00 am/, 'First tee time: 7:00 am');
    await userEvent.clear(screen.getByLabelText('Time'));
    await userEvent.type(screen.getByLabelText('Time'), '06:45');
    await pressButtons('Done', 'Decrease interval', 'Save tee times');

    await screen.findByText('Tee times saved');
    expect(app.api.getRequests('setTeeTimes')).toEqual([
      { ...STOP, body: { firstTeeTime: '06:45', intervalMinutes: 9 } },
    ]);
  });

  test('refused times stay in the form with the reason', async () => {
    const app = await renderSheets();
    app.api.setHandlers({
      setTeeTimes: () => {
        throw createApiError(400, { code: 'invalid_input', message: 'Start earlier.' });
      },
    });

    await pressButtons(/First tee 7:00 am/, 'Increase interval', 'Save tee times');

    expect(await screen.findByText('Start earlier.')).toBeOnTheScreen();
    expect(screen.getByText('11')).toBeOnTheScreen();
  });

  test('several stops are published together', async () => {
    const app = await renderSheets({ sheets: [buildTeeSheet(), SECOND_SHEET] });

    await pressButtons('Publish');
    await userEvent.press(screen.getByRole('checkbox', { name: /Bhurban Golf Club/ }));
    await pressButtons('Publish 2 stops');

    await screen.findByText('2 tee sheets published');
    expect(app.api.getRequests('publishTeeSheets')[0]?.body.stopIds).toEqual(['stop-1', 'stop-2']);
  });

  test('publishing warns about golfers without a flight', async () => {
    const unplacedPlayers = [buildSheetPlayer('Farah Noor')];
    await renderSheets({ sheets: [buildTeeSheet({ unplacedPlayers })] });

    await pressButtons('Publish');

    expect(screen.getByText('1 golfer without a flight will get no tee time.')).toBeOnTheScreen();
  });

  test('a published sheet is shared as a WhatsApp message', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    const flights = [buildSheetFlight(0, ['محمد علی', 'Zara Ali'], { isPublished: true })];
    const sheets = [buildTeeSheet({ isPublished: true, flights })];
    await renderSheets({}, buildTourTeeSheets({ tourTitle: 'Pines & Peaks #2', sheets }));

    await pressButtons('Publish', 'Publish this stop', 'Share on WhatsApp');

    const text =
      '*Pines & Peaks #2: tee sheet*\nIslamabad Club · Fri 12 Mar\n\n*7:00 am* · 18 holes\nمحمد علی\nZara Ali';
    expect(Linking.openURL).toHaveBeenCalledWith(`https://wa.me/?text=${encodeURIComponent(text)}`);
  });
});
