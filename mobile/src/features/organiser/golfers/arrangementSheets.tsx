import { useState } from 'react';

import { BillEffectCard } from '@/features/matches/BillEffect';
import { MatchActionSheet } from '@/features/matches/MatchActionSheet';
import {
  useAssignGolferCarMutation,
  useAssignGolferRoomMutation,
  type MatchOption,
} from '@/lib/api/generated';

import { OptionPickerSheet } from './OptionPickerSheet';
import type { GolferSheetProps } from './types';

export function SeatGolferSheet(props: GolferSheetProps) {
  const { tour, user } = props.registration;
  const [assignCar] = useAssignGolferCarMutation();
  const [option, setOption] = useState<MatchOption | null>(null);
  if (!option) return <OptionPickerSheet kind="car" onSelect={setOption} {...props} />;

  const { carId, golfer: driver, billEffect } = option;
  return (
    <MatchActionSheet
      title={`Seat ${user.name}?`}
      message={`The seat in ${driver.name}’s car is theirs at once. Everyone in the car is told the new share.`}
      confirmLabel="Give the seat"
      successMessage={`${user.name} rides with ${driver.name}.`}
      onConfirm={() => assignCar({ tourId: tour.id, body: { userId: user.id, carId } })}
      onClose={props.onClose}
    >
      {billEffect && <BillEffectCard subject="Their transport" effect={billEffect} />}
    </MatchActionSheet>
  );
}

export function UnseatGolferSheet({ registration: { tour, user }, onClose }: GolferSheetProps) {
  const [assignCar] = useAssignGolferCarMutation();

  return (
    <MatchActionSheet
      destructive
      title="Take the seat away?"
      message={`${user.name} loses the seat, and the others in the car pay a larger share. All of them are told.`}
      confirmLabel="Yes, take it away"
      successMessage={`${user.name} is no longer in that car.`}
      onConfirm={() => assignCar({ tourId: tour.id, body: { userId: user.id, carId: null } })}
      onClose={onClose}
    />
  );
}

export function PairGolferSheet(props: GolferSheetProps) {
  const { tour, user } = props.registration;
  const [assignRoom] = useAssignGolferRoomMutation();
  const [option, setOption] = useState<MatchOption | null>(null);
  if (!option) return <OptionPickerSheet kind="room" onSelect={setOption} {...props} />;

  const { golfer: partner, billEffect } = option;
  const body = { userId: user.id, partnerId: partner.id };
  return (
    <MatchActionSheet
      title="Pair these two?"
      message={`${user.name} and ${partner.name} share a room from now on. Both are told, and either can cancel.`}
      confirmLabel="Pair them"
      successMessage={`${user.name} shares with ${partner.name}.`}
      onConfirm={() => assignRoom({ tourId: tour.id, body })}
      onClose={props.onClose}
    >
      {billEffect && <BillEffectCard subject="Each pays" effect={billEffect} />}
    </MatchActionSheet>
  );
}

export function UnpairGolferSheet({ registration, onClose }: GolferSheetProps) {
  const { tour, user, roomMate } = registration;
  const [assignRoom] = useAssignGolferRoomMutation();

  return (
    <MatchActionSheet
      destructive
      title="End the room share?"
      message={`${user.name} and ${roomMate?.name ?? 'their room-mate'} go back to the single rate. Both are told.`}
      confirmLabel="Yes, end it"
      successMessage="Room share ended"
      onConfirm={() => assignRoom({ tourId: tour.id, body: { userId: user.id, partnerId: null } })}
      onClose={onClose}
    />
  );
}
