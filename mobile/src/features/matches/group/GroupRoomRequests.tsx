import { ListCard, Section, Text } from '@/components';
import type { GroupTravel, MemberTravel } from '@/lib/api/generated';
import { useFreshQuery } from '@/lib/query/useFreshQuery';

import { useListBoardPagesInfiniteQuery } from '../board/boardPages';
import { describeGolfer } from '../descriptions';
import { IncomingRequests } from '../requests/IncomingRequests';
import { OutgoingRequests } from '../requests/OutgoingRequests';
import { MemberTravelRow } from './MemberTravelRow';
import { RequestRoomSheet } from './RoomAssignmentSheets';

/** The user's room requests, and the members whom they can ask but cannot assign to themselves. */
export function GroupRoomRequests({ travel, me }: { travel: GroupTravel; me: MemberTravel }) {
  const { currentData } = useFreshQuery(
    useListBoardPagesInfiniteQuery({ tourId: travel.tour.id, matchType: 'rooms' }),
  );
  const board = currentData?.pages[0];
  const requests = board ? [...board.incoming, ...board.outgoing] : [];
  const excludedIds = [
    me.golfer.id,
    ...requests.map(({ golfer }) => golfer.id),
    ...(travel.isLeader ? me.assignableRoomMateIds : []),
  ];
  const candidates = travel.members.filter(
    ({ golfer, isRegistered, roomMate }) =>
      isRegistered && !roomMate && !excludedIds.includes(golfer.id),
  );

  return (
    <>
      {board && <IncomingRequests board={board} />}
      {board && <OutgoingRequests requests={board.outgoing} />}
      {candidates.length > 0 && (
        <Section title="Ask to share">
          <Text variant="secondary">
            A leader can pair two women or two men. Any two members can share when one asks and the
            other accepts.
          </Text>
          <ListCard>
            {candidates.map((member) => (
              <MemberTravelRow
                key={member.golfer.id}
                member={member}
                details={describeGolfer(member.golfer)}
                action={{
                  label: 'Request',
                  accessibilityLabel: `Request to share with ${member.golfer.name}`,
                  renderSheet: (onClose) => (
                    <RequestRoomSheet travel={travel} golfer={member.golfer} onClose={onClose} />
                  ),
                }}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
