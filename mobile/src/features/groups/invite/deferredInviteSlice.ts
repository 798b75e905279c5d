import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const storedDeferredInviteSchema = z.object({ code: z.string().nullable() });

const initialState: z.infer<typeof storedDeferredInviteSchema> = { code: null };

/** The invite that was opened before sign-in or profile setup, kept until it is shown again. */
export const deferredInviteSlice = createSlice({
  name: 'deferredInvite',
  initialState,
  reducers: {
    inviteDeferred: (_state, { payload: code }: PayloadAction<string>) => ({ code }),
    deferredInviteCleared: () => initialState,
  },
  selectors: {
    selectDeferredInviteCode: (deferredInvite) => deferredInvite.code,
  },
});

export const { inviteDeferred, deferredInviteCleared } = deferredInviteSlice.actions;
export const { selectDeferredInviteCode } = deferredInviteSlice.selectors;
