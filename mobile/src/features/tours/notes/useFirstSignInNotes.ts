import { router } from 'expo-router';
import { useEffect } from 'react';

import { useGetHomeQuery, type TourCard } from '@/lib/api/generated';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { hasResumableDraft, hasSubmitted } from '../tourPaths';
import { isTourActive } from '../tourStatus';
import { notesCheckCompleted, selectIsNotesCheckPending } from './firstSignInSlice';

function hasUnreadNotes(tour: TourCard): boolean {
  const isRegistered = (isTourActive(tour) && hasSubmitted(tour)) || hasResumableDraft(tour);
  return isRegistered && tour.registration?.notesAcceptedAt === null;
}

/** After Profile setup, opens the notes of the next tour for which an organiser added the user. */
export function useFirstSignInNotes(): void {
  const dispatch = useAppDispatch();
  const isCheckPending = useAppSelector(selectIsNotesCheckPending);
  const { data: home } = useGetHomeQuery(undefined, { skip: !isCheckPending });

  useEffect(() => {
    if (!isCheckPending || !home) return;
    dispatch(notesCheckCompleted());
    const tour = home.tours.find(hasUnreadNotes);
    if (tour) router.push(`/tours/${tour.id}/notes`);
  }, [dispatch, home, isCheckPending]);
}
