import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, IconText } from '@/components';
import type { MatchType, PendingRequest } from '@/lib/api/generated';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { BillEffectText } from '../BillEffect';
import { describeGolfer, describeStop } from '../descriptions';
import { PlayerList } from '../flights/PlayerList';
import { useMatchAction } from '../useMatchAction';
import { GolferHeading } from './GolferHeading';
import { useRequestMutations } from './useRequestMutations';

const ACCEPTED_ACTIVITIES: Record<MatchType, string> = {
  carpool: 'travelling together',
  flights: 'playing together',
  rooms: 'sharing a room',
};

/** The golfer who asks to join the user's flight, or the players of the flight that invites them. */
function FlightDetails({ request }: { request: PendingRequest }) {
  const user = useCurrentUser();
  const isOwnFlight = request.players.some(({ golfer }) => golfer.id === user.id);

  if (isOwnFlight) return <IconText icon="person-outline" text={describeGolfer(request.golfer)} />;
  return <PlayerList players={request.players} />;
}

interface IncomingRequestCardProps {
  request: PendingRequest;
  isTourOpen: boolean;
  /** Why the request cannot be accepted at present, such as a full car. */
  blockingReason?: string;
}

export function IncomingRequestCard({
  request,
  isTourOpen,
  blockingReason,
}: IncomingRequestCardProps) {
  const isOnline = useIsOnline();
  const runAction = useMatchAction();
  const { answerRequest } = useRequestMutations();
  const { golfer, matchType, stop, note, billEffect } = request;
  const canAccept = isTourOpen && !blockingReason;

  function acceptRequest(): Promise<void> {
    // The flight that changes is shown below, whichever stop was selected.
    if (stop) router.setParams({ stopId: stop.id });
    const message = `You and ${golfer.name} are ${ACCEPTED_ACTIVITIES[matchType]}.`;
    return runAction(answerRequest(request, 'accept'), message, { withHaptic: true });
  }

  function declineRequest(): Promise<void> {
    return runAction(answerRequest(request, 'decline'), `Declined. We have told ${golfer.name}.`);
  }

  return (
    <Card highlighted={canAccept}>
      <GolferHeading name={golfer.name} details={request.description} />
      {stop && <IconText icon="golf-outline" text={describeStop(stop)} />}
      {stop && <FlightDetails request={request} />}
      {!!note && <IconText icon="chatbubble-ellipses-outline" text={note} />}
      {canAccept && billEffect && (
        <BillEffectText
          subject={matchType === 'rooms' ? 'Your room' : 'Your share'}
          effect={billEffect}
        />
      )}
      {isTourOpen && !!blockingReason && (
        <IconText icon="alert-circle-outline" color="danger" text={blockingReason} />
      )}
      <View className="flex-row gap-2">
        <Button
          compact
          variant="outline"
          label="Decline"
          accessibilityLabel={`Decline ${golfer.name}`}
          className="flex-1"
          disabled={!isOnline}
          onPress={declineRequest}
        />
        {isTourOpen && (
          <Button
            compact
            label="Accept"
            accessibilityLabel={`Accept ${golfer.name}`}
            className="flex-1"
            disabled={!isOnline || !canAccept}
            onPress={acceptRequest}
          />
        )}
      </View>
    </Card>
  );
}
