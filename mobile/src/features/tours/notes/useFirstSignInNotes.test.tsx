import { buildUser } from '@dev/api/fixtures/accounts';
import { buildHome, buildRegistrationState, buildTourCard } from '@dev/api/fixtures/tours';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { TourCard } from '@/lib/api/generated';
import { sessionStarted } from '@/lib/session/actions';

const ADDED_BY_ORGANISER = { registration: buildRegistrationState({ notesAcceptedAt: null }) };

async function completeFirstSignIn(tour: Partial<TourCard>) {
  const app = await renderApp({
    user: null,
    handlers: {
      getHome: () => buildHome({ tours: [buildTourCard(tour)] }),
      getMe: () => buildUser(),
      updateMe: () => buildUser(),
    },
  });
  const user = buildUser({ isProfileComplete: false });
  await act(() => app.store.dispatch(sessionStarted({ token: 'token', user })));
  await userEvent.press(await screen.findByRole('radio', { name: 'Female' }));
  await userEvent.press(screen.getByRole('radio', { name: 'No' }));
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime();
  return app;
}

test('a golfer whom an organiser added gets the notes after Profile setup', async () => {
  await completeFirstSignIn(ADDED_BY_ORGANISER);

  expect(screen).toHavePathname('/tours/tour-1/notes');
});

test('the notes do not open again after a restart', async () => {
  const app = await completeFirstSignIn(ADDED_BY_ORGANISER);

  await app.restart();

  expect(screen).toHavePathname('/');
});

test.each<[string, Partial<TourCard>]>([
  ['without a registration', {}],
  ['whose tour is cancelled', { ...ADDED_BY_ORGANISER, status: 'cancelled' }],
])('a golfer %s stays on Home', async (_description, tour) => {
  await completeFirstSignIn(tour);

  expect(screen).toHavePathname('/');
});
