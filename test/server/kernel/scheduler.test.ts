import { EventEmitter, once } from 'node:events';
import { startScheduler } from '@huoyuan/server/kernel/scheduler';
import { jobWanted } from '@huoyuan/server/kernel/topics';
import { expect, test, vi } from 'vitest';
import { worldForFile } from '../../support/world-for-file';

const NEVER = '0 0 31 2 *';
const PATIENTLY = { timeout: 20_000 };

const world = worldForFile();

test('a job that waits for a slow provider holds up no other, and runs again afterwards', async () => {
  const provider = new EventEmitter();
  const answered = once(provider, 'answer');
  const slow = { schedule: NEVER, run: vi.fn(() => answered) };
  const quick = { schedule: NEVER, run: vi.fn(async () => {}) };
  const stop = await startScheduler(world.services, { slow, quick });

  try {
    for (let round = 1; round <= 6; round++) {
      world.services.events.publish(jobWanted, 'slow');
      world.services.events.publish(jobWanted, 'quick');
      await vi.waitFor(() => expect(quick.run).toHaveBeenCalledTimes(round), PATIENTLY);
    }
    expect(slow.run).toHaveBeenCalledOnce();
  } finally {
    provider.emit('answer');
    await stop();
  }
  expect(slow.run.mock.calls.length).toBeGreaterThan(1);
});
