import { HEARTBEAT_MS } from '@huoyuan/contract/socket';
import type { Socket, SocketHandlers } from './backend';
import { parseJson } from './parse-json';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;
const LONGEST_SILENCE_MS = 2 * HEARTBEAT_MS;

export function openReconnectingSocket(dial: () => WebSocket, handlers: SocketHandlers): Socket {
  let current: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  /** One timer serves: while connected it watches for silence, and otherwise it waits to retry. */
  function schedule(next: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(next, delay);
  }

  function close(): void {
    clearTimeout(timer);
    if (!current) return;
    current.onopen = current.onmessage = current.onclose = null;
    current.close();
    current = undefined;
  }

  function drop(code?: number): void {
    close();
    // The random share keeps phones from all coming back at once after a server's restart.
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    schedule(connect, delay * (0.5 + Math.random() / 2));
    handlers.onDrop(code);
  }

  function connect(): void {
    current = dial();
    schedule(drop, LONGEST_SILENCE_MS);
    current.onopen = () => handlers.onOpen();
    current.onclose = ({ code }) => drop(code);
    current.onmessage = ({ data }) => {
      failures = 0;
      schedule(drop, LONGEST_SILENCE_MS);
      handlers.onMessage(parseJson(String(data)));
    };
  }

  function send(message: unknown): boolean {
    if (current?.readyState !== WebSocket.OPEN) return false;
    current.send(JSON.stringify(message));
    return true;
  }

  connect();
  return { send, close };
}
