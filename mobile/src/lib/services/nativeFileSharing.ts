import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingService } from './types';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const nativeFileSharing: FileSharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
