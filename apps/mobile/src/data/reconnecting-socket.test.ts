import { HEARTBEAT_MS } from '@huoyuan/contract/socket';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openReconnectingSocket } from './reconnecting-socket';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start() {
  const dialled: WebSocket[] = [];
  const handlers = { onOpen: vi.fn(), onMessage: vi.fn(), onDrop: vi.fn() };
  const socket = openReconnectingSocket(() => {
    dialled.push({ close: vi.fn() } as unknown as WebSocket);
    return dialled.at(-1)!;
  }, handlers);
  return { socket, dialled, handlers };
}

test('reconnects after each drop, until it is closed', () => {
  const { socket, dialled, handlers } = start();
  dialled[0]!.onclose!({ code: 1006 });
  vi.advanceTimersToNextTimer();
  expect(handlers.onDrop).toHaveBeenCalledWith(1006);
  expect(dialled).toHaveLength(2);

  handlers.onDrop.mockImplementation(() => socket.close());
  dialled[1]!.onclose!({ code: 4401 });
  expect(vi.getTimerCount()).toBe(0);
});

test('keeps a connection that has heartbeats, and replaces a silent one', () => {
  const { dialled, handlers } = start();
  for (let beat = 0; beat < 5; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    dialled[0]!.onmessage!({ data: '{"type":"heartbeat"}' });
  }
  expect(handlers.onMessage).toHaveBeenLastCalledWith({ type: 'heartbeat' });
  expect(dialled).toHaveLength(1);

  vi.advanceTimersByTime(3 * HEARTBEAT_MS);
  expect(dialled[0]!.close).toHaveBeenCalled();
  expect(dialled).toHaveLength(2);
});
