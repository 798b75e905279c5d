import { ConfirmSheet } from '@/components';

import { useSignOut } from './useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      visible
      title="Sign out?"
      message="Your registrations stay as they are. You will need a new code by text to sign in again."
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
