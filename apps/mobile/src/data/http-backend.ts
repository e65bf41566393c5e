import { createClient } from '@huoyuan/contract/client';
import type { BackendPort } from './backend';
import { openReconnectingSocket } from './reconnecting-socket';

export function createHttpBackend(serverUrl: string): BackendPort {
  const socketOrigin = serverUrl.replace(/^http/, 'ws');
  return {
    call: createClient({ serverUrl }),
    url: (path) => (path.startsWith('/') ? serverUrl + path : path),
    connect: (path, handlers) =>
      openReconnectingSocket(() => new WebSocket(socketOrigin + path), handlers),
  };
}
