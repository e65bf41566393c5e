import type { Account } from '@huoyuan/contract/endpoints/accounts';
import { createContext } from 'react';
import { useProvided } from '../../data/use-provided';
import type { SessionStore } from './session-store';

export const SessionContext = createContext<SessionStore | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): SessionStore {
  return useProvided(SessionContext);
}

/** The signed-in account. Hand a changed one to `useSession().setAccount`. */
export function useAccount(): Account {
  return useProvided(AccountContext);
}
