import { baseApi } from '@/lib/api/baseApi';
import type { NotificationPage } from '@/lib/api/generated';

/** `listNotifications` as one growing list. The generator has no infinite queries. */
export const { useListNotificationPagesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotificationPages: build.infiniteQuery<NotificationPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});
