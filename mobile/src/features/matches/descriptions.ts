import type { Golfer, StopHeading } from '@/lib/api/generated';
import { formatCount, formatDate, formatHandicap, formatList, joinDetails } from '@/lib/formatting';

export function describeHandicap({ handicap }: Golfer): string {
  return handicap === null ? 'No handicap' : `Handicap ${formatHandicap(handicap)}`;
}

export function describeGolfer(golfer: Golfer): string {
  return joinDetails(golfer.clubName, describeHandicap(golfer));
}

export function describeStop({ courseName, date }: StopHeading): string {
  return joinDetails(courseName, formatDate(date));
}

export function describeFreeSeats(freeSeatCount: number): string {
  return freeSeatCount === 0 ? 'Full' : `${formatCount(freeSeatCount, 'seat')} free`;
}

export function describeOpenSpots(openSpotCount: number): string {
  return openSpotCount === 0 ? 'Full' : `${formatCount(openSpotCount, 'spot')} open`;
}

/** `Sana Malik and Omar Raza`, or empty text when the user is alone in `companions`. */
export function formatOtherNames(companions: readonly { golfer: Golfer; isMe: boolean }[]): string {
  return formatList(companions.filter(({ isMe }) => !isMe).map(({ golfer }) => golfer.name));
}
