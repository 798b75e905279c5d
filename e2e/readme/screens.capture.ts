import fs from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from '../../scripts/environment';
import type { Session } from '../support/api';
import { expect, openApp, test } from '../support/app';
import { createDraftingGolfer, createLaterTour, createSampleTour } from './sampleTours';

const OUTPUT_PATH = path.join(rootDirectory, 'docs/screens.png');
const MAX_BYTE_COUNT = 400_000;

async function takeScreenshot(
  page: Page,
  session: Session,
  screenPath: string,
  expectedText: string,
): Promise<Buffer> {
  await openApp(page, session, screenPath);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  return page.screenshot();
}

/** The padding of each frame stands in for a phone's safe-area insets. */
function renderStrip(screenshots: Buffer[]): string {
  const images = screenshots.map(
    (screenshot) => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  return `
    <style>
      main { display: flex; gap: 24px; width: max-content; }
      img { padding: 24px 0 14px; border: 5px solid #35332c; border-radius: 44px; background: black; }
    </style>
    <main>${images.join('')}</main>`;
}

test('writes the strip of five screens in the README', async ({ page }) => {
  const { organiser, tour, golfer, arrangeMatches } = await createSampleTour();
  await createLaterTour();
  const tourPath = `/tours/${tour.id}`;
  const draftingGolfer = await createDraftingGolfer(tour);

  const home = await takeScreenshot(page, golfer, '/', 'Bilal is driving');
  const wizard = await takeScreenshot(page, draftingGolfer, `${tourPath}/register`, 'Stop 1 of 3');
  const connect = await takeScreenshot(page, golfer, '/connect?tab=carpool', 'Bilal');
  await arrangeMatches();
  const summary = await takeScreenshot(page, golfer, `${tourPath}/summary`, 'Itinerary');
  const dashboard = await takeScreenshot(page, organiser, `/organiser${tourPath}`, 'Collected');

  await page.goto('about:blank');
  await page.setContent(renderStrip([home, wizard, connect, summary, dashboard]));
  await page.locator('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });

  expect(fs.statSync(OUTPUT_PATH).size).toBeLessThan(MAX_BYTE_COUNT);
});
