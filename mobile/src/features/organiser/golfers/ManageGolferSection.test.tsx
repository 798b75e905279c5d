import { createApiError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildInvoice } from '@dev/api/fixtures/invoices';
import { buildMatchOption, buildRoomMateOption } from '@dev/api/fixtures/matches';
import { buildOrganiserRegistration, buildOrganiserTour } from '@dev/api/fixtures/organiser';
import { buildRegistration, buildTour } from '@dev/api/fixtures/tours';
import { fillField, pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { advanceTime } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { OrganiserRegistration } from '@/lib/api/generated';

const AYESHA = buildUser();
const SANA = buildUser({ id: 'user-sana', name: 'Sana Malik' });
const SANAS_CAR = { id: 'car', driver: SANA, passengers: [AYESHA] };
const AYESHAS_CAR = { id: 'car', driver: AYESHA, passengers: [SANA] };
const GOLFER_ARGUMENTS = { tourId: 'tour-1', userId: AYESHA.id };

/** Opens a registration for a tour whose deadline has passed. */
function openRegistration(overrides: Partial<OrganiserRegistration> = {}) {
  const tour = buildTour({ status: 'closed' });
  return renderAsOrganiser('/organiser/tours/tour-1/registrations/registration-1', {
    getOrganiserRegistration: () => buildOrganiserRegistration({ tour, ...overrides }),
    listGolferCars: ({ search }) => ({
      results: search ? [] : [buildMatchOption()],
      nextOffset: null,
    }),
    listGolferRoomMates: () => ({ results: [buildRoomMateOption(SANA)], nextOffset: null }),
    assignGolferCar: () => null,
    assignGolferRoom: () => null,
    cancelGolferRegistration: () => buildRegistration({ status: 'cancelled' }),
    promoteGolferRegistration: () => buildRegistration(),
  });
}

test('seats the golfer in the chosen car', async () => {
  const app = await openRegistration();

  await pressControl('Seat in a car');
  await pressControl(/Omar Raza/);
  await pressControl('Give the seat');

  expect(app.api.getRequests('assignGolferCar')).toEqual([
    { tourId: 'tour-1', body: { userId: AYESHA.id, carId: 'car-omar' } },
  ]);
});

test('cars are searched on the server', async () => {
  await openRegistration();
  await pressControl('Seat in a car');

  await fillField('Search by driver', 'Zain');
  await advanceTime(500);

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

test('takes a passenger out of the car', async () => {
  const app = await openRegistration({ car: SANAS_CAR });

  await pressControl('Take out of the car');
  await pressControl('Yes, take it away');

  expect(app.api.getRequests('assignGolferCar')).toMatchObject([{ body: { carId: null } }]);
});

test('a driver has no seat action', async () => {
  await openRegistration({ car: AYESHAS_CAR });

  expect(screen.queryByRole('button', { name: /Seat in a car|Take out of the car/ })).toBeNull();
});

test('pairs the golfer with the chosen room-mate', async () => {
  const app = await openRegistration();

  await pressControl('Pair with a room-mate');
  await pressControl(/Sana Malik/);
  await pressControl('Pair them');

  expect(app.api.getRequests('assignGolferRoom')).toEqual([
    { tourId: 'tour-1', body: { userId: AYESHA.id, partnerId: SANA.id } },
  ]);
});

test('ends a room share', async () => {
  const app = await openRegistration({ roomMate: SANA });

  await pressControl('End the room share');
  await pressControl('Yes, end it');

  expect(app.api.getRequests('assignGolferRoom')).toMatchObject([{ body: { partnerId: null } }]);
});

test('cancels the registration after a confirmation', async () => {
  const app = await openRegistration();

  await pressControl('Cancel registration');
  expect(app.api.getRequests('cancelGolferRegistration')).toEqual([]);
  await pressControl('Yes, cancel it');

  expect(app.api.getRequests('cancelGolferRegistration')).toEqual([GOLFER_ARGUMENTS]);
});

test.each<[string, Partial<OrganiserRegistration>]>([
  ['Sana Malik goes back to the single rate.', { roomMate: SANA }],
  ['The car share goes up for Sana Malik.', { car: SANAS_CAR }],
  ['Their car is cancelled, which leaves Sana Malik without a seat.', { car: AYESHAS_CAR }],
  ['The PKR 5,000 paid shows as a refund due.', { invoice: buildInvoice({ paidAmount: 5000 }) }],
])('the cancellation warns "%s"', async (expectedText, overrides) => {
  await openRegistration(overrides);

  await pressControl('Cancel registration');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('promotes a waitlisted golfer', async () => {
  const app = await openRegistration({ status: 'waitlisted', waitlistPosition: 1 });

  await pressControl('Give a place');
  await pressControl('Yes, give the place');

  expect(app.api.getRequests('promoteGolferRegistration')).toEqual([GOLFER_ARGUMENTS]);
});

test('on a full tour, a waitlisted golfer’s screen leads to the number of places', async () => {
  await renderAsOrganiser('/organiser/tours/tour-1/registrations/registration-1', {
    getOrganiserRegistration: () => buildOrganiserRegistration({ status: 'waitlisted' }),
    getOrganiserTour: () => buildOrganiserTour({ placesLeft: 0 }),
  });

  await pressControl('Add more places');

  expect(screen.getByLabelText('Number of places')).toBeOnTheScreen();
});

test('a refused promotion shows the server’s reason', async () => {
  const app = await openRegistration({ status: 'waitlisted', waitlistPosition: 1 });
  const error = createApiError(409, { message: 'The tour is full.' });
  app.api.setHandlers({ promoteGolferRegistration: () => Promise.reject(error) });

  await pressControl('Give a place');
  await pressControl('Yes, give the place');

  expect(screen.getByText('The tour is full.')).toBeOnTheScreen();
});

test.each<[string, Partial<OrganiserRegistration>]>([
  ['a cancelled registration', { status: 'cancelled' }],
  ['a completed tour', { tour: buildTour({ status: 'completed' }) }],
])('%s allows only payments', async (_description, overrides) => {
  await openRegistration(overrides);

  expect(screen.getByRole('button', { name: 'Record a payment' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Change choices|Cancel registration/ })).toBeNull();
});
