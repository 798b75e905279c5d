import { router } from 'expo-router';
import { View } from 'react-native';

import { Avatar, Button, Card, FooterNote, Section, Text, Touchable, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useDeclineInvitationMutation, type PendingInvitation } from '@/lib/api/generated';
import { formatDateRange, joinDetails } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { getHrefAfterJoin } from '../membership';
import { useJoinGroup } from './useJoinGroup';

function InvitationCard({ invitation }: { invitation: PendingInvitation }) {
  const { id, code, tour, leaderName } = invitation;
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const joinGroup = useJoinGroup();
  const [declineInvitation] = useDeclineInvitationMutation();

  async function handleJoin() {
    const group = await joinGroup(code);
    if (group) router.push(getHrefAfterJoin(group, user.id));
  }

  async function handleDecline() {
    const { error } = await declineInvitation({ invitationId: id });
    if (error) showToast(toRequestError(error).message, 'danger');
    else showToast('Invitation declined.', 'info');
  }

  return (
    <Card highlighted>
      <Touchable
        className="min-h-touch flex-row items-center gap-3"
        onPress={() => router.push(`/join/${code}`)}
      >
        <Avatar name={leaderName} />
        <View className="flex-1">
          <Text variant="strong">{leaderName}</Text>
          <Text variant="secondary">
            {joinDetails(
              `Invites you to a group for ${tour.title}`,
              formatDateRange(tour.startDate, tour.endDate),
            )}
          </Text>
        </View>
      </Touchable>
      <View className="flex-row gap-2">
        <Button
          compact
          className="flex-1"
          variant="outline"
          label="Decline"
          accessibilityLabel={`Decline the invitation from ${leaderName}`}
          disabled={!isOnline}
          onPress={handleDecline}
        />
        <Button
          compact
          className="flex-1"
          label="Join"
          accessibilityLabel={`Join the group of ${leaderName}`}
          disabled={!isOnline}
          onPress={handleJoin}
        />
      </View>
      {!isOnline && <FooterNote text="You need a connection to answer." />}
    </Card>
  );
}

/** The invitations to the user's number, answered in place on Home. */
export function PendingInvitations({ invitations }: { invitations: readonly PendingInvitation[] }) {
  if (invitations.length === 0) return null;

  return (
    <Section title="Waiting for your answer">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}
