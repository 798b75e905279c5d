import { screen } from '@testing-library/react-native';

import { createApiError } from '@dev/api/errors';
import { buildGroup } from '@dev/api/fixtures/groups';
import { pressControl, renderWizard } from '@dev/testing/renderWizard';

const leader = { id: 'user-omar', name: 'Omar Raza', clubName: '', handicap: 8 };

function renderAsInvitee() {
  const members = [{ golfer: leader, phone: null, isMe: false }];
  return renderWizard({
    registration: { groupId: 'group-1' },
    summary: { group: { id: 'group-1', leader, isLeader: false, members } },
  });
}

test('starts as an individual', async () => {
  await renderWizard();

  expect(screen.getByRole('radio', { name: /Individual/ })).toBeChecked();
});

test('creates a group and offers to invite friends', async () => {
  const { app, server } = await renderWizard();
  app.api.setHandlers({
    createGroup: () => {
      server.setFields({ groupId: 'group-1' });
      return buildGroup();
    },
  });

  await pressControl('radio', /Create a group/);

  expect(screen.getByRole('radio', { name: /Your group/ })).toBeChecked();
  expect(screen.getByRole('button', { name: /Invite friends/ })).toBeOnTheScreen();
});

test('stays individual and says why when the group is not created', async () => {
  const { app } = await renderWizard();
  const refusal = createApiError(409, { message: 'Registration closed' });
  app.api.setHandlers({ createGroup: () => Promise.reject(refusal) });

  await pressControl('radio', /Create a group/);

  expect(screen.getByRole('alert', { name: 'Registration closed' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Individual/ })).toBeChecked();
});

test('presets the group of an invitee', async () => {
  await renderAsInvitee();

  expect(screen.getByRole('radio', { name: /Omar’s group/ })).toBeChecked();
});

test('asks before leaving the group', async () => {
  const { app } = await renderAsInvitee();

  await pressControl('radio', /Individual/);

  expect(screen.getByText(/Omar Raza will be told/)).toBeOnTheScreen();
  expect(app.api.getRequests('leaveGroup')).toEqual([]);
});

test('leaves the group once confirmed', async () => {
  const { app, server } = await renderAsInvitee();
  app.api.setHandlers({ leaveGroup: () => void server.setFields({ groupId: null }) });

  await pressControl('radio', /Individual/);
  await pressControl('button', 'Leave group');

  expect(screen.getByRole('radio', { name: /Individual/ })).toBeChecked();
});

test('says that changing the mode needs a connection', async () => {
  const { app } = await renderWizard();

  await app.setOnline(false);

  expect(screen.getByRole('radio', { name: /Create a group/ })).toBeDisabled();
  expect(screen.getByText(/Connect to the internet to create/)).toBeOnTheScreen();
});
