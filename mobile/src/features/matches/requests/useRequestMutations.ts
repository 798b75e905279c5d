import { api, type MatchOption, type PendingRequest } from '@/lib/api/generated';
import { useAppDispatch } from '@/lib/store/hooks';

import type { MutationResult } from '../useMatchAction';

type Answer = 'accept' | 'decline' | 'cancel';

const { endpoints } = api;

/** The mutations that all three match types share. */
export function useRequestMutations() {
  const dispatch = useAppDispatch();

  function answerRequest(
    { id: requestId, matchType }: Pick<PendingRequest, 'id' | 'matchType'>,
    answer: Answer,
  ): PromiseLike<MutationResult> {
    switch (matchType) {
      case 'carpool':
        return dispatch(endpoints[`${answer}CarSeat`].initiate({ requestId }));
      case 'flights':
        return dispatch(endpoints[`${answer}FlightMember`].initiate({ requestId }));
      case 'rooms':
        return dispatch(endpoints[`${answer}RoomShare`].initiate({ requestId }));
    }
  }

  function sendRequest(tourId: string, option: MatchOption): PromiseLike<MutationResult> {
    const { kind, carId, flightId, golfer } = option;
    const isOffer = kind === 'seatSeeker' || kind === 'flightSeeker';
    const body = isOffer ? { userId: golfer.id } : {};
    if (carId) return dispatch(endpoints.createCarSeat.initiate({ carId, body }));
    if (flightId) return dispatch(endpoints.createFlightMember.initiate({ flightId, body }));
    return dispatch(endpoints.createRoomShare.initiate({ tourId, body: { partnerId: golfer.id } }));
  }

  return { answerRequest, sendRequest };
}
