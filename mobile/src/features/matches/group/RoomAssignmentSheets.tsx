import { useState } from 'react';

import { OptionCard } from '@/components';
import {
  useAssignGroupRoomMutation,
  useCreateRoomShareMutation,
  type BillEffect,
  type Golfer,
  type GroupTravel,
} from '@/lib/api/generated';
import { getFirstName } from '@/lib/formatting';

import { BillEffectCard } from '../BillEffect';
import { describeGolfer } from '../descriptions';
import { MatchActionSheet } from '../MatchActionSheet';

export type RoomPair = [Golfer, Golfer];

interface RoomSheetProps {
  travel: GroupTravel;
  onClose: () => void;
}

function getSharingEffect({ singleRoomFee, sharedRoomFee }: GroupTravel): BillEffect {
  return { currentAmount: singleRoomFee, newAmount: sharedRoomFee };
}

export function AssignRoomSheet({
  travel,
  golfer,
  partners,
  onClose,
}: RoomSheetProps & { golfer: Golfer; partners: readonly Golfer[] }) {
  const [assignRoom] = useAssignGroupRoomMutation();
  const [partnerId, setPartnerId] = useState(partners[0]?.id ?? null);

  return (
    <MatchActionSheet
      title={`A room-mate for ${golfer.name}`}
      message="It takes effect at once. We will tell them, and either can cancel."
      confirmLabel="Assign room"
      confirmDisabled={!partners.some(({ id }) => id === partnerId)}
      successMessage={`${golfer.name} has a room-mate.`}
      onConfirm={() =>
        assignRoom({ tourId: travel.tour.id, body: { userId: golfer.id, partnerId } })
      }
      onClose={onClose}
    >
      {partners.map((partner) => (
        <OptionCard
          key={partner.id}
          title={partner.name}
          description={describeGolfer(partner)}
          selected={partner.id === partnerId}
          onPress={() => setPartnerId(partner.id)}
        />
      ))}
      <BillEffectCard subject="Each room bill" effect={getSharingEffect(travel)} />
    </MatchActionSheet>
  );
}

export function UnassignRoomSheet({ travel, pair, onClose }: RoomSheetProps & { pair: RoomPair }) {
  const [assignRoom] = useAssignGroupRoomMutation();
  const [golfer, roomMate] = pair;

  return (
    <MatchActionSheet
      destructive
      title="Cancel this room share?"
      message={`${golfer.name} and ${roomMate.name} will each pay the single rate. We will tell them.`}
      confirmLabel="Cancel room share"
      cancelLabel="Keep it"
      successMessage="The room share is cancelled."
      onConfirm={() =>
        assignRoom({ tourId: travel.tour.id, body: { userId: golfer.id, partnerId: null } })
      }
      onClose={onClose}
    >
      <BillEffectCard
        subject="Each room bill"
        effect={{ currentAmount: travel.sharedRoomFee, newAmount: travel.singleRoomFee }}
      />
    </MatchActionSheet>
  );
}

export function RequestRoomSheet({ travel, golfer, onClose }: RoomSheetProps & { golfer: Golfer }) {
  const [createRoomShare] = useCreateRoomShareMutation();

  return (
    <MatchActionSheet
      title={`Request to share with ${golfer.name}`}
      message={`Your bill changes only when ${getFirstName(golfer.name)} accepts.`}
      confirmLabel="Send request"
      successMessage={`Request sent to ${golfer.name}.`}
      onConfirm={() => createRoomShare({ tourId: travel.tour.id, body: { partnerId: golfer.id } })}
      onClose={onClose}
    >
      <BillEffectCard subject="Your room" effect={getSharingEffect(travel)} />
    </MatchActionSheet>
  );
}
