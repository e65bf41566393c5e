import { SECOND } from '@huoyuan/domain/time';
import { useEffect, useState } from 'react';

/**
 * The milliseconds until a deadline, never below zero, ticking each second. It counts on from the
 * server's time in the same reply, so a phone whose clock is wrong still shows the truth.
 */
export function useTimeLeft(deadline: string, serverNow: string): number {
  const [passed, setPassed] = useState({ since: serverNow, milliseconds: 0 });

  useEffect(() => {
    const arrived = Date.now();
    const timer = setInterval(
      () => setPassed({ since: serverNow, milliseconds: Date.now() - arrived }),
      SECOND,
    );
    return () => clearInterval(timer);
  }, [serverNow]);

  const elapsed = passed.since === serverNow ? passed.milliseconds : 0;
  return Math.max(0, Date.parse(deadline) - Date.parse(serverNow) - elapsed);
}
