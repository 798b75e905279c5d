import { baseApi } from '@/lib/api/baseApi';
import type { OptionPage } from '@/lib/api/generated';

export type AssignmentKind = 'car' | 'room';

interface AssignmentArguments {
  kind: AssignmentKind;
  tourId: string;
  userId: string;
  search?: string;
}

const LIST_PATHS: Record<AssignmentKind, string> = { car: 'cars', room: 'room-mates' };

/** `listGolferCars` and `listGolferRoomMates` as growing lists. */
export const { useListOrganiserAssignmentPagesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOrganiserAssignmentPages: build.infiniteQuery<OptionPage, AssignmentArguments, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage) => lastPage.nextOffset,
      },
      query: ({ queryArg: { kind, tourId, userId, search }, pageParam }) => ({
        url: `/organiser/tours/${tourId}/golfers/${userId}/${LIST_PATHS[kind]}`,
        params: { search, offset: pageParam },
      }),
    }),
  }),
});
