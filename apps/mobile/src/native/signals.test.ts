import { expect, test, vi } from 'vitest';
import { createForeground, createNetwork } from './signals';

test('only a known lack of connection is offline, and no outside address is polled', () => {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn() };
  const heard = vi.fn();
  createNetwork(netInfo as never).subscribe(heard);

  const [emit] = netInfo.addEventListener.mock.lastCall!;
  for (const isConnected of [null, true, false, false, true]) {
    emit({ isConnected, isInternetReachable: false });
  }
  expect(heard.mock.calls).toEqual([[false], [true]]);
  expect(netInfo.configure.mock.lastCall![0].reachabilityShouldRun()).toBe(false);
});

test('a system prompt over the app is not leaving it', () => {
  const appState = { currentState: 'active', addEventListener: vi.fn() };
  const heard = vi.fn();
  createForeground(appState as never).subscribe(heard);

  const [, emit] = appState.addEventListener.mock.lastCall!;
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) emit(state);
  expect(heard.mock.calls).toEqual([[false], [true]]);
});
