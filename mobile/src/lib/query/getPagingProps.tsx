import { Button } from '@/components';

export interface PagedQuery {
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
