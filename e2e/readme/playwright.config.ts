import { defineConfig } from '@playwright/test';

import flowsConfig from '../playwright.config';

export default defineConfig({ ...flowsConfig, testMatch: '*.capture.ts', timeout: 300_000 });
