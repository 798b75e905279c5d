import fs from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import {
  findChromium,
  PHONE_VIEWPORT,
  screenshotsDirectory,
  SMALL_PHONE_VIEWPORT,
} from './settings';

const SCREENS_PER_SHEET = 3;
const LAST_VARIANT_SUFFIX = `.dark.${PHONE_VIEWPORT.width}.png`;

/** Returns the names of the screens in `directory`, in the order in which they were captured. */
function listScreenNames(directory: string): string[] {
  const getModifiedTime = (fileName: string) => fs.statSync(path.join(directory, fileName)).mtimeMs;
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(LAST_VARIANT_SUFFIX))
    .sort((a, b) => getModifiedTime(a) - getModifiedTime(b))
    .map((fileName) => path.basename(fileName, LAST_VARIANT_SUFFIX));
}

function renderScreen(directory: string, name: string): string {
  const images = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap(({ width }) =>
    ['dark', 'light'].map((theme) => {
      const content = fs.readFileSync(
        path.join(directory, `${name}.${theme}.${width}.png`),
        'base64',
      );
      return `<img src="data:image/png;base64,${content}">`;
    }),
  );
  return `<section><h1>${name}</h1>${images.join('')}</section>`;
}

async function writeFeatureSheets(page: Page, feature: string): Promise<void> {
  const directory = path.join(screenshotsDirectory, feature);
  const names = listScreenNames(directory);
  for (let index = 0; index * SCREENS_PER_SHEET < names.length; index += 1) {
    const sheetNames = names.slice(index * SCREENS_PER_SHEET, (index + 1) * SCREENS_PER_SHEET);
    await page.setContent(`
      <style>
        main { display: flex; gap: 24px; width: max-content; padding: 12px; background: #555; }
        section { display: grid; grid-template-columns: auto auto; gap: 8px; }
        h1 { grid-column: span 2; margin: 0; color: white; font: 24px sans-serif; }
      </style>
      <main>${sheetNames.map((name) => renderScreen(directory, name)).join('')}</main>`);
    const sheetFile = path.join(screenshotsDirectory, `${feature}-sheet-${index + 1}.png`);
    await page.locator('main').screenshot({ path: sheetFile });
  }
}

async function writeContactSheets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const feature of fs.readdirSync(screenshotsDirectory))
    await writeFeatureSheets(page, feature);
  await browser.close();
}

/** Playwright's global setup: removes the last run's pictures, and returns the teardown. */
export default function prepareScreenshots(): () => Promise<void> {
  fs.rmSync(screenshotsDirectory, { recursive: true, force: true });
  fs.mkdirSync(screenshotsDirectory, { recursive: true });
  return writeContactSheets;
}
