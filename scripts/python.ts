import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { backendDirectory } from './environment';

/** The interpreter of the virtual environment that `poetry -C backend install` creates. */
export const pythonPath = path.join(
  backendDirectory,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

function exitIfPackagesAreMissing(): void {
  const { status } = spawnSync(pythonPath, ['-c', 'import django, uvicorn']);
  if (status !== 0) {
    // Poetry installs into an active virtual environment instead of creating backend/.venv.
    console.error(
      'The server’s Python packages are missing. With no virtual environment active, run: poetry -C backend install',
    );
    process.exit(1);
  }
}

/** Runs `manage.py` with `commandArguments`, and exits with its status if it fails. */
export function runManageCommand(commandArguments: string[], settings = 'dev.settings'): void {
  exitIfPackagesAreMissing();
  const { status } = spawnSync(
    pythonPath,
    ['manage.py', ...commandArguments, '--settings', settings],
    { cwd: backendDirectory, stdio: 'inherit' },
  );
  if (status !== 0) process.exit(status ?? 1);
}
