/** Lets the open screen's own request go first. */
export const PREFETCH_DELAY_MS = 2_000;

export const MIN_PREFETCH_INTERVAL_MS = 30_000;
