import { useState } from 'react';

import { Section, type MenuAction } from '@/components';
import { useCancelRoomShareMutation, type MyRoom, type RoomBoard } from '@/lib/api/generated';
import { formatMoney, getFirstName } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { ArrangementCard } from '../ArrangementCard';
import { BillEffectCard } from '../BillEffect';
import { CompanionRow } from '../CompanionRow';
import { describeGolfer } from '../descriptions';
import { MatchActionSheet } from '../MatchActionSheet';
import { PromptCard } from '../PromptCard';

function MyRoomCard({ myRoom }: { myRoom: MyRoom }) {
  const user = useCurrentUser();
  const [cancelRoomShare] = useCancelRoomShareMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { roomMate, cancellationEffect } = myRoom;
  const { name } = roomMate.golfer;
  const cancelAction: MenuAction = {
    label: 'Cancel room share',
    icon: 'close-circle-outline',
    destructive: true,
    onPress: () => setIsCancelling(true),
  };

  return (
    <>
      <ArrangementCard
        title={`Sharing with ${getFirstName(name)}`}
        subtitle={`A single room is ${formatMoney(cancellationEffect.newAmount)}`}
        names={[user.name, name]}
        shareAmount={cancellationEffect.currentAmount}
        menu={{ title: 'Room options', actions: [cancelAction] }}
      >
        <CompanionRow companion={roomMate} details={describeGolfer(roomMate.golfer)} />
      </ArrangementCard>
      {isCancelling && (
        <MatchActionSheet
          destructive
          title="Cancel your room share?"
          message={`You and ${name} will each pay the single rate. We will tell ${getFirstName(name)}.`}
          confirmLabel="Cancel room share"
          cancelLabel="Keep sharing"
          successMessage="Your room share is cancelled."
          onConfirm={() => cancelRoomShare({ requestId: myRoom.roomShareId })}
          onClose={() => setIsCancelling(false)}
        >
          <BillEffectCard subject="Your room" effect={cancellationEffect} />
        </MatchActionSheet>
      )}
    </>
  );
}

function NoRoomMateCard({ board }: { board: RoomBoard }) {
  const effect = board.results[0]?.billEffect;
  if (!effect)
    return <PromptCard icon="bed" title="No room-mate" message="You pay the single rate." />;

  return (
    <PromptCard
      icon="bed"
      title={`Share a room for ${formatMoney(effect.newAmount)}`}
      message={`You pay ${formatMoney(effect.currentAmount)} until someone accepts.`}
    />
  );
}

export function RoomSection({ board }: { board: RoomBoard }) {
  return (
    <Section title="Your room">
      {board.myRoom ? <MyRoomCard myRoom={board.myRoom} /> : <NoRoomMateCard board={board} />}
    </Section>
  );
}
