import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Services } from '@/lib/services/types';

import type { createAppStore } from './createAppStore';
import type { createRootReducer } from './rootReducer';

export interface ThunkExtra {
  services: Services;
  httpClient: AxiosInstance;
  /** Resolves when every persisted slice has been written to AsyncStorage. */
  flushStorage: () => Promise<void>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
