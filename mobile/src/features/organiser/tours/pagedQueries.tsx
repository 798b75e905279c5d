import { Button } from '@/components';
import { baseApi } from '@/lib/api/baseApi';
import type {
  ListOrganiserRegistrationsApiArg,
  OrganiserTourPage,
  RegistrationPage,
} from '@/lib/api/generated';

const infiniteQueryOptions = {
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

interface PagedQuery {
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Returns the list props that load the next page on scrolling, or by a button after a failure. */
export function getPagingProps(query: PagedQuery) {
  const { hasNextPage, isError, isFetching, isFetchingNextPage, fetchNextPage } = query;

  return {
    listFooter: hasNextPage && (
      <Button
        variant="outline"
        label="Show more"
        loading={isFetchingNextPage}
        onPress={() => void fetchNextPage()}
      />
    ),
    onEndReached: () => {
      if (hasNextPage && !isFetching && !isError) fetchNextPage();
    },
  };
}
