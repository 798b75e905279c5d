import { ConfirmSheet } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useRemoveGroupMemberMutation, type Group, type GroupMember } from '@/lib/api/generated';

import { getMemberName } from '../membership';

interface RemoveMemberSheetProps {
  group: Group;
  member: GroupMember;
  onClose: () => void;
}

export function RemoveMemberSheet({ group, member, onClose }: RemoveMemberSheetProps) {
  const [removeMember, { error }] = useRemoveGroupMemberMutation();
  const name = getMemberName(member);
  const texts = member.golfer
    ? {
        title: 'Remove this member?',
        message: `${name} will be told, and can come back only if you add their number. They keep their registration and any car, room or flight.`,
        confirmLabel: 'Remove member',
      }
    : {
        title: 'Remove this invitation?',
        message: `The place that you are holding for ${name} becomes free for anyone with the link.`,
        confirmLabel: 'Remove invitation',
      };

  async function handleConfirm() {
    const result = await removeMember({ tourId: group.tour.id, memberId: member.id });
    if (!result.error) onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      {...texts}
      error={error && toRequestError(error).message}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
