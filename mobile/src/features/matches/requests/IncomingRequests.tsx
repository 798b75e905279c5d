import { Section } from '@/components';
import type { PendingRequest } from '@/lib/api/generated';

import type { Board } from '../board/boardPages';
import { IncomingRequestCard } from './IncomingRequestCard';

function findBlockingReason(board: Board, request: PendingRequest): string | undefined {
  if ('myCar' in board && board.myCar?.freeSeatCount === 0) return 'This car is full.';
  if ('stops' in board) {
    const myFlight = board.stops.find(({ stop }) => stop.id === request.stop?.id)?.myFlight;
    if (myFlight?.openSpotCount === 0) return 'This flight is full.';
  }
  return undefined;
}

export function IncomingRequests({ board }: { board: Board }) {
  if (board.incoming.length === 0) return null;

  return (
    <Section title="Waiting for your answer">
      {board.incoming.map((request) => (
        <IncomingRequestCard
          key={request.id}
          request={request}
          isTourOpen={board.tour.status === 'open'}
          blockingReason={findBlockingReason(board, request)}
        />
      ))}
    </Section>
  );
}
