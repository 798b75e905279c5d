/** Prepares the database, then runs the server and Expo until either stops or Ctrl+C is pressed. */
import path from 'node:path';

import concurrently from 'concurrently';

import { apiPort, backendDirectory, mobileDirectory } from './environment';
import { pythonPath, runManageCommand } from './python';

runManageCommand(['prepare_database']);

const { result } = concurrently(
  [
    {
      name: 'app',
      command: 'expo start',
      cwd: path.join(mobileDirectory, 'dev'),
      env: { API_PORT: apiPort },
    },
    {
      name: 'server',
      // 0.0.0.0 lets a phone on the same network connect.
      command: `"${pythonPath}" -m uvicorn config.asgi:application --reload --host 0.0.0.0 --port ${apiPort}`,
      cwd: backendDirectory,
      env: { DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' },
    },
  ],
  // Raw output keeps Expo's QR code and keyboard commands.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
