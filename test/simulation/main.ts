import { parseArgs } from 'node:util';
import { formatYuan } from '@huoyuan/domain/money';
import { z } from 'zod';
import { simulate } from './simulate';

const MAX_FAULTS_SHOWN = 30;

const whole = z.coerce.number().int();
const optionsSchema = z.object({ seed: whole.default(1), steps: whole.min(1).default(5000) });

function readOptions() {
  try {
    const { values } = parseArgs({
      options: { seed: { type: 'string' }, steps: { type: 'string' } },
    });
    return optionsSchema.parse(values);
  } catch {
    console.error('Usage: npm run simulate -- [--seed N] [--steps N], both whole numbers');
    process.exit(2);
  }
}

const { seed, steps } = readOptions();
const { counts, faults, captured, refunded } = await simulate({
  seed,
  steps,
  onProgress: (taken) =>
    console.log(`Step ${taken} of ${steps}, ${Math.round(process.uptime())} s`),
});

console.log('\nHow often each thing happened:');
for (const name of [...counts.keys()].sort()) {
  console.log(`${String(counts.get(name)).padStart(8)}  ${name}`);
}
console.log(`\nThe provider took ${formatYuan(captured)} and gave back ${formatYuan(refunded)}.`);

if (faults.length === 0) {
  console.log('Every acknowledged command exists exactly once, the audit is clean, our books');
  console.log("equal the provider's, and there was no deadlock and no unexplained 5xx.");
} else {
  console.log(`\nFAILED with seed ${seed}: ${faults.length} fault(s)\n`);
  console.log(faults.slice(0, MAX_FAULTS_SHOWN).join('\n'));
  process.exitCode = 1;
}
