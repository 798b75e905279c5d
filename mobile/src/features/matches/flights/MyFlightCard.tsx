import { useState } from 'react';

import type { MenuAction } from '@/components';
import {
  useCancelFlightMemberMutation,
  type Flightmate,
  type MyFlight,
  type StopHeading,
} from '@/lib/api/generated';
import { formatDate, formatTimeOfDay, joinDetails } from '@/lib/formatting';

import { ArrangementCard } from '../ArrangementCard';
import { CompanionRow } from '../CompanionRow';
import { describeOpenSpots, formatOtherNames } from '../descriptions';
import { MatchActionSheet } from '../MatchActionSheet';
import { describePlayer } from './PlayerList';

interface MyFlightCardProps {
  stop: StopHeading;
  myFlight: MyFlight;
}

function getCancellationTexts({ stop, myFlight }: MyFlightCardProps, { golfer, isMe }: Flightmate) {
  if (!isMe) {
    return {
      title: `Remove ${golfer.name}?`,
      message: `${golfer.name} will need another flight at ${stop.courseName}. We will tell everyone in yours. No bill changes.`,
      confirmLabel: 'Remove from flight',
      successMessage: `${golfer.name} is no longer in your flight.`,
    };
  }
  const otherNames = formatOtherNames(myFlight.members);
  const consequence = otherNames
    ? `${otherNames} will play ${stop.courseName} without you. We will tell them.`
    : 'You are its only player, so the flight will close.';
  return {
    title: 'Leave this flight?',
    message: `${consequence} Your bill stays the same.`,
    confirmLabel: 'Leave flight',
    successMessage: 'You have left the flight.',
  };
}

export function MyFlightCard({ stop, myFlight }: MyFlightCardProps) {
  const [cancelMember] = useCancelFlightMemberMutation();
  const [cancelledMemberId, setCancelledMemberId] = useState<string | null>(null);
  const { members, teeTime, openSpotCount } = myFlight;
  const cancelledMember = members.find(({ memberId }) => memberId === cancelledMemberId);

  const removeActions = members
    .filter(({ isRemovable }) => isRemovable)
    .map<MenuAction>(({ golfer, memberId }) => ({
      label: `Remove ${golfer.name}`,
      icon: 'person-remove-outline',
      onPress: () => setCancelledMemberId(memberId),
    }));
  const leaveAction: MenuAction = {
    label: 'Leave flight',
    icon: 'exit-outline',
    destructive: true,
    onPress: () => setCancelledMemberId(myFlight.memberId),
  };

  return (
    <>
      <ArrangementCard
        title={stop.courseName}
        subtitle={joinDetails(
          formatDate(stop.date),
          teeTime && `Tee off ${formatTimeOfDay(teeTime)}`,
          describeOpenSpots(openSpotCount),
        )}
        names={members.map(({ golfer }) => golfer.name)}
        emptySlotCount={openSpotCount}
        menu={{ title: 'Flight options', actions: [...removeActions, leaveAction] }}
      >
        {members.map((member) => (
          <CompanionRow key={member.memberId} companion={member} details={describePlayer(member)} />
        ))}
      </ArrangementCard>
      {cancelledMember && (
        <MatchActionSheet
          destructive
          {...getCancellationTexts({ stop, myFlight }, cancelledMember)}
          onConfirm={() => cancelMember({ requestId: cancelledMember.memberId })}
          onClose={() => setCancelledMemberId(null)}
        />
      )}
    </>
  );
}
