import { useState } from 'react';

import { Badge, Button, ListRow } from '@/components';
import { REGISTRATION_STEP_COUNT } from '@/features/tours/tourPaths';
import type { Group, GroupMember } from '@/lib/api/generated';
import { formatHandicap, formatRelativeDay, joinDetails } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { canManageGroup, getMemberName } from '../membership';
import { MemberMenuSheet } from './MemberMenuSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';

function ProgressBadge({ registration }: Pick<GroupMember, 'registration'>) {
  switch (registration?.status) {
    case 'submitted':
      return <Badge tone="success" label="Registered" />;
    case 'waitlisted':
      return <Badge tone="accent" label="Waitlisted" />;
    case 'draft':
      return (
        <Badge
          tone="info"
          label={`Step ${registration.currentStep} of ${REGISTRATION_STEP_COUNT}`}
        />
      );
    default:
      return <Badge tone="neutral" label="Not started" />;
  }
}

function describeMember({ golfer, isLeader, createdAt }: GroupMember, isSelf: boolean): string {
  if (!golfer) return `Invited ${formatRelativeDay(createdAt)}`;
  if (isSelf) return joinDetails('You', isLeader && 'leader');
  if (isLeader) return 'Leader';
  if (golfer.handicap !== null) return `Handicap ${formatHandicap(golfer.handicap)}`;
  return golfer.clubName || `Joined ${formatRelativeDay(createdAt)}`;
}

export function MemberRow({ group, member }: { group: Group; member: GroupMember }) {
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | null>(null);
  const name = getMemberName(member);
  const isSelf = member.golfer?.id === user.id;
  const canManage = canManageGroup(group, user.id);
  const rowProps = {
    title: name,
    subtitle: describeMember(member, isSelf),
    // A member of a finished tour who deleted their account has no number.
    onPress: isSelf || !member.phone ? undefined : () => setOpenSheet('menu'),
  };
  const sheetProps = { group, member, onClose: () => setOpenSheet(null) };

  const removeButton = (
    <Button
      compact
      variant="dangerText"
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      onPress={() => setOpenSheet('remove')}
    />
  );

  return (
    <>
      {member.golfer ? (
        <ListRow
          {...rowProps}
          avatarName={name}
          trailing={<ProgressBadge registration={member.registration} />}
        />
      ) : (
        <ListRow {...rowProps} icon="call" iconTone="info" action={canManage && removeButton} />
      )}
      {openSheet === 'menu' && (
        <MemberMenuSheet {...sheetProps} onRemove={() => setOpenSheet('remove')} />
      )}
      {openSheet === 'remove' && <RemoveMemberSheet {...sheetProps} />}
    </>
  );
}
