import { screen } from '@testing-library/react-native';

import type { Group } from '@/lib/api/generated';
import { createApiError, createUnreachableError } from '@dev/api/errors';
import { buildGroup, buildGroupLeader, buildGroupMember } from '@dev/api/fixtures/groups';
import { buildRegistrationState, buildTour } from '@dev/api/fixtures/tours';
import type { Handlers } from '@dev/api/types';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const tourId = 'tour-margalla';
const path = `/tours/${tourId}/group`;
const getTour = () => buildTour({ registration: buildRegistrationState() });

function renderGroup(group: Group, handlers: Handlers = {}) {
  return renderApp({ path, handlers: { getGroup: () => group, ...handlers } });
}

test('counts joined and invited members', async () => {
  await renderGroup(buildGroup());

  expect(await screen.findByText('3 of 4')).toBeOnTheScreen();
});

test('offers to continue an unfinished registration', async () => {
  const registration = { status: 'draft', currentStep: 2 } as const;
  await renderGroup(buildGroup({ members: [buildGroupLeader({ registration })] }));

  expect(await screen.findByRole('button', { name: 'Continue your registration' })).toBeEnabled();
});

test('shows the cached group while offline', async () => {
  const app = await renderGroup(buildGroup());

  await app.setOnline(false);
  await app.restart(path);

  expect(await screen.findByText('Sana Malik')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

describe('without a group', () => {
  test('says that the user is not in one', async () => {
    await renderApp({ path });

    expect(await screen.findByText('You are not in a group')).toBeOnTheScreen();
  });

  test.each([
    ['without a registration', { registration: null }],
    ['after the deadline', { status: 'closed', registration: buildRegistrationState() }],
  ] as const)('offers the tour instead of a new group %s', async (_title, overrides) => {
    await renderApp({ path, handlers: { getTour: () => buildTour(overrides) } });

    expect(await screen.findByRole('button', { name: 'View the tour' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create a group' })).toBeNull();
  });

  test('shows the group after creating it', async () => {
    const app = await renderApp({ path, handlers: { getTour } });
    app.api.setHandlers({ createGroup: () => buildGroup(), getGroup: () => buildGroup() });

    await pressButton('Create a group');

    expect(await screen.findByText('K7QM 4TXD')).toBeOnTheScreen();
  });

  test('shows why a group was not created', async () => {
    const createGroup = () => {
      throw createApiError(409, { message: 'Registration closed' });
    };
    await renderApp({ path, handlers: { getTour, createGroup } });

    await pressButton('Create a group');

    expect(await screen.findByText('Registration closed')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function openLeaveSheet() {
    await pressButton('Group options');
    await pressButton(/Leave group/);
  }

  test('names the next leader before the leader leaves', async () => {
    await renderGroup(buildGroup());

    await openLeaveSheet();

    expect(screen.getByText(/Sana Malik becomes the leader/)).toBeOnTheScreen();
  });

  test('warns the last member that the group ends', async () => {
    await renderGroup(buildGroup({ members: [buildGroupLeader()] }));

    await openLeaveSheet();

    expect(screen.getByText(/The group ends/)).toBeOnTheScreen();
  });

  test('closes the screen after the confirmation', async () => {
    const app = await renderGroup(buildGroup(), { leaveGroup: () => undefined });

    await openLeaveSheet();
    await pressButton('Leave group');

    expect(app.api.getRequests('leaveGroup')).toEqual([{ tourId }]);
    expect(screen).toHavePathname('/');
  });

  test('shows a failure in the confirmation', async () => {
    const leaveGroup = () => {
      throw createUnreachableError();
    };
    await renderGroup(buildGroup(), { leaveGroup });

    await openLeaveSheet();
    await pressButton('Leave group');

    expect(await screen.findByRole('alert')).toHaveTextContent(/We cannot reach Karwan/);
  });
});

describe('resetting the code', () => {
  test('shows the new code after the confirmation', async () => {
    const app = await renderGroup(buildGroup());
    const getGroup = () => buildGroup({ inviteCode: 'ABCD2345' });
    app.api.setHandlers({ resetInviteCode: getGroup, getGroup });

    await pressButton('Group options');
    await pressButton(/Reset invite code/);
    await pressButton('Reset code');

    expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen();
  });

  test('is not offered to a member who does not lead', async () => {
    const members = [buildGroupMember({ isLeader: true }), buildGroupLeader({ isLeader: false })];
    await renderGroup(buildGroup({ leaderId: 'user-sana', members }));

    await pressButton('Group options');

    expect(screen.queryByText('Reset invite code')).toBeNull();
  });
});
