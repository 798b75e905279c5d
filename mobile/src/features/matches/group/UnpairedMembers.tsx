import { ListCard, Section, Text } from '@/components';
import type { Golfer, GroupTravel, MemberTravel } from '@/lib/api/generated';

import { canAssign, MemberTravelRow, type MemberAction } from './MemberTravelRow';
import { AssignRoomSheet, RequestRoomSheet } from './RoomAssignmentSheets';

function describeRoom({ hasOutsideRoom, roomType }: MemberTravel): string {
  if (hasOutsideRoom) return 'Shares outside the group';
  return roomType === 'shared' ? 'Wants to share' : 'Chose a single room';
}

function listPairableGolfers({ members }: GroupTravel, member: MemberTravel): Golfer[] {
  return members
    .filter(({ golfer, roomMate }) => !roomMate && member.assignableRoomMateIds.includes(golfer.id))
    .map(({ golfer }) => golfer);
}

function findAssignAction(travel: GroupTravel, member: MemberTravel): MemberAction | false {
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

function buildRequestAction(travel: GroupTravel, { golfer }: MemberTravel): MemberAction {
  return {
    label: 'Request',
    accessibilityLabel: `Request to share with ${golfer.name}`,
    renderSheet: (onClose) => (
      <RequestRoomSheet travel={travel} golfer={golfer} onClose={onClose} />
    ),
  };
}

interface UnpairedMembersProps {
  travel: GroupTravel;
  /** The golfers with whom the user already has a pending room request. */
  pendingGolferIds: readonly string[];
}

/** Returns the members whom the user can ask to share, and cannot assign to themselves. */
function listRequestableMembers({
  travel,
  pendingGolferIds,
}: UnpairedMembersProps): MemberTravel[] {
  const freeMembers = travel.members.filter(
    ({ isRegistered, roomMate }) => isRegistered && !roomMate,
  );
  const me = freeMembers.find(({ isMe }) => isMe);
  if (!me || travel.tour.status !== 'open') return [];
  const excludedIds = [
    me.golfer.id,
    ...pendingGolferIds,
    ...(travel.isLeader ? me.assignableRoomMateIds : []),
  ];
  return freeMembers.filter(({ golfer }) => !excludedIds.includes(golfer.id));
}

/** The members without a room-mate in the group, each with what the user can do about it. */
export function UnpairedMembers({ travel, pendingGolferIds }: UnpairedMembersProps) {
  const members = travel.members.filter(
    ({ roomMate, hasOutsideRoom }) => !roomMate || hasOutsideRoom,
  );
  const requestableMembers = listRequestableMembers({ travel, pendingGolferIds });
  // A row has space for one button, so a member who can also be assigned gets a second row.
  const repeatedMembers = requestableMembers.filter((member) => findAssignAction(travel, member));
  if (members.length === 0) return null;

  return (
    <>
      <Section title="No room-mate in the group">
        <ListCard>
          {members.map((member) => (
            <MemberTravelRow
              key={member.golfer.id}
              member={member}
              details={describeRoom(member)}
              action={
                findAssignAction(travel, member) ||
                (requestableMembers.includes(member) && buildRequestAction(travel, member))
              }
            />
          ))}
        </ListCard>
      </Section>
      {repeatedMembers.length > 0 && (
        <Section title="Ask to share with you">
          <ListCard>
            {repeatedMembers.map((member) => (
              <MemberTravelRow
                key={member.golfer.id}
                member={member}
                details={describeRoom(member)}
                action={buildRequestAction(travel, member)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {requestableMembers.length > 0 && (
        <Text variant="secondary">
          A leader can pair two women or two men. Any two members can share when one asks and the
          other accepts.
        </Text>
      )}
    </>
  );
}
