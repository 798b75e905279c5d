import { screen } from '@testing-library/react-native';

import { buildUser } from '@dev/api/fixtures/accounts';
import { buildHome } from '@dev/api/fixtures/tours';
import { renderApp } from '@dev/testing/renderApp';

function getTabNames() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test('a golfer has four tabs', async () => {
  await renderApp();

  expect(getTabNames()).toEqual(['Home', 'My tours', 'Connect', 'Profile']);
});

test('an organiser also has Organise', async () => {
  await renderApp({ user: buildUser({ role: 'organiser' }) });

  expect(getTabNames()).toEqual(['Home', 'My tours', 'Connect', 'Organise', 'Profile']);
});

test('Connect counts the requests that await an answer', async () => {
  await renderApp({ handlers: { getHome: () => buildHome({ pendingRequestCount: 2 }) } });

  expect(await screen.findByRole('tab', { name: 'Connect, 2 waiting' })).toBeOnTheScreen();
});
