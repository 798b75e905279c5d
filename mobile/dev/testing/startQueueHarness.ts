import AsyncStorage from '@react-native-async-storage/async-storage';

import type { User } from '@/lib/api/generated';
import { sessionStarted } from '@/lib/session/actions';
import { connectivityChanged } from '@/lib/store/freshnessSlice';
import type { RegistrationChanges } from '@/lib/sync/changes';
import { editQueued, replayRequested } from '@/lib/sync/queueSlice';

import { FakeRegistration } from '../api/FakeRegistration';
import { buildUser } from '../api/fixtures/accounts';
import { InMemoryApi } from '../api/InMemoryApi';
import { createTestServices, createTestStore } from './createTestStore';

/** Runs the real store and edit queue without screens, with fake timers and empty storage. */
export async function startQueueHarness() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await AsyncStorage.clear();
  const server = new FakeRegistration();
  const api = new InMemoryApi(server.handlers);
  const services = createTestServices({ httpAdapter: api.adapter });
  let { store } = await createTestStore(services);
  let user = buildUser();

  /** Lets storage writes and instant requests finish. */
  async function settle(): Promise<void> {
    await jest.advanceTimersByTimeAsync(20);
  }

  async function setOnline(isOnline: boolean): Promise<void> {
    api.isReachable = isOnline;
    store.dispatch(connectivityChanged(isOnline));
    await settle();
  }

  async function signIn(nextUser: User = user): Promise<void> {
    user = nextUser;
    store.dispatch(sessionStarted({ token: `token-${user.id}`, user }));
    store.dispatch(replayRequested());
    await settle();
  }

  await signIn();

  return {
    api,
    server,
    settle,
    setOnline,
    signIn,
    get store() {
      return store;
    },
    async queueEdit(changes: RegistrationChanges, tourId = 'tour-1'): Promise<void> {
      const description = JSON.stringify(changes);
      store.dispatch(editQueued({ userId: user.id, tourId, tourTitle: '', description, changes }));
      await settle();
    },
    /** Kills the app, with its timers and scheduled writes, and starts it from storage. */
    async restart(): Promise<void> {
      jest.clearAllTimers();
      ({ store } = await createTestStore(services));
      store.dispatch(replayRequested());
      await setOnline(api.isReachable);
    },
    getSentBodies: () => api.getRequests('updateRegistration').map((request) => request.body),
  };
}

export type QueueHarness = Awaited<ReturnType<typeof startQueueHarness>>;
