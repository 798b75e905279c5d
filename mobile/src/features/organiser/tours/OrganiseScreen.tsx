import { router } from 'expo-router';

import {
  Button,
  EmptyState,
  ScreenHeading,
  SectionLabel,
  Skeleton,
  SkeletonCard,
} from '@/components';
import type { OrganiserTourCard } from '@/lib/api/generated';
import { getPagingProps } from '@/lib/query/getPagingProps';
import { listDistinctResults } from '@/lib/query/listDistinctResults';
import { QueryListScreen } from '@/lib/query/QueryListScreen';

import { OrganisedTourCard } from './OrganisedTourCard';
import { useListOrganiserTourPagesInfiniteQuery } from './pagedQueries';

function openNewTour(): void {
  router.push('/organiser/tours/new');
}

const SKELETON = (
  <Skeleton>
    <SkeletonCard withCover />
    <SkeletonCard />
  </Skeleton>
);

const EMPTY_STATE = (
  <EmptyState
    title="No tours yet"
    message="Set the dates, add the courses and publish for golfers to register."
    action={{ label: 'Create a tour', onPress: openNewTour }}
  />
);

function isPastTour({ status }: OrganiserTourCard): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function OrganiseScreen() {
  const query = useListOrganiserTourPagesInfiniteQuery();
  const tours = listDistinctResults(query.data?.pages ?? []);
  const firstPastTour = tours.find(isPastTour);
  const newTourButton = <Button compact icon="add" label="New tour" onPress={openNewTour} />;

  return (
    <QueryListScreen
      hideHeader
      query={query}
      skeleton={SKELETON}
      emptyState={EMPTY_STATE}
      listHeader={<ScreenHeading title="Organise" trailing={newTourButton} />}
      getItems={() => tours}
      getItemKey={(tour) => tour.id}
      renderItem={(tour) => (
        <>
          {tour === firstPastTour && <SectionLabel title="Past and cancelled" />}
          <OrganisedTourCard tour={tour} />
        </>
      )}
      {...getPagingProps(query)}
    />
  );
}
