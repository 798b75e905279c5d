import { useEffect, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { ServicesContext } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';
import type { AppStore } from '@/lib/store/types';
import { watchDevice } from '@/lib/store/watchDevice';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
  persistor: Persistor;
}

/** Renders `children` once the stored session and cache have been read. */
export function AppProviders({ services, store, persistor, children }: AppProvidersProps) {
  useEffect(() => watchDevice(store.dispatch), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </Provider>
    </ServicesContext>
  );
}
