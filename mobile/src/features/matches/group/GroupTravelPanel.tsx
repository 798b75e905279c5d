import { Skeleton, SkeletonCard, SkeletonRows } from '@/components';
import { useGetGroupTravelQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { GroupCars } from './GroupCars';
import { GroupRooms } from './GroupRooms';

const SKELETON = (
  <Skeleton>
    <SkeletonCard />
    <SkeletonRows rowCount={2} />
  </Skeleton>
);

/** The Cars or Rooms tab of the Group screen. */
export function GroupTravelPanel({ tourId, tab }: { tourId: string; tab: 'cars' | 'rooms' }) {
  const query = useGetGroupTravelQuery({ tourId });
  const { data: travel, placeholder } = useQueryView({ query, skeleton: SKELETON });
  if (!travel) return placeholder;

  return (
    <>
      <ReadOnlyNotice tour={travel.tour} />
      {tab === 'cars' ? <GroupCars travel={travel} /> : <GroupRooms travel={travel} />}
    </>
  );
}
