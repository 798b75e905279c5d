import { screen, userEvent } from '@testing-library/react-native';

import { createApiError } from '@dev/api/errors';
import { buildGroup, buildGroupLeader, buildInvite } from '@dev/api/fixtures/groups';
import { buildHome, buildTourCard } from '@dev/api/fixtures/tours';
import type { Handlers } from '@dev/api/types';
import { renderApp } from '@dev/testing/renderApp';

const JOIN_LABEL = 'Join the group of Omar Raza';

function renderHome(handlers: Handlers = {}) {
  const { code, tour, leaderName } = buildInvite();
  const invitations = [{ id: 'invitation-1', code, tour, leaderName }];
  const getHome = () => buildHome({ tours: [buildTourCard()], invitations });
  return renderApp({ handlers: { getHome, ...handlers } });
}

test('Join leads to Important notes', async () => {
  await renderHome({
    joinGroup: () => buildGroup({ members: [buildGroupLeader({ registration: null })] }),
  });

  await userEvent.press(await screen.findByRole('button', { name: JOIN_LABEL }));

  expect(screen).toHavePathname('/tours/tour-margalla/notes');
});

test('shows why joining was refused', async () => {
  await renderHome({
    joinGroup: () => {
      throw createApiError(409, { message: 'You are in another group for this tour.' });
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: JOIN_LABEL }));

  expect(await screen.findByText('You are in another group for this tour.')).toBeOnTheScreen();
});

test('Decline declines the invitation', async () => {
  const app = await renderHome({ declineInvitation: () => undefined });

  await userEvent.press(await screen.findByRole('button', { name: /Decline/ }));

  expect(app.api.getRequests('declineInvitation')).toEqual([{ invitationId: 'invitation-1' }]);
});

test('cannot be answered offline', async () => {
  const app = await renderHome();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: JOIN_LABEL })).toBeDisabled();
  expect(screen.getByText('You need a connection to answer.')).toBeOnTheScreen();
});
