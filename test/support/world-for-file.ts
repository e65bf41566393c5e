import { afterAll, beforeAll } from 'vitest';
import type { ScratchOptions } from '../../dev/server/scratch-server';
import { startWorld, type World } from './world';

/** One world for the tests of a file. Each test makes its own users in it. */
export function worldForFile(options?: ScratchOptions): World {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  afterAll(() => world.close());
  return world;
}
