import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newestDurationMs, renderPlaylist } from './playlist';
import { KEPT_SEGMENTS } from './write-segment';

/** Numbers the segments as a player does, from the tags alone. */
function readAsPlayer(playlist: string) {
  const tag = (name) => Number(playlist.match(new RegExp(`#EXT-X-${name}:(\\d+)`))[1]);
  let [number, run] = [tag('MEDIA-SEQUENCE'), tag('DISCONTINUITY-SEQUENCE')];
  const segments = [];
  for (const line of playlist.split('\n')) {
    if (line === '#EXT-X-DISCONTINUITY') run += 1;
    const seconds = parseFloat(line.split('#EXTINF:')[1]);
    if (seconds) segments.push({ number: number++, run, durationMs: Math.round(seconds * 1000) });
  }
  return { segments, target: tag('TARGETDURATION') };
}

test('a segment keeps its numbers while the window slides over breaks', () => {
  const step = fc.tuple(fc.nat(1), fc.integer({ min: 40, max: 30_000 }));
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 30, size: 'max' }), (steps) => {
      let run = 0;
      const all = steps.map(([breaks, durationMs], number) => {
        run += breaks;
        return { number, run, durationMs };
      });
      const playlist = renderPlaylist(all.slice(-KEPT_SEGMENTS));
      const { segments, target } = readAsPlayer(playlist);

      expect(segments).toEqual(all.slice(-6));
      expect(newestDurationMs(playlist)).toBeCloseTo(all.at(-1).durationMs);
      for (const { durationMs } of segments) {
        expect(Math.round(durationMs / 1000)).toBeLessThanOrEqual(target);
      }
    }),
  );
});
