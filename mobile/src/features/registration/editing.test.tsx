import { screen } from '@testing-library/react-native';

import { createApiError } from '@dev/api/errors';
import { pressControl, renderWizard, WIZARD_PATH } from '@dev/testing/renderWizard';

const registration = { status: 'submitted', currentStep: 5, roomType: 'shared' } as const;
const path = `${WIZARD_PATH}?step=4`;
const billEffect = { currentAmount: 29000, newAmount: 37000 };
const sana = {
  golfer: { id: 'user-sana', name: 'Sana Malik', clubName: '', handicap: 14 },
  phone: null,
  isMe: false,
};
const room = { roomShareId: 'share-1', roomMate: sana, cancellationEffect: billEffect };

function buildCar(isDriver: boolean) {
  return {
    car: {
      id: 'car-1',
      driverId: isDriver ? 'user-ayesha' : 'user-sana',
      seatsTotal: 3,
      totalCost: 12000,
      departureCity: 'Lahore',
      note: '',
    },
    seatId: 'seat-1',
    isDriver,
    shareAmount: 6000,
    freeSeatCount: 2,
    occupants: [{ ...sana, seatId: 'seat-2', isDriver: !isDriver }],
    cancellationEffect: billEffect,
    removalEffect: null,
  };
}

test('ends on the summary without submitting again', async () => {
  const { app } = await renderWizard({ registration, path });

  await pressControl('button', 'Done');

  expect(screen).toHavePathname('/tours/tour-1/summary');
  expect(app.api.getRequests('submitRegistration')).toEqual([]);
});

test('names the room-mate and sends nothing before the answer', async () => {
  const { app } = await renderWizard({ registration, path, summary: { room } });

  await pressControl('radio', /Single room/);

  expect(screen.getByText(/cancels your room share with Sana Malik/)).toBeOnTheScreen();
  expect(app.api.getRequests('updateRegistration')).toEqual([]);
});

test('keeps the choice when the golfer declines', async () => {
  await renderWizard({ registration, path, summary: { room } });

  await pressControl('radio', /Single room/);
  await pressControl('button', 'Keep it as it is');

  expect(screen.getByRole('radio', { name: /Shared room/ })).toBeChecked();
});

test('sends the id of the room share that the golfer agreed to cancel', async () => {
  const { app } = await renderWizard({ registration, path, summary: { room } });

  await pressControl('radio', /Single room/);
  await pressControl('button', 'Make the change');

  expect(app.api.getRequests('updateRegistration')).toEqual([
    {
      tourId: 'tour-1',
      sequenceNumber: expect.any(Number),
      body: { roomType: 'single', confirmedCancellationIds: ['share-1'] },
    },
  ]);
});

test.each([
  ['car-1', true],
  ['seat-1', false],
])('confirms %s when isDriver is %s', async (expectedId, isDriver) => {
  const { app } = await renderWizard({
    registration,
    path: `${WIZARD_PATH}?step=2`,
    summary: { car: buildCar(isDriver) },
  });

  await pressControl('radio', /Organiser transport/);
  await pressControl('button', 'Make the change');

  const [request] = app.api.getRequests('updateRegistration');
  expect(request?.body.confirmedCancellationIds).toEqual([expectedId]);
});

describe('with an arrangement that only the server knows', () => {
  const message = 'This cancels the room share with Sana Malik.';

  async function chooseSingleRoom() {
    const { app, server } = await renderWizard({ registration, path });
    const conflicts = [{ id: 'share-1', message }];
    app.api.setHandlers({
      updateRegistration: ({ body }) => {
        if (body.confirmedCancellationIds?.includes('share-1')) return server.applyPatch(body);
        throw createApiError(409, { code: 'arrangement_conflict', message, conflicts });
      },
    });
    await pressControl('radio', /Single room/);
    return server;
  }

  test('asks with the message of the server', async () => {
    const server = await chooseSingleRoom();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.registration.roomType).toBe('shared');
  });

  test('resends the edit once confirmed', async () => {
    const server = await chooseSingleRoom();

    await pressControl('button', 'Make the change');

    expect(server.registration.roomType).toBe('single');
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });
});
