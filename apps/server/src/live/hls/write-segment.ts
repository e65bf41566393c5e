import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { muxSegment } from './mux-segment';
import {
  LISTED_SEGMENTS,
  PLAYLIST_FILE,
  renderPlaylist,
  segmentFile,
  type StoredSegment,
} from './playlist';
import type { Segment } from './segmenter';

/** A segment outlives its listing by one playlist, for players that are behind. */
export const KEPT_SEGMENTS = 2 * LISTED_SEGMENTS + 1;

/** Adds a segment to a stream's folder and drops the oldest. Returns what the folder now holds. */
export async function writeSegment(
  folder: string,
  stored: StoredSegment[],
  segment: Segment,
): Promise<StoredSegment[]> {
  const last = stored.at(-1);
  const number = last ? last.number + 1 : 0;
  const run = last ? last.run + Number(!segment.continues) : 0;
  const isSilent = segment.audio ? undefined : true;
  const added: StoredSegment = { number, run, isSilent, durationMs: segment.durationMs };
  const kept = [...stored, added].slice(-KEPT_SEGMENTS);

  await writeFile(join(folder, segmentFile(number)), await muxSegment(segment));
  // Renaming is atomic, so no player reads half a playlist.
  const draft = join(folder, `.${PLAYLIST_FILE}`);
  await writeFile(draft, renderPlaylist(kept));
  await rename(draft, join(folder, PLAYLIST_FILE));
  await rm(join(folder, segmentFile(number - KEPT_SEGMENTS)), { force: true });
  return kept;
}
