import { IconText, type IconName } from '@/components';
import { MatchActionSheet } from '@/features/matches/MatchActionSheet';
import {
  useCancelGolferRegistrationMutation,
  usePromoteGolferRegistrationMutation,
  type OrganiserRegistration,
} from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

import { formatCompanions } from '../registrations/formatCompanions';
import type { GolferSheetProps } from './types';

export function PromoteGolferSheet({ registration, onClose }: GolferSheetProps) {
  const { tour, user, invoice } = registration;
  const [promoteRegistration] = usePromoteGolferRegistrationMutation();

  return (
    <MatchActionSheet
      title={`Give ${user.name} a place?`}
      message={`They leave the waitlist and are told at once. Their estimate is ${formatMoney(invoice.totalAmount)}.`}
      confirmLabel="Yes, give the place"
      successMessage={`${user.name} is registered.`}
      onConfirm={() => promoteRegistration({ tourId: tour.id, userId: user.id })}
      onClose={onClose}
    />
  );
}

function describeCarEffect({ car, user }: OrganiserRegistration): string | null {
  if (!car) return null;
  const otherNames = formatCompanions([car.driver, ...car.passengers], user.id);
  if (car.driver.id !== user.id) return `The car share goes up for ${otherNames}.`;
  return otherNames && `Their car is cancelled, which leaves ${otherNames} without a seat.`;
}

function listCancellationEffects(registration: OrganiserRegistration) {
  const { tour, status, roomMate, flights, group, invoice } = registration;
  const effects: [IconName, string | null | false][] = [
    ['car-outline', describeCarEffect(registration)],
    ['bed-outline', roomMate && `${roomMate.name} goes back to the single rate.`],
    ['golf-outline', flights.length > 0 && 'They drop out of their flights.'],
    ['people-outline', group && 'They leave their group.'],
    [
      'wallet-outline',
      invoice.paidAmount > 0 &&
        `The ${formatMoney(invoice.paidAmount)} paid shows as a refund due.`,
    ],
    [
      'hourglass-outline',
      status === 'submitted' &&
        tour.status === 'open' &&
        'If anyone is on the waitlist, the first gets the place.',
    ],
  ];
  return effects.flatMap(([icon, text]) => (text ? [{ icon, text }] : []));
}

export function CancelGolferSheet({ registration, onClose }: GolferSheetProps) {
  const { tour, user } = registration;
  const [cancelRegistration] = useCancelGolferRegistrationMutation();

  return (
    <MatchActionSheet
      destructive
      title="Cancel this registration?"
      message={`${user.name} is taken off ${tour.title} and told so.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      successMessage="Registration cancelled"
      onConfirm={() => cancelRegistration({ tourId: tour.id, userId: user.id })}
      onClose={onClose}
    >
      {listCancellationEffects(registration).map((effect) => (
        <IconText key={effect.icon} {...effect} />
      ))}
    </MatchActionSheet>
  );
}
