import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components';
import { useAssignGroupFlightsMutation, type Group } from '@/lib/api/generated';
import { formatList } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { MatchActionSheet } from '../MatchActionSheet';
import { PromptCard } from '../PromptCard';

/** The leader's action that puts the registered members in one flight at every stop. */
export function PlayTogetherCard({ group }: { group: Group }) {
  const user = useCurrentUser();
  const [assignFlights, { data: result }] = useAssignGroupFlightsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { tour, leaderId, members } = group;
  const names = members.flatMap(({ golfer, status, registration }) =>
    golfer && status === 'joined' && registration?.status === 'submitted' ? [golfer.name] : [],
  );
  if (leaderId !== user.id || tour.status !== 'open' || names.length < 2) return null;

  if (result && !isConfirming) {
    const keptNames = formatList(result.keptGolfers.map(({ name }) => name));
    return (
      <Banner
        tone={keptNames ? 'info' : 'success'}
        title={keptNames ? 'Together where possible' : 'One flight at every stop'}
        message={
          keptNames
            ? `${keptNames} kept a flight with golfers outside the group at one stop or more.`
            : `${formatList(names)} tee off together.`
        }
        action={{
          label: 'See flights',
          onPress: () => router.dismissTo(`/connect?tourId=${tour.id}&tab=flights`),
        }}
      />
    );
  }
  return (
    <>
      <PromptCard
        icon="golf"
        title="Tee off as a group"
        message="One flight for all who have registered."
        action={{ label: 'Play together at every stop', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <MatchActionSheet
          title="Play together at every stop?"
          message={`${formatList(names)} will share a flight. Anyone who already plays a stop with golfers outside the group keeps that flight. No bill changes.`}
          confirmLabel="Play together"
          successMessage="Your group’s flights are set."
          onConfirm={() => assignFlights({ tourId: tour.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
