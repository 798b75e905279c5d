import { Button, EmptyState } from '@/components';
import type { User } from '@/lib/api/generated';

import { openFirstScreen } from './navigation';

export function InvalidInviteState({ onClose }: { onClose: () => void }) {
  return (
    <EmptyState
      icon="unlink-outline"
      title="Invite no longer valid"
      message="The code was reset, the group has ended or registration has closed. Ask the leader for a new link."
      action={{ label: 'Close', onPress: onClose }}
    />
  );
}

/** A place may be held for the number of a signed-out user, so they are offered a second check. */
export function FullGroupState({ user, onClose }: { user: User | null; onClose: () => void }) {
  const texts = { icon: 'people-outline', title: 'This group is full' } as const;

  if (user) {
    return (
      <EmptyState
        {...texts}
        message="All four places are taken. You can still register on your own or start another group."
        action={{ label: 'Browse tours', onPress: () => openFirstScreen(user) }}
      />
    );
  }
  return (
    <EmptyState
      {...texts}
      message="If the leader added your number, one of the four places is held for you."
      action={{
        label: 'Sign in to check',
        variant: 'primary',
        onPress: () => openFirstScreen(null),
      }}
    >
      <Button compact variant="text" label="Close" onPress={onClose} />
    </EmptyState>
  );
}
