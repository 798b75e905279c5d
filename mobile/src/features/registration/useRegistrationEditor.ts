import { useCallback, useState } from 'react';

import {
  api,
  type ArrangementConflict,
  type Registration,
  type Summary,
} from '@/lib/api/generated';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useAppDispatch, useAppSelector, useAppStore } from '@/lib/store/hooks';
import { applyChanges, type RegistrationChanges } from '@/lib/sync/changes';
import { editQueued } from '@/lib/sync/queueSlice';
import { selectUnsyncedChanges } from '@/lib/sync/selectors';

import { describeChanges } from './describeChanges';
import { findConflict } from './findConflict';
import { isOverlong } from './steps/stepRules';

interface UnconfirmedChanges {
  changes: RegistrationChanges;
  conflict: ArrangementConflict;
}

export interface RegistrationEditor {
  /** The server's registration with every unsynced change applied. */
  registration: Registration;
  /** Has a stable identity while the tour is unchanged. */
  changeRegistration: (changes: RegistrationChanges) => void;
  /** Whether some instructions exceed the limit, and so exist only on the screen. */
  hasUnsavedText: boolean;
  /** The arrangement that the latest change would cancel, until the user answers. */
  conflict: ArrangementConflict | undefined;
  confirmConflict: () => void;
  dismissConflict: () => void;
}

/** Gives each stop its own edit, so that the removal of one stop costs no other its changes. */
function splitByStop(changes: RegistrationChanges): RegistrationChanges[] {
  return changes.stopChoices?.map((change) => ({ stopChoices: [change] })) ?? [changes];
}

/** Connects the wizard's steps to the edit queue. */
export function useRegistrationEditor({ tour, registration }: Summary): RegistrationEditor {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const userId = useCurrentUser().id;
  const unsyncedChanges = useAppSelector((state) => selectUnsyncedChanges(state, tour.id));
  const [overlongTextByStopId, setOverlongTextByStopId] = useState<Record<string, string>>({});
  const [unconfirmed, setUnconfirmed] = useState<UnconfirmedChanges | null>(null);

  const queueChanges = useCallback(
    (allChanges: RegistrationChanges) => {
      for (const changes of splitByStop(allChanges)) {
        const description = describeChanges(tour, changes);
        dispatch(
          editQueued({ userId, tourId: tour.id, tourTitle: tour.title, description, changes }),
        );
      }
    },
    [dispatch, tour, userId],
  );

  const changeRegistration = useCallback(
    (changes: RegistrationChanges) => {
      const typedChange = changes.stopChoices?.[0];
      if (typedChange?.instructions !== undefined) {
        const { stopId, instructions } = typedChange;
        setOverlongTextByStopId(({ [stopId]: _previousText, ...others }) =>
          isOverlong(instructions) ? { ...others, [stopId]: instructions } : others,
        );
        if (isOverlong(instructions)) return;
      }

      // Read from the store, because every response replaces the summary and would change this callback.
      const summary = api.endpoints.getSummary.select({ tourId: tour.id })(store.getState()).data;
      const conflict = summary && findConflict(summary, changes);
      if (conflict) setUnconfirmed({ changes, conflict });
      else queueChanges(changes);
    },
    [queueChanges, store, tour.id],
  );

  function confirmConflict(): void {
    if (!unconfirmed) return;
    queueChanges({ ...unconfirmed.changes, confirmedCancellationIds: [unconfirmed.conflict.id] });
    setUnconfirmed(null);
  }

  const overlongChanges = Object.entries(overlongTextByStopId).map(([stopId, instructions]) => ({
    stopId,
    instructions,
  }));

  return {
    registration: applyChanges(applyChanges(registration, unsyncedChanges), {
      stopChoices: overlongChanges,
    }),
    changeRegistration,
    hasUnsavedText: overlongChanges.length > 0,
    conflict: unconfirmed?.conflict,
    confirmConflict,
    dismissConflict: () => setUnconfirmed(null),
  };
}
