import { router } from 'expo-router';

import type { IconName } from '@/components';
import { openConnect } from '@/features/tours/summary/connectLinks';
import type { Summary } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

interface NextAction {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Returns what is left to arrange after submitting. A waitlisted golfer cannot match or pay yet. */
export function listNextActions({ tour, registration, group }: Summary): NextAction[] {
  const { status, transportMode, roomType, departureCity, invoice } = registration;
  const tourId = tour.id;
  const actions: NextAction[] = [];

  if (group?.isLeader) {
    actions.push({
      icon: 'person-add',
      title: 'Invite your friends',
      subtitle: 'Share the link on WhatsApp',
      onPress: () => router.push(`/tours/${tourId}/group`),
    });
  }
  if (status === 'waitlisted') return actions;

  if (transportMode === 'needSeat') {
    actions.push({
      icon: 'car-sport',
      title: 'Find a seat',
      subtitle: `See who is driving from ${departureCity}`,
      onPress: () => openConnect({ tourId, tab: 'carpool' }),
    });
  }
  if (transportMode === 'ownCar') {
    actions.push({
      icon: 'car-sport',
      title: 'Offer your spare seats',
      subtitle: 'Passengers split the cost',
      onPress: () => openConnect({ tourId, tab: 'carpool' }),
    });
  }
  if (roomType === 'shared') {
    actions.push({
      icon: 'bed',
      title: 'Find a room-mate',
      subtitle: `And pay ${formatMoney(tour.sharedRoomFee)} each`,
      onPress: () => openConnect({ tourId, tab: 'rooms' }),
    });
  }
  actions.push(
    {
      icon: 'golf',
      title: 'Find a flight',
      subtitle: 'Choose who you play with',
      onPress: () => openConnect({ tourId, tab: 'flights' }),
    },
    {
      icon: 'receipt',
      title: invoice.paymentInstructions ? 'See how to pay' : 'View your invoice',
      subtitle: `Estimated total ${formatMoney(invoice.totalAmount)}`,
      onPress: () => router.push(`/tours/${tourId}/invoice`),
    },
  );
  return actions;
}
