import { router } from 'expo-router';

import { ListCard, ListRow, Section } from '@/components';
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
        <ListRow
          icon="golf"
          title="Flights and tee sheets"
          subtitle="Draw flights and publish tee times"
          onPress={() => router.push(`${tourPath}/tee-sheets`)}
        />
      </ListCard>
    </Section>
  );
}
