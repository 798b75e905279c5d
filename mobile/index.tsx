import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';

import { App } from '@/App';
import { nativeServices } from '@/lib/services/nativeServices';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
const services = { ...nativeServices, apiUrl };

registerRootComponent(() => <App services={services} />);
