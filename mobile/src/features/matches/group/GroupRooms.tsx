import { useState } from 'react';

import { ListCard, Section, type MenuAction } from '@/components';
import type { Golfer, GroupTravel, MemberTravel } from '@/lib/api/generated';
import { formatList, formatMoney, getFirstName } from '@/lib/formatting';

import { ArrangementCard } from '../ArrangementCard';
import { PromptCard } from '../PromptCard';
import { GroupRoomRequests } from './GroupRoomRequests';
import { canAssign, MemberTravelRow, type MemberAction } from './MemberTravelRow';
import { AssignRoomSheet, UnassignRoomSheet, type RoomPair } from './RoomAssignmentSheets';

/** Returns each room that two members share, once. */
function listRoomPairs(members: readonly MemberTravel[]): RoomPair[] {
  return members.flatMap<RoomPair>(({ golfer, roomMate }, index) =>
    roomMate && members.slice(index).some((other) => other.golfer.id === roomMate.id)
      ? [[golfer, roomMate]]
      : [],
  );
}

function listPairableGolfers({ members }: GroupTravel, member: MemberTravel): Golfer[] {
  return members
    .filter(({ golfer, roomMate }) => !roomMate && member.assignableRoomMateIds.includes(golfer.id))
    .map(({ golfer }) => golfer);
}

function GroupRoomCard({ travel, pair }: { travel: GroupTravel; pair: RoomPair }) {
  const [isUnassigning, setIsUnassigning] = useState(false);
  const names = pair.map(({ name }) => name);
  const unassignAction: MenuAction = {
    label: 'Cancel room share',
    icon: 'close-circle-outline',
    destructive: true,
    onPress: () => setIsUnassigning(true),
  };
  const menu = { title: `Room of ${formatList(names)}`, actions: [unassignAction] };

  return (
    <>
      <ArrangementCard
        title={formatList(names.map(getFirstName))}
        subtitle="Sharing a room"
        names={names}
        shareAmount={travel.sharedRoomFee}
        menu={canAssign(travel) ? menu : undefined}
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
  const otherMembers = members.filter(
    ({ roomMate, hasOutsideRoom }) => !roomMate || hasOutsideRoom,
  );
  const me = members.find(({ isMe }) => isMe);

  function findAssignAction(member: MemberTravel): MemberAction | false {
    const partners = listPairableGolfers(travel, member);
    if (!canAssign(travel) || partners.length === 0) return false;
    return {
      label: 'Assign',
      accessibilityLabel: `Assign a room-mate to ${member.golfer.name}`,
      renderSheet: (onClose) => (
        <AssignRoomSheet
          travel={travel}
          golfer={member.golfer}
          partners={partners}
          onClose={onClose}
        />
      ),
    };
  }

  return (
    <>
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
      {otherMembers.length > 0 && (
        <Section title="No room-mate in the group">
          <ListCard>
            {otherMembers.map((member) => (
              <MemberTravelRow
                key={member.golfer.id}
                member={member}
                details={
                  member.hasOutsideRoom ? 'Shares outside the group' : 'Pays the single rate'
                }
                action={findAssignAction(member)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {tour.status === 'open' && me?.isRegistered && !me.roomMate && (
        <GroupRoomRequests travel={travel} me={me} />
      )}
    </>
  );
}
