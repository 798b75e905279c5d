import { defineConfig } from '@playwright/test';

import flowsConfig from '../playwright.config';

export default defineConfig({
  ...flowsConfig,
  testIgnore: [],
  timeout: 300_000,
  globalSetup: '../support/contactSheets.ts',
});
