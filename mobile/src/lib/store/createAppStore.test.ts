import { createApiError, createProxyError, createUnreachableError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { InMemoryApi } from '@dev/api/InMemoryApi';
import { createTestServices, createTestStore } from '@dev/testing/createTestStore';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, API_SCHEMA_VERSION } from '@/lib/api/generated';
import { sessionStarted } from '@/lib/session/actions';
import { selectToken } from '@/lib/session/sessionSlice';

import { selectRevision } from './freshnessSlice';

const user = buildUser();
const selectCachedUser = api.endpoints.getMe.select();
const fetchUser = () => api.endpoints.getMe.initiate(undefined, { forceRefetch: true });

beforeEach(() => jest.useFakeTimers());

/** Returns a signed-in store that has cached `getMe` and written everything to storage. */
async function startApp() {
  const server = new InMemoryApi({ getMe: () => user, updateMe: () => user });
  const httpAdapter = jest.fn(server.adapter);
  const services = createTestServices({ httpAdapter });
  const { store, persistor } = await createTestStore(services);
  store.dispatch(sessionStarted({ token: 'first-token', user }));
  await store.dispatch(fetchUser());
  await persistor.flush();

  async function restart() {
    await persistor.flush();
    return (await createTestStore(services)).store.getState();
  }
  return { server, httpAdapter, store, restart };
}

function serializeCache(queries: object, version = API_SCHEMA_VERSION) {
  return JSON.stringify({
    queries: JSON.stringify(queries),
    _persist: JSON.stringify({ version }),
  });
}

describe('requests', () => {
  test('carry the bearer token and a 15 s timeout', async () => {
    const { httpAdapter } = await startApp();

    expect(httpAdapter.mock.lastCall?.[0]).toMatchObject({
      baseURL: 'https://karwan.test/api/v1',
      headers: { Authorization: 'Bearer first-token' },
      timeout: 15_000,
    });
  });

  test('a 401 ends the session', async () => {
    const { server, store } = await startApp();
    server.setHandlers({ getMe: () => Promise.reject(createApiError(401)) });

    await store.dispatch(fetchUser());

    expect(selectToken(store.getState())).toBeNull();
  });

  test('a 401 from a proxy keeps the session', async () => {
    const { server, store } = await startApp();
    server.setHandlers({ getMe: () => Promise.reject(createProxyError(401)) });

    await store.dispatch(fetchUser());

    expect(selectToken(store.getState())).toBe('first-token');
  });

  test('a 401 for an earlier token keeps the current session', async () => {
    const { server, store } = await startApp();
    server.setHandlers({
      getMe: () => {
        store.dispatch(sessionStarted({ token: 'second-token', user }));
        throw createApiError(401);
      },
    });

    await store.dispatch(fetchUser());
    await jest.runOnlyPendingTimersAsync();

    expect(selectToken(store.getState())).toBe('second-token');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a mutation with track %p sets the revision to %p', async (track, expectedRevision) => {
    const { store } = await startApp();

    await store.dispatch(api.endpoints.updateMe.initiate({ body: {} }, { track }));

    expect(selectRevision(store.getState())).toBe(expectedRevision);
  });
});

describe('the stored cache', () => {
  test('outlasts a restart', async () => {
    const { restart } = await startApp();

    expect(selectCachedUser(await restart()).data).toEqual(user);
  });

  test('keeps a response whose refetch failed', async () => {
    const { server, store, restart } = await startApp();
    server.setHandlers({ getMe: () => Promise.reject(createUnreachableError()) });

    await store.dispatch(fetchUser());

    expect(selectCachedUser(await restart())).toMatchObject({ data: user, isSuccess: true });
  });

  test('drops a response whose refetch was refused', async () => {
    const { server, store, restart } = await startApp();
    server.setHandlers({ getMe: () => Promise.reject(createApiError(404)) });

    await store.dispatch(fetchUser());

    expect(selectCachedUser(await restart()).data).toBeUndefined();
  });

  test('is emptied when another user signs in', async () => {
    const { store, restart } = await startApp();

    store.dispatch(sessionStarted({ token: 'second-token', user: buildUser({ id: 'other' }) }));

    expect(selectCachedUser(await restart()).data).toBeUndefined();
  });

  test.each([
    ['truncated JSON', '{"queries":"{\\"getMe'],
    ['a wrong shape', serializeCache({ 'getMe(undefined)': { status: 'fulfilled', data: 7 } })],
  ])('is discarded when it holds %s, and the session is kept', async (_description, storedText) => {
    const { restart } = await startApp();
    await AsyncStorage.setItem('persist:api', storedText);

    const state = await restart();

    expect(state.api.queries).toEqual({});
    expect(selectToken(state)).toBe('first-token');
  });

  test('is discarded when it was written for another API schema', async () => {
    const { store, restart } = await startApp();
    const storedText = serializeCache(store.getState().api.queries, API_SCHEMA_VERSION + 1);
    await AsyncStorage.setItem('persist:api', storedText);

    expect((await restart()).api.queries).toEqual({});
  });
});
