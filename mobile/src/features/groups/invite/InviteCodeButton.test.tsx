import { screen, userEvent } from '@testing-library/react-native';

import { createApiError } from '@dev/api/errors';
import { buildInvite } from '@dev/api/fixtures/groups';
import { buildHome, buildTourCard } from '@dev/api/fixtures/tours';
import { renderApp } from '@dev/testing/renderApp';

const getHome = () => buildHome({ tours: [buildTourCard()] });

async function submitCode(text: string) {
  await userEvent.press(await screen.findByRole('button', { name: 'I have an invite code' }));
  await userEvent.paste(screen.getByLabelText('Invite code'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Find group' }));
}

test('opens the invite of a code typed on Home', async () => {
  await renderApp({ handlers: { getHome, getInvite: () => buildInvite() } });

  await submitCode('k7qm 4txd');

  expect(screen).toHavePathname('/join/K7QM4TXD');
});

test('keeps an unknown code for correction', async () => {
  const getInvite = () => {
    throw createApiError(404, { code: 'invite_invalid', message: 'Invite no longer valid' });
  };
  await renderApp({ handlers: { getHome, getInvite } });

  await submitCode('k7qm 4txe');

  expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('k7qm 4txe');
});

test('checks a code against the tour from which it was entered', async () => {
  const app = await renderApp({
    path: '/tours/tour-margalla/group',
    handlers: { getInvite: () => buildInvite() },
  });

  await submitCode('K7QM4TXD');

  expect(app.api.getRequests('getInvite')[0]).toEqual({
    code: 'K7QM4TXD',
    tourId: 'tour-margalla',
  });
});
