import { screen } from '@testing-library/react-native';

import type { MatchOption } from '@/lib/api/generated';
import {
  ayesha,
  buildFlightOption,
  buildMatchOption,
  buildRegisteredHome,
  buildRoomMateOption,
  openTour,
} from '@dev/api/fixtures/matches';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

function renderHome(options: MatchOption[]) {
  const suggestions = [{ tourId: openTour.id, tourTitle: openTour.title, options }];
  return renderApp({
    handlers: {
      getHome: () => buildRegisteredHome({ suggestions }),
      createCarSeat: ({ carId }) => ({
        id: 'seat-1',
        carId,
        userId: ayesha.id,
        status: 'requested',
      }),
    },
  });
}

test('gives each suggestion its reason', async () => {
  await renderHome([buildMatchOption(), buildRoomMateOption(), buildFlightOption()]);

  expect(await screen.findByText('Also from Lahore · 2 seats free')).toBeOnTheScreen();
  expect(screen.getByText('Same club')).toBeOnTheScreen();
  expect(screen.getByText('Islamabad Golf Club · Also 18 holes')).toBeOnTheScreen();
});

test('shows the price of a seat and the saving of a room', async () => {
  await renderHome([buildMatchOption(), buildRoomMateOption()]);

  expect(await screen.findByText('PKR 4,000')).toBeOnTheScreen();
  expect(screen.getByText('Save PKR 8,000')).toBeOnTheScreen();
});

test('sends a request with one tap', async () => {
  const app = await renderHome([buildMatchOption()]);

  await pressButton('Request a seat from Omar Raza');

  expect(app.api.getRequests('createCarSeat')).toEqual([{ carId: 'car-omar', body: {} }]);
  expect(screen.getByText('Request sent to Omar Raza.')).toBeOnTheScreen();
});

test('opens the board of the first suggestion from See all', async () => {
  await renderHome([buildRoomMateOption()]);

  await pressButton('See all');

  expect(await screen.findByRole('tab', { name: 'Rooms' })).toBeSelected();
});
