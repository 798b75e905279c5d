import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const storedPreferencesSchema = z.object({ theme: z.enum(['system', 'light', 'dark']) });

type Preferences = z.infer<typeof storedPreferencesSchema>;

const initialState: Preferences = { theme: 'system' };

/** Settings of this phone, which outlast a session. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected(state, { payload }: PayloadAction<Preferences['theme']>) {
      state.theme = payload;
    },
  },
  selectors: {
    selectThemePreference: (preferences) => preferences.theme,
  },
});

export const { themeSelected } = preferencesSlice.actions;
export const { selectThemePreference } = preferencesSlice.selectors;
