import { Banner, ListCard } from '@/components';
import type { Group, TourStatus } from '@/lib/api/generated';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { listJoinedMembers } from '../membership';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';

const READ_ONLY_NOTICES: Partial<Record<TourStatus, { title: string; message: string }>> = {
  closed: { title: 'Registration closed', message: 'Nobody else can join this group.' },
  completed: { title: 'This tour is over', message: 'The group can no longer be changed.' },
  cancelled: { title: 'This tour was cancelled', message: 'The group can no longer be changed.' },
};

/** The way to fill the group, or the reason why this user has none. */
function InviteSection({ group }: { group: Group }) {
  const user = useCurrentUser();
  const readOnlyNotice = READ_ONLY_NOTICES[group.tour.status];

  if (readOnlyNotice)
    return <Banner tone="neutral" icon="lock-closed-outline" {...readOnlyNotice} />;
  if (listJoinedMembers(group).length === group.capacity) {
    return <Banner tone="success" title="Your group is complete" message="Everyone has joined." />;
  }
  if (group.leaderId === user.id) return <InviteCard group={group} />;
  if (group.members.length === group.capacity) {
    return <Banner tone="neutral" message="Every place is taken or held for an invited friend." />;
  }
  return <Banner tone="neutral" message="To bring a friend, ask your leader to invite them." />;
}

export function MembersPanel({ group }: { group: Group }) {
  return (
    <>
      <ListCard>
        {group.members.map((member) => (
          <MemberRow key={member.id} group={group} member={member} />
        ))}
      </ListCard>
      <InviteSection group={group} />
    </>
  );
}
