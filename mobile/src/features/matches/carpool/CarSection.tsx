import { router } from 'expo-router';

import { Section } from '@/components';
import type { CarpoolBoard } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { PromptCard } from '../PromptCard';
import { MyCarCard } from './MyCarCard';

export function CarSection({ board: { tour, myCar } }: { board: CarpoolBoard }) {
  const isOnline = useIsOnline();

  if (myCar) {
    return (
      <Section title={myCar.isDriver ? 'Your car' : 'Your seat'}>
        <MyCarCard tour={tour} myCar={myCar} />
      </Section>
    );
  }
  if (tour.status !== 'open') {
    return (
      <PromptCard
        icon="car"
        title="You are not in a carpool"
        message="The organiser can still arrange a seat for you."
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
