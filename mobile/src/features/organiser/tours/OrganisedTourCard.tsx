import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge, Card, ProgressTrack, Text, Touchable, TourCover } from '@/components';
import { getTourBadge, isTourActive } from '@/features/tours/tourStatus';
import type { OrganiserTourCard } from '@/lib/api/generated';
import { formatCount, formatDateRange, joinDetails } from '@/lib/formatting';

const COVER_HEIGHT = 104;

function describeCounts(tour: OrganiserTourCard): string {
  const { status, capacity, submittedCount, waitlistedCount, draftCount } = tour;
  if (status === 'draft') return 'Not visible to golfers yet';
  return joinDetails(
    capacity === null
      ? `${submittedCount} registered`
      : `${submittedCount} of ${capacity} registered`,
    waitlistedCount > 0 && `${waitlistedCount} waiting`,
    status === 'open' && draftCount > 0 && formatCount(draftCount, 'draft'),
  );
}

export function OrganisedTourCard({ tour }: { tour: OrganiserTourCard }) {
  const isActive = isTourActive(tour);

  return (
    <Touchable onPress={() => router.push(`/organiser/tours/${tour.id}`)}>
      <Card flush>
        {isActive && <TourCover seed={tour.id} height={COVER_HEIGHT} />}
        <View className="gap-2 p-4">
          <View>
            <Text variant="heading">{tour.title}</Text>
            <Text variant="secondary">
              {joinDetails(
                formatDateRange(tour.startDate, tour.endDate, { withYear: true }),
                tour.cities.join(', '),
              )}
            </Text>
          </View>
          {isActive && tour.capacity !== null && (
            <ProgressTrack fraction={tour.submittedCount / tour.capacity} />
          )}
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="secondaryStrong">{describeCounts(tour)}</Text>
            <View>
              <Badge {...getTourBadge(tour.status)} />
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
