import { useState } from 'react';

import { Banner } from '@/components';
import { openConnect } from '@/features/tours/summary/connectLinks';
import { useAssignGroupFlightsMutation, useGetGroupTravelQuery } from '@/lib/api/generated';
import { formatList } from '@/lib/formatting';
import { useFreshQuery } from '@/lib/query/useFreshQuery';

import { MatchActionSheet } from '../MatchActionSheet';
import { PromptCard } from '../PromptCard';
import { canAssign } from './MemberTravelRow';

/** Says that the registered members share a flight at every stop, or lets the leader arrange it. */
export function PlayTogetherCard({ tourId }: { tourId: string }) {
  const { currentData: travel } = useFreshQuery(useGetGroupTravelQuery({ tourId }));
  const [assignFlights, { data: result }] = useAssignGroupFlightsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!travel) return null;

  const players = travel.members.filter(({ isRegistered }) => isRegistered);
  const playerNames = formatList(players.map(({ golfer }) => golfer.name));
  const keptNames = formatList(result?.keptGolfers.map(({ name }) => name) ?? []);

  if (travel.playsTogether) {
    const isMatchable = travel.tour.status === 'open' || travel.tour.status === 'closed';
    const hasFlights = isMatchable && players.some(({ isMe }) => isMe);
    const action = {
      label: 'See flights',
      onPress: () => openConnect({ tourId, tab: 'flights' }),
    };
    return (
      <PromptCard
        icon="golf"
        title="One flight at every stop"
        message={`${playerNames} tee off together.`}
        action={hasFlights ? action : undefined}
      />
    );
  }
  if (!canAssign(travel) || players.length < 2) return null;

  return (
    <>
      {!!keptNames && (
        <Banner
          title="Together where possible"
          message={`${keptNames} kept a flight with golfers outside the group at one stop or more.`}
        />
      )}
      <PromptCard
        icon="golf"
        title="Tee off as a group"
        message="One flight for all who have registered."
        action={{ label: 'Play together at every stop', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <MatchActionSheet
          title="Play together at every stop?"
          message={`${playerNames} will share a flight. Anyone who already plays a stop with golfers outside the group keeps that flight. No bill changes.`}
          confirmLabel="Play together"
          successMessage="Your group’s flights are set."
          onConfirm={() => assignFlights({ tourId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
