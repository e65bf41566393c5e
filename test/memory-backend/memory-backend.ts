import type { Call, CallOptions } from '@huoyuan/contract/calls';
import type { Endpoint, RefusalSpec } from '@huoyuan/contract/endpoint';
import { type EndpointName, endpoints } from '@huoyuan/contract/endpoints';
import { commonRefusals, unreachable } from '@huoyuan/contract/problems';
import type { PushEvent } from '@huoyuan/contract/socket';
import type { BackendPort, SocketHandlers } from '../../apps/mobile/src/data/backend';
import { type Caller, type Handlers, Refusal } from './handlers';
import { LocalAuth } from './local-auth';

/** The backend port over maps, for the app's store tests. Hand it the handlers that they need. */
export class MemoryBackend implements BackendPort {
  readonly auth = new LocalAuth();
  /** `losesReplies` carries each call out, and then answers as if it had timed out. */
  connection: 'up' | 'down' | 'losesReplies' = 'up';
  /** The name of every call that reached its handler. A replayed command does not. */
  readonly handled: EndpointName[] = [];

  private readonly handlers: Handlers;
  private readonly repliesByKey = new Map<string, unknown>();
  private readonly sockets = new Set<SocketHandlers>();

  constructor(handlers: Handlers = {}) {
    this.handlers = { ...this.auth.handlers, ...handlers };
  }

  call = (async (name, input, options = {}) => {
    const result = this.connection === 'down' ? undefined : this.serve(name, input, options);
    return this.connection === 'up' ? result : { ok: false, problem: unreachable };
  }) as Call;

  url = (path: string) => `memory:${path}`;

  connect = (_path: string, handlers: SocketHandlers) => {
    this.sockets.add(handlers);
    return { send: () => true, close: () => void this.sockets.delete(handlers) };
  };

  push(event: PushEvent) {
    this.sockets.forEach((socket) => socket.onMessage(event));
  }

  private serve(name: EndpointName, input: unknown, { token = '', key }: CallOptions) {
    const endpoint: Endpoint = endpoints[name];
    const handler = this.handlers[name] as (input: unknown, caller: Partial<Caller>) => unknown;
    if (!handler) throw new Error(`The in-memory backend was given no handler for ${name}`);
    if (endpoint.kind === 'command' && !key) throw new Error(`${name} came without a key`);

    const account = this.auth.sessions.get(token);
    if (!account && endpoint.access !== 'public')
      return refused(endpoint, new Refusal('signedOut'));
    if (key && this.repliesByKey.has(key)) return { ok: true, value: this.repliesByKey.get(key) };

    this.handled.push(name);
    const reply = handler(endpoint.input.parse(input), { token, account });
    if (reply instanceof Refusal) return refused(endpoint, reply);

    const value = endpoint.output.parse(reply);
    if (key) this.repliesByKey.set(key, value);
    return { ok: true, value };
  }
}

function refused(endpoint: Endpoint, { code, details }: Refusal<string>) {
  const specs: Record<string, RefusalSpec> = { ...commonRefusals, ...endpoint.refusals };
  return { ok: false, problem: { code, message: specs[code]!.message, details } };
}
