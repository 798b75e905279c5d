import type { MatchOption, OptionKind } from '@/lib/api/generated';
import { getFirstName, joinDetails } from '@/lib/formatting';

import { describeFreeSeats, describeOpenSpots } from '../descriptions';

interface OptionTexts {
  /** Heads a suggestion on Home. */
  headline: string;
  actionLabel: string;
  /** Names the action in full, for screen readers and the confirmation. */
  actionTitle: string;
  confirmLabel: string;
  successMessage: string;
  billSubject: string;
}

export function getOptionTexts({ kind, golfer }: MatchOption): OptionTexts {
  const { name } = golfer;
  const firstName = getFirstName(name);
  const request = {
    actionLabel: 'Request',
    confirmLabel: 'Send request',
    successMessage: `Request sent to ${name}.`,
  };
  const textsByKind: Record<OptionKind, OptionTexts> = {
    car: {
      ...request,
      headline: `${firstName} is driving`,
      actionTitle: `Request a seat from ${name}`,
      billSubject: 'Your transport',
    },
    seatSeeker: {
      headline: `${firstName} needs a seat`,
      actionLabel: 'Offer',
      actionTitle: `Offer a seat to ${name}`,
      confirmLabel: 'Send offer',
      successMessage: `Offer sent to ${name}.`,
      billSubject: 'Each share',
    },
    flight: {
      ...request,
      headline: `Play with ${firstName}`,
      actionTitle: `Request to play with ${name}`,
      billSubject: 'Your round',
    },
    flightSeeker: {
      headline: `${firstName} needs a flight`,
      actionLabel: 'Invite',
      actionTitle: `Invite ${name} to your flight`,
      confirmLabel: 'Send invitation',
      successMessage: `Invitation sent to ${name}.`,
      billSubject: 'Your round',
    },
    roomMate: {
      ...request,
      headline: `Share with ${firstName}`,
      actionTitle: `Request to share with ${name}`,
      billSubject: 'Your room',
    },
  };
  return textsByKind[kind];
}

/** The server's reason for the option, followed by its free seats or open spots. */
export function describeOption({ kind, reason, openSpotCount }: MatchOption): string {
  if (openSpotCount === null) return reason;
  const describeCapacity = kind === 'car' ? describeFreeSeats : describeOpenSpots;
  return joinDetails(reason, describeCapacity(openSpotCount));
}
