import { useEffect, useEffectEvent, useRef } from 'react';

/** Acts when a screen is first ready, and never again: from then on, the next move is hers. */
export function useOnceReady(isReady: boolean, act: () => unknown): void {
  const wasReady = useRef(false);
  const becomeReady = useEffectEvent(() => {
    if (!wasReady.current) act();
    wasReady.current = true;
  });
  useEffect(() => {
    if (isReady) becomeReady();
  }, [isReady]);
}
