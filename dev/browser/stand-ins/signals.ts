import { action, observable, reaction } from 'mobx';
import type { ForegroundPort, NetworkPort } from '../../../apps/mobile/src/ports/signals';

/** Makes a fact of the browser observable, by reading it again at each of its events. */
function follow(target: EventTarget, events: string[], read: () => boolean): () => boolean {
  const fact = observable.box(read());
  const update = action(() => fact.set(read()));
  for (const event of events) target.addEventListener(event, update);
  return () => fact.get();
}

export function createNetwork(isSwitchedOff: () => boolean): NetworkPort {
  const isConnected = follow(window, ['online', 'offline'], () => navigator.onLine);
  const isOnline = (): boolean => isConnected() && !isSwitchedOff();
  return { isOnline, subscribe: (listener) => reaction(isOnline, (online) => listener(online)) };
}

export function createForeground(isInAnotherApp: () => boolean): ForegroundPort {
  const isVisible = follow(document, ['visibilitychange'], () => !document.hidden);
  const isActive = (): boolean => isVisible() && !isInAnotherApp();
  return { isActive, subscribe: (listener) => reaction(isActive, (active) => listener(active)) };
}
