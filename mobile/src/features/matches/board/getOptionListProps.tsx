import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { ListScreenProps } from '@/components';
import type { MatchOption } from '@/lib/api/generated';
import { getPagingProps, type PagedQuery } from '@/lib/query/getPagingProps';
import { listDistinctResults } from '@/lib/query/listDistinctResults';

import { isGolferOption, OptionItem } from '../requests/OptionItem';
import type { Board } from './boardPages';

/** Returns the props that make a `ListScreen` show and page the options in `data`. */
export function getOptionListProps(
  tourId: string,
  data: InfiniteData<Board, number> | undefined,
  query: PagedQuery,
): ListScreenProps<MatchOption> {
  const items = listDistinctResults(data?.pages ?? []);

  return {
    items,
    joined: items.some(isGolferOption),
    getItemKey: (option) => option.id,
    renderItem: (option) => <OptionItem tourId={tourId} option={option} />,
    ...(items.length > 0 && getPagingProps(query)),
  };
}
