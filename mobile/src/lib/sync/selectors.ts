import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from '@/lib/session/sessionSlice';
import { selectIsOnline } from '@/lib/store/freshnessSlice';
import type { RootState } from '@/lib/store/types';

import { mergeChanges } from './changes';

/** `local`: the edits are stored on the phone, and the server cannot be reached. */
export type SaveStatus = 'saved' | 'saving' | 'local';

const selectUserId = (state: RootState) => selectUser(state)?.id;

// The session and the queue are stored separately, so a kill can pair one user's with another's.
export const selectEdits = createSelector(
  [(state: RootState) => state.queue.edits, selectUserId],
  (edits, userId) => edits.filter((edit) => edit.userId === userId),
);

export const selectRefusals = createSelector(
  [(state: RootState) => state.queue.refusals, selectUserId],
  (refusals, userId) => refusals.filter(({ edit }) => edit.userId === userId),
);

export const selectUnsyncedChanges = createSelector(
  [selectEdits, (_state: RootState, tourId: string) => tourId],
  (edits, tourId) =>
    mergeChanges(edits.filter((edit) => edit.tourId === tourId).map((edit) => edit.changes)),
);

export function selectHasUnsyncedEdits(state: RootState): boolean {
  return selectEdits(state).length > 0;
}

export function selectSaveStatus(state: RootState, tourId: string): SaveStatus {
  if (!selectEdits(state).some((edit) => edit.tourId === tourId)) return 'saved';
  return selectIsOnline(state) && state.queue.failureCount === 0 ? 'saving' : 'local';
}
