import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { GroupMember } from '@/lib/api/generated';
import { sessionStarted } from '@/lib/session/actions';
import { createApiError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildGroup, buildGroupLeader, buildInvite } from '@dev/api/fixtures/groups';
import { FakeSocket } from '@dev/FakeSocket';
import { pressButton } from '@dev/testing/pressButton';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const path = '/join/K7QM4TXD';
const getInvite = () => buildInvite();

function refuseAsFull(): never {
  throw createApiError(409, { code: 'group_full', message: 'This group is full' });
}

function createJoinHandlers(registration: GroupMember['registration']) {
  const getGroup = () => buildGroup({ members: [buildGroupLeader({ registration })] });
  return { getInvite, getGroup, joinGroup: getGroup };
}

async function startSession(app: Awaited<ReturnType<typeof renderApp>>, user = buildUser()) {
  act(() => void app.store.dispatch(sessionStarted({ token: 'test-token', user })));
  await advanceTime();
}

test('shows the tour and the leader without sign-in', async () => {
  await renderApp({ path, user: null, handlers: { getInvite } });

  expect(await screen.findByRole('heading', { name: 'Margalla Spring Tour' })).toBeOnTheScreen();
  expect(screen.getByText('Omar Raza')).toBeOnTheScreen();
});

describe('joining', () => {
  test.each([
    ['no registration', null, 'notes'],
    ['a draft', { status: 'draft', currentStep: 3 }, 'register'],
    ['a submitted registration', { status: 'submitted', currentStep: 5 }, 'group'],
  ] as const)('with %s opens the next step', async (_title, registration, expectedRoute) => {
    await renderApp({ path, handlers: createJoinHandlers(registration) });

    await pressButton('Join');

    expect(screen).toHavePathname(`/tours/tour-margalla/${expectedRoute}`);
  });

  test('from a running app keeps one signed-in stack, with Home underneath', async () => {
    const createSocket = jest.fn((url: string) => new FakeSocket(url));
    const handlers = createJoinHandlers({ status: 'submitted', currentStep: 5 });
    await renderApp({ handlers, services: { createSocket } });
    act(() => router.navigate(path));

    await pressButton('Join');
    await screen.findByText('Your group');
    act(() => router.back());

    expect(screen).toHavePathname('/');
    expect(createSocket).toHaveBeenCalledTimes(1);
  });

  test('shows the full state when the last slot was taken meanwhile', async () => {
    const app = await renderApp({ path, handlers: { getInvite } });
    app.api.setHandlers({ getInvite: refuseAsFull, joinGroup: refuseAsFull });

    await pressButton('Join');

    expect(await screen.findByRole('heading', { name: 'This group is full' })).toBeOnTheScreen();
  });

  test('is disabled with a reason while offline', async () => {
    const app = await renderApp({ path, handlers: { getInvite } });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
    expect(screen.getByText('You need a connection to join.')).toBeOnTheScreen();
  });

  test.each([
    ['joined', /already in this group/],
    ['inOtherGroup', /Leave it first/],
    ['removed', /ask Omar Raza to add your number/],
  ] as const)('is replaced by an explanation for relation %s', async (relation, expectedText) => {
    await renderApp({ path, handlers: { getInvite: () => buildInvite({ relation }) } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });
});

test('says that an invalid invite is no longer valid', async () => {
  const refuseAsInvalid = () => {
    throw createApiError(404, { code: 'invite_invalid', message: 'Invite no longer valid' });
  };
  await renderApp({ path, handlers: { getInvite: refuseAsInvalid } });

  expect(await screen.findByRole('heading', { name: 'Invite no longer valid' })).toBeOnTheScreen();
});

test('shows the invite after the stored token was refused', async () => {
  const refuseOnce = jest.fn(getInvite).mockImplementationOnce(() => {
    throw createApiError(401, { message: 'Your session has ended.' });
  });
  await renderApp({ path, handlers: { getInvite: refuseOnce } });

  expect(await screen.findByText('We will ask for your mobile number first.')).toBeOnTheScreen();
});

describe('opened signed out', () => {
  test('returns after sign-in', async () => {
    const app = await renderApp({ path, user: null, handlers: { getInvite } });
    await pressButton('Join');
    expect(screen).toHavePathname('/sign-in');

    await startSession(app);

    expect(screen).toHavePathname(path);
  });

  test('returns after a restart between sign-in and profile setup', async () => {
    const app = await renderApp({ path, user: null, handlers: { getInvite } });
    await pressButton('Join');
    await startSession(app, buildUser({ isProfileComplete: false }));

    await app.restart();
    await userEvent.press(screen.getByRole('radio', { name: 'Female' }));
    await userEvent.press(screen.getByRole('radio', { name: 'No' }));
    await pressButton('Continue');

    expect(await screen.findByText('Omar Raza')).toBeOnTheScreen();
  });

  test('returns only once', async () => {
    const app = await renderApp({ path, user: null, handlers: { getInvite } });
    await pressButton('Join');
    await startSession(app);

    await app.restart();

    expect(screen).toHavePathname('/');
  });

  test('does not return after Back', async () => {
    const app = await renderApp({ path, user: null, handlers: { getInvite } });
    await pressButton('Back');

    await startSession(app);

    expect(screen).toHavePathname('/');
  });

  test('checks a full group again after sign-in', async () => {
    const app = await renderApp({ path, user: null, handlers: { getInvite: refuseAsFull } });
    await pressButton('Sign in to check');
    app.api.setHandlers({ getInvite: () => buildInvite({ memberCount: 4, relation: 'invited' }) });

    await startSession(app);

    expect(await screen.findByText('One of them is held for you')).toBeOnTheScreen();
  });
});
