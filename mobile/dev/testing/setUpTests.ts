import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values));
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

beforeEach(async () => {
  // A timer left by the previous test would write that test's state to storage.
  jest.clearAllTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0)
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
});
