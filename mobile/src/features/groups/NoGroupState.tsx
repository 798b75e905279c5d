import { EmptyState, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useCreateGroupMutation } from '@/lib/api/generated';

import { InviteCodeButton } from './invite/InviteCodeButton';

export function NoGroupState({ tourId }: { tourId: string }) {
  const showToast = useToast();
  const [createGroup] = useCreateGroupMutation();

  async function handleCreate() {
    const { error } = await createGroup({ tourId });
    if (error) showToast(toRequestError(error).message, 'danger');
  }

  return (
    <EmptyState
      icon="people-outline"
      title="You are not in a group"
      message="Start one for this tour and invite up to three friends, or join a friend with their code."
      action={{ label: 'Create a group', variant: 'primary', onPress: handleCreate }}
    >
      <InviteCodeButton tourId={tourId} />
    </EmptyState>
  );
}
