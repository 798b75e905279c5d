import { useState } from 'react';

import {
  ActionMenuSheet,
  ConfirmSheet,
  IconButton,
  navigateBack,
  useToast,
  type MenuAction,
} from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useLeaveGroupMutation, useResetInviteCodeMutation, type Group } from '@/lib/api/generated';
import { formatList } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { canManageGroup, getMemberName, listJoinedMembers } from './membership';

interface GroupSheetProps {
  group: Group;
  onClose: () => void;
}

function describeLeaving(group: Group, userId: string): string {
  const otherNames = listJoinedMembers(group)
    .filter((member) => member.golfer?.id !== userId)
    .map(getMemberName);
  if (otherNames.length === 0) return 'The group ends, and its link and invitations stop working.';

  return group.leaderId === userId
    ? `${otherNames[0]} becomes the leader, and everyone in the group will be told.`
    : `${formatList(otherNames)} will be told.`;
}

function LeaveGroupSheet({ group, onClose }: GroupSheetProps) {
  const user = useCurrentUser();
  const showToast = useToast();
  const [leaveGroup, { error }] = useLeaveGroupMutation();

  async function handleConfirm() {
    const result = await leaveGroup({ tourId: group.tour.id });
    if (result.error) return;
    onClose();
    showToast('You left the group.', 'success');
    navigateBack();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title="Leave this group?"
      message={`${describeLeaving(group, user.id)} You keep your registration and any car, room or flight.`}
      confirmLabel="Leave group"
      error={error && toRequestError(error).message}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

function ResetCodeSheet({ group, onClose }: GroupSheetProps) {
  const showToast = useToast();
  const [resetInviteCode, { error }] = useResetInviteCodeMutation();

  async function handleConfirm() {
    const result = await resetInviteCode({ tourId: group.tour.id });
    if (result.error) return;
    onClose();
    showToast('Your group has a new invite code.', 'success');
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title="Reset the invite code?"
      message="The link and code that you shared stop working. Members stay, and numbers that you added keep their places."
      confirmLabel="Reset code"
      error={error && toRequestError(error).message}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** The header button for the actions on the whole group. */
export function GroupMenu({ group }: { group: Group }) {
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'reset' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  if (group.tour.status === 'completed' || group.tour.status === 'cancelled') return null;

  const resetAction: MenuAction = {
    label: 'Reset invite code',
    description: 'If the link reached the wrong people',
    icon: 'refresh',
    onPress: () => setOpenSheet('reset'),
  };
  const leaveAction: MenuAction = {
    label: 'Leave group',
    icon: 'exit-outline',
    destructive: true,
    onPress: () => setOpenSheet('leave'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Group options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        visible={openSheet === 'menu'}
        title="Group options"
        actions={canManageGroup(group, user.id) ? [resetAction, leaveAction] : [leaveAction]}
        onClose={closeSheet}
      />
      {openSheet === 'reset' && <ResetCodeSheet group={group} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveGroupSheet group={group} onClose={closeSheet} />}
    </>
  );
}
