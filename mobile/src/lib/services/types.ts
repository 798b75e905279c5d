import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { LiveSocket } from '@/lib/live/types';
import type { PushService } from '@/lib/push/PushService';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharingService {
  /** Saves `file` and opens the share sheet for it. */
  shareFile(file: SharedFile): Promise<void>;
}

/** Values are wall-clock strings with no time zone: `2027-03-12` or `18:00`, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** What the app needs from outside. Each entry point passes its own implementations to `App`. */
export interface Services {
  /** The server's origin, with no path. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createSocket: (url: string) => LiveSocket;
  push: PushService;
  fileSharing: FileSharingService;
  /** Opens when mounted. Unmount it in `onConfirm` and `onDismiss`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
