import { inTransaction, type Tx } from '../database/database';
import type { Topic } from './events';
import { isRefusal, type Refusal } from './refusal';
import type { Services } from './services';

/** One transaction. It holds no provider, because no provider is called inside one. */
export interface Work extends Pick<Services, 'settings' | 'tokens'> {
  db: Tx;
  now: Date;
  /** Sends an event once the transaction has committed. Equal events are sent once. */
  publish: <Payload>(topic: Topic<Payload>, payload: Payload) => void;
}

/** Carries a refusal out of the transaction, which rolls back only on a throw. */
class RolledBack extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

/** Runs `perform` in one transaction, which a refusal or an error rolls back. */
export async function transact<Outcome>(
  { pool, clock, events, settings, tokens }: Services,
  perform: (work: Work) => Promise<Outcome>,
): Promise<Outcome> {
  const afterCommit = new Map<string, () => void>();
  const publish: Work['publish'] = (topic, payload) => {
    afterCommit.set(JSON.stringify([topic.name, payload]), () => events.publish(topic, payload));
  };

  try {
    const committed = await inTransaction(pool, async (tx) => {
      const outcome = await perform({ db: tx, now: clock.now(), publish, settings, tokens });
      if (isRefusal(outcome)) throw new RolledBack(outcome);
      return outcome;
    });
    for (const send of afterCommit.values()) send();
    return committed;
  } catch (error) {
    if (error instanceof RolledBack) return error.refusal as Outcome;
    throw error;
  }
}
