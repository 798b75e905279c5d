import type { InfiniteData } from '@reduxjs/toolkit/query';

import { Button, type ListScreenProps } from '@/components';
import type { MatchOption } from '@/lib/api/generated';

import { isGolferOption, OptionItem } from '../requests/OptionItem';
import type { Board } from './boardPages';

interface PagingState {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/** An option can repeat when the ranking changes between the requests for two pages. */
function listDistinctOptions(pages: readonly Board[]): MatchOption[] {
  const options = pages.flatMap((page) => page.results);
  return [...new Map(options.map((option) => [option.id, option])).values()];
}

/** Returns the props that make a `ListScreen` show and page the options in `data`. */
export function getOptionListProps(
  tourId: string,
  data: InfiniteData<Board, number> | undefined,
  paging: PagingState,
): ListScreenProps<MatchOption> {
  const items = listDistinctOptions(data?.pages ?? []);
  const hasNextPage = items.length > 0 && paging.hasNextPage;

  return {
    items,
    joined: items.some(isGolferOption),
    getItemKey: (option) => option.id,
    renderItem: (option) => <OptionItem tourId={tourId} option={option} />,
    onEndReached: () => {
      if (hasNextPage && !paging.isFetching && !paging.isError) paging.fetchNextPage();
    },
    listFooter: hasNextPage && (
      <Button
        variant="text"
        label="Show more"
        loading={paging.isFetchingNextPage}
        onPress={() => paging.fetchNextPage()}
      />
    ),
  };
}
