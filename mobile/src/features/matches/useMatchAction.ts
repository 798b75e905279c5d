import { playSuccessHaptic, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';

export interface MutationResult {
  error?: unknown;
}

/**
 * Returns a function that awaits `mutation` and shows its outcome in a toast. Every mutation
 * refreshes the open screen, so a stale action needs no further handling.
 */
export function useMatchAction() {
  const showToast = useToast();

  return async function runAction(
    mutation: MutationResult | PromiseLike<MutationResult>,
    successMessage: string,
    { withHaptic = false } = {},
  ): Promise<void> {
    const { error } = await mutation;
    if (error) return showToast(toRequestError(error).message, 'danger');
    if (withHaptic) playSuccessHaptic();
    showToast(successMessage, 'success');
  };
}
