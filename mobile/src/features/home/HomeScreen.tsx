import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, SectionLabel } from '@/components';
import {
  INVITE_CODE_LABEL,
  InviteCodeButton,
  InviteCodeSheet,
} from '@/features/groups/invite/InviteCodeButton';
import { PendingInvitations } from '@/features/groups/invite/PendingInvitations';
import { SuggestionCarousels } from '@/features/matches/suggestions/SuggestionCarousels';
import { TourListCard } from '@/features/tours/TourListCard';
import { TourListSkeleton } from '@/features/tours/TourListSkeleton';
import { useGetHomeQuery } from '@/lib/api/generated';
import { QueryListScreen } from '@/lib/query/QueryListScreen';

import { HomeHeading } from './HomeHeading';
import { listHomeItems, type HomeItem } from './homeItems';

function NoTours() {
  return (
    <View className="pt-6">
      <EmptyState
        title="No upcoming tours"
        message="New tours appear here as soon as an organiser publishes them."
      >
        <InviteCodeButton />
      </EmptyState>
    </View>
  );
}

function UpcomingToursLabel() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionLabel
        title="Upcoming tours"
        action={{ label: INVITE_CODE_LABEL, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <InviteCodeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function renderItem(item: HomeItem): ReactNode {
  switch (item.kind) {
    case 'invitations':
      return <PendingInvitations invitations={item.invitations} />;
    case 'upcomingLabel':
      return <UpcomingToursLabel />;
    case 'moreLabel':
      return <SectionLabel title="More tours" />;
    case 'tour':
      return <TourListCard tour={item.tour} compact={item.isCompact} />;
    case 'suggestions':
      return <SuggestionCarousels suggestions={[item.suggestions]} />;
  }
}

export function HomeScreen() {
  const homeQuery = useGetHomeQuery();

  return (
    <QueryListScreen
      hideHeader
      query={homeQuery}
      skeleton={<TourListSkeleton />}
      listHeader={<HomeHeading unreadCount={homeQuery.data?.unreadNotificationCount ?? 0} />}
      getItems={listHomeItems}
      getItemKey={({ key }) => key}
      renderItem={renderItem}
      emptyState={<NoTours />}
    />
  );
}
