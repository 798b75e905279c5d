import { useCallback, useState } from 'react';

import { toRequestError, type RequestError } from '@/lib/api/errors';
import {
  api,
  useSubmitGolferRegistrationMutation,
  useUpdateGolferRegistrationMutation,
  type Registration,
} from '@/lib/api/generated';
import { useAppDispatch } from '@/lib/store/hooks';
import { applyChanges, mergeChanges, type RegistrationChanges } from '@/lib/sync/changes';

/** Holds an organiser's unsaved changes to `registration`. Nothing is queued while offline. */
export function useGolferEditor(registration: Registration) {
  const { tourId, userId } = registration;
  const dispatch = useAppDispatch();
  const [updateRegistration] = useUpdateGolferRegistrationMutation();
  const [submitGolferRegistration] = useSubmitGolferRegistrationMutation();
  const [changes, setChanges] = useState<RegistrationChanges>({});
  const [error, setError] = useState<RequestError>();

  const changeRegistration = useCallback((newChanges: RegistrationChanges) => {
    setChanges((oldChanges) => mergeChanges([oldChanges, newChanges]));
  }, []);

  /** Sends the unsaved changes together with `extraChanges`, and returns whether they were saved. */
  async function saveChanges(extraChanges: RegistrationChanges): Promise<boolean> {
    const body = mergeChanges([changes, extraChanges]);
    if (Object.keys(body).length === 0) return true;

    const result = await updateRegistration({ tourId, userId, body });
    setError(result.error && toRequestError(result.error));
    if (result.error) return false;
    dispatch(
      api.util.updateQueryData('getGolferRegistration', { tourId, userId }, (cachedData) => {
        cachedData.registration = result.data;
      }),
    );
    // A change made during the request stays unsaved.
    setChanges((currentChanges) => (currentChanges === changes ? {} : currentChanges));
    return true;
  }

  async function submitRegistration(): Promise<Registration | undefined> {
    const result = await submitGolferRegistration({ tourId, userId });
    setError(result.error && toRequestError(result.error));
    return result.data;
  }

  /** Reverts the two choices that can contradict a car or a room share. */
  function dismissConflict(): void {
    setChanges(({ transportMode: _mode, roomType: _type, ...otherChanges }) => otherChanges);
    setError(undefined);
  }

  const hasConflict = error?.code === 'arrangement_conflict';

  return {
    choices: applyChanges(registration, changes),
    hasChanges: Object.keys(changes).length > 0,
    errorMessage: hasConflict ? undefined : error?.message,
    conflicts: (hasConflict && error.conflicts) || [],
    changeRegistration,
    saveChanges,
    submitRegistration,
    dismissConflict,
  };
}
