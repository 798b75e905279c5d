import { CarSection } from '../carpool/CarSection';
import { FlightSection } from '../flights/FlightSection';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { IncomingRequests } from '../requests/IncomingRequests';
import { OutgoingRequests } from '../requests/OutgoingRequests';
import { RoomSection } from '../rooms/RoomSection';
import type { Board } from './boardPages';

/** What awaits the user's answer, what they have, and what they sent. */
export function BoardSections({ board, stopId }: { board: Board; stopId?: string }) {
  return (
    <>
      <ReadOnlyNotice tour={board.tour} />
      <IncomingRequests board={board} />
      {'myCar' in board && <CarSection board={board} />}
      {'stops' in board && <FlightSection board={board} stopId={stopId} />}
      {'myRoom' in board && <RoomSection board={board} />}
      <OutgoingRequests requests={board.outgoing} />
    </>
  );
}
