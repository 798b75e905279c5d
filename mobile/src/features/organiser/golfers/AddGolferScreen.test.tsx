import { createUnreachableError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildRegistration, buildTour } from '@dev/api/fixtures/tours';
import type { Handlers } from '@dev/api/types';
import { fillField, pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

const TOUR_PATH = '/organiser/tours/tour-1';
const DRAFT = buildRegistration({ status: 'draft', currentStep: 1 });

async function submitForm(addGolfer: Handlers['addGolfer'], phone = '0300-1234567') {
  const app = await renderAsOrganiser(`${TOUR_PATH}/add-golfer`, {
    addGolfer,
    getGolferRegistration: () => ({ golfer: buildUser(), tour: buildTour(), registration: DRAFT }),
  });
  await fillField('Full name', ' Ayesha Khan ');
  await fillField('Mobile number', phone);
  await pressControl('Female', 'radio');
  await pressControl('Next');
  return app;
}

test('sends the name, the gender and the normalised number', async () => {
  const app = await submitForm(() => DRAFT);

  expect(app.api.getRequests('addGolfer')).toEqual([
    { tourId: 'tour-1', body: { name: 'Ayesha Khan', gender: 'female', phone: '+923001234567' } },
  ]);
});

test('a new golfer continues at the travel step', async () => {
  await submitForm(() => DRAFT);

  expect(await screen.findByText('How will Ayesha get there?')).toBeOnTheScreen();
});

test('a number that is already registered opens its registration', async () => {
  await submitForm(() => buildRegistration());

  expect(screen).toHavePathname(`${TOUR_PATH}/registrations/registration-1`);
});

test('refuses a landline', async () => {
  await submitForm(() => DRAFT, '042 35761234');

  expect(screen.getByText(/^Enter a Pakistani mobile number/)).toBeOnTheScreen();
});

test('a failed request keeps the typed text', async () => {
  await submitForm(() => Promise.reject(createUnreachableError()));

  expect(screen.getByText(/^We cannot reach Karwan/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('0300-1234567');
});
