import type NetInfo from '@react-native-community/netinfo';
import { action, observable, reaction } from 'mobx';
import type { AppState } from 'react-native';
import type { ForegroundPort, NetworkPort } from '../ports/signals';

export function createNetwork(netInfo: typeof NetInfo): NetworkPort {
  // By default the library polls a Google address: before consent, and in vain in China.
  netInfo.configure({ reachabilityShouldRun: () => false });

  const online = observable.box(true);
  // Null means that the library does not know yet.
  netInfo.addEventListener(action(({ isConnected }) => online.set(isConnected !== false)));

  const isOnline = (): boolean => online.get();
  return { isOnline, subscribe: (listener) => reaction(isOnline, (value) => listener(value)) };
}

export function createForeground(appState: typeof AppState): ForegroundPort {
  // iOS is `inactive` under a system prompt or Control Centre, when the user has not left.
  const active = observable.box(appState.currentState !== 'background');
  appState.addEventListener(
    'change',
    action((state) => active.set(state !== 'background')),
  );

  const isActive = (): boolean => active.get();
  return { isActive, subscribe: (listener) => reaction(isActive, (value) => listener(value)) };
}
