import { baseApi } from '@/lib/api/baseApi';
import type {
  ListOrganiserRegistrationsApiArg,
  OrganiserTourPage,
  RegistrationPage,
} from '@/lib/api/generated';

export const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: { nextPage: number | null }) => lastPage.nextPage,
};

/** The code generator has no infinite queries, so these two wrap its types. */
export const {
  useListOrganiserTourPagesInfiniteQuery,
  useListOrganiserRegistrationPagesInfiniteQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOrganiserTourPages: build.infiniteQuery<OrganiserTourPage, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/organiser/tours', params: { page: pageParam } }),
    }),
    listOrganiserRegistrationPages: build.infiniteQuery<
      RegistrationPage,
      Omit<ListOrganiserRegistrationsApiArg, 'page'>,
      number
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { tourId, ...params }, pageParam }) => ({
        url: `/organiser/tours/${tourId}/registrations`,
        params: { ...params, page: pageParam },
      }),
    }),
  }),
});
