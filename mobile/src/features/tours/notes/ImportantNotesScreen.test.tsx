import { screen, userEvent } from '@testing-library/react-native';

import type { TourDetails } from '@/lib/api/generated';
import { createApiError } from '@dev/api/errors';
import { buildRegistration, buildRegistrationState, buildTour } from '@dev/api/fixtures/tours';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

function renderNotes(overrides: Partial<TourDetails> = {}) {
  return renderApp({
    path: '/tours/tour-1/notes',
    handlers: {
      getTour: () => buildTour(overrides),
      startRegistration: () => buildRegistration({ status: 'draft', currentStep: 1 }),
    },
  });
}

const findContinueButton = () => screen.findByRole('button', { name: 'Continue' });

async function tickCheckbox() {
  await userEvent.press(await screen.findByRole('checkbox', { name: /I have read/ }));
}

async function acceptNotes() {
  await tickCheckbox();
  await userEvent.press(await findContinueButton());
  await advanceTime();
}

test('shows each line of the notes without its typed bullet', async () => {
  await renderNotes({ importantNotes: '- Soft spikes only.\n\n• Bring your CNIC.' });

  expect(await screen.findByText('Soft spikes only.')).toBeOnTheScreen();
  expect(screen.getByText('Bring your CNIC.')).toBeOnTheScreen();
});

test('Continue is disabled until the box is ticked', async () => {
  await renderNotes();

  expect(await findContinueButton()).toBeDisabled();
});

test('says why Continue is disabled', async () => {
  await renderNotes();

  expect(await screen.findByText('Tick the box to continue')).toBeOnTheScreen();
});

test('accepting starts a registration and opens the wizard', async () => {
  const app = await renderNotes();

  await acceptNotes();

  expect(app.api.getRequests('startRegistration')).toEqual([
    { tourId: 'tour-1', body: { notesAccepted: true } },
  ]);
  expect(screen).toHavePathname('/tours/tour-1/register');
});

test('a golfer whom the organiser registered continues to the summary', async () => {
  const app = await renderNotes({
    registration: buildRegistrationState({ notesAcceptedAt: null }),
  });
  app.api.setHandlers({ startRegistration: () => buildRegistration() });

  await acceptNotes();

  expect(screen).toHavePathname('/tours/tour-1/summary');
});

test('a refusal is shown and the box stays ticked', async () => {
  const app = await renderNotes();
  const refusal = createApiError(409, { message: 'Registration closed' });
  app.api.setHandlers({ startRegistration: () => Promise.reject(refusal) });

  await acceptNotes();

  expect(screen.getByRole('alert')).toHaveTextContent('Registration closed');
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('offline, Continue is disabled and says why', async () => {
  const app = await renderNotes();
  await tickCheckbox();

  await app.setOnline(false);

  expect(await findContinueButton()).toBeDisabled();
  expect(screen.getByText('Connect to the internet to continue')).toBeOnTheScreen();
});

test('notes that were accepted before need no second tick', async () => {
  await renderNotes({ registration: buildRegistrationState({ status: 'draft' }) });

  expect(await findContinueButton()).toBeEnabled();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('the notes of a closed tour cannot be accepted', async () => {
  await renderNotes({ status: 'closed' });

  expect(await screen.findByText('Registration closed')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
