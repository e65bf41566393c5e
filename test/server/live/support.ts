import { expect, onTestFinished } from 'vitest';
import { type Actor, createActor } from '../../../dev/server/actor';
import { startDevServer } from '../../../dev/server/dev-server';
import type { World } from '../../support/world';

/** Waits for something that the server does in its own time. */
export function until<Value>(read: () => Value) {
  return expect.poll(read, { timeout: 20_000, interval: 20 });
}

/** A second server on the same database and media volume, sharing nothing in memory. */
export async function secondProcessOf({ services }: World) {
  const { databaseUrl, mediaDir } = services.settings;
  const server = await startDevServer({
    settings: { databaseUrl, mediaDir },
    ports: { clock: services.clock, monitoring: services.monitoring },
  });
  onTestFinished(() => server.close());
  return { ...server, as: (actor: Actor) => createActor(server.url, actor) };
}
