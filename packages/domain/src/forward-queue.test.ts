import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countMarked, moveOn, queueOf, resumed, withMark } from './forward-queue';

test('from any start, and through restarts, each product comes up once and keeps its mark', () => {
  const plans = fc.array(fc.constantFrom('send', 'sendAndLeave', 'skip'), { minLength: 1 });
  fc.assert(
    fc.property(plans, fc.nat(), (plan, start) => {
      const ids = plan.map((_, place) => String(place));
      let queue = { ...queueOf(ids), currentId: ids[start % ids.length] };
      const seen = [];
      while (queue.currentId !== null && seen.length <= ids.length) {
        expect(resumed(queue)).toEqual(queue);
        seen.push(queue.currentId);
        const step = plan[queue.currentId];
        if (step !== 'skip') queue = withMark(queue, queue.currentId, 'sent');
        queue = step === 'sendAndLeave' ? resumed(queue) : moveOn(queue);
      }

      expect(seen.toSorted()).toEqual(ids.toSorted());
      expect(queue.entries.map(({ mark }) => mark)).toEqual(
        plan.map((step) => (step === 'skip' ? 'skipped' : 'sent')),
      );
    }),
  );
});

test('a skipped product can still be sent, and one picked twice is queued once', () => {
  const skipped = moveOn(queueOf(['a', 'b', 'a']));
  expect(countMarked(skipped, 'waiting')).toBe(1);
  expect(countMarked(withMark(skipped, 'a', 'sent'), 'sent')).toBe(1);
});
