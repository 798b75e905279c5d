import { screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { CarpoolBoard, CarSeat } from '@/lib/api/generated';
import { createApiError, createTimeoutError } from '@dev/api/errors';
import {
  buildCarpoolBoard,
  buildMatchOption,
  buildMyCar,
  buildPendingRequest,
  buildRegisteredHome,
  closedTour,
  omar,
  openTour,
} from '@dev/api/fixtures/matches';
import { pressButton } from '@dev/testing/pressButton';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const seat: CarSeat = { id: 'seat-1', carId: 'car-1', userId: omar.id, status: 'requested' };
const driverWithRequest = { myCar: buildMyCar(), incoming: [buildPendingRequest()] };

function renderCarpool(board: Partial<CarpoolBoard>) {
  return renderApp({
    path: '/connect',
    handlers: {
      getHome: () => buildRegisteredHome(),
      getCarpoolBoard: () => buildCarpoolBoard(board),
      getCarQuote: () => ({
        billEffect: { currentAmount: 0, newAmount: 12_000 },
        fullCarShareAmount: 3000,
      }),
      createCar: () => buildMyCar().car,
      updateCar: () => buildMyCar().car,
      createCarSeat: () => seat,
      acceptCarSeat: () => seat,
      declineCarSeat: () => seat,
      cancelCarSeat: () => seat,
    },
  });
}

describe('a request that awaits an answer', () => {
  test('shows its effect on the share', async () => {
    await renderCarpool(driverWithRequest);

    expect(
      await screen.findByText('Your share drops from PKR 6,000 to PKR 4,000'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Accept', 'acceptCarSeat'],
    ['Decline', 'declineCarSeat'],
  ] as const)('is answered by %s', async (label, endpointName) => {
    const app = await renderCarpool(driverWithRequest);

    await pressButton(`${label} Omar Raza`);

    expect(app.api.getRequests(endpointName)).toEqual([{ requestId: 'request-omar' }]);
  });

  test('gives haptic feedback when accepted', async () => {
    const playNotification = jest.spyOn(Haptics, 'notificationAsync').mockClear();
    await renderCarpool(driverWithRequest);

    await pressButton('Accept Omar Raza');

    expect(playNotification).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
  });

  test('gives way to the server’s message when it is stale', async () => {
    const app = await renderCarpool(driverWithRequest);
    await screen.findByText('Omar Raza');
    app.api.setHandlers({
      getCarpoolBoard: () => buildCarpoolBoard({ myCar: buildMyCar() }),
      acceptCarSeat: () => {
        throw createApiError(409, { message: 'This request was cancelled.' });
      },
    });

    await pressButton('Accept Omar Raza');

    expect(screen.getByText('This request was cancelled.')).toBeOnTheScreen();
    expect(screen.queryByText('Omar Raza')).toBeNull();
  });

  test('cannot be accepted into a full car', async () => {
    await renderCarpool({ ...driverWithRequest, myCar: buildMyCar({ freeSeatCount: 0 }) });

    expect(await screen.findByText('This car is full.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept Omar Raza' })).toBeDisabled();
  });

  test('can only be declined once registration is closed', async () => {
    await renderCarpool({ ...driverWithRequest, tour: closedTour });

    expect(await screen.findByRole('button', { name: 'Decline Omar Raza' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Accept Omar Raza' })).toBeNull();
  });
});

describe('a new request', () => {
  test('shows the effect on the bill before it is sent', async () => {
    const app = await renderCarpool({ results: [buildMatchOption()] });

    await pressButton('Request a seat from Omar Raza');

    expect(screen.getByRole('img', { name: 'Your transport will be PKR 4,000' })).toBeOnTheScreen();
    expect(app.api.getRequests('createCarSeat')).toEqual([]);
  });

  test('from a passenger names only the car', async () => {
    const app = await renderCarpool({ results: [buildMatchOption()] });

    await pressButton('Request a seat from Omar Raza');
    await pressButton('Send request');

    expect(app.api.getRequests('createCarSeat')).toEqual([{ carId: 'car-omar', body: {} }]);
  });

  test('from a driver names the golfer', async () => {
    const seeker = buildMatchOption({ kind: 'seatSeeker', carId: 'car-1', openSpotCount: null });
    const app = await renderCarpool({ myCar: buildMyCar(), results: [seeker] });

    await pressButton('Offer a seat to Omar Raza');
    await pressButton('Send offer');

    expect(app.api.getRequests('createCarSeat')).toEqual([
      { carId: 'car-1', body: { userId: omar.id } },
    ]);
  });

  test('can be sent again from its sheet after a timeout', async () => {
    const app = await renderCarpool({ results: [buildMatchOption()] });
    app.api.setHandlers({
      createCarSeat: () => {
        throw createTimeoutError();
      },
    });

    await pressButton('Request a seat from Omar Raza');
    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    expect(screen.getByRole('button', { name: 'Send request' })).toBeEnabled();
  });

  test('can be cancelled while it is pending', async () => {
    const app = await renderCarpool({ outgoing: [buildPendingRequest()] });

    await pressButton('Cancel request to Omar Raza');
    await userEvent.press(screen.getByText('Cancel request'));

    expect(app.api.getRequests('cancelCarSeat')).toEqual([{ requestId: 'request-omar' }]);
  });
});

describe('the user’s car', () => {
  test('offers call and WhatsApp for a companion', async () => {
    await renderCarpool({ myCar: buildMyCar() });

    expect(await screen.findByRole('button', { name: 'Call Sana Malik' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Message Sana Malik on WhatsApp' }),
    ).toBeOnTheScreen();
  });

  test('names the passengers before it is cancelled', async () => {
    await renderCarpool({ myCar: buildMyCar() });

    await pressButton('Car options');
    await pressButton('Cancel car');

    expect(screen.getByText(/^Sana Malik will have to find another way/)).toBeOnTheScreen();
  });

  test('loses a passenger after the driver has seen the new share', async () => {
    const app = await renderCarpool({ myCar: buildMyCar() });

    await pressButton('Car options');
    await pressButton('Remove Sana Malik');
    expect(
      screen.getByRole('img', { name: /rises from PKR 6,000 to PKR 12,000/ }),
    ).toBeOnTheScreen();
    await pressButton('Remove passenger');

    expect(app.api.getRequests('cancelCarSeat')).toEqual([{ requestId: 'seat-user-sana' }]);
  });

  test('can be left by a passenger after registration has closed', async () => {
    const app = await renderCarpool({ tour: closedTour, myCar: buildMyCar({ isDriver: false }) });

    await pressButton('Car options');
    await pressButton('Give up my seat');
    await pressButton('Give up seat');

    expect(app.api.getRequests('cancelCarSeat')).toEqual([{ requestId: 'seat-user-ayesha' }]);
  });
});

describe('the car form', () => {
  async function typeTotalCost(text: string): Promise<void> {
    await pressButton('List my car');
    await userEvent.type(await screen.findByLabelText('Total cost'), text);
    await advanceTime(500);
  }

  test('shows the server’s quote for the typed cost', async () => {
    const app = await renderCarpool({});

    await typeTotalCost('12000');

    expect(await screen.findByText('PKR 3,000 each when every seat is taken')).toBeOnTheScreen();
    expect(app.api.getRequests('getCarQuote').at(-1)).toMatchObject({ totalCost: 12_000 });
  });

  test('lists a car from the registration’s city and returns to the board', async () => {
    const app = await renderCarpool({});

    await typeTotalCost('Rs 12,000');
    await pressButton('List car');

    expect(app.api.getRequests('createCar')).toEqual([
      {
        tourId: openTour.id,
        body: { seatsTotal: 3, totalCost: 12_000, departureCity: 'Lahore', note: '' },
      },
    ]);
    expect(screen).toHavePathname('/connect');
  });

  test('refuses a cost with paisa', async () => {
    const app = await renderCarpool({});

    await typeTotalCost('12.5');
    await pressButton('List car');

    expect(screen.getByText('Enter whole rupees, without a decimal point')).toBeOnTheScreen();
    expect(app.api.getRequests('createCar')).toEqual([]);
  });

  test('stays open with its input when saving fails', async () => {
    const app = await renderCarpool({});
    app.api.setHandlers({
      createCar: () => {
        throw createTimeoutError();
      },
    });

    await typeTotalCost('9000');
    await pressButton('List car');

    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    expect(screen.getByLabelText('Total cost')).toHaveDisplayValue('9000');
  });

  test('edits the listed car', async () => {
    const app = await renderCarpool({ myCar: buildMyCar() });

    await pressButton('Car options');
    await pressButton(/Edit car/);
    await pressButton('Increase passenger seats');
    await pressButton('Save changes');

    expect(app.api.getRequests('updateCar')).toMatchObject([
      { carId: 'car-1', body: { seatsTotal: 4, totalCost: 12_000 } },
    ]);
  });
});
