import { Stack } from 'expo-router';

import { useDeferredInvite } from '@/features/groups/invite/useDeferredInvite';
import { useFirstSignInNotes } from '@/features/tours/notes/useFirstSignInNotes';
import { useLiveUpdates } from '@/lib/live/useLiveUpdates';
import { usePush } from '@/lib/push/usePush';
import { selectUser } from '@/lib/session/sessionSlice';
import { CurrentUserContext } from '@/lib/session/useCurrentUser';
import { useUserRefresh } from '@/lib/session/useUserRefresh';
import { useAppSelector } from '@/lib/store/hooks';
import { RefusalNotice } from '@/lib/sync/RefusalNotice';
import { useSync } from '@/lib/sync/useSync';

import { useStackOptions } from './useStackOptions';

/** The signed-in screens, with everything that runs for as long as the session lasts. */
function SignedInStack() {
  useUserRefresh();
  useLiveUpdates();
  usePush();
  useSync();
  useDeferredInvite();
  useFirstSignInNotes();

  return <Stack screenOptions={useStackOptions()} />;
}

export function SignedInLayout() {
  const user = useAppSelector(selectUser);
  if (!user) return null;

  return (
    <CurrentUserContext value={user}>
      <SignedInStack />
      <RefusalNotice />
    </CurrentUserContext>
  );
}
