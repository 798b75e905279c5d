import { baseApi } from '@/lib/api/baseApi';
import type { CarpoolBoard, FlightBoard, MatchType, RoomBoard } from '@/lib/api/generated';

export type Board = CarpoolBoard | FlightBoard | RoomBoard;

export interface BoardArguments {
  tourId: string;
  matchType: MatchType;
  stopId?: string;
  search?: string;
}

const BOARD_PATHS: Record<MatchType, string> = {
  carpool: 'cars',
  flights: 'flights',
  rooms: 'room-shares',
};

/** The three boards as growing lists. The generator has no infinite queries. */
export const { useListBoardPagesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBoardPages: build.infiniteQuery<Board, BoardArguments, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage) => lastPage.nextOffset,
      },
      query: ({ queryArg: { tourId, matchType, ...filters }, pageParam }) => ({
        url: `/tours/${tourId}/${BOARD_PATHS[matchType]}`,
        params: { ...filters, offset: pageParam },
      }),
    }),
  }),
});
