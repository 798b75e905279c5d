import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionExpired, signedOut } from '@/lib/session/actions';

interface PushState {
  /** Whether the latest `PushService.register` gave no token. */
  isUnavailable: boolean;
  /** The token that the server has received during this run of the app. */
  savedToken: string | null;
  isBannerDismissed: boolean;
}

const initialState: PushState = {
  isUnavailable: false,
  savedToken: null,
  isBannerDismissed: false,
};

export const storedPushSchema = z.object({ isBannerDismissed: z.boolean() });

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushRegistrationSettled(state, { payload: token }: PayloadAction<string | null>) {
      state.isUnavailable = token === null;
    },
    pushTokenSaved(state, { payload: token }: PayloadAction<string>) {
      state.savedToken = token;
    },
    pushBannerDismissed(state) {
      state.isBannerDismissed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState);
  },
  selectors: {
    selectSavedPushToken: (push) => push.savedToken,
    selectIsPushBannerVisible: (push) => push.isUnavailable && !push.isBannerDismissed,
  },
});

export const { pushRegistrationSettled, pushTokenSaved, pushBannerDismissed } = pushSlice.actions;
export const { selectSavedPushToken, selectIsPushBannerVisible } = pushSlice.selectors;
