import type { Services } from '@/lib/services/types';
import { createAppStore } from '@/lib/store/createAppStore';

import { FakePushService } from '../FakePushService';
import { FakeSocket } from '../FakeSocket';
import { TextDateTimePicker } from '../TextDateTimePicker';

/** Returns stand-ins for every service other than those in `overrides`. */
export function createTestServices(
  overrides: Pick<Services, 'httpAdapter'> & Partial<Services>,
): Services {
  return {
    apiUrl: 'https://karwan.test',
    createSocket: (url) => new FakeSocket(url),
    push: new FakePushService(),
    fileSharing: { shareFile: async () => undefined },
    DateTimePicker: TextDateTimePicker,
    ...overrides,
  };
}

/** Creates the app's real store, and resolves when it has read AsyncStorage. */
export function createTestStore(services: Services): Promise<ReturnType<typeof createAppStore>> {
  const { store, persistor } = createAppStore(services);
  return new Promise((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve({ store, persistor });
    });
  });
}
