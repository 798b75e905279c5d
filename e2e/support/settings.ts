import path from 'node:path';

import which from 'which';

import { artifactsDirectory, e2eApiPort, e2eAppPort } from '../../scripts/environment';

export const apiUrl = `http://127.0.0.1:${e2eApiPort}`;
export const appUrl = `http://127.0.0.1:${e2eAppPort}`;

export const screenshotsDirectory = path.join(artifactsDirectory, 'screenshots');
/** The `EMAIL_FILE_PATH` of backend/dev/e2e_settings.py. */
export const mailDirectory = path.join(artifactsDirectory, 'e2e-mail');

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH in .env.');
  return executablePath;
}
