import { router } from 'expo-router';

import { ListCard, ListRow, Section } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { Dashboard, OrganiserTour } from '@/lib/api/generated';

import { listAttentionItems, type AttentionItem } from './listAttentionItems';

function openDestination(tourId: string, destination: AttentionItem['destination']): void {
  const tourPath = `/organiser/tours/${tourId}` as const;
  if (destination === 'draw') router.push(`${tourPath}/tee-sheets`);
  else router.push(`${tourPath}/registrations?filter=${destination}`);
}

interface AttentionSectionProps {
  tour: OrganiserTour;
  dashboard: Dashboard;
}

export function AttentionSection({ tour, dashboard }: AttentionSectionProps) {
  const items = listAttentionItems(tour, dashboard);

  return (
    <Section title="Needs attention">
      <ListCard>
        {items.map(({ destination, icon, title, subtitle }) => (
          <ListRow
            key={destination}
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => openDestination(tour.id, destination)}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            icon="checkmark-done"
            iconTone="success"
            title="Nothing to chase"
            subtitle={
              isTourActive(tour)
                ? 'Drafts, seats, rooms, flights and balances show up here'
                : 'Every balance is settled'
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
