import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Banner, Screen, ScreenHeading, SegmentedTabs } from '@/components';
import { useGetHomeQuery, type TourCard } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { BOARD_SKELETON, BoardScreen } from './board/BoardScreen';
import { MATCH_TYPE_LABELS, MATCH_TYPES, parseMatchType } from './matchTypes';
import { NoTourState } from './NoTourState';
import { TourSwitcher } from './TourSwitcher';

const TITLE = 'Match & Connect';
const UNAVAILABLE_TOUR_MESSAGE = 'That tour is over, or you have no place on it.';

function isMatchableTour({ status, registration }: TourCard): boolean {
  return registration?.status === 'submitted' && (status === 'open' || status === 'closed');
}

export function ConnectScreen() {
  const params = useLocalSearchParams<{ tourId?: string; tab?: string; stopId?: string }>();
  const homeView = useQueryView({ query: useGetHomeQuery(), skeleton: BOARD_SKELETON });
  const home = homeView.data;
  const tours = home?.tours.filter(isMatchableTour) ?? [];
  const tour =
    tours.find(({ id }) => id === params.tourId) ??
    tours.find(({ status }) => status === 'open') ??
    tours[0];

  if (!home || !tour) {
    return (
      <Screen hideHeader banner={homeView.banner} onRefresh={homeView.onRefresh}>
        <ScreenHeading title={TITLE} subtitle="Carpools, flights and room-mates" />
        {home && !!params.tourId && (
          <Banner
            message={UNAVAILABLE_TOUR_MESSAGE}
            onDismiss={() => router.setParams({ tourId: undefined })}
          />
        )}
        {home ? <NoTourState tours={home.tours} /> : homeView.placeholder}
      </Screen>
    );
  }

  const matchType = parseMatchType(params.tab);
  const tourRequests = home.pendingRequests.filter(({ tourId }) => tourId === tour.id);
  const tabs = MATCH_TYPES.map((value) => ({
    value,
    label: MATCH_TYPE_LABELS[value],
    badgeCount: tourRequests.filter((request) => request.matchType === value).length,
  }));

  const heading = (
    <>
      <View>
        <ScreenHeading title={TITLE} />
        <TourSwitcher tours={tours} selectedTour={tour} pendingRequests={home.pendingRequests} />
      </View>
      {!!params.tourId && params.tourId !== tour.id && (
        <Banner
          message={`${UNAVAILABLE_TOUR_MESSAGE} This is ${tour.title}.`}
          onDismiss={() => router.setParams({ tourId: tour.id })}
        />
      )}
      <SegmentedTabs
        options={tabs}
        value={matchType}
        onChange={(tab) => router.setParams({ tab })}
      />
    </>
  );

  return (
    <BoardScreen
      tourId={tour.id}
      matchType={matchType}
      stopId={(matchType === 'flights' && params.stopId) || undefined}
      heading={heading}
    />
  );
}
