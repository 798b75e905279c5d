import { Banner, ConfirmSheet } from '@/components';
import { useAppSelector } from '@/lib/store/hooks';
import { selectHasUnsyncedEdits } from '@/lib/sync/selectors';

import { useSignOut } from './useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const hasUnsyncedEdits = useAppSelector(selectHasUnsyncedEdits);
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      visible
      destructive={hasUnsyncedEdits}
      title="Sign out?"
      message="You will need a new code by text to sign in again."
      confirmLabel={hasUnsyncedEdits ? 'Sign out and lose changes' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasUnsyncedEdits && (
        <Banner
          tone="danger"
          title="Some changes have not been sent"
          message="Your latest registration changes are saved only on this phone. Stay signed in and reconnect to keep them."
        />
      )}
    </ConfirmSheet>
  );
}
