import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildRegistration, buildTour } from '@dev/api/fixtures/tours';
import { pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen, userEvent } from '@testing-library/react-native';

import type { Registration } from '@/lib/api/generated';
import { applyChanges } from '@/lib/sync/changes';

const GOLFER = buildUser();
const DETAIL_PATH = '/organiser/tours/tour-1/registrations/registration-1';
const CONFLICT = { id: 'seat-1', message: 'This cancels the seat in Omar Raza’s car.' };

/** Opens the wizard for a tour whose deadline has passed. */
function openWizard(overrides: Partial<Registration> = {}) {
  let registration = buildRegistration({ transportMode: 'needSeat', ...overrides });
  const tour = buildTour({ status: 'closed' });

  return renderAsOrganiser(`/organiser/tours/tour-1/golfers/${GOLFER.id}/edit`, {
    getGolferRegistration: () => ({ golfer: GOLFER, tour, registration }),
    updateGolferRegistration: ({ body }) => (registration = applyChanges(registration, body)),
    submitGolferRegistration: () => ({ ...registration, status: 'submitted' }),
  });
}

type App = Awaited<ReturnType<typeof openWizard>>;

function listSavedBodies(app: App) {
  return app.api.getRequests('updateGolferRegistration').map(({ body }) => body);
}

async function provokeConflict(): Promise<App> {
  const app = await openWizard();
  const error = createApiError(409, { code: 'arrangement_conflict', conflicts: [CONFLICT] });
  app.api.setHandlers({
    updateGolferRegistration: ({ body }) =>
      body.confirmedCancellationIds ? buildRegistration() : Promise.reject(error),
  });
  await pressControl(/^Organiser transport/, 'radio');
  await pressControl('Next');
  return app;
}

test('Next saves a draft’s choices together with its progress', async () => {
  const app = await openWizard({ status: 'draft', currentStep: 1 });

  await pressControl(/^Own car/, 'radio');
  await pressControl('Next');

  expect(listSavedBodies(app)).toEqual([{ transportMode: 'ownCar', currentStep: 3 }]);
});

test('an incomplete step says what is missing', async () => {
  await openWizard({ status: 'draft', currentStep: 4, roomType: null });

  await pressControl('Next');

  expect(screen.getByText('Choose a single or a shared room')).toBeOnTheScreen();
});

test('submitting a draft opens the registration', async () => {
  const app = await openWizard({ status: 'draft', currentStep: 5 });

  await pressControl('Submit');

  expect(app.api.getRequests('submitGolferRegistration')).toHaveLength(1);
  expect(screen).toHavePathname(DETAIL_PATH);
});

test('submitting to a full tour tells the waitlist position', async () => {
  const app = await openWizard({ status: 'draft', currentStep: 5 });
  const waitlisted = buildRegistration({ status: 'waitlisted', waitlistPosition: 2 });
  app.api.setHandlers({ submitGolferRegistration: () => waitlisted });

  await pressControl('Submit');

  expect(screen.getByText('Ayesha Khan is number 2 on the waitlist.')).toBeOnTheScreen();
});

test('an unchanged step of a submitted registration sends nothing', async () => {
  const app = await openWizard();

  await pressControl('Next');

  expect(screen.getByText('How will Ayesha play?')).toBeOnTheScreen();
  expect(listSavedBodies(app)).toEqual([]);
});

test('Save and finish saves the change and leaves without a question', async () => {
  const app = await openWizard();

  await pressControl(/^Own car/, 'radio');
  await pressControl('Save and finish');

  expect(listSavedBodies(app)).toEqual([{ transportMode: 'ownCar' }]);
  expect(screen).toHavePathname(DETAIL_PATH);
});

test('a confirmed conflict is sent again with its id', async () => {
  const app = await provokeConflict();
  expect(screen.getByText(CONFLICT.message)).toBeOnTheScreen();

  await pressControl('Make the change');

  expect(listSavedBodies(app).at(-1)).toEqual({
    transportMode: 'organiser',
    confirmedCancellationIds: ['seat-1'],
  });
});

test('a dismissed conflict restores the saved choice', async () => {
  await provokeConflict();

  await pressControl('Keep it as it is');

  expect(screen.getByRole('radio', { name: /^Seat needed/ })).toBeChecked();
});

test('a failed save keeps the choice on screen', async () => {
  const app = await openWizard();
  app.api.setHandlers({ updateGolferRegistration: () => Promise.reject(createTimeoutError()) });

  await pressControl(/^Own car/, 'radio');
  await pressControl('Next');

  expect(screen.getByText(/^Karwan is taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Own car/ })).toBeChecked();
});

test('overlong instructions left by going back are shown again instead of sent', async () => {
  const app = await openWizard({ status: 'draft', currentStep: 3 });
  await userEvent.paste(screen.getAllByLabelText('Special instructions')[0]!, 'a'.repeat(301));

  await pressControl('Back');
  await pressControl('Next');

  expect(screen.getByText(/^Shorten the special instructions/)).toBeOnTheScreen();
  expect(listSavedBodies(app)).toEqual([]);
});

test('cannot continue while offline', async () => {
  const app = await openWizard();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});
