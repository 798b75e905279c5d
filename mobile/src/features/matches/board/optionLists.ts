import { router } from 'expo-router';

import type { ButtonProps } from '@/components';
import type { FlightBoard, OptionKind, StopFlight, User } from '@/lib/api/generated';

import type { Board } from './boardPages';

interface OptionList {
  title: string;
  searchLabel: string;
  emptyState: { title: string; message: string; action?: ButtonProps };
}

const OPTION_LISTS: Record<OptionKind, OptionList> = {
  car: {
    title: 'Cars with a free seat',
    searchLabel: 'Search by driver',
    emptyState: {
      title: 'No free seats right now',
      message: 'Cars appear here as drivers list them. If you can drive, list yours.',
    },
  },
  seatSeeker: {
    title: 'Need a seat',
    searchLabel: 'Search by name',
    emptyState: {
      title: 'Nobody else needs a seat',
      message: 'Your car is listed, and we will tell you when a golfer asks to join.',
    },
  },
  flight: {
    title: 'Flights with an open spot',
    searchLabel: 'Search by who started the flight',
    emptyState: {
      title: 'No open flights at this stop',
      message: 'Start one, and others can ask to join.',
    },
  },
  flightSeeker: {
    title: 'Golfers without a flight',
    searchLabel: 'Search by name',
    emptyState: {
      title: 'Nobody left to invite',
      message: 'Your flight is listed, and we will tell you when a golfer asks to join.',
    },
  },
  roomMate: {
    title: 'Looking for a room-mate',
    searchLabel: 'Search by name',
    emptyState: {
      title: 'Nobody else is looking yet',
      message: 'Golfers who choose a shared room appear here. You can also share within a group.',
    },
  },
};

const GROUP_ONLY_ROOM_STATE = {
  title: 'Share within your group',
  message:
    'We list room-mates of the same gender, and your profile does not give one. Your room-mate has to come from your group.',
};

/** Returns the stop `stopId`, or the first one when that is absent or was removed. */
export function findStopFlight({ stops }: FlightBoard, stopId?: string): StopFlight | undefined {
  return stops.find(({ stop }) => stop.id === stopId) ?? stops[0];
}

function findOptionKind(board: Board, stopId?: string): OptionKind | null {
  if ('myRoom' in board) return board.myRoom ? null : 'roomMate';
  if ('myCar' in board) {
    if (!board.myCar) return 'car';
    return board.myCar.isDriver && board.myCar.freeSeatCount > 0 ? 'seatSeeker' : null;
  }
  const myFlight = findStopFlight(board, stopId)?.myFlight;
  if (!myFlight) return 'flight';
  return myFlight.isCreator && myFlight.openSpotCount > 0 ? 'flightSeeker' : null;
}

/** Returns the texts of the board's list, or null when `user` has nothing left to arrange there. */
export function findOptionList(board: Board, user: User, stopId?: string): OptionList | null {
  const kind = board.tour.status === 'open' ? findOptionKind(board, stopId) : null;
  if (kind !== 'roomMate') return kind && OPTION_LISTS[kind];

  const list = OPTION_LISTS.roomMate;
  const action = {
    label: 'Open your group',
    onPress: () => router.push(`/tours/${board.tour.id}/group?tab=rooms`),
  };
  const emptyState = user.gender === 'unspecified' ? GROUP_ONLY_ROOM_STATE : list.emptyState;
  return { ...list, emptyState: { ...emptyState, action } };
}
