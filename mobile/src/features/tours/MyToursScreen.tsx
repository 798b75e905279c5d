import { router } from 'expo-router';

import { EmptyState, ScreenHeading, SectionLabel } from '@/components';
import { useGetMyToursQuery, type MyTours, type TourCard } from '@/lib/api/generated';
import { QueryListScreen } from '@/lib/query/QueryListScreen';

import { TourListCard } from './TourListCard';
import { TourListSkeleton } from './TourListSkeleton';
import { isTourActive } from './tourStatus';

interface MyTourItem {
  tour: TourCard;
  /** Set on the first tour of each section. */
  sectionTitle: string | null;
}

function toSectionItems(title: string, tours: TourCard[]): MyTourItem[] {
  return tours.map((tour, index) => ({ tour, sectionTitle: index === 0 ? title : null }));
}

function toItems({ drafts, upcoming, past }: MyTours): MyTourItem[] {
  return [
    ...toSectionItems('Drafts', drafts),
    ...toSectionItems('Upcoming', upcoming),
    ...toSectionItems('Past', past),
  ];
}

export function MyToursScreen() {
  return (
    <QueryListScreen
      hideHeader
      query={useGetMyToursQuery()}
      skeleton={<TourListSkeleton />}
      listHeader={<ScreenHeading title="My tours" />}
      getItems={toItems}
      getItemKey={({ tour }) => tour.id}
      renderItem={({ tour, sectionTitle }) => (
        <>
          {sectionTitle !== null && <SectionLabel title={sectionTitle} />}
          <TourListCard tour={tour} compact={!isTourActive(tour)} />
        </>
      )}
      emptyState={
        <EmptyState
          title="No tours yet"
          message="Your registrations are kept here, including any that you have not finished."
          action={{ label: 'Browse tours', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
