/** Exports the Android and iOS bundles from the production entry, and checks size and contents. */
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { artifactsDirectory, mobileDirectory } from './environment';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_MEGABYTES = 6.5;
const DEV_SOURCE_PATTERN = /(^|\/)mobile\/dev\//;

const outputDirectory = path.join(artifactsDirectory, 'bundles');

function checkBundle(platform: string): void {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundleFile = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const megabytes = fs.statSync(bundleFile).size / 1_000_000;
  console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB.`);
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB.`);
  }

  const { sources } = JSON.parse(fs.readFileSync(`${bundleFile}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(`npx expo export ${platformOptions} --source-maps --output-dir "${outputDirectory}"`, {
  cwd: mobileDirectory,
  env: { KARWAN_API_URL: 'https://karwan.example', ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
