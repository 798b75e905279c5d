import { test as baseTest, expect, type Page, type Route } from '@playwright/test';

import type { EndpointName } from '../../mobile/dev/api/types';
import type { Session } from './api';
import { appUrl } from './settings';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the app. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await runTest(page);
    // A route handler that is still running would fail when the context closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Returns `session` as redux-persist stores it: a JSON object whose values are JSON strings. */
function serializeSession({ token, user }: Session): string {
  return JSON.stringify({
    token: JSON.stringify(token),
    user: JSON.stringify(user),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
}

/** Opens a fresh installation of the app at `path`, signed in unless `session` is null. */
export async function openApp(page: Page, session: Session | null, path = '/'): Promise<void> {
  // A file on the app's origin gives access to its storage while the app is not running.
  await page.goto('/metadata.json');
  await page.evaluate(
    (storedSession) => {
      localStorage.clear();
      if (storedSession) localStorage.setItem('persist:session', storedSession);
    },
    session && serializeSession(session),
  );
  await page.goto(path);
}

/** Resolves when the app has stored a response of the endpoint `name` for offline use. */
export async function waitForStoredResponse(page: Page, name: EndpointName): Promise<void> {
  await page.waitForFunction(
    (cacheKeyPrefix) => localStorage.getItem('persist:api')?.includes(cacheKeyPrefix),
    `${name}(`,
  );
}

function isAppFile(url: URL): boolean {
  return url.origin === appUrl && !url.pathname.startsWith('/api/');
}

async function serveAppFile(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** Quits the app and opens it at `path`. As on a phone, its own files load while offline. */
export async function restartApp(page: Page, path = '/'): Promise<void> {
  await page.route(isAppFile, serveAppFile);
  await page.goto(path);
}
