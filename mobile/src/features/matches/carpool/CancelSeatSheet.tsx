import { useCancelCarSeatMutation, type CarOccupant, type MyCar } from '@/lib/api/generated';

import { BillEffectCard } from '../BillEffect';
import { formatOtherNames } from '../descriptions';
import { MatchActionSheet } from '../MatchActionSheet';

function getTexts({ occupants }: MyCar, { golfer, isMe, isDriver }: CarOccupant) {
  const otherNames = formatOtherNames(occupants);

  if (!isMe) {
    return {
      title: `Remove ${golfer.name}?`,
      message: `${golfer.name} will lose this seat. We will tell everyone in the car.`,
      confirmLabel: 'Remove passenger',
      successMessage: `${golfer.name} is no longer in your car.`,
    };
  }
  if (isDriver) {
    return {
      title: 'Cancel your car?',
      message: otherNames
        ? `${otherNames} will have to find another way to travel. We will tell them.`
        : 'Nobody has a seat yet. Any requests for one will end.',
      confirmLabel: 'Cancel car',
      successMessage: 'Your car is cancelled.',
    };
  }
  return {
    title: 'Give up your seat?',
    message: `${otherNames} will cover your share of the cost. We will tell them.`,
    confirmLabel: 'Give up seat',
    successMessage: 'You have given up your seat.',
  };
}

interface CancelSeatSheetProps {
  myCar: MyCar;
  /** Whose seat to cancel. The driver's seat takes the whole car with it. */
  occupant: CarOccupant;
  onClose: () => void;
}

export function CancelSeatSheet({ myCar, occupant, onClose }: CancelSeatSheetProps) {
  const [cancelSeat] = useCancelCarSeatMutation();
  const effect = occupant.isMe ? myCar.cancellationEffect : myCar.removalEffect;

  return (
    <MatchActionSheet
      destructive
      {...getTexts(myCar, occupant)}
      onConfirm={() => cancelSeat({ requestId: occupant.seatId })}
      onClose={onClose}
    >
      {effect && (
        <BillEffectCard subject={occupant.isMe ? 'Your transport' : 'Each share'} effect={effect} />
      )}
    </MatchActionSheet>
  );
}
