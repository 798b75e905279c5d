import { baseApi } from '@/lib/api/baseApi';
import type { AnnouncementPage } from '@/lib/api/generated';

import { infiniteQueryOptions } from '../tours/pagedQueries';

export const { useListOrganiserAnnouncementPagesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOrganiserAnnouncementPages: build.infiniteQuery<
      AnnouncementPage,
      { tourId: string },
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { tourId }, pageParam }) => ({
        url: `/organiser/tours/${tourId}/announcements`,
        params: { page: pageParam },
      }),
    }),
  }),
});
