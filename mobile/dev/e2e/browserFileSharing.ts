import type { FileSharingService } from '@/lib/services/types';

/** Stands in for the share sheet by downloading the file. */
export const browserFileSharing: FileSharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
