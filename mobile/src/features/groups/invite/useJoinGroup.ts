import { playSuccessHaptic, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useJoinGroupMutation, type Group } from '@/lib/api/generated';

/** Returns a function that joins the group of `code`, shows the outcome, and resolves to the group. */
export function useJoinGroup(): (code: string) => Promise<Group | undefined> {
  const showToast = useToast();
  const [joinGroup] = useJoinGroupMutation();

  return async (code) => {
    const { data: group, error } = await joinGroup({ code });
    if (error) {
      showToast(toRequestError(error).message, 'danger');
    } else {
      playSuccessHaptic();
      showToast('You joined the group.', 'success');
    }
    return group;
  };
}
