import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  EmptyState,
  ListScreen,
  SectionLabel,
  Skeleton,
  SkeletonCard,
  SkeletonRows,
} from '@/components';
import { useQueryView } from '@/lib/query/useQueryView';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { MATCH_TYPE_ICONS } from '../matchTypes';
import { useListBoardPagesInfiniteQuery, type BoardArguments } from './boardPages';
import { BoardSections } from './BoardSections';
import { getOptionListProps } from './getOptionListProps';
import { findOptionList } from './optionLists';

export const BOARD_SKELETON = (
  <Skeleton>
    <SkeletonCard />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

const OPTIONS_SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

interface BoardScreenProps extends Omit<BoardArguments, 'search'> {
  heading: ReactNode;
}

export function BoardScreen({ tourId, matchType, stopId, heading }: BoardScreenProps) {
  const user = useCurrentUser();
  // Without `stopId` these are one cache entry. With it, the sections stay while its options load.
  const boardQuery = useListBoardPagesInfiniteQuery({ tourId, matchType });
  const optionsQuery = useListBoardPagesInfiniteQuery({ tourId, matchType, stopId });
  const boardView = useQueryView({ query: boardQuery, skeleton: BOARD_SKELETON });
  const optionsView = useQueryView({ query: optionsQuery, skeleton: OPTIONS_SKELETON });

  const board = boardView.data?.pages[0];
  const optionList = board && findOptionList(board, user, stopId);
  const listProps = getOptionListProps(
    tourId,
    optionList ? optionsView.data : undefined,
    optionsQuery,
  );
  const searchAction = {
    label: 'Search',
    onPress: () =>
      router.push({ pathname: `/tours/${tourId}/search`, params: { tab: matchType, stopId } }),
  };

  function renderEmptyState(): ReactNode {
    if (!board) return boardView.placeholder;
    if (!optionList) return null;
    if (!optionsView.data) return optionsView.placeholder;
    return <EmptyState icon={MATCH_TYPE_ICONS[matchType]} {...optionList.emptyState} />;
  }

  return (
    <ListScreen
      hideHeader
      banner={boardView.banner}
      onRefresh={() => Promise.all([boardView.onRefresh(), optionsView.onRefresh()])}
      listHeader={
        <>
          {heading}
          {board && <BoardSections board={board} stopId={stopId} />}
          {optionList && (
            <SectionLabel
              title={optionList.title}
              action={listProps.items.length > 0 ? searchAction : undefined}
            />
          )}
        </>
      }
      emptyState={renderEmptyState()}
      {...listProps}
    />
  );
}
