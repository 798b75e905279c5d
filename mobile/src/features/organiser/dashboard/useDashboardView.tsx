import { Skeleton, SkeletonRows } from '@/components';
import { useGetOrganiserDashboardQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

const SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

export type DashboardView = ReturnType<typeof useDashboardView>;

/** Call it beside the screen's main query, so that both requests start together. */
export function useDashboardView(tourId: string, { skip = false } = {}) {
  const query = useGetOrganiserDashboardQuery({ tourId }, { skip });
  const view = useQueryView({ query, skeleton: SKELETON });

  /** Returns `mainQuery` with a `refetch` that also refreshes the dashboard, for pull to refresh. */
  function joinRefetch<Query extends { refetch: () => unknown }>(mainQuery: Query) {
    return { ...mainQuery, refetch: () => Promise.all([mainQuery.refetch(), view.onRefresh()]) };
  }

  return { ...view, joinRefetch };
}
