import { useEffect, useEffectEvent, useRef } from 'react';

/** Acts the first time that `when` holds, and never again: from then on, the next move is hers. */
export function useOnce(when: boolean, act: () => unknown): void {
  const hasActed = useRef(false);
  const actOnce = useEffectEvent(() => {
    if (!hasActed.current) act();
    hasActed.current = true;
  });
  useEffect(() => {
    if (when) actOnce();
  }, [when]);
}
