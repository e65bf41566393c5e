import type { Call } from '@huoyuan/contract/calls';
import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { type Api, createApi } from './api';
import { keepOfflineReplies } from './offline-replies';
import type { Ports } from './ports';
import { openPush, type Push } from './push';
import { createQueryClient, refresherOnPush } from './queries';
import { useProvided } from './use-provided';
import { openUserStorage, type UserStorage } from './user-storage';

/** All that lives for one signed-in user. The next user gets a new one, so nothing carries over. */
export interface UserScope {
  userId: string;
  ports: Ports;
  api: Api;
  queries: QueryClient;
  storage: UserStorage;
  push: Push;
  /** Registers what must stop at sign-out, such as a store's timer. */
  onClose: (cleanUp: () => void) => void;
  close: () => Promise<void>;
}

interface Credentials {
  userId: string;
  token: string;
  /** Called when the server itself refuses the token. No other failure ends a session. */
  onSignedOut: () => void;
}

export async function openUserScope(
  ports: Ports,
  { userId, token, onSignedOut }: Credentials,
): Promise<UserScope> {
  const storage = await openUserStorage(ports.storage, userId, (error) =>
    ports.monitoring.report(error),
  );
  const queries = createQueryClient();
  const push = openPush(ports, token, onSignedOut);
  push.subscribe(refresherOnPush(queries));
  const cleanUps = [
    keepOfflineReplies(queries, storage, ports.foreground),
    () => push.close(),
    () => queries.clear(),
  ];

  const call: Call = async (name, input, options) => {
    const result = await ports.backend.call(name, input, { ...options, token });
    if (!result.ok && result.problem.code === 'signedOut') onSignedOut();
    return result;
  };

  return {
    userId,
    ports,
    api: createApi({ call, queries, storage, randomId: ports.randomId }),
    queries,
    storage,
    push,
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    close() {
      cleanUps.forEach((cleanUp) => cleanUp());
      return storage.close();
    },
  };
}

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  return useProvided(UserScopeContext);
}
