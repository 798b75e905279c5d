import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildInvoice } from '@dev/api/fixtures/invoices';
import { buildTour } from '@dev/api/fixtures/tours';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressControl, renderWizard, WIZARD_PATH } from '@dev/testing/renderWizard';

function expectStep(step: number) {
  expect(screen.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeOnTheScreen();
}

describe('opening', () => {
  test('resumes a draft at its saved step', async () => {
    await renderWizard({ registration: { currentStep: 3 } });

    expectStep(3);
  });

  test('opens at the step in the link', async () => {
    await renderWizard({ registration: { currentStep: 3 }, path: `${WIZARD_PATH}?step=2` });

    expectStep(2);
  });

  test('ignores a step that does not exist', async () => {
    await renderWizard({ registration: { currentStep: 3 }, path: `${WIZARD_PATH}?step=9` });

    expectStep(3);
  });

  test('goes through the important notes when they were never accepted', async () => {
    await renderWizard({ registration: { notesAcceptedAt: null } });

    expect(screen).toHavePathname('/tours/tour-1/notes');
  });

  test('points to the tour when there is no registration', async () => {
    const getSummary = () => Promise.reject(createApiError(404));
    await renderApp({ path: WIZARD_PATH, handlers: { getSummary } });

    await pressControl('button', 'View tour');

    expect(screen).toHavePathname('/tours/tour-1');
  });

  test('warns before Submit that a full tour means the waitlist', async () => {
    await renderWizard({ registration: { currentStep: 5 }, summary: { willBeWaitlisted: true } });

    expect(screen.getByText('The tour is full, so you will join the waitlist')).toBeOnTheScreen();
  });

  test('does not edit a cancelled registration', async () => {
    await renderWizard({ registration: { status: 'cancelled' } });

    expect(screen.getByText('You are not registered')).toBeOnTheScreen();
  });
});

describe('moving between steps', () => {
  test('saves the step on Next', async () => {
    const { server } = await renderWizard();

    await pressControl('button', 'Next');

    expectStep(2);
    expect(server.registration.currentStep).toBe(2);
  });

  test('stays on a step with a missing choice and names it', async () => {
    await renderWizard({ registration: { currentStep: 2, departureCity: '' } });

    await pressControl('button', 'Next');

    expectStep(2);
    expect(screen.getByText('Choose a departure city')).toBeOnTheScreen();
  });

  test('goes back one step on the system back action', async () => {
    await renderWizard({ registration: { currentStep: 3 }, path: '/' });
    act(() => router.push(WIZARD_PATH));
    await advanceTime();

    act(() => router.back());

    expectStep(2);
  });

  test('returns to the review after a step that was opened from it', async () => {
    await renderWizard({ registration: { currentStep: 5 } });
    await pressControl('button', /^Travel/);

    await pressControl('button', 'Done');

    expectStep(5);
  });

  test('leaves on Back from the first step', async () => {
    await renderWizard();

    await pressControl('button', 'Back');

    expect(screen).toHavePathname('/');
  });

  test('leaves from a later step on Finish later', async () => {
    await renderWizard({ registration: { currentStep: 4 } });

    await pressControl('button', 'Finish later');

    expect(screen).toHavePathname('/');
  });
});

describe('choices', () => {
  test('sends only the changed field', async () => {
    const { app } = await renderWizard({ registration: { currentStep: 2 } });

    await pressControl('radio', /Organiser transport/);

    expect(app.api.getRequests('updateRegistration')).toEqual([
      {
        tourId: 'tour-1',
        sequenceNumber: expect.any(Number),
        body: { transportMode: 'organiser' },
      },
    ]);
  });

  test('shows the estimate that the server returns', async () => {
    const { server } = await renderWizard({ registration: { currentStep: 2 } });
    server.setFields({ invoice: buildInvoice({ totalAmount: 43000 }) });

    await pressControl('radio', /Organiser transport/);

    expect(screen.getByText('PKR 43,000')).toBeOnTheScreen();
  });

  test('saves a city from the picker', async () => {
    const { server } = await renderWizard({ registration: { currentStep: 2 } });

    await pressControl('button', /Departure city/);
    await pressControl('button', 'Karachi');

    expect(server.registration.departureCity).toBe('Karachi');
  });

  test.each([
    [2, /Seat needed/],
    [4, /Shared room/],
  ])('says at step %i that %s lists the golfer in Match & Connect', async (currentStep, name) => {
    await renderWizard({ registration: { currentStep } });

    await pressControl('radio', name);

    expect(screen.getByText(/lists you in Match & Connect/)).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  const registration = { currentStep: 5, transportMode: 'needSeat' } as const;

  test('confirms and says what to do next', async () => {
    await renderWizard({ registration });

    await pressControl('button', 'Submit');

    expect(screen.getByRole('heading', { name: 'You are going' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Find a seat/ })).toBeOnTheScreen();
  });

  test('gives a waitlisted golfer the position and no matches', async () => {
    const { app, server } = await renderWizard({ registration });
    app.api.setHandlers({
      submitRegistration: () => server.setFields({ status: 'waitlisted', waitlistPosition: 3 }),
    });

    await pressControl('button', 'Submit');

    expect(screen.getByText('You are number 3 on the waitlist')).toBeOnTheScreen();
    expect(screen.queryByText('Find a seat')).not.toBeOnTheScreen();
  });

  test('confirms when the server submitted but the response was lost', async () => {
    const { app, server } = await renderWizard({ registration });
    app.api.setHandlers({
      submitRegistration: () => {
        server.setFields({ status: 'submitted' });
        throw createTimeoutError();
      },
    });

    await pressControl('button', 'Submit');

    expect(await screen.findByText('You are going')).toBeOnTheScreen();
  });

  test('shows why a submission failed', async () => {
    const { app } = await renderWizard({ registration });
    app.api.setHandlers({ submitRegistration: () => Promise.reject(createTimeoutError()) });

    await pressControl('button', 'Submit');

    expect(screen.getByRole('alert', { name: /taking too long/ })).toBeOnTheScreen();
  });

  test('opens the important notes when the server says that they were not accepted', async () => {
    const { app, server } = await renderWizard({ registration });
    app.api.setHandlers({
      submitRegistration: () => {
        server.setFields({ notesAcceptedAt: null });
        throw createApiError(409, { code: 'notes_not_accepted', message: 'Read the notes first.' });
      },
    });

    await pressControl('button', 'Submit');

    expect(screen).toHavePathname('/tours/tour-1/notes');
  });

  test('is disabled while a choice is missing', async () => {
    await renderWizard({ registration: { ...registration, roomType: null } });

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText('Choose a single or a shared room')).toBeOnTheScreen();
  });
});

describe('after the deadline', () => {
  const summary = { tour: buildTour({ status: 'closed' }) };

  test('shows the choices read-only', async () => {
    await renderWizard({ summary, registration: { currentStep: 4 } });

    expect(screen.getByText('Registration closed')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Shared room/ })).toBeDisabled();
  });

  test('offers a way out of a draft that can no longer be submitted', async () => {
    await renderWizard({ summary, registration: { currentStep: 5 } });

    await pressControl('button', 'Back to Home');

    expect(screen).toHavePathname('/');
  });

  test('moves between steps without saving', async () => {
    const { app } = await renderWizard({ summary, registration: { currentStep: 4 } });

    await pressControl('button', 'Next');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(app.api.getRequests('updateRegistration')).toEqual([]);
  });
});
