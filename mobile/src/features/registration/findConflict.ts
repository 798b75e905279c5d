import type { ArrangementConflict, MyCar, Summary } from '@/lib/api/generated';
import { formatList, formatMoney } from '@/lib/formatting';
import type { RegistrationChanges } from '@/lib/sync/changes';

function describeCarConflict({ car, seatId, isDriver, occupants }: MyCar): ArrangementConflict {
  const otherNames = occupants.filter(({ isMe }) => !isMe).map(({ golfer }) => golfer.name);
  const notice = otherNames.length > 0 ? ` ${formatList(otherNames)} will be told.` : '';
  if (isDriver) {
    return {
      id: car.id,
      message: `This cancels the car you listed, with every seat in it.${notice}`,
    };
  }
  return {
    id: seatId,
    message: `This gives up your seat, and the others pay a larger share.${notice}`,
  };
}

/**
 * Returns the arrangement in `summary` that `changes` would cancel, so that the wizard can ask
 * while offline too. The server checks again, and refuses one that was accepted since.
 */
export function findConflict(
  { tour, registration, car, room }: Summary,
  { transportMode, roomType }: RegistrationChanges,
): ArrangementConflict | null {
  if (car && transportMode && transportMode !== registration.transportMode) {
    return describeCarConflict(car);
  }
  if (room && roomType === 'single') {
    return {
      id: room.roomShareId,
      message: `This cancels your room share with ${room.roomMate.golfer.name}. You both then pay the single rate, ${formatMoney(tour.singleRoomFee)}.`,
    };
  }
  return null;
}
