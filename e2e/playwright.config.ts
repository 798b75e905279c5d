import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  artifactsDirectory,
  backendDirectory,
  e2eApiPort,
  rootDirectory,
} from '../scripts/environment';
import { pythonPath } from '../scripts/python';
import { apiUrl, appUrl, findChromium, PHONE_VIEWPORT } from './support/settings';

export default defineConfig({
  testIgnore: 'screenshots/**',
  outputDir: path.join(artifactsDirectory, 'e2e-results'),
  forbidOnly: Boolean(process.env.CI),
  // The tests share a database, and the first file needs it empty.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    locale: 'en-GB',
    // Not Pakistan's, so that a time shown in the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: [
    {
      name: 'server',
      command: [
        `"${pythonPath}" manage.py recreate_e2e_database`,
        `"${pythonPath}" -m uvicorn config.asgi:application --port ${e2eApiPort} --log-level warning`,
      ].join(' && '),
      cwd: backendDirectory,
      env: { DJANGO_SETTINGS_MODULE: 'dev.e2e_settings', PUBLIC_URL: apiUrl },
      port: Number(e2eApiPort),
      timeout: 120_000,
    },
    {
      name: 'app',
      command: 'npx tsx e2e/support/serveApp.ts',
      cwd: rootDirectory,
      url: appUrl,
      timeout: 900_000,
    },
  ],
});
