import path from 'node:path';

import { expect, test, type Page, type Route } from '@playwright/test';

import { expectAccessible } from './accessibility';
import type { Session } from './api';
import { openApp } from './app';
import { PHONE_VIEWPORT, screenshotsDirectory, SMALL_PHONE_VIEWPORT } from './settings';

const API_REQUESTS = '**/api/v1/**';
const LAYOUT_DELAY_MS = 250;

async function scrollViewsToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Saves the current screen in both themes and at both sizes, in a directory named after the spec
 * file, and scans it for accessibility violations in each theme.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { scrollToEnd = false } = {},
): Promise<void> {
  const outputDirectory = path.join(
    screenshotsDirectory,
    path.basename(test.info().file, '.spec.ts'),
  );

  // The last combination is the one that tests start with.
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (scrollToEnd) await scrollViewsToEnd(page);
      const fileName = `${name}.${colorScheme}.${viewport.width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
      if (viewport === PHONE_VIEWPORT) await expectAccessible(page, `${name} (${colorScheme})`);
    }
  }
}

/** Captures the screen as `name` once it shows `text`. */
export async function captureOnceShown(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Leaves every API request unanswered until `restoreRequests`. */
export async function stallRequests(page: Page): Promise<void> {
  await page.route(API_REQUESTS, () => undefined);
}

/** Answers every API request with a server error until `restoreRequests`. */
export async function failRequests(page: Page): Promise<void> {
  await page.route(API_REQUESTS, (route: Route) => route.fulfill({ status: 502 }));
}

export async function restoreRequests(page: Page): Promise<void> {
  await page.unroute(API_REQUESTS);
}

/** Captures the screen at `screenPath` as `<name>-loading`, `<name>-error` and `<name>-offline`. */
export async function captureQueryStates(
  page: Page,
  session: Session | null,
  screenPath: string,
  name: string,
): Promise<void> {
  const loadingIndicator = page.getByRole('progressbar', { name: 'Loading' }).first();
  await stallRequests(page);
  await openApp(page, session, screenPath);
  await expect(loadingIndicator).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await restoreRequests(page);
  await page.reload();
  // The indicator is also hidden while the app boots, so wait for the screen's first control.
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  await expect(loadingIndicator).toBeHidden();
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/** Captures the screen as `name` once it shows `text`. */
export async function captureWhenVisible(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
