import {
  CLOSE_SIGNED_OUT,
  type PushEvent,
  pushEventSchema,
  SOCKET_PATH,
} from '@huoyuan/contract/socket';
import type { Unsubscribe } from '../ports/signals';
import type { Socket } from './backend';
import type { Ports } from './ports';

export interface Push {
  subscribe(listener: (event: PushEvent) => void): Unsubscribe;
  close(): void;
}

/** Listens to the server for as long as the device has a connection. */
export function openPush(
  { backend, network }: Pick<Ports, 'backend' | 'network'>,
  token: string,
  onSignedOut: () => void,
): Push {
  const listeners = new Set<(event: PushEvent) => void>();
  let socket: Socket | undefined;

  function follow(online: boolean): void {
    socket?.close();
    if (!online) return;
    socket = backend.connect(SOCKET_PATH, {
      onOpen: () => socket?.send({ type: 'hello', token }),
      onMessage(message) {
        // A newer server may send events that this app does not know.
        const event = pushEventSchema.safeParse(message).data;
        if (event) listeners.forEach((listener) => listener(event));
      },
      onDrop(code) {
        if (code === CLOSE_SIGNED_OUT) onSignedOut();
      },
    });
  }

  follow(network.isOnline());
  const stopFollowing = network.subscribe(follow);

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      stopFollowing();
      socket?.close();
    },
  };
}
