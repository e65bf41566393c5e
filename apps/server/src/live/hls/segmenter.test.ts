import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Segmenter } from './segmenter';

const config = (track, text = 'settings') => ({ kind: 'config', track, data: Buffer.from(text) });
const frame = (track, at, isKeyframe = true, data = Buffer.of(0)) => ({
  kind: 'frame',
  track,
  isKeyframe,
  decodeAt: at,
  presentAt: at,
  data,
});

/** 25 frames a second. */
const video = (from, to, keyframeMs = 1000) =>
  Array.from({ length: (to - from) / 40 + 1 }, (_, index) =>
    frame('video', from + index * 40, (index * 40) % keyframeMs === 0),
  );

function cut(...packets) {
  const segmenter = new Segmenter();
  return [config('video'), ...packets].flatMap((packet) => segmenter.add(packet) ?? []);
}

test('segments start at keyframes and join up, wherever the keyframes fall', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 60, maxLength: 300 }), (dice) => {
      const frames = [0, ...dice, 0].map((die, index) => frame('video', index * 40, die === 0));
      const segments = cut(...frames);
      const kept = segments.flatMap((segment) => segment.video.frames);

      expect(kept.length).toBeGreaterThan(frames.length - 25);
      expect(kept.every((each, index) => each === frames[index])).toBe(true);
      for (const [index, segment] of segments.entries()) {
        expect(segment.video.frames[0].isKeyframe).toBe(true);
        expect(segment.durationMs).toBe(segment.video.frames.length * 40);
        expect(segment.continues).toBe(index > 0);
      }
    }),
  );
});

test.each([
  ['a clock that goes back', video(0, 2000)],
  ['a clock that leaps', video(60_000, 62_000)],
  ['new codec settings', [config('video', 'other'), ...video(2000, 4000)]],
  [
    'sound that begins late',
    [
      config('audio'),
      ...video(2000, 4000).flatMap((each) => [each, frame('audio', each.decodeAt)]),
    ],
  ],
])('%s is marked as a break', (_, later) => {
  const segments = cut(...video(0, 1960), ...later);
  expect(segments.map((segment) => segment.continues)).toEqual([false, true, false, true]);
});

test.each([
  ['time', video(0, 31_000, 60_000)],
  ['size', [frame('video', 0), ...Array(9).fill(frame('video', 40, false, Buffer.alloc(4e6)))]],
  ['count', [frame('video', 0), ...Array.from({ length: 6001 }, (_, at) => frame('audio', at))]],
])('the wait for a keyframe is bounded in %s', (_, packets) => {
  expect(() => cut(...packets)).toThrow('Keyframes are too far apart');
});
