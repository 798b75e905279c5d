import type { TourCard } from '@/lib/api/generated';

export const REGISTRATION_STEP_COUNT = 5;

export type TourWithRegistration = Pick<TourCard, 'id' | 'status' | 'registration'>;

export function hasResumableDraft({ status, registration }: TourWithRegistration): boolean {
  return status === 'open' && registration?.status === 'draft';
}

/** Whether the golfer has a place on the tour or on its waitlist. */
export function hasSubmitted({ registration }: Pick<TourCard, 'registration'>): boolean {
  return registration?.status === 'submitted' || registration?.status === 'waitlisted';
}

/** Returns the path of the golfer's next registration screen: the notes, wizard or summary. */
export function getRegistrationPath(tour: TourWithRegistration) {
  if (!tour.registration?.notesAcceptedAt) return `/tours/${tour.id}/notes` as const;
  return hasSubmitted(tour)
    ? (`/tours/${tour.id}/summary` as const)
    : (`/tours/${tour.id}/register` as const);
}
