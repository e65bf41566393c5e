import { expect, test } from 'vitest';
import { simulate } from './simulate';

const STEPS = 1000;

test(
  'the books survive kills, a bad network and a bad provider',
  { timeout: 300_000 },
  async () => {
    const { faults, counts } = await simulate({ seed: 1, steps: STEPS });

    expect(faults).toEqual([]);
    expect(counts.get('step taken')).toBe(STEPS);
    expect(counts.get('server killed')).toBe(4);
  },
);
