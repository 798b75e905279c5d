import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { AnnouncementInputRequest } from '@/lib/api/generated';
import { signedOut } from '@/lib/session/actions';

export const storedAnnouncementDraftsSchema = z.object({
  draftByKey: z.record(z.string(), z.object({ id: z.string(), text: z.string() })),
});

const initialState: z.infer<typeof storedAnnouncementDraftsSchema> = { draftByKey: {} };

/** Unsent announcements. Each keeps its request id, so a retry after a restart sends one message. */
export const announcementDraftsSlice = createSlice({
  name: 'announcementDrafts',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<{ key: string; draft: AnnouncementInputRequest }>) {
      const { key, draft } = action.payload;
      if (draft.text === '') delete state.draftByKey[key];
      else state.draftByKey[key] = draft;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectDraft: (state, key: string) => state.draftByKey[key],
  },
});

export const { draftChanged } = announcementDraftsSlice.actions;
export const { selectDraft } = announcementDraftsSlice.selectors;
