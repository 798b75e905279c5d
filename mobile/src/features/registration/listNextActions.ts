import type { Href } from 'expo-router';

import type { IconName } from '@/components';
import type { MatchType, Summary } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

interface NextAction {
  icon: IconName;
  title: string;
  subtitle: string;
  href: Href;
}

/** Returns what is left to arrange after submitting. A waitlisted golfer cannot match or pay yet. */
export function listNextActions({ tour, registration, group }: Summary): NextAction[] {
  const { status, transportMode, roomType, departureCity, invoice } = registration;
  const getConnectHref = (tab: MatchType): Href => `/connect?tourId=${tour.id}&tab=${tab}`;
  const actions: NextAction[] = [];

  if (group?.isLeader) {
    actions.push({
      icon: 'person-add',
      title: 'Invite your friends',
      subtitle: 'Share your group’s link on WhatsApp',
      href: `/tours/${tour.id}/group`,
    });
  }
  if (status === 'waitlisted') return actions;

  if (transportMode === 'needSeat') {
    actions.push({
      icon: 'car-sport',
      title: 'Find a seat',
      subtitle: `See who is driving from ${departureCity}`,
      href: getConnectHref('carpool'),
    });
  }
  if (transportMode === 'ownCar') {
    actions.push({
      icon: 'car-sport',
      title: 'Offer your spare seats',
      subtitle: 'Passengers split the cost with you',
      href: getConnectHref('carpool'),
    });
  }
  if (roomType === 'shared') {
    actions.push({
      icon: 'bed',
      title: 'Find a room-mate',
      subtitle: `You each pay ${formatMoney(tour.sharedRoomFee)} once they accept`,
      href: getConnectHref('rooms'),
    });
  }
  actions.push(
    {
      icon: 'golf',
      title: 'Find a flight',
      subtitle: 'Choose who you play with at each stop',
      href: getConnectHref('flights'),
    },
    {
      icon: 'receipt',
      title: invoice.paymentInstructions ? 'See how to pay' : 'View your invoice',
      subtitle: `Estimated total ${formatMoney(invoice.totalAmount)}`,
      href: `/tours/${tour.id}/invoice`,
    },
  );
  return actions;
}
