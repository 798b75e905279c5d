import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionStarted } from '@/lib/session/actions';

export const storedFirstSignInSchema = z.object({ isNotesCheckPending: z.boolean() });

const initialState: z.infer<typeof storedFirstSignInSchema> = { isNotesCheckPending: false };

/** Marks a session that began with Profile setup, until its tours are checked for unread notes. */
export const firstSignInSlice = createSlice({
  name: 'firstSignIn',
  initialState,
  reducers: {
    notesCheckCompleted: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (_state, { payload: { user } }) => ({
      isNotesCheckPending: !user.isProfileComplete,
    }));
  },
  selectors: {
    selectIsNotesCheckPending: (firstSignIn) => firstSignIn.isNotesCheckPending,
  },
});

export const { notesCheckCompleted } = firstSignInSlice.actions;
export const { selectIsNotesCheckPending } = firstSignInSlice.selectors;
