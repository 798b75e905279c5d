import { getAdapter } from 'axios';

import { pushService } from '@/lib/push/PushService';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileSharing } from './nativeFileSharing';
import type { Services } from './types';

export const nativeServices: Omit<Services, 'apiUrl'> = {
  httpAdapter: getAdapter('xhr'),
  createSocket: (url) => new WebSocket(url),
  push: pushService,
  fileSharing: nativeFileSharing,
  DateTimePicker: NativeDateTimePicker,
};
