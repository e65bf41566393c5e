import { useCallback, useSyncExternalStore } from 'react';
import { usePorts } from './ports';

/** Whether the device has a connection. It says nothing of whether the server answers. */
export function useOnline(): boolean {
  const { network } = usePorts();
  const subscribe = useCallback((onChange: () => void) => network.subscribe(onChange), [network]);
  return useSyncExternalStore(subscribe, () => network.isOnline());
}
