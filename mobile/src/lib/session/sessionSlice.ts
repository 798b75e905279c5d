import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type User } from '@/lib/api/generated';

import { sessionExpired, sessionStarted, signedOut } from './actions';

interface SessionState {
  token: string | null;
  user: User | null;
  /** Whether the server ended the previous session, which the sign-in screen explains. */
  hasExpired: boolean;
}

const initialState: SessionState = { token: null, user: null, hasExpired: false };

// Only the fields that navigation depends on are checked; `getMe` refreshes the rest.
const storedUserSchema = z.looseObject({
  id: z.string(),
  role: z.string(),
  isProfileComplete: z.boolean(),
});

export const storedSessionSchema = z.object({ token: z.string(), user: storedUserSchema });

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ ...initialState, ...payload }))
      .addCase(signedOut, () => initialState)
      .addCase(sessionExpired, () => ({ ...initialState, hasExpired: true }))
      .addMatcher(
        isAnyOf(api.endpoints.getMe.matchFulfilled, api.endpoints.updateMe.matchFulfilled),
        (state, { payload: user }) => {
          if (state.user?.id === user.id) state.user = user;
        },
      );
  },
  selectors: {
    selectToken: (session) => session.token,
    selectUser: (session) => session.user,
    selectHasSessionExpired: (session) => session.hasExpired,
  },
});

export const { selectToken, selectUser, selectHasSessionExpired } = sessionSlice.selectors;
