import { Card, StatRow } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { OrganiserTour } from '@/lib/api/generated';

export function TourCounts({ tour }: { tour: OrganiserTour }) {
  const { submittedCount, draftCount, waitlistedCount, placesLeft } = tour;
  const stats = [
    { label: 'Registered', value: submittedCount },
    { label: draftCount === 1 ? 'Draft' : 'Drafts', value: draftCount },
  ];
  if (waitlistedCount > 0) {
    stats.push({ label: 'Waiting', value: waitlistedCount });
  } else if (placesLeft !== null && isTourActive(tour)) {
    stats.push({ label: placesLeft === 1 ? 'Place left' : 'Places left', value: placesLeft });
  }

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
