import { router } from 'expo-router';

import { Section } from '@/components';
import type { CarpoolBoard, TourHeading } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { PromptCard } from '../PromptCard';
import { MyCarCard } from './MyCarCard';

function NoCarCard({ tour }: { tour: TourHeading }) {
  const isOnline = useIsOnline();

  if (tour.status !== 'open') {
    return (
      <PromptCard
        icon="car"
        title="You are not in a carpool"
        message="Ask the organiser if you need a seat."
      />
    );
  }
  return (
    <PromptCard
      icon="car"
      title="Driving to the tour?"
      message="Offer your free seats and split the cost."
      action={{
        label: 'List my car',
        icon: 'add',
        disabled: !isOnline,
        onPress: () => router.push(`/tours/${tour.id}/car`),
      }}
    />
  );
}

export function CarSection({ board: { tour, myCar } }: { board: CarpoolBoard }) {
  return (
    <Section title={myCar && !myCar.isDriver ? 'Your seat' : 'Your car'}>
      {myCar ? <MyCarCard tour={tour} myCar={myCar} /> : <NoCarCard tour={tour} />}
    </Section>
  );
}
