import { api } from '@/lib/api/generated';
import { signedOut } from '@/lib/session/actions';
import { useAppDispatch } from '@/lib/store/hooks';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();

  return async function signOut() {
    // Signing out works offline too: a token that was not revoked is erased here and expires unused.
    await dispatch(api.endpoints.signOut.initiate(undefined, { track: false }));
    dispatch(signedOut());
  };
}
