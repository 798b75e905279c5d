/** Repository paths, and the settings of the root .env file with their defaults. */
import path from 'node:path';

import { config } from 'dotenv';

export const rootDirectory = path.resolve(__dirname, '..');
export const artifactsDirectory = path.join(rootDirectory, 'artifacts');
export const backendDirectory = path.join(rootDirectory, 'backend');
export const mobileDirectory = path.join(rootDirectory, 'mobile');

config({ path: path.join(rootDirectory, '.env'), quiet: true });

export const apiPort = process.env.API_PORT ?? '8000';
export const e2eApiPort = process.env.E2E_API_PORT ?? '8010';
export const e2eAppPort = process.env.E2E_APP_PORT ?? '8011';
