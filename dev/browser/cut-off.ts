import { unreachable } from '@huoyuan/contract/problems';
import type { BackendPort } from '../../apps/mobile/src/data/backend';
import type { NetworkPort } from '../../apps/mobile/src/ports/signals';

/** The panel's Offline switch cannot disconnect the browser, so this does what that would do. */
export function cutOffWhileOffline(backend: BackendPort, network: NetworkPort): BackendPort {
  return {
    url: backend.url,
    call: (name, input, options) =>
      network.isOnline()
        ? backend.call(name, input, options)
        : Promise.resolve({ ok: false, problem: unreachable }),
    connect(path, handlers) {
      let socket = network.isOnline() ? backend.connect(path, handlers) : undefined;
      const unsubscribe = network.subscribe((online) => {
        socket?.close();
        socket = online ? backend.connect(path, handlers) : undefined;
        if (!online) handlers.onDrop();
      });
      return {
        send: (message) => socket?.send(message) ?? false,
        close() {
          unsubscribe();
          socket?.close();
        },
      };
    },
  };
}
