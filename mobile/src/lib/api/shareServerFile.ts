import type { ThunkExtra } from '@/lib/store/types';

import { baseApi } from './baseApi';

interface ServerFile {
  /** The path of the file below `/api/v1`, as in openapi.yaml. */
  url: string;
  params?: Record<string, unknown>;
  fileName: string;
  mimeType: string;
}

/** Downloads a file with the session's token and opens the share sheet for it. */
export const { useShareServerFileMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    shareServerFile: build.mutation<null, ServerFile>({
      async queryFn({ url, params, fileName, mimeType }, { extra }, _options, sendRequest) {
        const { data, error } = await sendRequest({ url, params, responseType: 'arraybuffer' });
        if (error) return { error };
        const content = new Uint8Array(data as ArrayBuffer);
        await (extra as ThunkExtra).services.fileSharing.shareFile({ fileName, mimeType, content });
        return { data: null };
      },
    }),
  }),
});
