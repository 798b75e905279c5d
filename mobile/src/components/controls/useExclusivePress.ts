import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored until the promise it returned has settled. */
export function useExclusivePress(onPress: () => unknown) {
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
