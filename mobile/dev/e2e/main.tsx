import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { nativeServices } from '@/lib/services/nativeServices';
import type { Services } from '@/lib/services/types';

import { FakePushService } from '../FakePushService';
import { TextDateTimePicker } from '../TextDateTimePicker';
import { browserFileSharing } from './browserFileSharing';

const services: Services = {
  ...nativeServices,
  // The server of this bundle forwards API requests.
  apiUrl: window.location.origin,
  push: new FakePushService(),
  fileSharing: browserFileSharing,
  DateTimePicker: TextDateTimePicker,
};

registerRootComponent(() => <App services={services} />);
