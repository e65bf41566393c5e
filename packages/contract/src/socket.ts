import { z } from 'zod';
import { id } from './fields';

export const SOCKET_PATH = '/socket';

/** The only message that a client sends. A token in the URL would end up in proxies' logs. */
export const helloSchema = z.object({ type: z.literal('hello'), token: z.string() });

/** The server closes with this code when the token is refused, or its session ends. */
export const CLOSE_SIGNED_OUT = 4401;

/** The server sends `heartbeat` this often, so a longer silence means a dead connection. */
export const HEARTBEAT_MS = 25_000;

/**
 * What the server pushes. An event only says what changed; the client fetches it. Events sent
 * while the socket was down are lost, so the client catches up on `ready`.
 */
export const pushEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('productPublished'), productId: id }),
  z.object({ type: z.literal('checkoutChanged'), checkoutId: id }),
  z.object({ type: z.literal('ordersChanged') }),
  z.object({ type: z.literal('inboxChanged') }),
  z.object({ type: z.literal('groupChanged'), groupId: id }),
]);
export type PushEvent = z.output<typeof pushEventSchema>;
