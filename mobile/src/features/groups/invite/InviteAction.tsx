import { router } from 'expo-router';

import { Button, FooterNote } from '@/components';
import type { Invite, User } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { getHrefAfterJoin } from '../membership';
import { openFirstScreen } from './navigation';
import { useJoinGroup } from './useJoinGroup';

interface Action {
  note: string;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

interface InviteActionProps {
  invite: Invite;
  user: User | null;
}

function useInviteAction({ invite, user }: InviteActionProps): Action {
  const isOnline = useIsOnline();
  const joinGroup = useJoinGroup();

  if (!user?.isProfileComplete) {
    return {
      note: user
        ? 'We will ask for your profile first.'
        : 'We will ask for your mobile number first.',
      label: 'Join',
      onPress: () => openFirstScreen(user),
    };
  }

  // `dismissTo` returns to the signed-in stack; `replace` would mount a second copy of it.
  const groupAction = {
    label: 'Open your group',
    onPress: () => router.dismissTo(`/tours/${invite.tour.id}/group`),
  };
  switch (invite.relation) {
    case 'joined':
      return { ...groupAction, note: 'You are already in this group.' };
    case 'inOtherGroup':
      return { ...groupAction, note: 'You are in another group for this tour. Leave it first.' };
    case 'removed':
      return {
        note: `You were removed from this group. To return, ask ${invite.leaderName} to add your number.`,
        label: 'View the tour',
        onPress: () => router.dismissTo(`/tours/${invite.tour.id}`),
      };
    default:
      return {
        note: isOnline ? 'You can leave the group at any time.' : 'You need a connection to join.',
        label: 'Join',
        disabled: !isOnline,
        onPress: async () => {
          const group = await joinGroup(invite.code);
          if (group) router.dismissTo(getHrefAfterJoin(group, user.id));
        },
      };
  }
}

export function InviteAction(props: InviteActionProps) {
  const { note, ...buttonProps } = useInviteAction(props);

  return (
    <>
      <Button {...buttonProps} />
      <FooterNote text={note} />
    </>
  );
}
