import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { RequestError } from '@/lib/api/errors';
import { api } from '@/lib/api/generated';
import { sessionStarted, signedOut } from '@/lib/session/actions';

import { isSuperseded } from './changes';
import type { Edit, Refusal } from './storedQueue';

interface QueueState {
  /** Oldest first. An edit stays here until the server has taken or refused it. */
  edits: Edit[];
  /** Refused edits that the user has not dismissed yet. */
  refusals: Refusal[];
  /** Numbers the latest request. The server refuses a request that arrives after a higher one. */
  sequenceNumber: number;
  isReplaying: boolean;
  /** Consecutive replays that ended in a retryable failure. */
  failureCount: number;
}

const initialState: QueueState = {
  edits: [],
  refusals: [],
  sequenceNumber: 0,
  isReplaying: false,
  failureCount: 0,
};

/** Starts a replay without waiting for the retry delay. */
export const replayRequested = createAction('queue/replayRequested');

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    editQueued: {
      prepare: (edit: Omit<Edit, 'id'>) => ({ payload: { ...edit, id: randomUUID() } }),
      reducer(state, { payload: newEdit }: PayloadAction<Edit>) {
        const isReplaced = (edit: Edit) =>
          edit.tourId === newEdit.tourId && isSuperseded(edit.changes, newEdit.changes);
        state.edits = [...state.edits.filter((edit) => !isReplaced(edit)), newEdit];
        state.refusals = state.refusals.filter(({ edit }) => !isReplaced(edit));
      },
    },
    editsSynced(state, { payload: editIds }: PayloadAction<string[]>) {
      state.edits = state.edits.filter((edit) => !editIds.includes(edit.id));
      state.failureCount = 0;
    },
    editRefused(state, { payload }: PayloadAction<{ editId: string; error: RequestError }>) {
      const { editId, error } = payload;
      // The edit is absent when a newer one replaced it during the request.
      const edit = state.edits.find(({ id }) => id === editId);
      if (edit?.description) {
        const conflictIds = (error.conflicts ?? []).map((conflict) => conflict.id);
        const reason = error.fieldErrors[0]?.message ?? error.message;
        state.refusals.push({ edit, reason, conflictIds });
      }
      state.edits = state.edits.filter(({ id }) => id !== editId);
      state.failureCount = 0;
    },
    refusalsDismissed(state, { payload: editIds }: PayloadAction<string[]>) {
      state.refusals = state.refusals.filter(({ edit }) => !editIds.includes(edit.id));
    },
    /** The payload is the current time, which keeps the number increasing if the stored one is lost. */
    sequenceAdvanced(state, { payload: timestamp }: PayloadAction<number>) {
      state.sequenceNumber = Math.max(state.sequenceNumber + 1, timestamp);
    },
    replayStarted(state) {
      state.isReplaying = true;
    },
    replayFinished(state) {
      state.isReplaying = false;
    },
    replayFailed(state, _action: PayloadAction<RequestError>) {
      state.isReplaying = false;
      state.failureCount += 1;
    },
  },
  extraReducers: (builder) => {
    // An expired session keeps the queue, which replays if the same user signs in again.
    builder
      .addCase(sessionStarted, (state, { payload: { user } }) => {
        state.edits = state.edits.filter((edit) => edit.userId === user.id);
        state.refusals = state.refusals.filter(({ edit }) => edit.userId === user.id);
        state.failureCount = 0;
      })
      .addCase(signedOut, (state) => {
        state.edits = [];
        state.refusals = [];
      })
      // Edits of a cancelled registration must not reach a later one for the same tour.
      .addMatcher(api.endpoints.cancelRegistration.matchFulfilled, (state, { payload }) => {
        state.edits = state.edits.filter((edit) => edit.tourId !== payload.tourId);
      });
  },
});

export const {
  editQueued,
  editsSynced,
  editRefused,
  refusalsDismissed,
  sequenceAdvanced,
  replayStarted,
  replayFinished,
  replayFailed,
} = queueSlice.actions;
