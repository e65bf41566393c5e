import { setTimeout as pause } from 'node:timers/promises';
import { connect } from '@huoyuan/server/database/database';
import { expect, test, vi } from 'vitest';
import { somebodyWaitsForALock } from '../../support/locks';
import { startWorld } from '../../support/world';

test('closing waits for a call whose caller has hung up', async () => {
  const world = await startWorld();
  const { token } = await world.newMerchant();
  const holder = await connect(world.services.settings.databaseUrl);
  await holder.query('begin; lock table sessions');

  const caller = new AbortController();
  const call = fetch(`${world.url}/api/countOpenReturns`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    signal: caller.signal,
  });
  await vi.waitUntil(() => somebodyWaitsForALock(world), { timeout: 30_000 });
  caller.abort();
  await expect(call).rejects.toThrow();

  const closing = world.close();
  // Long enough for a server that does not wait to have given up its database.
  await pause(300);
  await holder.end();
  await expect(closing).resolves.toBeUndefined();
});
