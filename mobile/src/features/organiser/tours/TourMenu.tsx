import { router } from 'expo-router';

import { ListCard, ListRow, Section } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { OrganiserTour } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';

/** The screens for running a published tour. */
export function TourMenu({ tour }: { tour: OrganiserTour }) {
  const tourPath = `/organiser/tours/${tour.id}` as const;

  return (
    <Section title="Run the tour">
      <ListCard>
        <ListRow
          icon="people"
          title="Registrations"
          subtitle={joinDetails(
            `${tour.submittedCount} registered`,
            tour.waitlistedCount > 0 && `${tour.waitlistedCount} waiting`,
          )}
          onPress={() => router.push(`${tourPath}/registrations`)}
        />
        {isTourActive(tour) && (
          <ListRow
            icon="person-add"
            title="Add a golfer"
            subtitle="Register someone who phoned in"
            onPress={() => router.push(`${tourPath}/add-golfer`)}
          />
        )}
        <ListRow
          icon="golf"
          title="Flights and tee sheets"
          subtitle="Draw flights and publish tee times"
          onPress={() => router.push(`${tourPath}/tee-sheets`)}
        />
        <ListRow
          icon="wallet"
          title="Payments"
          subtitle="Every payment and refund"
          onPress={() => router.push(`${tourPath}/payments`)}
        />
        <ListRow
          icon="clipboard"
          title="Supplier lists"
          subtitle="For courses, hotels and transport"
          onPress={() => router.push(`${tourPath}/suppliers`)}
        />
        <ListRow
          icon="megaphone"
          title="Announcements"
          subtitle="Message everyone on the tour"
          onPress={() => router.push(`${tourPath}/announcements`)}
        />
      </ListCard>
    </Section>
  );
}
