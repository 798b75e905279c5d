import { router } from 'expo-router';

import { EmptyState, Skeleton, SkeletonCard, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useCreateGroupMutation, useGetTourQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { InviteCodeButton } from './invite/InviteCodeButton';

const HEADING = { icon: 'people-outline', title: 'You are not in a group' } as const;

const SKELETON = (
  <Skeleton>
    <SkeletonCard />
  </Skeleton>
);

export function NoGroupState({ tourId }: { tourId: string }) {
  const showToast = useToast();
  const [createGroup] = useCreateGroupMutation();
  const { data: tour, placeholder } = useQueryView({
    query: useGetTourQuery({ tourId }),
    skeleton: SKELETON,
  });
  if (!tour) return placeholder;

  async function handleCreate() {
    const { error } = await createGroup({ tourId });
    if (error) showToast(toRequestError(error).message, 'danger');
  }

  const tourAction = { label: 'View the tour', onPress: () => router.replace(`/tours/${tourId}`) };
  if (tour.status !== 'open') {
    return (
      <EmptyState
        {...HEADING}
        message={`Groups can no longer be started or joined for ${tour.title}.`}
        action={tourAction}
      />
    );
  }
  if (!tour.registration || tour.registration.status === 'cancelled') {
    return (
      <EmptyState
        {...HEADING}
        message={`Register for ${tour.title} to start one, or join a friend with their code.`}
        action={tourAction}
      >
        <InviteCodeButton tourId={tourId} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      {...HEADING}
      message="Start one for this tour and invite up to three friends, or join a friend with their code."
      action={{ label: 'Create a group', variant: 'primary', onPress: handleCreate }}
    >
      <InviteCodeButton tourId={tourId} />
    </EmptyState>
  );
}
