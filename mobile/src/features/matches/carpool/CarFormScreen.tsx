import { useLocalSearchParams } from 'expo-router';

import { EmptyState, navigateBack, Screen } from '@/components';
import type { CarpoolBoard } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { useListBoardPagesInfiniteQuery } from '../board/boardPages';
import { CarForm } from './CarForm';

function findRefusal({ tour, myCar }: CarpoolBoard): { title: string; message: string } | null {
  if (tour.status !== 'open') {
    return { title: 'Registration closed', message: 'Cars can no longer be listed or changed.' };
  }
  if (myCar && !myCar.isDriver) {
    return { title: 'You already have a seat', message: 'Give it up first to list your own car.' };
  }
  return null;
}

/** Lists the user's car for a tour, or edits the listed one. */
export function CarFormScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const view = useQueryView({
    query: useListBoardPagesInfiniteQuery({ tourId, matchType: 'carpool' }),
  });
  const board = view.data?.pages[0];
  if (!board || !('myCar' in board)) return <Screen title="Your car">{view.placeholder}</Screen>;

  const refusal = findRefusal(board);
  if (!refusal) return <CarForm board={board} banner={view.banner} />;
  return (
    <Screen title={board.tour.title}>
      <EmptyState icon="car" action={{ label: 'Go back', onPress: navigateBack }} {...refusal} />
    </Screen>
  );
}
