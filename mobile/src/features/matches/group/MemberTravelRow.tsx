import { useState, type ReactNode } from 'react';

import { Button, ListRow } from '@/components';
import type { GroupTravel, MemberTravel } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

export function canAssign({ isLeader, tour }: GroupTravel): boolean {
  return isLeader && tour.status === 'open';
}

export interface MemberAction {
  label: string;
  accessibilityLabel: string;
  destructive?: boolean;
  renderSheet: (onClose: () => void) => ReactNode;
}

interface MemberTravelRowProps {
  member: MemberTravel;
  details: string;
  action?: MemberAction | false;
}

/** A group member, with a button that opens the sheet of `action`. */
export function MemberTravelRow({ member, details, action }: MemberTravelRowProps) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const button = action && (
    <Button
      compact
      variant={action.destructive ? 'dangerText' : 'outline'}
      label={action.label}
      accessibilityLabel={action.accessibilityLabel}
      disabled={!isOnline}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <ListRow
        title={member.isMe ? 'You' : member.golfer.name}
        subtitle={member.isRegistered ? details : 'Not registered yet'}
        avatarName={member.golfer.name}
        action={button}
      />
      {isSheetOpen && action && action.renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
