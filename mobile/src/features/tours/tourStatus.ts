import type { BadgeProps } from '@/components';
import type { RegistrationState, TourCard } from '@/lib/api/generated';
import {
  countDaysUntil,
  formatCount,
  formatRelativeDay,
  REGISTRATION_STATUS_LABELS,
  TOUR_STATUS_LABELS,
} from '@/lib/formatting';

const TOUR_STATUS_TONES = {
  draft: 'info',
  open: 'success',
  closed: 'neutral',
  completed: 'neutral',
  cancelled: 'danger',
} as const;

const REGISTRATION_STATUS_TONES = {
  draft: 'info',
  submitted: 'success',
  waitlisted: 'accent',
  cancelled: 'danger',
} as const;

/** Whether the tour is published, and neither completed nor cancelled. */
export function isTourActive({ status }: Pick<TourCard, 'status'>): boolean {
  return status === 'open' || status === 'closed';
}

export function getTourBadge(status: TourCard['status']): BadgeProps {
  return { label: TOUR_STATUS_LABELS[status], tone: TOUR_STATUS_TONES[status] };
}

export function getRegistrationBadge(status: RegistrationState['status']): BadgeProps {
  return { label: REGISTRATION_STATUS_LABELS[status], tone: REGISTRATION_STATUS_TONES[status] };
}

export function getPlacesBadge(placesLeft: number): BadgeProps {
  return placesLeft === 0
    ? { label: 'Full · waitlist open', tone: 'info' }
    : { label: `${formatCount(placesLeft, 'place')} left`, tone: 'accent' };
}

/** `Starts in 12 days` or `Under way`, for an active tour. */
export function describeStart(tour: Pick<TourCard, 'startDate'>): string {
  return countDaysUntil(tour.startDate) < 0
    ? 'Under way'
    : `Starts ${formatRelativeDay(tour.startDate)}`;
}
