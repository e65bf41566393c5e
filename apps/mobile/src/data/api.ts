import type { Call, Input, Result } from '@huoyuan/contract/calls';
import type { Endpoint } from '@huoyuan/contract/endpoint';
import { type EndpointName, endpoints } from '@huoyuan/contract/endpoints';
import type { QueryClient } from '@tanstack/react-query';
import { createCommandSender, endIntentsAfter } from './intents';
import { refreshQueries } from './queries';
import type { UserStorage } from './user-storage';

export interface ChangeOptions {
  /**
   * The queries that the call may change. Left out, it means all but the `steady` ones, which is
   * always right and cheap: only the screen in view fetches at once.
   */
  changes?: readonly EndpointName[];
  /**
   * For a command that sets something to a value: what it sets, such as a cart line's id. A new
   * value then ends the intent behind the last, so that going back to that one is no replay.
   */
  subject?: string;
}

/** Calls an endpoint as the signed-in user. It keys commands and refreshes what they change. */
export type Api = <Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options?: ChangeOptions,
) => Promise<Result<Name>>;

interface ApiParts {
  /** Carries the user's token. */
  call: Call;
  queries: QueryClient;
  storage: UserStorage;
  randomId: () => string;
}

export function createApi({ call, queries, storage, randomId }: ApiParts): Api {
  const sendCommand = createCommandSender(call, storage, randomId);

  return async (name, input, { changes, subject } = {}) => {
    const { kind }: Endpoint = endpoints[name];
    const result = await (kind === 'command'
      ? sendCommand(name, input, subject)
      : call(name, input));
    if (kind === 'action' && result.ok) await endIntentsAfter(name, storage);
    // After a refusal too: it usually means that the screen was behind the server.
    if (kind !== 'query') refreshQueries(queries, changes);
    return result;
  };
}
