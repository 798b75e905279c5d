import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { nativeServices } from '@/lib/services/nativeServices';
import type { Services } from '@/lib/services/types';

import { FAKE_PUSH_TOKEN, FakePushService } from '../FakePushService';
import { TextDateTimePicker } from '../TextDateTimePicker';
import { browserFileSharing } from './browserFileSharing';

const isPushDenied = new URLSearchParams(window.location.search).get('push') === 'denied';

const services: Services = {
  ...nativeServices,
  // The server of this bundle forwards API requests.
  apiUrl: window.location.origin,
  push: new FakePushService(isPushDenied ? null : FAKE_PUSH_TOKEN),
  fileSharing: browserFileSharing,
  DateTimePicker: TextDateTimePicker,
};

registerRootComponent(() => <App services={services} />);
