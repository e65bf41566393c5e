import { unique } from '@huoyuan/domain/collections';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { prepare, type Slot } from '../database/prepared';
import { anyIdOf } from '../database/rows';
import type { Caller } from '../kernel/handler';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Services } from '../kernel/services';
import { sessionToken } from './sessions';

export type Authenticate = (
  token: string,
) => Promise<Caller | Refusal<'signedOut' | 'suspended', undefined>>;

type Session = Caller & { suspendedAt: Date | null; expiresAt: Date };

const REMEMBERED_SIGNATURES = 20_000;

/** With a condition on the expiry, the planner would at times read all sessions by that index. */
const selectSessions = prepare((db, slot: Slot<{ ids: string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('merchants', 'merchants.userId', 'users.id')
    .select(['sessions.id as sessionId', 'sessions.userId', 'merchants.id as merchantId'])
    .select(['users.role', 'users.suspendedAt', 'sessions.expiresAt'])
    .where('sessions.id', '=', anyIdOf(slot('ids'))),
);

/**
 * A signature is checked once and remembered. The session's row is read for every request, so that
 * sign-out and suspension take effect at once in every process; requests that arrive together
 * share that one read.
 */
export function createAuthenticate({ db, clock, tokens }: Services): Authenticate {
  const sessionIds = new LRUCache<string, string>({
    max: REMEMBERED_SIGNATURES,
    ignoreFetchAbort: true,
    fetchMethod: async (token) => (await tokens.verify(sessionToken, token))?.sessionId,
  });

  async function loadSessions(ids: readonly string[]): Promise<(Session | undefined)[]> {
    const rows = await selectSessions(db, { ids: unique(ids) });
    const byId = new Map(rows.map((row) => [row.sessionId, row]));
    return ids.map((id) => byId.get(id));
  }
  const sessions = new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate });

  return async (token) => {
    const sessionId = await sessionIds.fetch(token);
    const session = sessionId && (await sessions.load(sessionId));
    if (!session || session.expiresAt <= clock.now()) return refuse('signedOut');
    return session.suspendedAt ? refuse('suspended') : session;
  };
}
