import { Skeleton, SkeletonBlock, SkeletonCard } from '@/components';

export function TourListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-2 h-4 w-1/3" />
      <SkeletonCard withCover />
      <SkeletonCard withCover />
    </Skeleton>
  );
}
