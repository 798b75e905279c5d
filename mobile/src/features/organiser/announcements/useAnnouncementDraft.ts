import { randomUUID } from 'expo-crypto';

import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { draftChanged, selectDraft } from './announcementDraftsSlice';

/** The current user's unsent announcement for `tourId`. Setting empty text deletes it. */
export function useAnnouncementDraft(tourId: string) {
  const dispatch = useAppDispatch();
  // Drafts outlast an expired session, after which another user can sign in.
  const key = `${useCurrentUser().id}.${tourId}`;
  const draft = useAppSelector((state) => selectDraft(state, key));

  function setText(text: string): void {
    dispatch(draftChanged({ key, draft: { id: draft?.id ?? randomUUID(), text } }));
  }

  function renewId(): void {
    if (draft) dispatch(draftChanged({ key, draft: { ...draft, id: randomUUID() } }));
  }

  return { draft, setText, renewId };
}
