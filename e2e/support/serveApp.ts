/**
 * Exports the browser build and serves it. API requests are forwarded from the same origin, so the
 * browser sends no CORS preflight, which a phone would not send either.
 */
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import { createProxyServer } from 'http-proxy';
import serveFile from 'serve-handler';

import { artifactsDirectory, e2eAppPort, mobileDirectory } from '../../scripts/environment';
import { apiUrl } from './settings';

const outputDirectory = path.join(artifactsDirectory, 'e2e-app');

if (!process.env.E2E_SKIP_EXPORT) {
  execSync(`npx expo export --platform web --output-dir "${outputDirectory}"`, {
    cwd: path.join(mobileDirectory, 'dev/e2e'),
    env: { ...process.env, EXPO_OFFLINE: '1', FORCE_COLOR: undefined },
    stdio: 'inherit',
  });
}

const proxy = createProxyServer({ target: apiUrl });
// The browser sees a dropped connection, as it would without the proxy.
proxy.on('error', (_error, request) => request.socket.destroy());

createServer((request, response) => {
  if (request.url?.startsWith('/api/')) return proxy.web(request, response);
  const rewrites = [{ source: '**', destination: '/index.html' }];
  return serveFile(request, response, { public: outputDirectory, rewrites });
})
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head))
  .listen(Number(e2eAppPort), '127.0.0.1');
