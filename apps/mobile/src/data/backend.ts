import type { Call } from '@huoyuan/contract/calls';

export interface SocketHandlers {
  /** Runs on every connection, the first and each one after a drop. */
  onOpen(): void;
  /** Gets each frame's parsed JSON. */
  onMessage(message: unknown): void;
  /** The connection is lost, with the server's close code if it gave one. A retry follows. */
  onDrop(code?: number): void;
}

export interface Socket {
  /** Sends JSON, and tells whether there was a connection to send it on. */
  send(message: unknown): boolean;
  /** Closes for good. */
  close(): void;
}

/** All that the app needs of the server. An entry point hands it in. */
export interface BackendPort {
  call: Call;
  /** The absolute URL for a path from a reply, such as an image's. */
  url: (path: string) => string;
  /** A socket that reconnects by itself. The server must send something every `HEARTBEAT_MS`. */
  connect: (path: string, handlers: SocketHandlers) => Socket;
}
