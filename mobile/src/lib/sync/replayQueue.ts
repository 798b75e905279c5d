import { isRefusal, toRequestError, type RequestError } from '@/lib/api/errors';
import { api } from '@/lib/api/generated';
import { selectIsOnline, serverDataChanged } from '@/lib/store/freshnessSlice';
import type { AppThunk, RootState } from '@/lib/store/types';

import { mergeChanges } from './changes';
import {
  editRefused,
  editsSynced,
  replayFailed,
  replayFinished,
  replayStarted,
  sequenceAdvanced,
} from './queueSlice';
import { selectEdits, selectHasUnsyncedEdits } from './selectors';
import type { Edit } from './storedQueue';

function canReplay(state: RootState): boolean {
  return selectIsOnline(state) && selectHasUnsyncedEdits(state);
}

/** Returns the edits at the head of the queue that belong to `tourId`. */
function takeBatch(edits: Edit[], tourId: string): Edit[] {
  const otherTourIndex = edits.findIndex((edit) => edit.tourId !== tourId);
  return otherTourIndex === -1 ? edits : edits.slice(0, otherTourIndex);
}

/** Sends `batch` in one request, and removes it from the queue if the server takes it. */
function sendBatch(tourId: string, batch: Edit[]): AppThunk<Promise<RequestError | null>> {
  return async (dispatch, getState, { flushStorage }) => {
    const body = mergeChanges(batch.map((edit) => edit.changes));
    const { sequenceNumber } = getState().queue;
    const { error } = await dispatch(
      api.endpoints.updateRegistration.initiate({ tourId, sequenceNumber, body }, { track: false }),
    );
    if (error) return toRequestError(error);

    // The cached response is stored before the edits go, so no restart shows the older choices.
    await flushStorage();
    dispatch(editsSynced(batch.map((edit) => edit.id)));
    if (body.confirmedCancellationIds) dispatch(serverDataChanged());
    return null;
  };
}

/** Sends the queue in order, one request at a time, until it is empty or a request fails. */
export function replayQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    if (getState().queue.isReplaying || !canReplay(getState())) return;
    dispatch(replayStarted());

    let isBatching = true;
    while (canReplay(getState())) {
      const edits = selectEdits(getState());
      const [oldest] = edits;
      dispatch(sequenceAdvanced(Date.now()));
      await flushStorage();
      // A newer edit is not stored yet, or the session ended during the write.
      if (!oldest || selectEdits(getState()) !== edits) continue;

      const batch = isBatching ? takeBatch(edits, oldest.tourId) : [oldest];
      const error = await dispatch(sendBatch(oldest.tourId, batch));
      if (!error) continue;
      if (!isRefusal(error)) {
        dispatch(replayFailed(error));
        return;
      }

      if (batch.length > 1) {
        // The server refuses a request as a whole. Single edits show which one it meant.
        isBatching = false;
      } else {
        dispatch(editRefused({ editId: oldest.id, error }));
        dispatch(serverDataChanged());
      }
    }
    dispatch(replayFinished());
  };
}
