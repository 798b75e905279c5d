import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { MenuAction } from '@/components';
import type { GroupTravel, MemberTravel } from '@/lib/api/generated';
import { formatList, formatMoney, getFirstName } from '@/lib/formatting';
import { useFreshQuery } from '@/lib/query/useFreshQuery';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { ArrangementCard } from '../ArrangementCard';
import { useListBoardPagesInfiniteQuery } from '../board/boardPages';
import { PromptCard } from '../PromptCard';
import { IncomingRequests } from '../requests/IncomingRequests';
import { OutgoingRequests } from '../requests/OutgoingRequests';
import { buildConnectAction } from './buildConnectAction';
import { canAssign } from './MemberTravelRow';
import { UnassignRoomSheet, type RoomPair } from './RoomAssignmentSheets';
import { UnpairedMembers } from './UnpairedMembers';

/** Returns each room that two members share, once. */
function listRoomPairs(members: readonly MemberTravel[]): RoomPair[] {
  return members.flatMap<RoomPair>(({ golfer, roomMate }, index) =>
    roomMate && members.slice(index).some((other) => other.golfer.id === roomMate.id)
      ? [[golfer, roomMate]]
      : [],
  );
}

function GroupRoomCard({ travel, pair }: { travel: GroupTravel; pair: RoomPair }) {
  const user = useCurrentUser();
  const [isUnassigning, setIsUnassigning] = useState(false);
  const names = pair.map(({ name }) => name);
  const unassignAction: MenuAction = {
    label: 'Cancel room share',
    icon: 'close-circle-outline',
    destructive: true,
    onPress: () => setIsUnassigning(true),
  };
  const isMyRoom = pair.some(({ id }) => id === user.id);
  const action = canAssign(travel)
    ? unassignAction
    : isMyRoom && buildConnectAction(travel, 'rooms');

  return (
    <>
      <ArrangementCard
        title={formatList(names.map(getFirstName))}
        subtitle="Sharing a room"
        names={names}
        shareAmount={travel.sharedRoomFee}
        menu={action ? { title: `Room of ${formatList(names)}`, actions: [action] } : undefined}
      />
      {isUnassigning && (
        <UnassignRoomSheet travel={travel} pair={pair} onClose={() => setIsUnassigning(false)} />
      )}
    </>
  );
}

export function GroupRooms({ travel }: { travel: GroupTravel }) {
  const { tour, members, singleRoomFee, sharedRoomFee } = travel;
  const pairs = listRoomPairs(members);
  const hasBoard =
    tour.status === 'open' && members.some(({ isMe, isRegistered }) => isMe && isRegistered);
  const { currentData } = useFreshQuery(
    useListBoardPagesInfiniteQuery(hasBoard ? { tourId: tour.id, matchType: 'rooms' } : skipToken),
  );
  const board = currentData?.pages[0];
  const pendingRequests = board ? [...board.incoming, ...board.outgoing] : [];

  return (
    <>
      {board && <IncomingRequests board={board} />}
      {pairs.map((pair) => (
        <GroupRoomCard key={pair[0].id} travel={travel} pair={pair} />
      ))}
      {pairs.length === 0 && (
        <PromptCard
          icon="bed"
          title="No shared rooms in the group"
          message={`Room-mates pay ${formatMoney(sharedRoomFee)} each instead of ${formatMoney(singleRoomFee)}.`}
        />
      )}
      {board && <OutgoingRequests requests={board.outgoing} />}
      <UnpairedMembers
        travel={travel}
        pendingGolferIds={pendingRequests.map(({ golfer }) => golfer.id)}
      />
    </>
  );
}
