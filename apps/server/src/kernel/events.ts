import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type pg from 'pg';
import { connect } from '../database/database';
import type { Report } from './report';

/** A name, typed with what is sent under it. As JSON, a payload stays under 7,900 bytes. */
export interface Topic<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

/** Tells every server process, this one included. Inside a transaction, use `Work.publish`. */
export interface Events {
  publish<Payload>(topic: Topic<Payload>, payload: Payload): void;
  /** Returns the function that unsubscribes. */
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void): () => void;
  close(): Promise<void>;
}

/** Raised in a process that has been cut off from the database, and so may have missed events. */
export const eventsResumed: Topic<undefined> = { name: 'eventsResumed' };

const CHANNEL = 'huoyuan_events';
const RECONNECT_MS = 500;

/** An event waits this long for others to share its statement, as each one takes a global lock. */
const BATCH_MS = 20;

/** The serial number keeps PostgreSQL from folding equal events of one batch into one. */
type Envelope = [topic: string, payload: unknown, serial: number];

export async function openEvents(
  databaseUrl: string,
  pool: pg.Pool,
  report: Report,
): Promise<Events> {
  const listeners = new EventEmitter().setMaxListeners(0);
  const fail = (error: unknown): void => report(error, { source: 'events' });
  const outbox: string[] = [];
  let serial = 0;
  let sending = Promise.resolve();

  async function sendOutbox(): Promise<void> {
    await pause(BATCH_MS);
    const batch = outbox.splice(0);
    await pool.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, batch]).catch(fail);
  }

  const stopListening = await keepListening(databaseUrl, {
    onMessage(message) {
      const [topic, payload] = JSON.parse(message) as Envelope;
      listeners.emit(topic, payload);
    },
    onResume: () => listeners.emit(eventsResumed.name),
  });

  return {
    publish(topic, payload) {
      const envelope: Envelope = [topic.name, payload, serial++];
      const isFirstOfBatch = outbox.push(JSON.stringify(envelope)) === 1;
      if (isFirstOfBatch) sending = sending.then(sendOutbox);
    },
    subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void) {
      const guarded = (payload: Payload): void => {
        try {
          listener(payload);
        } catch (error) {
          fail(error);
        }
      };
      listeners.on(topic.name, guarded);
      return (): void => void listeners.off(topic.name, guarded);
    },
    async close() {
      await sending;
      await stopListening();
    },
  };
}

/** Listens on the channel until told to stop, through restarts of the database. */
async function keepListening(
  databaseUrl: string,
  { onMessage, onResume }: { onMessage: (message: string) => void; onResume: () => void },
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function listen(): Promise<void> {
    client = await connect(databaseUrl);
    if (isStopped) return client.end();
    client.on('notification', ({ payload = '' }) => onMessage(payload));
    await client.query(`listen ${CHANNEL}`);
    client.once('end', listenAgainSoon);
  }

  function listenAgainSoon(): void {
    if (isStopped) return;
    retry = setTimeout(() => void listen().then(onResume, listenAgainSoon), RECONNECT_MS);
  }

  await listen();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client?.end();
  };
}
