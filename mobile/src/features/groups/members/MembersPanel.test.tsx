import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { createApiError } from '@dev/api/errors';
import {
  buildGroup,
  buildGroupInvitee,
  buildGroupLeader,
  buildGroupMember,
} from '@dev/api/fixtures/groups';
import type { Handlers } from '@dev/api/types';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const tourId = 'tour-margalla';
const ADD_LABEL = 'Add from contacts by phone';

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

function renderMembers(group = buildGroup(), handlers: Handlers = {}) {
  return renderApp({
    path: `/tours/${tourId}/group`,
    handlers: { getGroup: () => group, ...handlers },
  });
}

test.each([
  ['Registered', { status: 'submitted', currentStep: 5 }],
  ['Waitlisted', { status: 'waitlisted', currentStep: 5 }],
  ['Step 2 of 5', { status: 'draft', currentStep: 2 }],
  ['Not started', null],
] as const)('shows a member’s progress as "%s"', async (expectedLabel, registration) => {
  await renderMembers(
    buildGroup({ members: [buildGroupLeader(), buildGroupMember({ registration })] }),
  );

  expect(await screen.findByRole('button', { name: /Sana Malik/ })).toHaveTextContent(
    expectedLabel,
    { exact: false },
  );
});

test('calls a member from their row', async () => {
  await renderMembers();

  await pressButton(/Sana Malik/);
  await pressButton(/Call/);

  expect(openURL).toHaveBeenCalledWith('tel:+923335550117');
});

describe('sharing', () => {
  test('the WhatsApp message holds the whole title, the link and the code', async () => {
    await renderMembers(buildGroup({ tour: { ...buildGroup().tour, title: 'Pines & Peaks #2' } }));

    await pressButton('Share on WhatsApp');

    const url = new URL(jest.mocked(openURL).mock.lastCall?.[0] ?? '');
    expect(url.origin).toBe('https://wa.me');
    expect(url.searchParams.get('text')).toBe(
      'Join my group for Pines & Peaks #2 (12–15 Mar) on Karwan:\n' +
        'https://karwan.test/join/K7QM4TXD\n' +
        'Invite code: K7QM 4TXD',
    );
  });

  test('sends the invite to the chat of an invitee', async () => {
    await renderMembers();

    await pressButton(/Invited/);
    await pressButton(/Send the invite on WhatsApp/);

    expect(openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^https:\/\/wa\.me\/923215550142\?text=.*K7QM4TXD/),
    );
  });

  test('copies the link', async () => {
    await renderMembers();

    await pressButton('Copy invite link');

    expect(setStringAsync).toHaveBeenCalledWith('https://karwan.test/join/K7QM4TXD');
  });

  test('shows a QR code', async () => {
    await renderMembers();

    await pressButton('Show QR code');

    expect(screen.getByRole('img', { name: 'QR code of the invite link' })).toBeOnTheScreen();
  });
});

describe('adding by phone', () => {
  async function submitNumber(text: string) {
    await pressButton(ADD_LABEL);
    await userEvent.paste(screen.getByLabelText('Mobile number'), text);
    await pressButton('Add to group');
  }

  test('sends a pasted number in E.164', async () => {
    const app = await renderMembers(buildGroup(), { inviteGroupMember: () => buildGroup() });

    await submitNumber('\u202a0345-7654321\u202c');

    expect(app.api.getRequests('inviteGroupMember')).toEqual([
      { tourId, body: { phone: '+923457654321' } },
    ]);
  });

  test('refuses a landline', async () => {
    await renderMembers();

    await submitNumber('042 35761234');

    expect(await screen.findByText(/Enter a Pakistani mobile number/)).toBeOnTheScreen();
  });

  test('keeps the number after a refusal', async () => {
    const inviteGroupMember = () => {
      throw createApiError(409, { message: 'This group is full' });
    };
    await renderMembers(buildGroup(), { inviteGroupMember });

    await submitNumber('0345 7654321');

    expect(await screen.findByText('This group is full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('0345 7654321');
  });

  test('is disabled with a reason when every slot is reserved', async () => {
    const members = [...buildGroup().members, buildGroupInvitee({ id: 'member-4' })];
    await renderMembers(buildGroup({ members }));

    expect(await screen.findByRole('button', { name: ADD_LABEL })).toBeDisabled();
    expect(screen.getByText(/Every place is taken or held/)).toBeOnTheScreen();
  });

  test('is disabled with a reason while offline', async () => {
    const app = await renderMembers();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: ADD_LABEL })).toBeDisabled();
    expect(screen.getByText('You need a connection to add a number.')).toBeOnTheScreen();
  });
});

describe('removing', () => {
  const handlers = { removeGroupMember: () => buildGroup() };

  test('removes an invitee after the confirmation', async () => {
    const app = await renderMembers(buildGroup(), handlers);

    await pressButton('Remove +92 321 555 0142');
    await pressButton('Remove invitation');

    expect(app.api.getRequests('removeGroupMember')).toEqual([
      { tourId, memberId: 'member-invitee' },
    ]);
  });

  test('removes a joined member after the confirmation', async () => {
    const app = await renderMembers(buildGroup(), handlers);

    await pressButton(/Sana Malik/);
    await pressButton(/Remove from group/);
    await pressButton('Remove member');

    expect(app.api.getRequests('removeGroupMember')).toEqual([{ tourId, memberId: 'member-sana' }]);
  });
});

test.each([
  ['Registration closed', buildGroup({ tour: { ...buildGroup().tour, status: 'closed' } })],
  ['To bring a friend, ask your leader to invite them.', buildGroup({ leaderId: 'user-sana' })],
])('replaces the leader’s actions with "%s"', async (expectedText, group) => {
  await renderMembers(group);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Share|Add|Remove/ })).toBeNull();
});
