import { useRef } from 'react';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { sharingStrings } from './strings';

/** Runs one hand-over to the system at a time, so that a double tap saves once, and says if it fails. */
export function useHandOver(): (handOver: () => Promise<unknown>) => Promise<void> {
  const t = useStrings(sharingStrings);
  const toast = useToast();
  const isRunning = useRef(false);
  return async (handOver) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await handOver().catch(() => toast(t.notHandedOver));
    isRunning.current = false;
  };
}
