import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import type { Services } from '@/lib/services/types';
import { createAppStore } from '@/lib/store/createAppStore';

import { AppProviders } from './AppProviders';

// RootLayout hides the splash screen once the stored state and the fonts have loaded.
void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx?$/);

export function App({ services }: { services: Services }) {
  const [{ store, persistor }] = useState(() => createAppStore(services));

  return (
    <AppProviders services={services} store={store} persistor={persistor}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
