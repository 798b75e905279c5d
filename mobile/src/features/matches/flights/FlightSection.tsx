import { router } from 'expo-router';

import { Section } from '@/components';
import {
  useCreateFlightMutation,
  type FlightBoard,
  type StopHeading,
  type TourHeading,
} from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { findStopFlight } from '../board/optionLists';
import { PromptCard } from '../PromptCard';
import { useMatchAction } from '../useMatchAction';
import { MyFlightCard } from './MyFlightCard';
import { StopPicker } from './StopPicker';

function NoFlightCard({ tour, stop }: { tour: TourHeading; stop: StopHeading }) {
  const isOnline = useIsOnline();
  const runAction = useMatchAction();
  const [createFlight] = useCreateFlightMutation();
  const title = `No flight at ${stop.courseName}`;

  function startFlight(): Promise<void> {
    const mutation = createFlight({ tourId: tour.id, body: { stopId: stop.id } });
    return runAction(mutation, 'Your flight is open. Invite golfers to it.', { withHaptic: true });
  }

  if (tour.status !== 'open') {
    return <PromptCard icon="golf" title={title} message="The organiser can place you in one." />;
  }
  return (
    <PromptCard
      icon="golf"
      title={title}
      message="Ask to join one, or start your own."
      action={{ label: 'Start a flight', icon: 'add', disabled: !isOnline, onPress: startFlight }}
    />
  );
}

export function FlightSection({ board, stopId }: { board: FlightBoard; stopId?: string }) {
  const selectedStop = findStopFlight(board, stopId);
  if (!selectedStop) return null;
  const { stop, myFlight } = selectedStop;

  function selectStop(selectedId: string): void {
    // The board without a `stopId` already holds the first stop's options.
    router.setParams({ stopId: selectedId === board.stopId ? undefined : selectedId });
  }

  return (
    <Section title={board.stops.length > 1 ? 'Your flights' : 'Your flight'}>
      {board.stops.length > 1 && (
        <StopPicker stops={board.stops} selectedStop={selectedStop} onSelect={selectStop} />
      )}
      {myFlight ? (
        <MyFlightCard stop={stop} myFlight={myFlight} />
      ) : (
        <NoFlightCard key={stop.id} tour={board.tour} stop={stop} />
      )}
    </Section>
  );
}
