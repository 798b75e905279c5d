import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { appForegrounded, connectivityChanged } from '@/lib/store/freshnessSlice';
import type { RootState, ThunkExtra } from '@/lib/store/types';

import { editQueued, replayFailed, replayRequested } from './queueSlice';
import { replayQueue } from './replayQueue';

export const TYPING_DEBOUNCE_MS = 600;
export const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 60_000;

const isReplayTrigger = isAnyOf(
  editQueued,
  replayRequested,
  replayFailed,
  connectivityChanged,
  appForegrounded,
);

function getReplayDelay(trigger: UnknownAction, failureCount: number): number {
  if (replayFailed.match(trigger)) {
    const backoff = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    return Math.max(backoff, (trigger.payload.retryAfterSeconds ?? 0) * 1000);
  }
  const isTyping =
    editQueued.match(trigger) &&
    trigger.payload.changes.stopChoices?.some((change) => change.instructions !== undefined);
  return isTyping ? TYPING_DEBOUNCE_MS : 0;
}

/** Replays the queue after each trigger. A newer trigger replaces the delay of an older one. */
export function createReplayScheduler(): Middleware {
  const listener = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, ThunkExtra, UnknownAction>
  >();
  listener.startListening({
    matcher: isReplayTrigger,
    effect: async (trigger, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(getReplayDelay(trigger, getState().queue.failureCount));
      await dispatch(replayQueue());
    },
  });
  return listener.middleware as Middleware;
}
