import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Banner,
  ConfirmSheet,
  IconText,
  ListCard,
  ListRow,
  OptionCard,
  ScreenHeading,
} from '@/components';
import { InviteCodeButton } from '@/features/groups/invite/InviteCodeButton';
import { toRequestError } from '@/lib/api/errors';
import {
  api,
  useCreateGroupMutation,
  useLeaveGroupMutation,
  type MyGroup,
  type Summary,
} from '@/lib/api/generated';
import { formatList, getFirstName } from '@/lib/formatting';
import { useAppDispatch } from '@/lib/store/hooks';
import { useIsOnline } from '@/lib/store/useIsOnline';

/** Shows the new mode at once. The refetch that follows a mutation brings the group's members. */
function setCachedGroupId(tourId: string, groupId: string | null) {
  return api.util.updateQueryData('getSummary', { tourId }, (summary) => {
    summary.registration.groupId = groupId;
    if (groupId === null) summary.group = null;
  });
}

function listOtherMemberNames(group: MyGroup | null): string[] {
  return (group?.members ?? []).filter(({ isMe }) => !isMe).map(({ golfer }) => golfer.name);
}

function describeGroup(group: MyGroup | null, isInGroup: boolean) {
  if (!isInGroup) {
    return {
      title: 'Create a group',
      description: 'Invite up to three friends, and arrange cars and rooms together',
    };
  }
  const otherNames = listOtherMemberNames(group);
  const isLeader = group?.isLeader ?? true;
  return {
    title: group && !isLeader ? `${getFirstName(group.leader.name)}’s group` : 'Your group',
    description:
      otherNames.length > 0
        ? `With ${formatList(otherNames)}`
        : 'Invite your friends now, or after you submit',
  };
}

function LeaveGroupSheet({ summary, onClose }: { summary: Summary; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [leaveGroup, { error }] = useLeaveGroupMutation();
  const otherNames = listOtherMemberNames(summary.group);
  const consequence =
    otherNames.length > 0
      ? `${formatList(otherNames)} will be told that you left.`
      : 'The group ends, and its invitations stop working.';

  async function handleConfirm(): Promise<void> {
    const result = await leaveGroup({ tourId: summary.tour.id });
    if (result.error) return;
    dispatch(setCachedGroupId(summary.tour.id, null));
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title="Leave the group?"
      message={`${consequence} Your own choices stay as they are.`}
      confirmLabel="Leave group"
      cancelLabel="Stay in the group"
      error={error && toRequestError(error).message}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** The mode follows from the group membership, so it is changed directly and never queued. */
export function ModeStep({ summary, disabled }: { summary: Summary; disabled: boolean }) {
  const { tour, registration, group } = summary;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [createGroup, creation] = useCreateGroupMutation();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const isInGroup = registration.groupId !== null;
  const isLocked = disabled || !isOnline || creation.isLoading;

  async function handleCreateGroup(): Promise<void> {
    const { data: newGroup } = await createGroup({ tourId: tour.id });
    if (newGroup) dispatch(setCachedGroupId(tour.id, newGroup.id));
  }

  return (
    <>
      <ScreenHeading title="Who are you going with?" subtitle={tour.title} />
      <View role="radiogroup" aria-label="Individual or group" className="gap-2">
        <OptionCard
          icon="person"
          title="Individual"
          description="Register on your own. You can still share a car, flight or room"
          selected={!isInGroup && !creation.isLoading}
          disabled={isLocked}
          onPress={() => setIsLeaveSheetOpen(isInGroup)}
        />
        <OptionCard
          icon="people"
          {...describeGroup(group, isInGroup)}
          detail={creation.isLoading ? 'Creating your group…' : undefined}
          selected={isInGroup || creation.isLoading}
          disabled={isLocked}
          onPress={() => !isInGroup && handleCreateGroup()}
        />
      </View>
      {creation.error && !isInGroup && (
        <Banner tone="danger" message={toRequestError(creation.error).message} />
      )}
      {!isOnline && !disabled && (
        <IconText
          icon="cloud-offline-outline"
          text="Connect to the internet to create, join or leave a group"
        />
      )}
      {isInGroup && (
        <ListCard>
          <ListRow
            icon="person-add"
            title={group?.isLeader === false || disabled ? 'View group' : 'Invite friends'}
            subtitle="Each member fills in their own registration"
            onPress={() => router.push(`/tours/${tour.id}/group`)}
          />
        </ListCard>
      )}
      {!isInGroup && !isLocked && <InviteCodeButton tourId={tour.id} />}
      {isLeaveSheetOpen && (
        <LeaveGroupSheet summary={summary} onClose={() => setIsLeaveSheetOpen(false)} />
      )}
    </>
  );
}
