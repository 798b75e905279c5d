import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { User } from '@/lib/api/generated';
import type { Services, SharedFile } from '@/lib/services/types';
import { sessionStarted } from '@/lib/session/actions';

import { createDefaultHandlers } from '../api/createDefaultHandlers';
import { buildUser } from '../api/fixtures/accounts';
import { InMemoryApi } from '../api/InMemoryApi';
import type { Handlers } from '../api/types';
import { FakePushService } from '../FakePushService';
import { createTestServices, createTestStore } from './createTestStore';
import { setConnected } from './fakeNetwork';

const routesDirectory = path.resolve(__dirname, '../../src/app');

interface RenderAppOptions {
  path?: string;
  /** The signed-in user, or null to start signed out. */
  user?: User | null;
  handlers?: Handlers;
  isOnline?: boolean;
  /** The default has no token, so that no request saves one. */
  push?: FakePushService;
  services?: Partial<Services>;
  /** Further routes by path, for testing a component that has no route of its own. */
  routes?: Record<string, () => ReactElement | null>;
}

/**
 * Adds the app's route files to `routes`, each loaded on first use. The router's own `overrides`
 * option rejects a directory that contains `+native-intent`.
 */
function addRouteFiles<Routes extends object>(routes: Routes): Routes {
  const routeFiles = getMockContext(routesDirectory);
  for (const fileName of routeFiles.keys()) {
    const routeName = fileName.replace(/^\.\/|\.tsx?$/g, '');
    if (routeName in routes) continue;
    Object.defineProperty(routes, routeName, { enumerable: true, get: () => routeFiles(fileName) });
  }
  return routes;
}

/** Advances the fake timers by `milliseconds`, and lets requests and renders finish. */
export async function advanceTime(milliseconds = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes and store against the in-memory API, with fake timers. */
export async function renderApp({
  path: initialPath = '/',
  user = buildUser(),
  handlers,
  isOnline = true,
  push = new FakePushService(null),
  services: serviceOverrides,
  routes,
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: Date.now() });
  const api = new InMemoryApi({
    ...createDefaultHandlers({ user: user ?? buildUser() }),
    ...handlers,
  });
  const sharedFiles: SharedFile[] = [];
  const services = createTestServices({
    httpAdapter: api.adapter,
    push,
    fileSharing: { shareFile: async (file) => void sharedFiles.push(file) },
    ...serviceOverrides,
  });
  let appStore = await createTestStore(services);

  function setConnectivity(isConnected: boolean): void {
    api.isReachable = isConnected;
    setConnected(isConnected);
  }

  async function renderRoutes(initialUrl: string): Promise<void> {
    const { store, persistor } = appStore;
    // renderRouter resets the fake timers, which would drop the store's scheduled writes.
    await advanceTime();
    renderRouter(addRouteFiles({ ...routes }), {
      initialUrl,
      wrapper: ({ children }) => (
        <AppProviders services={services} store={store} persistor={persistor}>
          {children}
        </AppProviders>
      ),
    });
    await advanceTime();
  }

  setConnectivity(isOnline);
  if (user) appStore.store.dispatch(sessionStarted({ token: 'test-token', user }));
  await renderRoutes(initialPath);

  return {
    api,
    push,
    sharedFiles,
    get store() {
      return appStore.store;
    },
    async setOnline(isConnected: boolean): Promise<void> {
      act(() => setConnectivity(isConnected));
      await advanceTime();
    },
    /** Quits the app and opens it at `restartPath` with what it had stored. */
    async restart(restartPath = '/'): Promise<void> {
      await advanceTime();
      screen.unmount();
      // New fake timers drop the old app's timers; jest.clearAllTimers would also reset the clock.
      jest.useFakeTimers({ now: Date.now() });
      appStore = await createTestStore(services);
      await renderRoutes(restartPath);
    },
  };
}
