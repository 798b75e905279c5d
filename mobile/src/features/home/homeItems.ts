import { hasResumableDraft, hasSubmitted } from '@/features/tours/tourPaths';
import type { Home, TourCard, TourSuggestions } from '@/lib/api/generated';

export type HomeItem = { key: string } & (
  | { kind: 'invitations'; invitations: Home['invitations'] }
  | { kind: 'upcomingLabel' | 'moreLabel' }
  | { kind: 'tour'; tour: TourCard; isCompact: boolean }
  | { kind: 'suggestions'; suggestions: TourSuggestions }
);

function toTourItem(tour: TourCard, isCompact = false): HomeItem {
  return { key: tour.id, kind: 'tour', tour, isCompact };
}

function isOwnTour(tour: TourCard): boolean {
  return hasSubmitted(tour) || hasResumableDraft(tour);
}

/**
 * Orders Home: invitations, the golfer's own tours, their suggestions, open tours, closed tours.
 * Own tours after the first are compact, which keeps the suggestions near the top.
 */
export function listHomeItems({ tours, invitations, suggestions }: Home): HomeItem[] {
  if (tours.length === 0) return [];
  const ownTours = tours.filter(isOwnTour);
  const otherTours = tours.filter((tour) => !isOwnTour(tour));
  const items: HomeItem[] = [];

  if (invitations.length > 0) items.push({ key: 'invitations', kind: 'invitations', invitations });
  items.push({ key: 'upcomingLabel', kind: 'upcomingLabel' });
  items.push(...ownTours.map((tour, index) => toTourItem(tour, index > 0)));
  for (const tourSuggestions of suggestions) {
    const key = `suggestions-${tourSuggestions.tourId}`;
    items.push({ key, kind: 'suggestions', suggestions: tourSuggestions });
  }
  if (ownTours.length > 0 && otherTours.length > 0) {
    items.push({ key: 'moreLabel', kind: 'moreLabel' });
  }
  items.push(
    ...otherTours.filter(({ status }) => status === 'open').map((tour) => toTourItem(tour)),
    ...otherTours.filter(({ status }) => status !== 'open').map((tour) => toTourItem(tour, true)),
  );
  return items;
}
