import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type PersistedState } from 'redux-persist';
import type { ZodType } from 'zod';

interface PersistOptions<State> extends Pick<
  PersistConfig<State>,
  'key' | 'transforms' | 'whitelist'
> {
  /** Change it when the stored shape changes; state stored under another version is discarded. */
  version: number;
  /** Validates stored state on read. Keys that it omits start from their initial values. */
  schema: ZodType<object>;
}

/** Stores `reducer`'s state under its own key, so one unreadable slice never costs another. */
export function persistSlice<State>(
  { schema, ...options }: PersistOptions<State>,
  reducer: Reducer<State>,
): Reducer<State> {
  async function validateStoredState(storedState: PersistedState): Promise<PersistedState> {
    if (storedState?._persist?.version !== options.version) return undefined;
    const { success, data } = schema.safeParse(storedState);
    return success ? { ...data, _persist: storedState._persist } : undefined;
  }

  // After its default timeout of 5 s, redux-persist would overwrite state that is slow to load.
  const config = { ...options, storage: AsyncStorage, migrate: validateStoredState, timeout: 0 };
  // The cast hides redux-persist's own `_persist` key from the rest of the app.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
