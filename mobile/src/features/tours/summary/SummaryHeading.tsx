import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge, Banner, ScreenHeading, Text } from '@/components';
import type { Summary } from '@/lib/api/generated';
import { formatDateRange, joinDetails } from '@/lib/formatting';

import { describeStart, getRegistrationBadge, getTourBadge, isTourActive } from '../tourStatus';
import { CLOSED_TO_EDITS_MESSAGE, TourStatusNotice } from '../TourStatusNotice';

function WaitlistBanner({ position, isOpen }: { position: number; isOpen: boolean }) {
  const outlook = isOpen
    ? 'We will tell you as soon as a place comes free.'
    : 'The organiser decides who gets a place that comes free.';

  return (
    <Banner
      tone="accent"
      icon="hourglass-outline"
      title={`You are number ${position} on the waitlist`}
      message={`${outlook} You pay nothing until then.`}
    />
  );
}

/** The tour's title and status, and any notice that the golfer must see first. */
export function SummaryHeading({ summary: { tour, registration } }: { summary: Summary }) {
  const isActive = isTourActive(tour);
  const badge = isActive ? getRegistrationBadge(registration.status) : getTourBadge(tour.status);
  const dates = formatDateRange(tour.startDate, tour.endDate, { withYear: !isActive });

  return (
    <>
      <View className="gap-1.5">
        <ScreenHeading title={tour.title} />
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge {...badge} />
          <Text variant="secondary">{joinDetails(dates, isActive && describeStart(tour))}</Text>
        </View>
      </View>
      {isActive && registration.waitlistPosition !== null && (
        <WaitlistBanner position={registration.waitlistPosition} isOpen={tour.status === 'open'} />
      )}
      {isActive && registration.notesAcceptedAt === null && (
        <Banner
          tone="accent"
          icon="document-text-outline"
          message="The organiser registered you. Please read the important notes."
          action={{
            label: 'Read the notes',
            onPress: () => router.push(`/tours/${tour.id}/notes`),
          }}
        />
      )}
      <TourStatusNotice tour={tour} closedMessage={CLOSED_TO_EDITS_MESSAGE} />
    </>
  );
}
