import { View } from 'react-native';

import { EmptyState } from '@/components';
import { InviteCodeButton } from '@/features/groups/invite/InviteCodeButton';
import { PendingInvitations } from '@/features/groups/invite/PendingInvitations';
import { SuggestionCarousels } from '@/features/matches/suggestions/SuggestionCarousels';
import { TourSection } from '@/features/tours/TourListCard';
import { TourListSkeleton } from '@/features/tours/TourListSkeleton';
import { hasResumableDraft, hasSubmitted } from '@/features/tours/tourPaths';
import { useGetHomeQuery, type Home, type TourCard } from '@/lib/api/generated';
import { QueryScreen } from '@/lib/query/QueryScreen';

import { HomeHeading } from './HomeHeading';

/** Puts the golfer's own tours first. A golfer who has none sees every tour in the first section. */
function splitTours(tours: TourCard[]) {
  const ownTours = tours.filter((tour) => hasSubmitted(tour) || hasResumableDraft(tour));
  const firstTours = ownTours.length > 0 ? ownTours : tours;
  return { firstTours, moreTours: tours.filter((tour) => !firstTours.includes(tour)) };
}

function NoTours() {
  return (
    <View className="grow justify-center pb-8">
      <EmptyState
        title="No upcoming tours"
        message="New tours appear here as soon as an organiser publishes them."
      >
        <InviteCodeButton />
      </EmptyState>
    </View>
  );
}

function HomeContent({ home }: { home: Home }) {
  const { firstTours, moreTours } = splitTours(home.tours);
  if (home.tours.length === 0) return <NoTours />;

  return (
    <>
      <PendingInvitations invitations={home.invitations} />
      <TourSection title="Upcoming tours" tours={firstTours} />
      <SuggestionCarousels suggestions={home.suggestions} />
      <TourSection title="More tours" tours={moreTours} />
      <InviteCodeButton />
    </>
  );
}

export function HomeScreen() {
  const homeQuery = useGetHomeQuery();

  return (
    <QueryScreen
      hideHeader
      query={homeQuery}
      heading={<HomeHeading unreadCount={homeQuery.data?.unreadNotificationCount ?? 0} />}
      skeleton={<TourListSkeleton />}
    >
      {(home) => <HomeContent home={home} />}
    </QueryScreen>
  );
}
