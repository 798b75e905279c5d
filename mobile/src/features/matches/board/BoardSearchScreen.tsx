import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState, ListScreen, SearchField } from '@/components';
import { joinBanners, useQueryView } from '@/lib/query/useQueryView';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { MATCH_TYPE_LABELS, parseMatchType } from '../matchTypes';
import { useListBoardPagesInfiniteQuery } from './boardPages';
import { getOptionListProps } from './getOptionListProps';
import { findOptionList } from './optionLists';

const MAX_SEARCH_LENGTH = 100;

/** A board's options under a search field, on a screen of its own so that the keyboard covers neither. */
export function BoardSearchScreen() {
  const user = useCurrentUser();
  const { tourId, tab, stopId } = useLocalSearchParams<{
    tourId: string;
    tab?: string;
    stopId?: string;
  }>();
  const matchType = parseMatchType(tab);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListBoardPagesInfiniteQuery({ tourId, matchType, stopId, search });
  const view = useQueryView({ query, keepPreviousData: true });
  const board = query.data?.pages[0];
  const optionList = board && findOptionList(board, user, stopId);

  const searchField = (
    <SearchField
      autoFocus
      label={optionList?.searchLabel ?? 'Search by name'}
      value={searchText}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={setSearchText}
    />
  );
  const noResults = (
    <EmptyState
      icon="search"
      title="Nobody found"
      message="Try part of the name. Golfers you have already asked, or who are no longer available, are not listed."
    />
  );

  return (
    <ListScreen
      title={MATCH_TYPE_LABELS[matchType]}
      banner={joinBanners(view.banner, searchField)}
      emptyState={view.data ? noResults : view.placeholder}
      {...getOptionListProps(tourId, view.data, query)}
    />
  );
}
