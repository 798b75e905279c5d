import type { IconName } from '@/components';
import type { Companion, Summary } from '@/lib/api/generated';
import { formatList, formatMoney } from '@/lib/formatting';

import { excludeMe } from './companions';

export interface CancellationEffect {
  icon: IconName;
  text: string;
}

function listOtherNames(members: Companion[]): string[] {
  const nameById = new Map(excludeMe(members).map(({ golfer }) => [golfer.id, golfer.name]));
  return [...nameById.values()];
}

function describeCarEffect({ car }: Summary): string | null {
  const names = listOtherNames(car?.occupants ?? []);
  if (names.length === 0) return null;
  return car?.isDriver
    ? `${formatList(names)} will no longer have a seat in your car.`
    : `${formatList(names)} will pay more for the car.`;
}

function describeRoomEffect({ room, tour }: Summary): string | null {
  if (!room) return null;
  return `${room.roomMate.golfer.name} will pay the single rate, ${formatMoney(tour.singleRoomFee)}.`;
}

function describeFlightEffect({ flights }: Summary): string | null {
  const names = listOtherNames(flights.flatMap((flight) => flight.members));
  return names.length > 0 ? `${formatList(names)} will lose a flightmate.` : null;
}

function describeGroupEffect({ group }: Summary): string | null {
  const names = listOtherNames(group?.members ?? []);
  return names.length > 0 ? `You will leave your group with ${formatList(names)}.` : null;
}

function describePaymentEffect({ registration: { invoice } }: Summary): string | null {
  if (invoice.paidAmount <= 0) return null;
  return `You have paid ${formatMoney(invoice.paidAmount)}. Ask the organiser about a refund.`;
}

/** Lists who and what a cancellation of the registration in `summary` affects. */
export function listCancellationEffects(summary: Summary): CancellationEffect[] {
  const effects: { icon: IconName; text: string | null }[] = [
    { icon: 'car-outline', text: describeCarEffect(summary) },
    { icon: 'bed-outline', text: describeRoomEffect(summary) },
    { icon: 'golf-outline', text: describeFlightEffect(summary) },
    { icon: 'people-outline', text: describeGroupEffect(summary) },
    { icon: 'cash-outline', text: describePaymentEffect(summary) },
  ];
  return effects.flatMap(({ icon, text }) => (text === null ? [] : [{ icon, text }]));
}
