import type { IconName } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { Dashboard, OrganiserTour } from '@/lib/api/generated';
import { formatCount, formatMoney } from '@/lib/formatting';

import type { RegistrationFilter } from '../registrations/filters';

export interface AttentionItem {
  count: number;
  icon: IconName;
  title: string;
  subtitle: string;
  /** The filter of the registration list to open, or `draw` for the tee sheets. */
  destination: RegistrationFilter | 'draw';
}

function describeNeed(golferCount: number, need: string): string {
  return `${golferCount} still ${golferCount === 1 ? 'needs' : 'need'} ${need}`;
}

function listPlanningItems(tour: OrganiserTour, dashboard: Dashboard): AttentionItem[] {
  const { counts, placesLeft, needsSeatCount, needsRoomMateCount, needsFlightCount } = dashboard;

  return [
    {
      count: placesLeft === 0 ? 0 : counts.waitlisted,
      icon: 'hourglass',
      title: `${counts.waitlisted} waiting for a place`,
      subtitle: 'There is room: choose who gets it',
      destination: 'waitlisted',
    },
    {
      count: counts.draft,
      icon: 'create',
      title: formatCount(counts.draft, 'unfinished draft'),
      subtitle: tour.status === 'open' ? 'Started but not submitted' : 'Only you can submit now',
      destination: 'draft',
    },
    {
      count: needsSeatCount,
      icon: 'car',
      title: describeNeed(needsSeatCount, 'a seat'),
      subtitle: 'No way to travel yet',
      destination: 'needsSeat',
    },
    {
      count: needsRoomMateCount,
      icon: 'bed',
      title: describeNeed(needsRoomMateCount, 'a room-mate'),
      subtitle: 'Billed at the single rate for now',
      destination: 'needsRoomMate',
    },
    {
      count: needsFlightCount,
      icon: 'golf',
      title: `${needsFlightCount} without a flight`,
      subtitle: 'Draw flights for every stop',
      destination: 'draw',
    },
  ];
}

function listMoneyItems(dashboard: Dashboard): AttentionItem[] {
  const { unpaidCount, unpaidAmount, refundDueCount, refundDueAmount } = dashboard;

  return [
    {
      count: unpaidCount,
      icon: 'wallet',
      title: formatCount(unpaidCount, 'unpaid balance'),
      subtitle: `${formatMoney(unpaidAmount)} to collect`,
      destination: 'unpaid',
    },
    {
      count: refundDueCount,
      icon: 'return-down-back',
      title: `${formatCount(refundDueCount, 'refund')} due`,
      subtitle: `${formatMoney(refundDueAmount)} to pay back`,
      destination: 'refundDue',
    },
  ];
}

/** Returns what the organiser can still act on. For a finished or cancelled tour, that is money. */
export function listAttentionItems(tour: OrganiserTour, dashboard: Dashboard): AttentionItem[] {
  const planningItems = isTourActive(tour) ? listPlanningItems(tour, dashboard) : [];
  return [...planningItems, ...listMoneyItems(dashboard)].filter(({ count }) => count > 0);
}
