import { createSlice, isAsyncThunkAction, isPending, type PayloadAction } from '@reduxjs/toolkit';

/** Matches the end of any mutation that was not started with `{ track: false }`. */
function isSettledMutation(action: unknown): boolean {
  if (!isAsyncThunkAction(action) || isPending(action)) return false;
  const request = action.meta.arg as { type?: string; track?: boolean } | undefined;
  return request?.type === 'mutation' && request.track !== false;
}

/** `revision` increases whenever cached responses may be out of date. */
export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: { isOnline: true, revision: 0 },
  reducers: {
    serverDataChanged(state) {
      state.revision += 1;
    },
    appForegrounded(state) {
      state.revision += 1;
    },
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline && !state.isOnline) state.revision += 1;
      state.isOnline = isOnline;
    },
  },
  extraReducers: (builder) => {
    // A failed mutation counts too: its response may be lost, or it was refused over stale data.
    builder.addMatcher(isSettledMutation, (state) => {
      state.revision += 1;
    });
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectRevision: (state) => state.revision,
  },
});

export const { serverDataChanged, appForegrounded, connectivityChanged } = freshnessSlice.actions;
export const { selectIsOnline, selectRevision } = freshnessSlice.selectors;
