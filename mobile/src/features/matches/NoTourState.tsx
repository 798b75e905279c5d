import { router } from 'expo-router';

import { EmptyState, ListCard, ListRow } from '@/components';
import type { RegistrationStatus, TourCard } from '@/lib/api/generated';

import { MATCH_TYPE_ICONS } from './matchTypes';

function findOpenTour(tours: readonly TourCard[], status: RegistrationStatus) {
  return tours.find((tour) => tour.status === 'open' && tour.registration?.status === status);
}

function NextStep({ tours }: { tours: readonly TourCard[] }) {
  const draftTour = findOpenTour(tours, 'draft');
  const waitlistedTour = findOpenTour(tours, 'waitlisted');

  if (draftTour) {
    return (
      <EmptyState
        title="Finish registering first"
        message={`Submit your registration for ${draftTour.title} to meet the other golfers.`}
        action={{
          label: 'Continue registration',
          onPress: () => router.push(`/tours/${draftTour.id}/register`),
        }}
      />
    );
  }
  if (waitlistedTour) {
    return (
      <EmptyState
        title="You are on the waitlist"
        message={`Matching opens as soon as you have a place on ${waitlistedTour.title}.`}
        action={{
          label: 'View your registration',
          onPress: () => router.push(`/tours/${waitlistedTour.id}/summary`),
        }}
      />
    );
  }
  return (
    <EmptyState
      title="Travel in good company"
      message="Register for a tour to see who is going."
      action={{ label: 'Browse tours', onPress: () => router.navigate('/') }}
    />
  );
}

/** For a golfer without a confirmed place on any upcoming tour. */
export function NoTourState({ tours }: { tours: readonly TourCard[] }) {
  return (
    <>
      <NextStep tours={tours} />
      <ListCard>
        <ListRow
          icon={MATCH_TYPE_ICONS.carpool}
          title="Share a car"
          subtitle="Split the cost among everyone in it"
        />
        <ListRow
          icon={MATCH_TYPE_ICONS.flights}
          title="Find a flight"
          subtitle="Play with golfers near your handicap"
        />
        <ListRow
          icon={MATCH_TYPE_ICONS.rooms}
          title="Share a room"
          subtitle="Both of you pay the shared rate"
        />
      </ListCard>
    </>
  );
}
