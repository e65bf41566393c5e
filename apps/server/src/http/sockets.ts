import type { WebSocket } from '@fastify/websocket';
import type { z } from 'zod';

export const MAX_MESSAGE_BYTES = 4096;
export const HELLO_TIMEOUT_MS = 10_000;

export const CLOSE_BAD_MESSAGE = 1008;
export const CLOSE_SERVER_ERROR = 1011;

/** A client this far behind is cut off. It reconnects and catches up. */
const MAX_UNSENT_BYTES = 256 * 1024;

/** Null for anything that is not JSON of the schema's shape. */
export function readMessage<Message>(data: unknown, schema: z.ZodType<Message>): Message | null {
  try {
    return schema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Sends JSON text. Pass a buffer to encode it once for many sockets. */
export function sendFrame(socket: WebSocket, json: string | Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(json, { binary: false });
}
