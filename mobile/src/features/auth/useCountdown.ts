import { useEffect, useState } from 'react';

const MILLISECONDS_PER_SECOND = 1000;

/**
 * Returns the seconds that remain, and a function that restarts the countdown. It counts towards a
 * clock time, so it stays right after the user has been away reading the text message.
 */
export function useCountdown(initialSeconds = 0): [number, (seconds: number) => void] {
  const [now, setNow] = useState(Date.now);
  const [endTime, setEndTime] = useState(now + initialSeconds * MILLISECONDS_PER_SECOND);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / MILLISECONDS_PER_SECOND));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), MILLISECONDS_PER_SECOND);
    return () => clearInterval(interval);
  }, [endTime, isRunning]);

  function startCountdown(seconds: number): void {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * MILLISECONDS_PER_SECOND);
  }

  return [remainingSeconds, startCountdown];
}
