import type { IconName } from '@/components';
import type { MatchType, OptionKind } from '@/lib/api/generated';

export const MATCH_TYPE_LABELS: Record<MatchType, string> = {
  carpool: 'Carpool',
  flights: 'Flights',
  rooms: 'Rooms',
};

export const MATCH_TYPE_ICONS: Record<MatchType, IconName> = {
  carpool: 'car',
  flights: 'golf',
  rooms: 'bed',
};

export const MATCH_TYPE_BY_OPTION_KIND: Record<OptionKind, MatchType> = {
  car: 'carpool',
  seatSeeker: 'carpool',
  flight: 'flights',
  flightSeeker: 'flights',
  roomMate: 'rooms',
};

export const MATCH_TYPES = Object.keys(MATCH_TYPE_LABELS) as MatchType[];

/** Returns the match type that a route's `tab` parameter names, and the first for any other value. */
export function parseMatchType(tab: string | undefined): MatchType {
  return MATCH_TYPES.find((matchType) => matchType === tab) ?? 'carpool';
}
