import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { nativeServices } from '@/lib/services/nativeServices';

import { FakePushService } from './FakePushService';

// The development server runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = `http://${host}:${Constants.expoConfig?.extra?.apiPort}`;
const services = { ...nativeServices, apiUrl, push: new FakePushService() };

registerRootComponent(() => <App services={services} />);
