import { screen, userEvent } from '@testing-library/react-native';

import type { MyTours } from '@/lib/api/generated';
import { buildRegistrationState, buildTourCard } from '@dev/api/fixtures/tours';
import { renderApp } from '@dev/testing/renderApp';

const registration = buildRegistrationState();

function renderMyTours(overrides: Partial<MyTours> = {}) {
  const getMyTours = () => ({ drafts: [], upcoming: [], past: [], ...overrides });
  return renderApp({ path: '/my-tours', handlers: { getMyTours } });
}

test('the empty state leads to Home', async () => {
  await renderMyTours();

  await userEvent.press(await screen.findByRole('button', { name: 'Browse tours' }));

  expect(screen).toHavePathname('/');
});

test('has one heading for each section with tours', async () => {
  await renderMyTours({
    upcoming: [buildTourCard({ registration }), buildTourCard({ id: 'tour-2', registration })],
    past: [buildTourCard({ id: 'tour-3', status: 'completed', registration })],
  });

  const headings = await screen.findAllByRole('heading', { name: /^(Drafts|Upcoming|Past)$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['Upcoming', 'Past']);
});

test('a cancelled tour shows its own status instead of "Registered"', async () => {
  await renderMyTours({ past: [buildTourCard({ status: 'cancelled', registration })] });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Registered')).toBeNull();
});
