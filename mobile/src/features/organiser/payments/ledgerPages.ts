import { baseApi } from '@/lib/api/baseApi';
import type { GetOrganiserLedgerApiArg, Ledger } from '@/lib/api/generated';

import { infiniteQueryOptions } from '../tours/pagedQueries';

export const { useListOrganiserLedgerPagesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOrganiserLedgerPages: build.infiniteQuery<
      Ledger,
      Omit<GetOrganiserLedgerApiArg, 'page'>,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { tourId, userId }, pageParam }) => ({
        url: `/organiser/tours/${tourId}/payments`,
        params: { userId, page: pageParam },
      }),
    }),
  }),
});
